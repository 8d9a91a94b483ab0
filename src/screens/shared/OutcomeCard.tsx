import { memo } from 'react';
import { View } from 'react-native';

import { ResultCard } from '../../components/ResultCard';
import { ResultValue } from '../../components/ResultValue';
import { Text } from '../../components/Text';
import { createStyles } from '../../components/theme/createStyles';
import { SPACING } from '../../components/theme/metrics';
import type { Recommendation } from '../../services/records/recommendation';
import { formatOutcome, type Figure } from '../../services/text/formatOutcome';
import { joinValueAndUnit } from '../../services/text/formatSoilValue';
import { useLocale } from '../../utils/i18n/useLocale';
import { VerdictChip } from './calculation/VerdictChip';

function ShareList({ shares }: Pick<Figure, 'shares'>) {
  return shares.map(({ name, value }) => (
    <Text key={name} variant="caption" color="textOnInverse">
      {`${name}: ${joinValueAndUnit(value)}`}
    </Text>
  ));
}

function QuantityRow({ label, value, shares }: Figure) {
  const styles = useStyles();
  return (
    <View style={styles.quantity}>
      <View style={styles.row}>
        <Text variant="caption" color="textSecondaryOnInverse" style={styles.label}>
          {label}
        </Text>
        <ResultValue {...value} variant="title" color="accent" />
      </View>
      <ShareList shares={shares} />
    </View>
  );
}

/** The result of a saved recommendation, as its report states it. */
export const OutcomeCard = memo(function OutcomeCard({
  recommendation,
}: {
  recommendation: Recommendation;
}) {
  const styles = useStyles();
  const { need, quantities, verdict, explanation } = formatOutcome(recommendation, useLocale());
  return (
    <ResultCard hasBands>
      <View>
        <Text variant="caption" color="textSecondaryOnInverse">
          {need.label}
        </Text>
        <ResultValue {...need.value} variant="resultSmall" />
        <ShareList shares={need.shares} />
      </View>
      {verdict !== undefined && (
        <View style={styles.verdict}>
          <VerdictChip calculation={recommendation} />
        </View>
      )}
      {explanation !== undefined && (
        <Text variant="caption" color="textSecondaryOnInverse">
          {explanation}
        </Text>
      )}
      {quantities.map((figure) => (
        <QuantityRow key={figure.label} {...figure} />
      ))}
    </ResultCard>
  );
});

const useStyles = createStyles((colors) => ({
  quantity: {
    marginTop: SPACING.xs,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.trackOnInverse,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  verdict: { alignItems: 'flex-start' },
  label: { flexGrow: 1, flexBasis: '50%' },
}));
