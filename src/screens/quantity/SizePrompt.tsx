import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/metrics';
import { FIELD_DEFS, MODE_FIELDS } from '../../services/quantity/quantityFields';
import { validateField } from '../../services/quantity/quantityForm';
import { fitsOnlyInUnit } from '../../services/quantity/switchUnit';
import { useLocale } from '../../utils/i18n/useLocale';
import type { QuantityFormState } from './useQuantityForm';

/** Says why there is no dose yet. The switch to cm is here, where the keyboard cannot cover it. */
export function SizePrompt({ state: { form, selectUnit } }: { state: QuantityFormState }) {
  const { t } = useLocale();
  const sizeFields = MODE_FIELDS[form.mode].filter((field) => !FIELD_DEFS[field].isOptional);
  const hasInvalidSize = sizeFields.some(
    (field) => validateField(form, field).status === 'invalid',
  );
  return (
    <View style={styles.row}>
      <View style={styles.prompt}>
        <Text variant="caption" color="textSecondaryOnInverse">
          {t('quantity.dose')}
        </Text>
        <Text variant="bodyStrong" color="textOnInverse">
          {t(hasInvalidSize ? 'quantity.correctSizes' : `quantity.sizePrompt.${form.mode}`)}
        </Text>
      </View>
      {sizeFields.some((field) => fitsOnlyInUnit(form, field, 'cm')) && (
        <Button
          variant="secondary"
          label={t('quantity.readAsCm')}
          onPress={() => selectUnit('length', 'cm')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  // With flexShrink, Yoga would give this only flexible child a basis of 0 and never wrap the row.
  prompt: { flexGrow: 1, maxWidth: '100%', paddingVertical: SPACING.xs },
});
