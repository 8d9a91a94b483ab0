import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/metrics';
import { MODE_FIELDS, type QuantityField } from '../../services/quantity/quantityFields';
import { useLocale } from '../../utils/i18n/useLocale';
import { GeometryField } from './GeometryField';
import { UnitSuggestions } from './UnitSuggestions';
import type { QuantityFormState } from './useQuantityForm';

const FULL_ROW_FIELDS: readonly QuantityField[] = ['areaHa', 'furrowLengthM', 'plantCount'];
const MIN_CELL_WIDTH = 136;

interface GeometryFieldsProps {
  state: QuantityFormState;
  /** The liming method has already asked for the area's depth. */
  isDepthFixed: boolean;
}

export function GeometryFields({ state, isDepthFixed }: GeometryFieldsProps) {
  const { t } = useLocale();
  const [labelWidth, setLabelWidth] = useState(0);
  const { form } = state;
  const fields = MODE_FIELDS[form.mode];
  const cellFields = fields.filter((field) => !FULL_ROW_FIELDS.includes(field));
  const cellStyle = [styles.cell, { minWidth: Math.max(MIN_CELL_WIDTH, labelWidth) }];
  return (
    <>
      <Text variant="caption" color="textSecondary">
        {t(`quantity.modeHint.${form.mode}`)}
      </Text>
      <View style={styles.grid}>
        {/* Measures the widest label, so that large text gets one column instead of broken words. */}
        <Text
          aria-hidden
          variant="captionStrong"
          style={styles.measuredLabels}
          onLayout={({ nativeEvent }) => setLabelWidth(nativeEvent.layout.width)}
        >
          {cellFields.map((field) => t(`quantity.field.${field}`)).join('\n')}
        </Text>
        {fields.map((field) => (
          <GeometryField
            key={field}
            field={field}
            state={state}
            isFixed={isDepthFixed && field === 'depthCm'}
            style={cellFields.includes(field) ? cellStyle : styles.fullRow}
          />
        ))}
      </View>
      <UnitSuggestions state={state} />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  cell: { flexGrow: 1, flexBasis: '40%' },
  measuredLabels: { position: 'absolute', opacity: 0, pointerEvents: 'none' },
  fullRow: { flexBasis: '100%' },
});
