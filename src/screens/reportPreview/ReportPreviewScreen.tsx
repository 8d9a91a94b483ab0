import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';

export function ReportPreviewScreen() {
  return <Screen header={<ScreenHeader title="ReportPreview" />}>{null}</Screen>;
}
