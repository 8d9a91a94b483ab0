import { z } from 'zod';

/** One line of a worked calculation, in no particular language. */
export const calcStepSchema = z.object({
  label: z.string(),
  expression: z.string(),
  value: z.number(),
});
export type CalcStep = z.infer<typeof calcStepSchema>;
