import { memo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { FieldError } from '../../components/fields/FieldError';
import { InputBox } from '../../components/fields/InputBox';
import { UnitSelector } from '../../components/fields/UnitSelector';
import type { FieldFocusProps } from '../../components/fields/useFieldFocus';
import { useSettledError } from '../../components/fields/useSettledError';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/metrics';
import type { Rating } from '../../services/fertility/rating';
import { convertToUnits, setEntryText } from '../../services/sampleForm/editSampleForm';
import type { SoilAttribute, SoilField } from '../../services/soil/analysis';
import type { Unit } from '../../services/soil/units';
import { getUnitOptions } from '../../services/text/getUnitOptions';
import { useLocale } from '../../utils/i18n/useLocale';
import type { UpdateForm } from './useEditorSession';

/** Unseen text that gives every label the same width, which grows with the phone's text size. */
const LABEL_SIZER = '0'.repeat(15);

// On Android a drag that starts on a right-aligned input does not scroll the form
// (facebook/react-native#25594).
const TEXT_ALIGN = Platform.OS === 'android' ? 'left' : 'right';

function hasShortName(attribute: SoilAttribute) {
  return attribute === 'HAl' || attribute === 'organicMatter' || attribute === 'remainingP';
}

interface MeasurementRowProps {
  field: SoilField;
  text: string;
  unit: Unit | undefined;
  error: string | undefined;
  classLabel?: string;
  rating?: Rating;
  focusProps: FieldFocusProps;
  updateForm: UpdateForm;
}

export const MeasurementRow = memo(function MeasurementRow({
  field,
  text,
  unit,
  error,
  classLabel,
  rating,
  focusProps,
  updateForm,
}: MeasurementRowProps) {
  const { t } = useLocale();
  const settledError = useSettledError(error);
  const { layer, attribute } = field;
  const symbol = t(`soil.symbol.${attribute}`);
  const name = t(`soil.name.${attribute}`);
  const shortName = hasShortName(attribute) ? t(`editor.shortName.${attribute}`) : name;
  const label = layer === 'subsoil' ? t('editor.subsoilField', { name }) : name;

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <View style={styles.label}>
          <Text aria-hidden variant="caption" style={styles.labelSizer}>
            {LABEL_SIZER}
          </Text>
          <Text aria-hidden variant="bodyStrong">
            {symbol}
            {shortName !== symbol && (
              <Text variant="caption" color="textSecondary">{` ${shortName}`}</Text>
            )}
          </Text>
          {classLabel !== undefined && <Chip label={classLabel} rating={rating} />}
        </View>
        <View style={styles.input}>
          <InputBox
            {...focusProps}
            label={label}
            inputMode="decimal"
            textAlign={TEXT_ALIGN}
            value={text}
            isInvalid={settledError !== undefined}
            onChangeText={(nextText) => updateForm((form) => setEntryText(form, field, nextText))}
            trailing={
              attribute !== 'pH' &&
              unit && (
                <UnitSelector
                  label={t('common.unitOf', { name: label })}
                  options={getUnitOptions(attribute)}
                  value={unit}
                  onChange={(nextUnit) =>
                    updateForm((form) => convertToUnits(form, { [attribute]: nextUnit }))
                  }
                  style={styles.unitSelector}
                />
              )
            }
          />
        </View>
      </View>
      {settledError !== undefined && <FieldError message={settledError} />}
    </View>
  );
});

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  label: { maxWidth: '100%', alignItems: 'flex-start' },
  labelSizer: { height: 0, opacity: 0, overflow: 'hidden' },
  input: { flexGrow: 1, flexBasis: 156 },
  unitSelector: { minWidth: 102 },
});
