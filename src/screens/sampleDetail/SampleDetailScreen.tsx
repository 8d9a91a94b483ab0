import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';

export function SampleDetailScreen() {
  return <Screen header={<ScreenHeader title="SampleDetail" />}>{null}</Screen>;
}
