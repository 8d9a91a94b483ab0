import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';

export function GypsumScreen() {
  return <Screen header={<ScreenHeader title="Gypsum" />}>{null}</Screen>;
}
