import { z } from 'zod';

import { soilAnalysisSchema } from '../soil/analysis';

export const LIMING_METHOD_IDS = [
  'baseSaturation',
  'aluminium1989',
  'aluminium1999',
  'guarconi2007',
  'caMgBalance',
  'teixeira2020',
  'incaper2013',
] as const;
export type LimingMethodId = (typeof LIMING_METHOD_IDS)[number];

/** The targets that a crop fills and the technician can edit: V2, X and mt. */
export const TARGET_FIELDS = ['requiredV', 'caMgSum', 'maxAlSaturation'] as const;
export type TargetField = (typeof TARGET_FIELDS)[number];

const limingTargetSchema = z.object({
  requiredV: z.number().optional(),
  caMgSum: z.number().optional(),
  maxAlSaturation: z.number().optional(),
  maxV: z.number().optional(),
  maxLimePerApplicationTha: z.number().optional(),
});
export type LimingTarget = z.infer<typeof limingTargetSchema>;

const limestoneSchema = z.object({ caoPct: z.number(), mgoPct: z.number(), prnt: z.number() });
export type Limestone = z.infer<typeof limestoneSchema>;

export const limingRequestSchema = z.object({
  methodId: z.enum(LIMING_METHOD_IDS),
  analysis: soilAnalysisSchema,
  target: limingTargetSchema,
  /** Every method but `caMgBalance`, whose limestones each have their own. */
  prnt: z.number().optional(),
  /** `incaper2013` only: 10 (surface application), 20 or 30. */
  layerDepthCm: z.number().optional(),
  /** `caMgBalance` only, as are the two properties below. */
  caTargetPct: z.number().optional(),
  mgTargetPct: z.number().optional(),
  limestones: z.tuple([limestoneSchema, limestoneSchema]).optional(),
});
export type LimingRequest = z.infer<typeof limingRequestSchema>;
