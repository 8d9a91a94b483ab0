import { z } from 'zod';

import cropRows from './crops.json';

/** In the order of the source table. */
const CROP_GROUPS = [
  'cereals',
  'legumes',
  'oilseeds',
  'fibreCrops',
  'industrialCrops',
  'rootsAndTubers',
  'tropicalCrops',
  'vegetables',
  'tropicalFruit',
  'temperateFruit',
  'aromaticAndMedicinal',
  'ornamentals',
  'forestry',
  'pastureLegumes',
  'pastureGrasses',
] as const;

const cropSchema = z.object({
  id: z.string(),
  nameEn: z.string(),
  namePt: z.string(),
  /** Other common names, for search only. */
  aliases: z.array(z.string()).default([]),
  group: z.enum(CROP_GROUPS),
  /** V2, % */
  requiredV: z.number(),
  /** X, cmolc/dm³ */
  caMgSum: z.number(),
  /** mt, % */
  maxAlSaturation: z.number(),
  /** A reference upper limit in %, from Pauletti & Motta (2019). It is not a measured tolerance. */
  maxV: z.number(),
  maxVBasis: z.enum(['cropRange', 'generalLimit', 'raisedToTarget']),
  maxLimePerApplicationTha: z.number().optional(),
  /** Of V2, X and mt: Quadro 8.1 of the 5ª Aproximação (CFSEMG, 1999). */
  source: z.literal('cfsemg1999'),
});
export type Crop = z.infer<typeof cropSchema>;

export const CROPS: readonly Crop[] = z.array(cropSchema).parse(cropRows);

export function findCrop(cropId: string | undefined): Crop | undefined {
  return CROPS.find(({ id }) => id === cropId);
}

export function getCropName(crop: Crop, language: 'en' | 'pt'): string {
  return language === 'pt' ? crop.namePt : crop.nameEn;
}

export const CROPS_BY_GROUP = CROP_GROUPS.map((group) => ({
  group,
  crops: CROPS.filter((crop) => crop.group === group),
}));
