import { z } from 'zod';

import { calcStepSchema } from '../calculation/calcStep';

export const quantityResultSchema = z.object({
  dose: z.number(),
  doseUnit: z.enum(['g/pit', 'g/m', 'g/plant', 't/ha']),
  /** Absent until the count or area is known. */
  totalProductKg: z.number().optional(),
  calcSteps: z.array(calcStepSchema),
});
export type QuantityResult = z.infer<typeof quantityResultSchema>;
