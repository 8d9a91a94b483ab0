import { getValidValue } from '../../utils/validateNumber';
import { findCrop } from '../crops/crops';
import type { LimingCalculation } from '../records/recommendation';
import type { Sample } from '../records/sample';
import {
  findManualTargets,
  LIMESTONE_FIELDS,
  validateLimingForm,
  type LimingForm,
  type LimingValidations,
} from './limingForm';
import type { Limestone, LimingRequest, LimingTarget } from './limingRequest';
import { LIMING_METHOD_DEFS } from './methodDefs';

function buildTarget({ methodId, cropId }: LimingForm, validations: LimingValidations) {
  const crop = findCrop(cropId);
  const target: LimingTarget = {
    maxV: crop?.maxV,
    maxLimePerApplicationTha: crop?.maxLimePerApplicationTha,
  };
  for (const field of LIMING_METHOD_DEFS[methodId].targetFields) {
    target[field] = getValidValue(validations[field]);
  }
  return target;
}

function buildLimestones(validations: LimingValidations): LimingRequest['limestones'] {
  const [first, second] = LIMESTONE_FIELDS.map((fields): Limestone | undefined => {
    const caoPct = getValidValue(validations[fields.caoPct]);
    const mgoPct = getValidValue(validations[fields.mgoPct]);
    const prnt = getValidValue(validations[fields.prnt]);
    if (caoPct === undefined || mgoPct === undefined || prnt === undefined) return undefined;
    return { caoPct, mgoPct, prnt };
  });
  return first && second && [first, second];
}

function buildParameters({ methodId, layerDepthCm }: LimingForm, validations: LimingValidations) {
  if (methodId === 'caMgBalance') {
    return {
      caTargetPct: getValidValue(validations.caTargetPct),
      mgTargetPct: getValidValue(validations.mgTargetPct),
      limestones: buildLimestones(validations),
    };
  }
  const prnt = getValidValue(validations.prnt);
  return LIMING_METHOD_DEFS[methodId].hasApplicationDepth ? { prnt, layerDepthCm } : { prnt };
}

/**
 * Returns what the form's method calculates with, and nothing that it does not use. An invalid
 * field is left out, so the method reports it as missing instead of using another value.
 */
export function buildLimingInputs(
  form: LimingForm,
  sample: Sample,
  validations = validateLimingForm(form),
): LimingCalculation['inputs'] {
  const { methodId, cropId } = form;
  const { targetFields } = LIMING_METHOD_DEFS[methodId];
  return {
    sample,
    request: {
      methodId,
      analysis: sample.analysis,
      target: buildTarget(form, validations),
      ...buildParameters(form, validations),
    },
    cropId,
    manualTargets: findManualTargets(form, validations).filter((field) =>
      targetFields.includes(field),
    ),
  };
}
