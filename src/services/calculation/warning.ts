import { z } from 'zod';

/** A warning never changes a dose. It appears on screen and in the report. */
export const warningSchema = z.discriminatedUnion('code', [
  z.object({ code: z.literal('exceedsMaxV'), projectedV: z.number(), maxV: z.number() }),
  z.object({ code: z.literal('maxVNotChecked') }),
  z.object({ code: z.literal('exceedsAcidity') }),
  z.object({ code: z.literal('splitApplication'), maxPerApplicationTha: z.number() }),
  z.object({ code: z.literal('highGypsumNeed'), limitTha: z.number() }),
]);
export type Warning = z.infer<typeof warningSchema>;
