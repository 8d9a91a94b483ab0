import { z } from 'zod';

import { exceedsLimit } from '../calculation/thresholds';
import { PH_METHODS } from '../soil/analysis';
import classTablesJson from './classTables.json';
import { FERTILITY_ATTRIBUTES } from './fertilityAttribute';
import { RATINGS } from './rating';

export const CLASS_INDICES = [0, 1, 2, 3, 4] as const;
export type ClassIndex = (typeof CLASS_INDICES)[number];

/** A scale gives each class its name and rating. `resinP` differs from `nutrient` in names only. */
export const SCALES = ['nutrient', 'resinP', 'acidity', 'phWater', 'phCacl2'] as const;
export type Scale = (typeof SCALES)[number];

const ratingSchema = z.enum(RATINGS);

const classTableSchema = z.object({
  /** Alvarez V. et al. 1999, 5ª Aproximação, chapter 5; or Raij et al. 1997, Boletim 100. */
  source: z.enum(['cfsemg1999', 'boletim100']),
  scale: z.enum(SCALES),
  /** The inclusive upper limits of classes 0 to 3, in canonical units. */
  limits: z.tuple([z.number(), z.number(), z.number(), z.number()]),
  isFirstLimitExclusive: z.boolean().optional(),
  /** The values at the two ends of the bar's track. */
  axisStart: z.number().optional(),
  axisEnd: z.number().optional(),
});

export type ClassTable = z.infer<typeof classTableSchema> & {
  /** For P by Mehlich-1, the row of clay or remaining P that supplied `limits`. */
  basis?: { attribute: 'clayPct' | 'remainingP'; above: number; upTo: number };
};

const mehlichRowSchema = classTableSchema.pick({ limits: true }).extend({ upTo: z.number() });
const textureSchema = z.enum(['sandy', 'medium', 'clayey', 'veryClayey']);
export type Texture = z.infer<typeof textureSchema>;

export const CLASS_TABLES = z
  .object({
    ratings: z.record(
      z.enum(SCALES),
      z.tuple([ratingSchema, ratingSchema, ratingSchema, ratingSchema, ratingSchema]),
    ),
    pH: z.record(z.enum(PH_METHODS), classTableSchema),
    resinP: classTableSchema,
    mehlichP: classTableSchema.pick({ source: true, scale: true }).extend({
      remainingP: z.array(mehlichRowSchema),
      clayPct: z.array(mehlichRowSchema.extend({ texture: textureSchema })),
    }),
    general: z.record(z.enum(FERTILITY_ATTRIBUTES).exclude(['pH', 'P']), classTableSchema),
  })
  .parse(classTablesJson);

/** A computed V of 60.00000000000001 belongs to the class that ends at 60. */
export function findClassIndex(value: number, table: ClassTable): ClassIndex {
  const [firstLimit, secondLimit, thirdLimit, fourthLimit] = table.limits;
  if (exceedsLimit(value, fourthLimit)) return 4;
  if (exceedsLimit(value, thirdLimit)) return 3;
  if (exceedsLimit(value, secondLimit)) return 2;
  if (table.isFirstLimitExclusive) return exceedsLimit(firstLimit, value) ? 0 : 1;
  return exceedsLimit(value, firstLimit) ? 1 : 0;
}

/** Returns the row that `value` falls in, or undefined when `value` is above the last row. */
export function findRow<Row extends { upTo: number }>(rows: Row[], value: number): Row | undefined {
  return rows.find(({ upTo }) => !exceedsLimit(value, upTo));
}
