import { z } from 'zod';

import { createRecord } from '../../utils/createRecord';
import {
  getValidValue,
  validateNumber,
  type NumberRule,
  type NumberValidation,
} from '../../utils/validateNumber';
import { STANDARD_LAYER_DEPTH_CM } from '../calculation/standardLayer';
import { findCrop } from '../crops/crops';
import { LIMING_METHOD_IDS, TARGET_FIELDS, type TargetField } from './limingRequest';
import { DEFAULT_CA_TARGET_PCT, DEFAULT_MG_TARGET_PCT, LIMING_RULES } from './limingRules';

export const LIMESTONE_FIELDS = [
  { caoPct: 'firstCaoPct', mgoPct: 'firstMgoPct', prnt: 'firstPrnt' },
  { caoPct: 'secondCaoPct', mgoPct: 'secondMgoPct', prnt: 'secondPrnt' },
] as const;

/** In the order of the screen. */
export const LIMING_FIELDS = [
  'requiredV',
  'prnt',
  'caMgSum',
  'maxAlSaturation',
  'caTargetPct',
  'mgTargetPct',
  ...LIMESTONE_FIELDS.flatMap((fields) => Object.values(fields)),
] as const;
export type LimingField = (typeof LIMING_FIELDS)[number];

export const limingFormSchema = z.object({
  methodId: z.enum(LIMING_METHOD_IDS),
  /** Absent for a manual target. */
  cropId: z.string().optional(),
  /** `incaper2013` only. */
  layerDepthCm: z.number(),
  /** What the user typed, valid or not. A field without an entry holds its initial value. */
  texts: z.partialRecord(z.enum(LIMING_FIELDS), z.string()),
});
export type LimingForm = z.infer<typeof limingFormSchema>;

export const DEFAULT_LIMING_FORM: LimingForm = {
  methodId: 'baseSaturation',
  layerDepthCm: STANDARD_LAYER_DEPTH_CM,
  texts: {},
};

const FIELD_RULES: Record<LimingField, NumberRule> = {
  ...LIMING_RULES,
  firstCaoPct: LIMING_RULES.caoPct,
  firstMgoPct: LIMING_RULES.mgoPct,
  firstPrnt: LIMING_RULES.prnt,
  secondCaoPct: LIMING_RULES.caoPct,
  secondMgoPct: LIMING_RULES.mgoPct,
  secondPrnt: LIMING_RULES.prnt,
};

const INITIAL_PRNT = 100;

/** The values of the fields that the user has not typed in. V2, X and mt come only from a crop. */
function getInitialValues(cropId: string | undefined): Partial<Record<LimingField, number>> {
  const crop = findCrop(cropId);
  return {
    ...createRecord(TARGET_FIELDS, (field) => crop?.[field]),
    prnt: INITIAL_PRNT,
    caTargetPct: DEFAULT_CA_TARGET_PCT,
    mgTargetPct: DEFAULT_MG_TARGET_PCT,
  };
}

/** A limestone's PRNT follows the form's PRNT until the user types in it. */
export function getFieldText(
  form: LimingForm,
  field: LimingField,
  formatValue: (value: number) => string,
): string {
  const typedText = form.texts[field];
  if (typedText !== undefined) return typedText;
  if (field === 'firstPrnt' || field === 'secondPrnt') {
    return getFieldText(form, 'prnt', formatValue);
  }
  const initialValue = getInitialValues(form.cropId)[field];
  return initialValue === undefined ? '' : formatValue(initialValue);
}

export function validateLimingField(field: LimingField, text: string): NumberValidation {
  return validateNumber(text, FIELD_RULES[field]);
}

export type LimingValidations = Record<LimingField, NumberValidation>;

export function validateLimingForm(form: LimingForm): LimingValidations {
  return createRecord(LIMING_FIELDS, (field) =>
    validateLimingField(field, getFieldText(form, field, String)),
  );
}

/** A crop replaces the typed targets, also when it is already chosen. A manual target keeps them. */
export function selectCrop(form: LimingForm, cropId: string | undefined): LimingForm {
  if (cropId === undefined) return { ...form, cropId };
  const texts = { ...form.texts };
  for (const field of TARGET_FIELDS) delete texts[field];
  return { ...form, cropId, texts };
}

/** The targets that do not hold the crop table's value. Without a crop, that is all of them. */
export function findManualTargets(
  form: LimingForm,
  validations = validateLimingForm(form),
): TargetField[] {
  const crop = findCrop(form.cropId);
  return TARGET_FIELDS.filter(
    (field) => !crop || getValidValue(validations[field]) !== crop[field],
  );
}

export function hasTypedTarget({ texts }: LimingForm): boolean {
  return TARGET_FIELDS.some((field) => texts[field]);
}
