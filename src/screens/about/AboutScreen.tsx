import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';

export function AboutScreen() {
  return <Screen header={<ScreenHeader title="About" />}>{null}</Screen>;
}
