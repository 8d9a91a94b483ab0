import { z } from 'zod';

import { CROP_CYCLES, GYPSUM_METHOD_IDS } from '../gypsum/gypsumRequest';
import { DEFAULT_LIMING_FORM, limingFormSchema } from '../liming/limingForm';
import { QUANTITY_MODES } from '../quantity/geometry';
import { P_EXTRACTORS, PH_METHODS } from '../soil/analysis';

export const CALCULATION_KINDS = ['liming', 'gypsum'] as const;

/** The last choices that the app remembers without being asked, unlike `Settings`. */
export const preferencesSchema = z.object({
  pHMethod: z.enum(PH_METHODS).optional(),
  pExtractor: z.enum(P_EXTRACTORS).optional(),
  lastSampleId: z.string().optional(),
  calculationKind: z.enum(CALCULATION_KINDS),
  /** The Liming screen, the Calculate tab and the crop lists all edit this one form. */
  limingForm: limingFormSchema,
  quantityMode: z.enum(QUANTITY_MODES),
  gypsumMethodId: z.enum(GYPSUM_METHOD_IDS),
  cropCycle: z.enum(CROP_CYCLES),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  calculationKind: 'liming',
  limingForm: DEFAULT_LIMING_FORM,
  quantityMode: 'area',
  gypsumMethodId: 'alvarez1999',
  cropCycle: 'annual',
};
