import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/metrics';
import { MODE_FIELDS } from '../../services/quantity/quantityFields';
import { fitsOnlyInUnit } from '../../services/quantity/quantityForm';
import { useLocale } from '../../utils/i18n/useLocale';
import { GeometryField } from './GeometryField';
import type { QuantityFormState } from './useQuantityForm';

interface GeometryFieldsProps {
  state: QuantityFormState;
  /** The liming method has already asked for the area's depth. */
  isDepthFixed: boolean;
}

export function GeometryFields({ state, isDepthFixed }: GeometryFieldsProps) {
  const { t } = useLocale();
  const { form } = state;
  const fields = MODE_FIELDS[form.mode];
  return (
    <>
      <View style={styles.grid}>
        {fields.map((field) => (
          <GeometryField
            key={field}
            field={field}
            state={state}
            isFixed={isDepthFixed && field === 'depthCm'}
            style={field === 'areaHa' ? styles.fullRow : styles.cell}
          />
        ))}
      </View>
      {fields.some((field) => fitsOnlyInUnit(form, field, 'cm')) && (
        <Button
          variant="secondary"
          label={t('quantity.readAsCm')}
          onPress={() => state.selectUnit('length', 'cm')}
        />
      )}
      <Text variant="caption" color="textSecondary">
        {t(`quantity.modeHint.${form.mode}`)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  cell: { flexGrow: 1, flexBasis: '40%', minWidth: 136 },
  fullRow: { flexBasis: '100%' },
});
