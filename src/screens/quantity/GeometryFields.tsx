import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LabelMeasurer } from '../../components/fields/LabelMeasurer';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/metrics';
import {
  FIELD_DEFS,
  MODE_FIELDS,
  type QuantityField,
} from '../../services/quantity/quantityFields';
import { validateField } from '../../services/quantity/quantityForm';
import { fitsOnlyInUnit } from '../../services/quantity/switchUnit';
import { formatNumberError } from '../../utils/i18n/formatNumberError';
import type { Locale } from '../../utils/i18n/locale';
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

function formatError(field: QuantityField, state: QuantityFormState, locale: Locale) {
  const { form, showsRequiredErrors } = state;
  const { dimension, fixedUnit, isOptional } = FIELD_DEFS[field];
  const validation = validateField(form, field);
  if (validation.status === 'blank') {
    return showsRequiredErrors && !isOptional ? locale.t('common.valueRequired') : undefined;
  }
  const error = formatNumberError(
    validation,
    locale,
    dimension ? form.units[dimension] : fixedUnit,
  );
  return fitsOnlyInUnit(form, field, 'cm') ? `${error} ${locale.t('quantity.suggestCm')}` : error;
}

export function GeometryFields({ state, isDepthFixed }: GeometryFieldsProps) {
  const locale = useLocale();
  const { t } = locale;
  const [labelWidth, setLabelWidth] = useState(0);
  const { form } = state;
  const fields = MODE_FIELDS[form.mode];
  const cellFields = fields.filter((field) => !FULL_ROW_FIELDS.includes(field));
  const minCellWidth = Math.max(MIN_CELL_WIDTH, labelWidth);
  return (
    <>
      <Text variant="caption" color="textSecondary">
        {t(`quantity.modeHint.${form.mode}`)}
      </Text>
      <View style={styles.grid}>
        <LabelMeasurer
          text={cellFields.map((field) => t(`quantity.field.${field}`)).join('\n')}
          onMeasure={setLabelWidth}
        />
        {fields.map((field) => (
          <GeometryField
            key={field}
            field={field}
            text={form.texts[field] ?? ''}
            error={formatError(field, state, locale)}
            units={form.units}
            isFixed={isDepthFixed && field === 'depthCm'}
            isLast={field === fields.at(-1)}
            minCellWidth={cellFields.includes(field) ? minCellWidth : undefined}
            focusProps={state.fieldProps[field]}
            onChangeText={state.changeText}
            onSelectUnit={state.selectUnit}
          />
        ))}
      </View>
      <UnitSuggestions state={state} />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
