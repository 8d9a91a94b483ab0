import type { StyleProp, ViewStyle } from 'react-native';

import { TextField } from '../../components/fields/TextField';
import { UnitSelector } from '../../components/fields/UnitSelector';
import {
  FIELD_DEFS,
  MODE_FIELDS,
  SIZE_UNITS,
  type QuantityField,
} from '../../services/quantity/quantityFields';
import { fitsOnlyInUnit, validateField } from '../../services/quantity/quantityForm';
import { formatNumberError } from '../../utils/i18n/formatNumberError';
import type { Locale } from '../../utils/i18n/locale';
import { useLocale } from '../../utils/i18n/useLocale';
import type { QuantityFormState } from './useQuantityForm';

interface GeometryFieldProps {
  field: QuantityField;
  state: QuantityFormState;
  isFixed: boolean;
  style: StyleProp<ViewStyle>;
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

export function GeometryField({ field, state, isFixed, style }: GeometryFieldProps) {
  const locale = useLocale();
  const { t } = locale;
  const { form } = state;
  const { rule, dimension, fixedUnit, isOptional } = FIELD_DEFS[field];
  const label = t(`quantity.field.${field}`);
  const countHint = isOptional ? t('quantity.countHint') : undefined;
  return (
    <TextField
      // A fixed field takes no part in the Next key's order.
      {...(isFixed ? {} : state.fieldProps[field])}
      enterKeyHint={field === MODE_FIELDS[form.mode].at(-1) ? 'done' : 'next'}
      label={label}
      value={form.texts[field] ?? ''}
      onChangeText={(text) => state.changeText(field, text)}
      inputMode={rule.kind === 'count' ? 'numeric' : 'decimal'}
      editable={!isFixed}
      hint={isFixed ? t('quantity.fixedDepth') : countHint}
      error={formatError(field, state, locale)}
      unit={fixedUnit}
      trailing={
        dimension && (
          <UnitSelector
            label={t('common.unitOf', { name: label })}
            options={SIZE_UNITS[dimension].map((unit) => ({ value: unit, label: unit }))}
            value={form.units[dimension]}
            onChange={(unit) => state.selectUnit(dimension, unit)}
          />
        )
      }
      style={style}
    />
  );
}
