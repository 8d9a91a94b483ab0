import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';

export function CropTableScreen() {
  return <Screen header={<ScreenHeader title="CropTable" />}>{null}</Screen>;
}
