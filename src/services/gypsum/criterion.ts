import { z } from 'zod';

/** A condition of the 20–40 cm layer. Gypsum is indicated when any of a method's criteria holds. */
export const criterionSchema = z.object({
  /** `caSaturationPct` is Ca as a percentage of t. */
  measure: z.enum(['Ca', 'Al', 'alSaturationPct', 'baseSaturationPct', 'caSaturationPct']),
  comparison: z.enum(['below', 'atMost', 'above']),
  limit: z.number(),
});
export type Criterion = z.infer<typeof criterionSchema>;

export const assessedCriterionSchema = criterionSchema.extend({
  /** Absent when the subsoil analysis does not give `measure`. */
  measurement: z.object({ value: z.number(), isMet: z.boolean() }).optional(),
});
export type AssessedCriterion = z.infer<typeof assessedCriterionSchema>;
