import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';

export function HistoryScreen() {
  return <Screen header={<ScreenHeader title="History" />}>{null}</Screen>;
}
