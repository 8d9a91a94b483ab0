import { ResultCard } from '../../components/ResultCard';
import { Text } from '../../components/Text';
import type { GypsumMethodId } from '../../services/gypsum/gypsumRequest';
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
      </NeedHeadline>
    </ResultCard>
  );
}
