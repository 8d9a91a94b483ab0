import { StyleSheet, View } from 'react-native';

import { FieldError } from '../../components/fields/FieldError';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SPACING } from '../../components/theme/metrics';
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
    <View style={styles.field}>
      <SegmentedControl<PhMethod | PExtractor>
        label={t(`editor.${name}`)}
        options={options}
        value={value}
        onChange={(method) => updateForm((form) => ({ ...form, [name]: method }))}
      />
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.xs } });
