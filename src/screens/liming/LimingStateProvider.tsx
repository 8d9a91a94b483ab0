import { useMemo, type ReactNode } from 'react';

import type { LimingMethodId } from '../../services/liming/limingRequest';
import type { LimingForm } from '../../services/liming/limingForm';
import type { LimingCalculation } from '../../services/records/recommendation';
import type { Sample } from '../../services/records/sample';
import { createRequiredContext } from '../../utils/createRequiredContext';
import type { MethodOutcome } from '../shared/calculation/methodOutcome';
import { useLimingForm } from './useLimingForm';
import { useLimingOutcomes } from './useLimingOutcomes';

interface LimingState {
  form: LimingForm;
  outcomes: Record<LimingMethodId, MethodOutcome<LimingCalculation>>;
  /** The outcome of the selected method. */
  outcome: MethodOutcome<LimingCalculation>;
}

const [LimingStateContext, useLimingState] =
  createRequiredContext<LimingState>('LimingStateContext');

export { useLimingState };

/** A keystroke renders the callers of `useLimingState`, and not the screen around them. */
export function LimingStateProvider({ sample, children }: { sample: Sample; children: ReactNode }) {
  const form = useLimingForm();
  const outcomes = useLimingOutcomes(form, sample);
  const state = useMemo(
    () => ({ form, outcomes, outcome: outcomes[form.methodId] }),
    [form, outcomes],
  );
  return <LimingStateContext value={state}>{children}</LimingStateContext>;
}
