import { z } from 'zod';

import { gypsumRequestSchema } from '../gypsum/gypsumRequest';
import { gypsumNeedSchema } from '../gypsum/gypsumResult';
import { limingRequestSchema, TARGET_FIELDS } from '../liming/limingRequest';
import { limingNeedSchema } from '../liming/limingResult';
import { geometrySchema } from '../quantity/geometry';
import { quantityResultSchema } from '../quantity/quantityResult';
import { sampleSchema } from './sample';

const identityShape = { id: z.string(), sampleId: z.string(), createdAt: z.iso.datetime() };

const limingRecommendationSchema = z.object({
  ...identityShape,
  kind: z.literal('liming'),
  inputs: z.object({
    /** The sample as it was at the time. Later edits never reach this copy. */
    sample: sampleSchema,
    request: limingRequestSchema,
    cropId: z.string().optional(),
    /** The targets that the technician set instead of taking them from the crop table. */
    manualTargets: z.array(z.enum(TARGET_FIELDS)),
  }),
  need: limingNeedSchema,
  /** Absent when liming is not required. */
  quantity: quantityResultSchema.extend({ geometry: geometrySchema }).optional(),
});

const gypsumRecommendationSchema = z.object({
  ...identityShape,
  kind: z.literal('gypsum'),
  inputs: z.object({ sample: sampleSchema, request: gypsumRequestSchema }),
  need: gypsumNeedSchema,
});

export const recommendationSchema = z.discriminatedUnion('kind', [
  limingRecommendationSchema,
  gypsumRecommendationSchema,
]);

export type LimingRecommendation = z.infer<typeof limingRecommendationSchema>;
export type GypsumRecommendation = z.infer<typeof gypsumRecommendationSchema>;
export type Recommendation = LimingRecommendation | GypsumRecommendation;

/** A recommendation that has not been saved yet. */
export type LimingCalculation = Omit<LimingRecommendation, keyof typeof identityShape>;
export type GypsumCalculation = Omit<GypsumRecommendation, keyof typeof identityShape>;
export type Calculation = LimingCalculation | GypsumCalculation;
