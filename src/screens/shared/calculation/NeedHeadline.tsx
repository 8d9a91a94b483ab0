import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { ResultValue } from '../../../components/ResultValue';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../components/theme/metrics';
import { TEXT_VARIANTS } from '../../../components/theme/typography';
import { formatNeed } from '../../../services/text/formatAmounts';
import { formatWarnings } from '../../../services/text/formatWarnings';
import { useLocale } from '../../../utils/i18n/useLocale';
import type { MethodOutcome } from './methodOutcome';
import { VerdictChip } from './VerdictChip';

interface NeedHeadlineProps {
  title: string;
  outcome: MethodOutcome;
  /** The layer that the need refers to. */
  children?: ReactNode;
}

/** The top of a result card: the need, or why there is none, at the same height. */
export function NeedHeadline({ title, outcome, children }: NeedHeadlineProps) {
  const locale = useLocale();
  const { calculation, blocker } = outcome;
  const warningCount = calculation ? formatWarnings(calculation, locale).length : 0;
  return (
    <View>
      <Text variant="caption" color="textSecondaryOnInverse">
        {title}
      </Text>
      <View style={styles.row}>
        {calculation ? (
          <ResultValue {...formatNeed(calculation.need.needTha, locale)} />
        ) : (
          <Text variant="title" color="textOnInverse" style={styles.blocker}>
            {blocker.title}
          </Text>
        )}
        <View style={styles.qualifiers}>
          {children}
          {calculation && <VerdictChip calculation={calculation} />}
          {warningCount > 0 && (
            <Chip
              rating="poor"
              icon={TriangleAlert}
              label={locale.t('calculator.warningCount', { count: warningCount })}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TEXT_VARIANTS.result.lineHeight,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  blocker: { flexShrink: 1 },
  qualifiers: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'flex-end',
    gap: SPACING.xs,
    paddingBottom: SPACING.xs,
  },
});
