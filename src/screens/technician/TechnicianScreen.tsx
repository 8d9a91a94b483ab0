import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';

export function TechnicianScreen() {
  return <Screen header={<ScreenHeader title="Technician" />}>{null}</Screen>;
}
