import { useCallback } from 'react';

import { useRepository } from '../../store/hooks';
import { useLocale } from '../../utils/i18n/useLocale';
import type { ScreenProps } from '../navigation/routes';
import { RecordQueryScreen } from '../shared/RecordQueryScreen';
import { ReportForm } from './ReportForm';

export function ReportScreen({ route, navigation }: ScreenProps<'Report'>) {
  const { recommendationId } = route.params;
  const { t } = useLocale();
  const repository = useRepository();
  const findEntry = useCallback(
    () => repository.findHistoryEntry(recommendationId),
    [repository, recommendationId],
  );

  function openPreview(reportId: string): void {
    // The user can leave while the PDF is being made. The report then waits in the history.
    if (navigation.isFocused()) navigation.replace('ReportPreview', { reportId });
  }

  return (
    <RecordQueryScreen title={t('report.form.title')} findRecord={findEntry}>
      {({ recommendation }) => (
        <ReportForm recommendation={recommendation} onCreate={openPreview} />
      )}
    </RecordQueryScreen>
  );
}
