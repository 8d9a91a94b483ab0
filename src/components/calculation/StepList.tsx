import Sigma from 'lucide-react-native/icons/sigma';
import { useState } from 'react';

import type { CalcStep } from '../../services/calculation/calcStep';
import { formatSteps } from '../../services/text/formatSteps';
import { useLocale } from '../../utils/i18n/useLocale';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { StepRow } from './StepRow';

/** A card that expands to show a worked calculation. Collapsed, it costs a keystroke nothing. */
export function StepList({ steps }: { steps: readonly CalcStep[] }) {
  const locale = useLocale();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card isFlush>
      <ListRow
        icon={Sigma}
        title={locale.t(isExpanded ? 'calculation.hideSteps' : 'calculation.showSteps')}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        formatSteps(steps, locale).map((step) => <StepRow key={step.formula} {...step} />)}
    </Card>
  );
}
