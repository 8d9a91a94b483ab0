import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';

export function CropSelectorScreen() {
  return <Screen header={<ScreenHeader title="CropSelector" />}>{null}</Screen>;
}
