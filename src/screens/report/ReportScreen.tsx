import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';

export function ReportScreen() {
  return <Screen header={<ScreenHeader title="Report" />}>{null}</Screen>;
}
