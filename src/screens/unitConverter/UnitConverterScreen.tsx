import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';

export function UnitConverterScreen() {
  return <Screen header={<ScreenHeader title="UnitConverter" />}>{null}</Screen>;
}
