import { useLocale } from '../../utils/i18n/useLocale';
import type { ScreenProps } from '../navigation/routes';
import { RecordQueryScreen } from '../shared/RecordQueryScreen';
import { useHistoryEntryLoader } from '../shared/useHistoryEntryLoader';
import { ReportForm } from './ReportForm';

export function ReportScreen({ route, navigation }: ScreenProps<'Report'>) {
  const { t } = useLocale();
  const findEntry = useHistoryEntryLoader(route.params.recommendationId);

  function openPreview(reportId: string): void {
    // The user can leave while the PDF is being made. The report is still saved.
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
