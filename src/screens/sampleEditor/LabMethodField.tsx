import { Field } from '../../components/fields/Field';
import { SegmentedControl } from '../../components/SegmentedControl';
import {
  P_EXTRACTORS,
  PH_METHODS,
  type PExtractor,
  type PhMethod,
} from '../../services/soil/analysis';
import { useLocale } from '../../utils/i18n/useLocale';
import { useEditor, useEditorState } from './editorContext';

/** The pH method or the P extractor. Neither has a default, because each changes the classes. */
export function LabMethodField({ name }: { name: 'pHMethod' | 'pExtractor' }) {
  const { t } = useLocale();
  const { updateForm } = useEditor().actions;
  const value = useEditorState(({ form }) => form[name]);
  const error = useEditorState(({ errors }) => errors[name]);
  const options =
    name === 'pHMethod'
      ? PH_METHODS.map((method) => ({ value: method, label: t(`soil.pHMethod.${method}`) }))
      : P_EXTRACTORS.map((method) => ({ value: method, label: t(`soil.pExtractor.${method}`) }));
  return (
    <Field label={t(`editor.${name}`)} error={error}>
      <SegmentedControl<PhMethod | PExtractor>
        label={t(`editor.${name}`)}
        options={options}
        value={value}
        isInvalid={error !== undefined}
        onChange={(method) => updateForm((form) => ({ ...form, [name]: method }))}
      />
    </Field>
  );
}
