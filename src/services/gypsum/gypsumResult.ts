import { z } from 'zod';

import { calcStepSchema } from '../calculation/calcStep';
import { warningSchema } from '../calculation/warning';
import type { SoilLayer, SubsoilAttribute } from '../soil/analysis';
import { assessedCriterionSchema } from './criterion';

const GYPSUM_INDICATIONS = ['indicated', 'notIndicated', 'notAssessed'] as const;
export type GypsumIndication = (typeof GYPSUM_INDICATIONS)[number];

export const gypsumNeedSchema = z.object({
  status: z.literal('calculated'),
  needTha: z.number(),
  indication: z.enum(GYPSUM_INDICATIONS),
  criteria: z.array(assessedCriterionSchema),
  calcSteps: z.array(calcStepSchema),
  warnings: z.array(warningSchema),
});
type GypsumNeed = z.infer<typeof gypsumNeedSchema>;

export interface MissingGypsumInputs {
  status: 'missingInputs';
  missingFields: SubsoilAttribute[];
  /** The layer of all `missingFields`: the chemistry of two layers is never mixed. */
  layer: SoilLayer;
}

export type GypsumResult = GypsumNeed | MissingGypsumInputs | { status: 'invalidCec' };
