import { memo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { FieldError } from '../../components/fields/FieldError';
import { InputBox, type InputBoxProps } from '../../components/fields/InputBox';
import { UnitSelector } from '../../components/fields/UnitSelector';
import { useDebouncedError } from '../../components/fields/useDebouncedError';
import { SPACING } from '../../components/theme/metrics';
import {
  convertToUnits,
  getEntryText,
  setEntryText,
} from '../../services/sampleForm/editSampleForm';
import { getFieldName } from '../../services/sampleForm/formFields';
import type { SoilField } from '../../services/soil/analysis';
import type { UnitAttribute } from '../../services/soil/units';
import { getUnitOptions } from '../../services/text/getUnitOptions';
import { useLocale } from '../../utils/i18n/useLocale';
import { useEditor, useEditorState } from './editorContext';
import { MeasurementLabel } from './MeasurementLabel';

// On Android a drag that starts on a right-aligned input does not scroll the form
// (facebook/react-native#25594).
const TEXT_ALIGN = Platform.OS === 'android' ? 'left' : 'right';

const AttributeUnit = memo(function AttributeUnit({
  attribute,
  name,
}: {
  attribute: UnitAttribute;
  name: string;
}) {
  const { t } = useLocale();
  const { updateForm } = useEditor().actions;
  return (
    <UnitSelector
      label={t('common.unitOf', { name })}
      options={getUnitOptions(attribute)}
      value={useEditorState(({ form }) => form.unitPrefs[attribute])}
      onChange={(unit) => updateForm((form) => convertToUnits(form, { [attribute]: unit }))}
      style={styles.unitSelector}
    />
  );
});

interface MeasurementInputProps extends Pick<InputBoxProps, 'label' | 'isInvalid' | 'trailing'> {
  field: SoilField;
}

/** The only part of a row that renders on each keystroke. */
function MeasurementInput({ field, ...boxProps }: MeasurementInputProps) {
  const locale = useLocale();
  const { fieldProps, actions } = useEditor();
  return (
    <InputBox
      {...fieldProps[getFieldName(field)]}
      {...boxProps}
      inputMode="decimal"
      textAlign={TEXT_ALIGN}
      value={useEditorState(({ form }) => getEntryText(form, field, locale))}
      onChangeText={(text) => actions.updateForm((form) => setEntryText(form, field, text))}
      style={styles.input}
    />
  );
}

export function MeasurementRow({ field }: { field: SoilField }) {
  const { t } = useLocale();
  const { layer, attribute } = field;
  const name = t(`soil.name.${attribute}`);
  const label = layer === 'subsoil' ? t('editor.subsoilField', { name }) : name;
  const error = useDebouncedError(useEditorState(({ errors }) => errors[getFieldName(field)]));
  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <MeasurementLabel field={field} />
        <MeasurementInput
          field={field}
          label={label}
          isInvalid={error !== undefined}
          trailing={attribute !== 'pH' && <AttributeUnit attribute={attribute} name={label} />}
        />
      </View>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  input: { flexGrow: 1, flexBasis: 156 },
  unitSelector: { minWidth: 95 },
});
