import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';

export function SampleListScreen() {
  return <Screen header={<ScreenHeader title="SampleList" />}>{null}</Screen>;
}
