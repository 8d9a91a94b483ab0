import { ResultCard } from '../../components/ResultCard';
import { Text } from '../../components/Text';
import { findCrop } from '../../services/crops/crops';
import type { LimingForm } from '../../services/liming/limingForm';
import type { LimingCalculation } from '../../services/records/recommendation';
import type { Sample } from '../../services/records/sample';
import { calculateSoilIndices } from '../../services/soil/calculateSoilIndices';
import { formatLayer } from '../../services/text/formatAmounts';
import { formatMethodName } from '../../services/text/formatMethod';
import { useLocale } from '../../utils/i18n/useLocale';
import { NeedHeadline } from '../shared/calculation/NeedHeadline';
import type { MethodOutcome } from '../shared/calculation/methodOutcome';
import { SaturationGauge } from './SaturationGauge';

interface LimingResultCardProps {
  sample: Sample;
  form: LimingForm;
  outcome: MethodOutcome<LimingCalculation>;
}

export function LimingResultCard({ sample, form, outcome }: LimingResultCardProps) {
  const locale = useLocale();
  const { t } = locale;
  const need = outcome.calculation?.need;
  const crop = findCrop(form.cropId);
  const currentV = calculateSoilIndices(sample.analysis).baseSaturationPct;
  return (
    <ResultCard testID="liming-result" hasBands={currentV === undefined}>
      <NeedHeadline
        title={t('liming.resultTitle', { method: formatMethodName(form.methodId, locale) })}
        outcome={outcome}
      >
        {need && (
          <Text variant="caption" color="textSecondaryOnInverse">
            {t('liming.layer', { layer: formatLayer(need.layerDepthCm, locale) })}
          </Text>
        )}
      </NeedHeadline>
      {currentV !== undefined && (
        <SaturationGauge
          currentV={currentV}
          projectedV={need?.needTha === 0 ? undefined : need?.projectedV}
          maxV={need?.maxV ?? crop?.maxV}
          exceedsMaxV={need?.warnings.some(({ code }) => code === 'exceedsMaxV') ?? false}
        />
      )}
    </ResultCard>
  );
}
