import { z } from 'zod';

import { createRecord } from '../../utils/createRecord';

export const SOIL_ATTRIBUTES = [
  'pH',
  'P',
  'K',
  'Ca',
  'Mg',
  'Al',
  'HAl',
  'organicMatter',
  'clayPct',
  'remainingP',
] as const;
export type SoilAttribute = (typeof SOIL_ATTRIBUTES)[number];

export const SUBSOIL_ATTRIBUTES = ['K', 'Ca', 'Mg', 'Al', 'HAl', 'clayPct'] as const;
export type SubsoilAttribute = (typeof SUBSOIL_ATTRIBUTES)[number];

export const PH_METHODS = ['water', 'cacl2'] as const;
export type PhMethod = (typeof PH_METHODS)[number];

export const P_EXTRACTORS = ['mehlich1', 'resin'] as const;
export type PExtractor = (typeof P_EXTRACTORS)[number];

export const SOIL_LAYERS = ['topsoil', 'subsoil'] as const;
export type SoilLayer = (typeof SOIL_LAYERS)[number];

/** Identifies one field of a sample, such as the one that "Add value" opens in the editor. */
export type SoilField =
  | { layer: 'topsoil'; attribute: SoilAttribute }
  | { layer: 'subsoil'; attribute: SubsoilAttribute };

const createMeasurementSchema = () => z.number().nonnegative().optional();

/** Values are in `CANONICAL_UNITS`. A missing value is an absent property, never 0. */
export const soilAnalysisSchema = z.object({
  ...createRecord(SOIL_ATTRIBUTES, createMeasurementSchema),
  pHMethod: z.enum(PH_METHODS).optional(),
  pExtractor: z.enum(P_EXTRACTORS).optional(),
});
export type SoilAnalysis = z.infer<typeof soilAnalysisSchema>;

/** The 20–40 cm layer. */
export const subsoilAnalysisSchema = z.object(
  createRecord(SUBSOIL_ATTRIBUTES, createMeasurementSchema),
);
