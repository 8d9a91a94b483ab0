import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';

export function LicencesScreen() {
  return <Screen header={<ScreenHeader title="Licences" />}>{null}</Screen>;
}
