import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/metrics';
import { ValueRow } from '../../components/ValueRow';
import type { LimingRequest } from '../../services/liming/limingRequest';
import type { QuantityResult } from '../../services/quantity/quantityResult';
import { formatDose, formatTotal } from '../../services/text/formatAmounts';
import { formatComposition } from '../../services/text/formatLimestone';
import { useLocale } from '../../utils/i18n/useLocale';

interface LimestoneSharesProps {
  quantity: QuantityResult;
  limestones: LimingRequest['limestones'];
}

/** Each product's dose and total, when the need is a mix of two limestones. */
export function LimestoneShares({ quantity, limestones }: LimestoneSharesProps) {
  const locale = useLocale();
  const { t } = locale;
  const { limestoneShares, doseUnit } = quantity;
  if (!limestoneShares || !limestones) return null;

  return ([0, 1] as const).map((index) => {
    const { dose, totalProductKg } = limestoneShares[index];
    const formattedDose = formatDose(dose, doseUnit, locale);
    const total = totalProductKg === undefined ? undefined : formatTotal(totalProductKg, locale);
    return (
      <Card key={index} style={styles.card}>
        <View style={styles.heading}>
          <Text variant="subheading" role="heading">
            {t('calculation.limestone', { number: String(index + 1) })}
          </Text>
          <Text variant="caption" color="textSecondary" style={styles.composition}>
            {formatComposition(limestones[index], locale)}
          </Text>
        </View>
        <ValueRow label={t('quantity.dose')} value={formattedDose.text} unit={formattedDose.unit} />
        {total && <ValueRow label={t('quantity.total')} value={total.text} unit={total.unit} />}
      </Card>
    );
  });
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    marginBottom: SPACING.xs,
  },
  composition: { flexShrink: 1 },
});
