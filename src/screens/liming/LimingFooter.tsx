import { useNavigation } from '@react-navigation/native';

import { CalculatorFooter } from '../shared/calculation/CalculatorFooter';
import { useSaveRecommendation } from '../shared/useSaveRecommendation';
import { useLimingState } from './LimingStateProvider';

export function LimingFooter() {
  const navigation = useNavigation();
  const save = useSaveRecommendation();
  const { calculation, blocker } = useLimingState().outcome;
  const skipsQuantity = calculation?.need.needTha === 0;

  function submitCalculation(): void {
    if (!calculation) return;
    if (skipsQuantity) void save.runAction(calculation);
    else navigation.navigate('Quantity', { calculation });
  }

  return (
    <CalculatorFooter
      action={skipsQuantity ? 'save' : 'calculateQuantity'}
      blocker={blocker}
      saveState={save}
      onPress={submitCalculation}
    />
  );
}
