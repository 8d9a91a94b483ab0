import { useNavigation } from '@react-navigation/native';
import FileCheck from 'lucide-react-native/icons/file-check';

import { DividedCard } from '../../components/DividedCard';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import type { ReportSummary } from '../../services/records/report';
import { useLocale } from '../../utils/i18n/useLocale';

export function ReportSection({ reports }: { reports: readonly ReportSummary[] }) {
  const { t, formatTimestamp } = useLocale();
  const navigation = useNavigation();
  return (
    <Section title={t('report.recommendation.reports')}>
      {reports.length === 0 ? (
        <Notice tone="info" message={t('report.recommendation.noReports')} />
      ) : (
        <DividedCard>
          {reports.map(({ id, customerName, technicianName, createdAt }) => (
            <ListRow
              key={id}
              icon={FileCheck}
              title={customerName}
              numberOfLines={2}
              subtitle={`PDF · ${formatTimestamp(createdAt)} · ${technicianName}`}
              onPress={() => navigation.navigate('ReportPreview', { reportId: id })}
            />
          ))}
        </DividedCard>
      )}
    </Section>
  );
}
