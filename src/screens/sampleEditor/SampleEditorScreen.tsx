import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';

export function SampleEditorScreen() {
  return <Screen header={<ScreenHeader title="SampleEditor" />}>{null}</Screen>;
}
