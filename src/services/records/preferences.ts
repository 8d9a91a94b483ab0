import { z } from 'zod';

import { CROP_CYCLES, GYPSUM_METHOD_IDS } from '../gypsum/gypsumRequest';
import { LIMING_METHOD_IDS, limingRequestSchema } from '../liming/limingRequest';
import { QUANTITY_MODES } from '../quantity/geometry';
import { P_EXTRACTORS, PH_METHODS } from '../soil/analysis';

/** The last choices that the app remembers without being asked, unlike `Settings`. */
export const preferencesSchema = z.object({
  pHMethod: z.enum(PH_METHODS).optional(),
  pExtractor: z.enum(P_EXTRACTORS).optional(),
  lastSampleId: z.string().optional(),
  cropId: z.string().optional(),
  prnt: z.number(),
  limingMethodId: z.enum(LIMING_METHOD_IDS),
  limestones: limingRequestSchema.shape.limestones,
  quantityMode: z.enum(QUANTITY_MODES),
  gypsumMethodId: z.enum(GYPSUM_METHOD_IDS),
  cropCycle: z.enum(CROP_CYCLES),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  prnt: 100,
  limingMethodId: 'baseSaturation',
  quantityMode: 'area',
  gypsumMethodId: 'alvarez1999',
  cropCycle: 'annual',
};
