import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Sigma from 'lucide-react-native/icons/sigma';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { CalcStep } from '../../services/calculation/calcStep';
import { formatSteps } from '../../services/text/formatSteps';
import { useLocale } from '../../utils/i18n/useLocale';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { SPACING } from '../theme/metrics';
import { Touchable } from '../Touchable';
import { StepRow } from './StepRow';

/** A card that expands to show a worked calculation. */
export function StepList({ steps }: { steps: readonly CalcStep[] }) {
  const locale = useLocale();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card isFlush>
      <Touchable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <Icon icon={Sigma} color="primary" />
        <Text variant="bodyStrong" style={styles.label}>
          {locale.t(isExpanded ? 'calculation.hideSteps' : 'calculation.showSteps')}
        </Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" />
      </Touchable>
      {isExpanded &&
        formatSteps(steps, locale).map((step) => <StepRow key={step.formula} {...step} />)}
    </Card>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  label: { flex: 1 },
});
