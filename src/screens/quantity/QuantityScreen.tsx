import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';

export function QuantityScreen() {
  return <Screen header={<ScreenHeader title="Quantity" />}>{null}</Screen>;
}
