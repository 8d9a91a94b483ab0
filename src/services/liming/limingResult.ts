import { z } from 'zod';

import { calcStepSchema } from '../calculation/calcStep';
import { warningSchema } from '../calculation/warning';

export const limingNeedSchema = z.object({
  status: z.literal('calculated'),
  needTha: z.number(),
  layerDepthCm: z.number(),
  currentV: z.number().optional(),
  projectedV: z.number().optional(),
  maxV: z.number(),
  limestoneDosesTha: z.tuple([z.number(), z.number()]).optional(),
  calcSteps: z.array(calcStepSchema),
  warnings: z.array(warningSchema),
});
export type LimingNeed = z.infer<typeof limingNeedSchema>;
