import { useCallback } from 'react';

import { useRepository } from '../../store/hooks';
import { useLocale } from '../../utils/i18n/useLocale';
import type { ScreenProps } from '../navigation/routes';
import { RecordQueryScreen } from '../shared/RecordQueryScreen';
import { ReportViewer } from './ReportViewer';

export function ReportPreviewScreen({ route }: ScreenProps<'ReportPreview'>) {
  const { reportId } = route.params;
  const { t } = useLocale();
  const repository = useRepository();
  const findRecords = useCallback(async () => {
    const report = await repository.findReport(reportId);
    const entry = report && (await repository.findHistoryEntry(report.recommendationId));
    return report && entry && { report, recommendation: entry.recommendation };
  }, [repository, reportId]);

  return (
    <RecordQueryScreen title={t('report.preview.title')} findRecord={findRecords}>
      {(records) => <ReportViewer {...records} />}
    </RecordQueryScreen>
  );
}
