import Check from 'lucide-react-native/icons/check';

import { Button } from '../../components/Button';
import { SaveErrorNotice } from '../../components/SaveErrorNotice';
import { useLocale } from '../../utils/i18n/useLocale';
import { useDiscardGuard } from '../shared/useDiscardGuard';
import { useSaveRecommendation } from '../shared/useSaveRecommendation';
import { useQuantityState } from './QuantityStateProvider';

export function QuantityFooter() {
  const { t } = useLocale();
  const { formState, calculation } = useQuantityState();
  const { discardDialog, allowLeaving } = useDiscardGuard(formState.hasChanges);
  const saving = useSaveRecommendation(allowLeaving);

  function saveRecommendation(): void {
    if (formState.validateForm()) void saving.runAction(calculation);
  }

  return (
    <>
      {saving.hasFailed && <SaveErrorNotice />}
      <Button
        label={t('calculator.save')}
        icon={Check}
        isBusy={saving.isRunning}
        onPress={saveRecommendation}
      />
      {discardDialog}
    </>
  );
}
