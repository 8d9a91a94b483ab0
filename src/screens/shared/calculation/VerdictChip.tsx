import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Stone from 'lucide-react-native/icons/stone';

import { Chip } from '../../../components/Chip';
import type { Calculation } from '../../../services/records/recommendation';
import { useLocale } from '../../../utils/i18n/useLocale';

/** The state of a gypsum indication, or "Liming not required". A liming need above 0 has none. */
export function VerdictChip({ calculation }: { calculation: Calculation }) {
  const { t } = useLocale();
  if (calculation.kind === 'liming') {
    if (calculation.need.needTha > 0) return null;
    return <Chip rating="good" icon={Check} label={t('calculation.limingNotRequired')} />;
  }
  switch (calculation.need.indication) {
    case 'indicated':
      return <Chip rating="poor" icon={Stone} label={t('gypsum.indicated')} />;
    case 'notIndicated':
      return <Chip rating="good" icon={Check} label={t('calculation.gypsumNotRequired')} />;
    case 'notAssessed':
      return <Chip rating="fair" icon={CircleDashed} label={t('gypsum.notAssessed')} />;
  }
}
