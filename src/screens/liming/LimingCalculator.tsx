import { useNavigation } from '@react-navigation/native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { StepList } from '../../components/calculation/StepList';
import { useFieldFocus } from '../../components/fields/useFieldFocus';
import { Screen } from '../../components/screen/Screen';
import { LIMING_FIELDS } from '../../services/liming/limingForm';
import { LIMING_METHOD_IDS, type LimingMethodId } from '../../services/liming/limingRequest';
import { LIMING_METHOD_DEFS } from '../../services/liming/methodDefs';
import type { Sample } from '../../services/records/sample';
import { formatLayer } from '../../services/text/formatAmounts';
import { useLocale } from '../../utils/i18n/useLocale';
import { CalculatorFooter } from '../shared/calculation/CalculatorFooter';
import type { CalculatorLayout } from '../shared/calculation/layout';
import { MethodInfoRow } from '../shared/calculation/MethodInfoRow';
import { MethodList } from '../shared/calculation/MethodList';
import { useLimingFormActions } from '../shared/useLimingFormActions';
import { useSaveRecommendation } from '../shared/useSaveRecommendation';
import { FieldFocusContext } from './fieldFocusContext';
import { LimingResultCard } from './LimingResultCard';
import { LimingSummary } from './LimingSummary';
import { MethodOptions } from './MethodOptions';
import { TargetFields } from './TargetFields';
import { useLimingForm } from './useLimingForm';
import { useLimingOutcomes } from './useLimingOutcomes';

/** The content of the Liming screen, which the Calculate tab shows too. */
export function LimingCalculator({
  sample,
  header,
  hero,
  selectors,
}: CalculatorLayout & { sample: Sample }) {
  const locale = useLocale();
  const navigation = useNavigation();
  const form = useLimingForm();
  const { setMethod } = useLimingFormActions();
  const { fieldProps } = useFieldFocus(LIMING_FIELDS);
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const save = useSaveRecommendation();
  const outcomes = useLimingOutcomes(form, sample);
  const { methodId } = form;
  const outcome = outcomes[methodId];
  const { calculation, blocker } = outcome;
  const skipsQuantity = calculation?.need.needTha === 0;

  function submitCalculation(): void {
    if (!calculation) return;
    if (skipsQuantity) void save.runAction(calculation);
    else navigation.navigate('Quantity', { calculation });
  }

  const getLayerNote = (id: LimingMethodId) =>
    LIMING_METHOD_DEFS[id].hasApplicationDepth ? formatLayer(form.layerDepthCm, locale) : undefined;

  return (
    <FieldFocusContext value={fieldProps}>
      <Screen
        header={header}
        hero={hero}
        summary={isKeyboardVisible && <LimingSummary methodId={methodId} outcome={outcome} />}
        footer={
          <CalculatorFooter
            action={skipsQuantity ? 'save' : 'calculateQuantity'}
            blocker={blocker}
            saveState={save}
            onPress={submitCalculation}
          />
        }
      >
        {selectors}
        <LimingResultCard sample={sample} form={form} outcome={outcome} />
        <TargetFields form={form} />
        <MethodList
          sample={sample}
          methodIds={LIMING_METHOD_IDS}
          outcomes={outcomes}
          selectedId={methodId}
          options={
            methodId !== 'baseSaturation' && <MethodOptions form={form} need={calculation?.need} />
          }
          getNote={getLayerNote}
          onSelect={setMethod}
        />
        {calculation && <StepList steps={calculation.need.calcSteps} />}
        <MethodInfoRow methodId={methodId} />
      </Screen>
    </FieldFocusContext>
  );
}
