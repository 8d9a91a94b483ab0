import { useMemo } from 'react';

import { buildLimingInputs } from '../../services/liming/buildLimingInputs';
import { calculateLimingNeed } from '../../services/liming/calculateLimingNeed';
import { validateLimingForm, type LimingForm } from '../../services/liming/limingForm';
import { LIMING_METHOD_IDS } from '../../services/liming/limingRequest';
import type { LimingCalculation } from '../../services/records/recommendation';
import type { Sample } from '../../services/records/sample';
import { createRecord } from '../../utils/createRecord';
import { useLocale } from '../../utils/i18n/useLocale';
import type { MethodOutcome } from '../shared/calculation/methodOutcome';
import { describeLimingBlocker } from './describeLimingBlocker';

/** Runs every method on the sample and the form. */
export function useLimingOutcomes(form: LimingForm, sample: Sample) {
  const locale = useLocale();
  return useMemo(() => {
    const validations = validateLimingForm(form);
    return createRecord(LIMING_METHOD_IDS, (methodId): MethodOutcome<LimingCalculation> => {
      const methodForm = { ...form, methodId };
      const inputs = buildLimingInputs(methodForm, sample, validations);
      const result = calculateLimingNeed(inputs.request);
      return result.status === 'calculated'
        ? { calculation: { kind: 'liming', inputs, need: result } }
        : { blocker: describeLimingBlocker(methodForm, result, locale) };
    });
  }, [form, sample, locale]);
}
