import { z } from 'zod';

import { calcStepSchema } from '../calculation/calcStep';
import { warningSchema } from '../calculation/warning';

export const GYPSUM_INDICATIONS = ['indicated', 'notIndicated', 'notAssessed'] as const;
export type GypsumIndication = (typeof GYPSUM_INDICATIONS)[number];

export const gypsumNeedSchema = z.object({
  status: z.literal('calculated'),
  needTha: z.number(),
  indication: z.enum(GYPSUM_INDICATIONS),
  calcSteps: z.array(calcStepSchema),
  warnings: z.array(warningSchema),
});
export type GypsumNeed = z.infer<typeof gypsumNeedSchema>;
