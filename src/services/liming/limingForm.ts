import { z } from 'zod';

import { createRecord } from '../../utils/createRecord';
import { validateNumber, type NumberRule, type NumberValidation } from '../../utils/validateNumber';
import { findCrop } from '../crops/crops';
import { LIMING_METHOD_IDS, TARGET_FIELDS } from './limingRequest';

export const LIMESTONE_FIELDS = [
  { caoPct: 'firstCaoPct', mgoPct: 'firstMgoPct', prnt: 'firstPrnt' },
  { caoPct: 'secondCaoPct', mgoPct: 'secondMgoPct', prnt: 'secondPrnt' },
] as const;

export const BALANCE_FIELDS = [
  'caTargetPct',
  'mgTargetPct',
  ...LIMESTONE_FIELDS.flatMap((fields) => Object.values(fields)),
] as const;

const LIMING_FIELDS = [...TARGET_FIELDS, 'prnt', ...BALANCE_FIELDS] as const;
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
  layerDepthCm: 20,
  texts: {},
};

const PERCENT_RULE: NumberRule = { kind: 'decimal', min: 0, max: 100 };
const PRNT_RULE: NumberRule = { kind: 'decimal', min: 1, max: 150 };

const FIELD_RULES: Record<LimingField, NumberRule> = {
  requiredV: PERCENT_RULE,
  caMgSum: { kind: 'decimal', min: 0, max: 10 },
  maxAlSaturation: PERCENT_RULE,
  prnt: PRNT_RULE,
  caTargetPct: PERCENT_RULE,
  mgTargetPct: PERCENT_RULE,
  firstCaoPct: PERCENT_RULE,
  firstMgoPct: PERCENT_RULE,
  firstPrnt: PRNT_RULE,
  secondCaoPct: PERCENT_RULE,
  secondMgoPct: PERCENT_RULE,
  secondPrnt: PRNT_RULE,
};

/** The values of the fields that the user has not typed in. V2, X and mt come only from a crop. */
export function getInitialValues(cropId: string | undefined): Partial<Record<LimingField, number>> {
  const crop = findCrop(cropId);
  return {
    ...createRecord(TARGET_FIELDS, (field) => crop?.[field]),
    prnt: 100,
    caTargetPct: 55,
    mgTargetPct: 15,
    firstPrnt: 100,
    secondPrnt: 100,
  };
}

export type LimingValidations = Record<LimingField, NumberValidation>;

export function validateLimingForm({ cropId, texts }: LimingForm): LimingValidations {
  const initialValues = getInitialValues(cropId);
  return createRecord(LIMING_FIELDS, (field) =>
    validateNumber(texts[field] ?? String(initialValues[field] ?? ''), FIELD_RULES[field]),
  );
}

/** A crop replaces the typed targets, also when it is already chosen. A manual target keeps them. */
export function selectCrop(form: LimingForm, cropId: string | undefined): LimingForm {
  if (cropId === undefined) return { ...form, cropId };
  const texts = { ...form.texts };
  for (const field of TARGET_FIELDS) delete texts[field];
  return { ...form, cropId, texts };
}
