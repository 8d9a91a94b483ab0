import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';

export function SettingsScreen() {
  return <Screen header={<ScreenHeader title="Settings" />}>{null}</Screen>;
}
