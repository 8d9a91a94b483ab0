import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { TextField } from '../../components/fields/TextField';
import { UnitSelector } from '../../components/fields/UnitSelector';
import type { FieldFocusProps } from '../../components/fields/useFieldFocus';
import {
  FIELD_DEFS,
  SIZE_UNITS,
  type Dimension,
  type QuantityField,
  type SizeUnit,
} from '../../services/quantity/quantityFields';
import { useLocale } from '../../utils/i18n/useLocale';

interface GeometryFieldProps {
  field: QuantityField;
  text: string;
  error: string | undefined;
  units: Record<Dimension, SizeUnit>;
  isFixed: boolean;
  isLast: boolean;
  /** Without it, the field takes a full row. */
  minCellWidth: number | undefined;
  focusProps: FieldFocusProps;
  onChangeText(field: QuantityField, text: string): void;
  onSelectUnit(dimension: Dimension, unit: SizeUnit): void;
}

export const GeometryField = memo(function GeometryField({
  field,
  text,
  error,
  units,
  isFixed,
  isLast,
  minCellWidth,
  focusProps,
  onChangeText,
  onSelectUnit,
}: GeometryFieldProps) {
  const { t } = useLocale();
  const { rule, dimension, fixedUnit, isOptional } = FIELD_DEFS[field];
  const label = t(`quantity.field.${field}`);
  const countHint = isOptional ? t('quantity.countHint') : undefined;
  return (
    <TextField
      // A fixed field takes no part in the Next key's order.
      {...(isFixed ? {} : focusProps)}
      enterKeyHint={isLast ? 'done' : 'next'}
      label={label}
      value={text}
      onChangeText={(typedText) => onChangeText(field, typedText)}
      inputMode={rule.kind === 'count' ? 'numeric' : 'decimal'}
      editable={!isFixed}
      hint={isFixed ? t('quantity.fixedDepth') : countHint}
      error={error}
      unit={fixedUnit}
      trailing={
        dimension && (
          <UnitSelector
            label={t('common.unitOf', { name: label })}
            options={SIZE_UNITS[dimension].map((unit) => ({ value: unit, label: unit }))}
            value={units[dimension]}
            onChange={(unit) => onSelectUnit(dimension, unit)}
          />
        )
      }
      style={
        minCellWidth === undefined ? styles.fullRow : [styles.cell, { minWidth: minCellWidth }]
      }
    />
  );
});

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexBasis: '40%' },
  fullRow: { flexBasis: '100%' },
});
