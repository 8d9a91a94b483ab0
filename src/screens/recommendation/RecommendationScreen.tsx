import { useCallback } from 'react';

import { useRepository } from '../../store/hooks';
import { useLocale } from '../../utils/i18n/useLocale';
import type { ScreenProps } from '../navigation/routes';
import { RecordQueryScreen } from '../shared/RecordQueryScreen';
import { RecommendationDetails } from './RecommendationDetails';

export function RecommendationScreen({ route }: ScreenProps<'Recommendation'>) {
  const { recommendationId } = route.params;
  const { t } = useLocale();
  const repository = useRepository();
  const findEntry = useCallback(
    () => repository.findHistoryEntry(recommendationId),
    [repository, recommendationId],
  );
  return (
    <RecordQueryScreen title={t('report.recommendation.title')} findRecord={findEntry}>
      {(entry) => <RecommendationDetails {...entry} />}
    </RecordQueryScreen>
  );
}
