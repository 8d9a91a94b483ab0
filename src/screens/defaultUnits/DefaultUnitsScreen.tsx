import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';

export function DefaultUnitsScreen() {
  return <Screen header={<ScreenHeader title="DefaultUnits" />}>{null}</Screen>;
}
