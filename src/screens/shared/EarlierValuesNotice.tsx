import { Notice } from '../../components/Notice';
import { isBasedOnEarlierValues } from '../../services/records/getAnalysisFingerprint';
import type { Recommendation } from '../../services/records/recommendation';
import { useSample } from '../../store/hooks';
import { useLocale } from '../../utils/i18n/useLocale';

/** Appears when the sample's values were edited after `recommendation` was made. */
export function EarlierValuesNotice({ recommendation }: { recommendation: Recommendation }) {
  const { t } = useLocale();
  const sample = useSample(recommendation.sampleId);
  if (!sample || !isBasedOnEarlierValues(recommendation, sample)) return null;
  return (
    <Notice
      tone="warning"
      title={t('samples.history.earlierValues')}
      message={t('report.recommendation.earlierValues')}
    />
  );
}
