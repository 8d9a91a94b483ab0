import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { ResultValue } from '../../components/ResultValue';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/metrics';
import type { QuantityResult } from '../../services/quantity/quantityResult';
import { formatDose, formatTotal } from '../../services/text/formatAmounts';
import { useLocale } from '../../utils/i18n/useLocale';

/** The dose and the total. The dose shrinks above the keyboard, to leave room for the fields. */
export function QuantitySummary({ quantity }: { quantity: QuantityResult }) {
  const locale = useLocale();
  const { t } = locale;
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  return (
    <View style={styles.row}>
      <View testID="quantity-dose" style={styles.dose}>
        <Text variant="caption" color="textSecondaryOnInverse">
          {t(quantity.limestoneShares ? 'quantity.mixDose' : 'quantity.dose')}
        </Text>
        <ResultValue
          {...formatDose(quantity.dose, quantity.doseUnit, locale)}
          variant={isKeyboardVisible ? 'title' : 'resultSmall'}
        />
      </View>
      {quantity.totalProductKg !== undefined && (
        <View
          testID="quantity-total"
          style={[styles.total, !isKeyboardVisible && styles.onDoseBaseline]}
        >
          <Text variant="caption" color="textSecondaryOnInverse">
            {t('quantity.total')}
          </Text>
          <ResultValue
            {...formatTotal(quantity.totalProductKg, locale)}
            variant="title"
            color="accent"
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: SPACING.md,
    paddingTop: SPACING.xs,
  },
  dose: { flexShrink: 1 },
  total: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-end' },
  onDoseBaseline: { paddingBottom: 5 },
});
