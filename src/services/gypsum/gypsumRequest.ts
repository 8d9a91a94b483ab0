import { z } from 'zod';

import { soilAnalysisSchema, subsoilAnalysisSchema } from '../soil/analysis';

export const GYPSUM_METHOD_IDS = [
  'alvarez1999',
  'sousaLobato2004',
  'vitti2008',
  'caires2018',
] as const;
export type GypsumMethodId = (typeof GYPSUM_METHOD_IDS)[number];

export const CROP_CYCLES = ['annual', 'perennial'] as const;
export type CropCycle = (typeof CROP_CYCLES)[number];

export const gypsumRequestSchema = z.object({
  methodId: z.enum(GYPSUM_METHOD_IDS),
  analysis: soilAnalysisSchema,
  subsoil: subsoilAnalysisSchema.optional(),
  cropCycle: z.enum(CROP_CYCLES),
});
export type GypsumRequest = z.infer<typeof gypsumRequestSchema>;
