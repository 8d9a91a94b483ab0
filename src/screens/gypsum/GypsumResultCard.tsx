import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Stone from 'lucide-react-native/icons/stone';

import { Chip } from '../../components/Chip';
import { ResultCard } from '../../components/ResultCard';
import { Text } from '../../components/Text';
import type { GypsumMethodId } from '../../services/gypsum/gypsumRequest';
import type { GypsumIndication } from '../../services/gypsum/gypsumResult';
import type { GypsumCalculation } from '../../services/records/recommendation';
import type { Sample } from '../../services/records/sample';
import { formatLayer } from '../../services/text/formatAmounts';
import { formatMethodName } from '../../services/text/formatMethod';
import { useLocale } from '../../utils/i18n/useLocale';
import { NeedHeadline } from '../shared/calculation/NeedHeadline';
import type { MethodOutcome } from '../shared/calculation/methodOutcome';

interface GypsumResultCardProps {
  sample: Sample;
  methodId: GypsumMethodId;
  outcome: MethodOutcome<GypsumCalculation>;
}

function IndicationChip({ indication }: { indication: GypsumIndication }) {
  const { t } = useLocale();
  switch (indication) {
    case 'indicated':
      return <Chip rating="poor" icon={Stone} label={t('gypsum.indicated')} />;
    case 'notIndicated':
      return <Chip rating="good" icon={Check} label={t('calculation.gypsumNotRequired')} />;
    case 'notAssessed':
      return <Chip icon={CircleDashed} label={t('gypsum.notAssessed')} />;
  }
}

export function GypsumResultCard({ sample, methodId, outcome }: GypsumResultCardProps) {
  const locale = useLocale();
  const { t } = locale;
  const indication = outcome.calculation?.need.indication;
  const method = formatMethodName(methodId, locale);
  const isEstimate = indication === 'notAssessed';
  const title = isEstimate
    ? t('gypsum.estimateTitle', { method, layer: formatLayer(sample.depthCm, locale) })
    : t('gypsum.resultTitle', { method });
  return (
    <ResultCard testID="gypsum-result" hasBands>
      <NeedHeadline title={title} outcome={outcome}>
        {indication && !isEstimate && (
          <Text variant="caption" color="textSecondaryOnInverse">
            {t('gypsum.subsoilLayer')}
          </Text>
        )}
        {indication && <IndicationChip indication={indication} />}
      </NeedHeadline>
    </ResultCard>
  );
}
