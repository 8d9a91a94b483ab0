import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';

export function LimingScreen() {
  return <Screen header={<ScreenHeader title="Liming" />}>{null}</Screen>;
}
