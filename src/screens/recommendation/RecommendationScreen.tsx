import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';

export function RecommendationScreen() {
  return <Screen header={<ScreenHeader title="Recommendation" />}>{null}</Screen>;
}
