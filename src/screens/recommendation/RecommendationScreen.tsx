import { useLocale } from '../../utils/i18n/useLocale';
import type { ScreenProps } from '../navigation/routes';
import { RecordQueryScreen } from '../shared/RecordQueryScreen';
import { useHistoryEntryLoader } from '../shared/useHistoryEntryLoader';
import { RecommendationDetails } from './RecommendationDetails';

export function RecommendationScreen({ route }: ScreenProps<'Recommendation'>) {
  const { t } = useLocale();
  const findEntry = useHistoryEntryLoader(route.params.recommendationId);
  return (
    <RecordQueryScreen title={t('report.recommendation.title')} findRecord={findEntry}>
      {(entry) => <RecommendationDetails {...entry} />}
    </RecordQueryScreen>
  );
}
