import { z } from 'zod';

import { calcStepSchema, DOSE_UNITS } from '../calculation/calcStep';

const amountSchema = z.object({
  dose: z.number(),
  /** Absent until the count or area is known. */
  totalProductKg: z.number().optional(),
});
export type ProductAmount = z.infer<typeof amountSchema>;

export const quantityResultSchema = amountSchema.extend({
  doseUnit: z.enum(DOSE_UNITS),
  /** For a mix of two limestones: each one's part of the dose and of the total. */
  limestoneShares: z.tuple([amountSchema, amountSchema]).optional(),
  calcSteps: z.array(calcStepSchema),
});
export type QuantityResult = z.infer<typeof quantityResultSchema>;
