import { StackActions, useNavigation } from '@react-navigation/native';

import type { Calculation } from '../../services/records/recommendation';
import { useSampleActions } from '../../store/hooks';
import { useAsyncAction } from './useAsyncAction';

/** Saves a calculation and opens its Report, closing the calculation's screens behind it. */
export function useSaveRecommendation(onSaved?: () => void) {
  const navigation = useNavigation();
  const { saveRecommendation } = useSampleActions();
  return useAsyncAction(async (calculation: Calculation) => {
    const recommendationId = await saveRecommendation(calculation);
    onSaved?.();
    navigation.dispatch(StackActions.popTo('Tabs'));
    navigation.navigate('Report', { recommendationId });
  });
}
