import { memo } from 'react';
import { View } from 'react-native';

import { ResultCard } from '../../components/ResultCard';
import { ResultValue } from '../../components/ResultValue';
import { Text } from '../../components/Text';
import { createStyles } from '../../components/theme/createStyles';
import { SPACING } from '../../components/theme/metrics';
import type { Recommendation } from '../../services/records/recommendation';
import { formatOutcome, type Figure } from '../../services/report/formatOutcome';
import { joinValueAndUnit } from '../../services/text/formatSoilValue';
import { useLocale } from '../../utils/i18n/useLocale';

function FigureView({ figure, isPrimary }: { figure: Figure; isPrimary: boolean }) {
  return (
    <>
      <Text variant="caption" color="textSecondaryOnInverse">
        {figure.label}
      </Text>
      <View>
        <ResultValue
          {...figure.value}
          variant={isPrimary ? 'resultSmall' : 'title'}
          color={isPrimary ? 'textOnInverse' : 'accent'}
        />
        {figure.shares.map(({ name, value }) => (
          <Text key={name} variant="caption" color="textOnInverse">
            {`${name}: ${joinValueAndUnit(value)}`}
          </Text>
        ))}
      </View>
    </>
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
        <FigureView figure={need} isPrimary />
      </View>
      {verdict !== undefined && (
        <Text variant="subheading" color="accent">
          {verdict}
        </Text>
      )}
      {explanation !== undefined && (
        <Text variant="caption" color="textSecondaryOnInverse">
          {explanation}
        </Text>
      )}
      {quantities.length > 0 && (
        <View style={styles.quantities}>
          {quantities.map((figure) => (
            <View key={figure.label} style={styles.quantity}>
              <FigureView figure={figure} isPrimary={false} />
            </View>
          ))}
        </View>
      )}
    </ResultCard>
  );
});

const useStyles = createStyles((colors) => ({
  quantities: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.md,
    marginTop: SPACING.sm,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.trackOnInverse,
  },
  quantity: { flexGrow: 1, flexBasis: 140, justifyContent: 'space-between' },
}));
