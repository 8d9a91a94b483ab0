import { z } from 'zod';

export const QUANTITY_MODES = ['pit', 'plant', 'area', 'furrowRect', 'furrowTri'] as const;
export type QuantityMode = (typeof QUANTITY_MODES)[number];

export const geometrySchema = z.discriminatedUnion('mode', [
  z.object({
    mode: z.literal('pit'),
    lengthDm: z.number(),
    widthDm: z.number(),
    depthDm: z.number(),
    pitCount: z.number().optional(),
  }),
  z.object({
    mode: z.enum(['furrowRect', 'furrowTri']),
    widthDm: z.number(),
    depthDm: z.number(),
    furrowLengthM: z.number().optional(),
  }),
  z.object({
    mode: z.literal('plant'),
    crownAreaDm2: z.number(),
    depthDm: z.number(),
    plantCount: z.number().optional(),
  }),
  z.object({
    mode: z.literal('area'),
    depthCm: z.number(),
    coveragePct: z.number(),
    areaHa: z.number().optional(),
  }),
]);
export type Geometry = z.infer<typeof geometrySchema>;
