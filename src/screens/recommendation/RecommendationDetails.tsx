import { useNavigation } from '@react-navigation/native';
import FilePlus from 'lucide-react-native/icons/file-plus';

import { Button } from '../../components/Button';
import { StepList } from '../../components/calculation/StepList';
import { WarningList } from '../../components/calculation/WarningList';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import type { HistoryEntry } from '../../services/platform/repository';
import { formatOutcome } from '../../services/text/formatOutcome';
import { getAllSteps } from '../../services/records/getAllSteps';
import { useLocale } from '../../utils/i18n/useLocale';
import { CriteriaSection } from '../shared/calculation/CriteriaSection';
import { EarlierValuesNotice } from '../shared/EarlierValuesNotice';
import { OutcomeCard } from '../shared/OutcomeCard';
import { ParameterSection } from './ParameterSection';
import { ReportSection } from './ReportSection';

export function RecommendationDetails({ recommendation, reports }: HistoryEntry) {
  const locale = useLocale();
  const navigation = useNavigation();
  const { id, createdAt, inputs, need } = recommendation;
  return (
    <Screen
      header={
        <ScreenHeader
          title={formatOutcome(recommendation, locale).title}
          subtitle={`${locale.formatTimestamp(createdAt)} · ${inputs.sample.code}`}
        />
      }
      footer={
        <Button
          icon={FilePlus}
          label={locale.t('report.recommendation.newReport')}
          onPress={() => navigation.navigate('Report', { recommendationId: id })}
        />
      }
    >
      <EarlierValuesNotice recommendation={recommendation} />
      <OutcomeCard recommendation={recommendation} />
      <WarningList calculation={recommendation} />
      <ReportSection reports={reports} />
      {'criteria' in need && <CriteriaSection criteria={need.criteria} />}
      <ParameterSection recommendation={recommendation} />
      <StepList steps={getAllSteps(recommendation)} />
    </Screen>
  );
}
