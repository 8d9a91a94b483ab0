import { z } from 'zod';

import { soilAnalysisSchema, subsoilAnalysisSchema } from '../soil/analysis';
import { unitPrefsSchema } from '../soil/units';

export const MAX_SAMPLE_COUNT = 10;

export const sampleSchema = z.object({
  id: z.string(),
  code: z.string(),
  customerName: z.string(),
  location: z.string(),
  sampledAt: z.iso.date(),
  /** The depth sampled from the surface. */
  depthCm: z.number(),
  analysis: soilAnalysisSchema,
  /** Absent unless it has at least one value. */
  subsoil: subsoilAnalysisSchema.optional(),
  /** The units in which both layers are displayed. */
  unitPrefs: unitPrefsSchema,
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});
export type Sample = z.infer<typeof sampleSchema>;
