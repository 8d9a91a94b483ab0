import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { FIELD_DEFS, type QuantityField } from '../../services/quantity/quantityFields';
import type { QuantityForm } from '../../services/quantity/quantityForm';
import {
  isCrownLikelyInSquareMetres,
  listConvertedFields,
  relabelUnit,
  undoConversion,
} from '../../services/quantity/switchUnit';
import { formatList } from '../../utils/i18n/formatList';
import type { Locale } from '../../utils/i18n/locale';
import { useLocale } from '../../utils/i18n/useLocale';
import type { QuantityFormState } from './useQuantityForm';

function formatConversion(form: QuantityForm, field: QuantityField, { t }: Locale): string {
  const { dimension = 'length' } = FIELD_DEFS[field];
  return t('quantity.convertedSize', {
    name: t(`quantity.field.${field}`).toLowerCase(),
    typed: form.unconvertedTexts?.[field] ?? '',
    converted: form.texts[field] ?? '',
    unit: form.units[dimension],
  });
}

/** Lists the sizes that may be in another unit, each with a correction button. */
export function UnitSuggestions({ state }: { state: QuantityFormState }) {
  const locale = useLocale();
  const { t } = locale;
  const { form, updateForm } = state;
  const conversions = listConvertedFields(form).map((field) =>
    formatConversion(form, field, locale),
  );
  return (
    <>
      {conversions.length > 0 && (
        <>
          <Notice
            tone="warning"
            message={t('quantity.converted', { sizes: formatList(conversions, locale) })}
          />
          <Button
            variant="secondary"
            label={t('quantity.undoConversion')}
            onPress={() => updateForm(undoConversion)}
          />
        </>
      )}
      {isCrownLikelyInSquareMetres(form) && (
        <>
          <Notice tone="warning" message={t('quantity.suggestSquareMetres')} />
          <Button
            variant="secondary"
            label={t('quantity.readAsSquareMetres')}
            onPress={() => updateForm((current) => relabelUnit(current, 'area', 'm²'))}
          />
        </>
      )}
    </>
  );
}
