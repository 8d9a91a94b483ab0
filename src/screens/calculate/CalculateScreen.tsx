import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';

export function CalculateScreen() {
  return <Screen header={<ScreenHeader title="Calculate" />}>{null}</Screen>;
}
