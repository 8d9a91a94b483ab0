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
import type { CalculatorLayout } from '../shared/calculation/layout';
import { MethodInfoRow } from '../shared/calculation/MethodInfoRow';
import { MethodList } from '../shared/calculation/MethodList';
import { useLimingFormActions } from '../shared/useLimingFormActions';
import { FieldFocusContext } from './fieldFocusContext';
import { LimingFooter } from './LimingFooter';
import { LimingResultCard } from './LimingResultCard';
import { LimingStateProvider, useLimingState } from './LimingStateProvider';
import { LimingSummary } from './LimingSummary';
import { MethodOptions } from './MethodOptions';
import { TargetFields } from './TargetFields';

function LimingContent({ sample }: { sample: Sample }) {
  const locale = useLocale();
  const { setMethod } = useLimingFormActions();
  const { form, outcomes, outcome } = useLimingState();
  const { methodId } = form;
  const { calculation } = outcome;

  const getLayerNote = (id: LimingMethodId) =>
    LIMING_METHOD_DEFS[id].hasApplicationDepth ? formatLayer(form.layerDepthCm, locale) : undefined;

  return (
    <>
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
      <StepList steps={calculation?.need.calcSteps ?? []} />
      <MethodInfoRow methodId={methodId} />
    </>
  );
}

/** The content of the Liming screen, which the Calculate tab shows too. */
export function LimingCalculator({
  sample,
  header,
  hero,
  kindSelector,
}: CalculatorLayout & { sample: Sample }) {
  const { fieldProps } = useFieldFocus(LIMING_FIELDS);
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  return (
    <FieldFocusContext value={fieldProps}>
      <LimingStateProvider sample={sample}>
        <Screen
          header={header}
          hero={hero}
          summary={isKeyboardVisible && <LimingSummary />}
          footer={<LimingFooter />}
        >
          {kindSelector}
          <LimingContent sample={sample} />
        </Screen>
      </LimingStateProvider>
    </FieldFocusContext>
  );
}
