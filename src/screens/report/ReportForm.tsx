import FileText from 'lucide-react-native/icons/file-text';

import { Button } from '../../components/Button';
import { WarningList } from '../../components/calculation/WarningList';
import { Card } from '../../components/Card';
import { TextField } from '../../components/fields/TextField';
import { SaveErrorNotice } from '../../components/SaveErrorNotice';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { Section } from '../../components/Section';
import type { Recommendation } from '../../services/records/recommendation';
import { PdfError } from '../../services/report/PdfError';
import { useLocale } from '../../utils/i18n/useLocale';
import { EarlierValuesNotice } from '../shared/EarlierValuesNotice';
import { OutcomeCard } from '../shared/OutcomeCard';
import { PdfErrorNotice } from '../shared/PdfErrorNotice';
import { TechnicianFields } from './TechnicianFields';
import { useReportForm } from './useReportForm';

interface ReportFormProps {
  recommendation: Recommendation;
  onCreate(reportId: string): void;
}

export function ReportForm({ recommendation, onCreate }: ReportFormProps) {
  const { t } = useLocale();
  const form = useReportForm(recommendation, onCreate);
  const { runAction, isRunning, hasFailed, error } = form.generation;
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('report.form.title')}
          subtitle={t(`report.form.saved.${recommendation.kind}`)}
          dismissal="close"
        />
      }
      footer={
        <>
          {hasFailed && (error instanceof PdfError ? <PdfErrorNotice /> : <SaveErrorNotice />)}
          <Button
            icon={FileText}
            label={t(isRunning ? 'report.form.generating' : 'report.form.generate')}
            isBusy={isRunning}
            onPress={runAction}
          />
        </>
      }
    >
      <EarlierValuesNotice recommendation={recommendation} />
      <OutcomeCard recommendation={recommendation} />
      <WarningList calculation={recommendation} />
      <Section title={t('report.form.customerSection')}>
        <Card>
          <TextField {...form.getFieldProps('customerName')} autoCapitalize="words" />
          <TextField {...form.getFieldProps('sampleLabel')} placeholder={form.sampleCode} />
        </Card>
      </Section>
      <Section title={t('settings.technician.title')}>
        <TechnicianFields form={form} />
      </Section>
      {form.discardDialog}
    </Screen>
  );
}
