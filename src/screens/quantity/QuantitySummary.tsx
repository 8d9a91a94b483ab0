import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { ResultValue } from '../../components/ResultValue';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/metrics';
import type { QuantityMode } from '../../services/quantity/geometry';
import type { QuantityResult } from '../../services/quantity/quantityResult';
import { formatDose, formatTotal } from '../../services/text/formatAmounts';
import { useLocale } from '../../utils/i18n/useLocale';

interface QuantitySummaryProps {
  mode: QuantityMode;
  quantity: QuantityResult | undefined;
}

/** The dose and the total. The dose shrinks above the keyboard, to leave room for the fields. */
export function QuantitySummary({ mode, quantity }: QuantitySummaryProps) {
  const locale = useLocale();
  const { t } = locale;
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  if (!quantity) {
    return (
      <View style={styles.prompt}>
        <Text variant="caption" color="textSecondaryOnInverse">
          {t('quantity.dose')}
        </Text>
        <Text variant="bodyStrong" color="textOnInverse">
          {t(`quantity.sizePrompt.${mode}`)}
        </Text>
      </View>
    );
  }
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
        <View testID="quantity-total" style={styles.total}>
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
  prompt: { paddingVertical: SPACING.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  dose: { flexShrink: 1 },
  total: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-end' },
});
