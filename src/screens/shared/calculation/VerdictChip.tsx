import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Stone from 'lucide-react-native/icons/stone';

import { Chip } from '../../../components/Chip';
import type { Calculation } from '../../../services/records/recommendation';
import { formatVerdict } from '../../../services/text/formatVerdict';
import { useLocale } from '../../../utils/i18n/useLocale';

const CHIP_PROPS = {
  indicated: { rating: 'poor', icon: Stone },
  notIndicated: { rating: 'good', icon: Check },
  notAssessed: { rating: 'fair', icon: CircleDashed },
} as const;

export function VerdictChip({ calculation }: { calculation: Calculation }) {
  const label = formatVerdict(calculation, useLocale());
  if (label === undefined) return null;
  const indication = calculation.kind === 'gypsum' ? calculation.need.indication : 'notIndicated';
  return <Chip label={label} {...CHIP_PROPS[indication]} />;
}
