import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';

export function FertigramScreen() {
  return <Screen header={<ScreenHeader title="Fertigram" />}>{null}</Screen>;
}
