import Sigma from 'lucide-react-native/icons/sigma';
import { memo, useState } from 'react';

import type { CalcStep } from '../../services/calculation/calcStep';
import { formatSteps } from '../../services/text/formatSteps';
import { useLocale } from '../../utils/i18n/useLocale';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { StepRow } from './StepRow';

interface StepsToggleProps {
  isExpanded: boolean;
  isDisabled: boolean;
  onChange(isExpanded: boolean): void;
}

const StepsToggle = memo(function StepsToggle({
  isExpanded,
  isDisabled,
  onChange,
}: StepsToggleProps) {
  const { t } = useLocale();
  return (
    <ListRow
      icon={Sigma}
      title={t(isExpanded ? 'calculation.hideSteps' : 'calculation.showSteps')}
      subtitle={isDisabled ? t('calculation.noSteps') : undefined}
      isExpanded={isExpanded}
      isDisabled={isDisabled}
      onPress={() => onChange(!isExpanded)}
    />
  );
});

/** A card that expands to show a worked calculation. It formats `steps` only while expanded. */
export function StepList({ steps }: { steps: readonly CalcStep[] }) {
  const locale = useLocale();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card isFlush>
      <StepsToggle
        isExpanded={isExpanded}
        isDisabled={steps.length === 0}
        onChange={setIsExpanded}
      />
      {isExpanded &&
        formatSteps(steps, locale).map((step) => <StepRow key={step.formula} {...step} />)}
    </Card>
  );
}
