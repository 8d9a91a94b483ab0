import { z } from 'zod';

import { createRecord } from '../../utils/createRecord';
import { evidenceSchema } from '../calculation/evidence';
import { SOIL_ATTRIBUTES } from '../soil/analysis';
import { LIMING_METHOD_IDS, TARGET_FIELDS } from './limingRequest';
import methods from './methods.json';

const requiredFieldSchema = z.enum([...SOIL_ATTRIBUTES, 'pHInWater', 'clayOrRemainingP']);
export type RequiredField = z.infer<typeof requiredFieldSchema>;

const methodDefSchema = z.object({
  /** The Ca/Mg balance is stoichiometry, so it has neither year nor source. */
  year: z.number().optional(),
  source: z.string().optional(),
  evidence: evidenceSchema,
  requiredFields: z.array(requiredFieldSchema),
  targetFields: z.array(z.enum(TARGET_FIELDS)),
  /** The need already refers to a chosen depth, so no later step asks for it again. */
  hasApplicationDepth: z.boolean().default(false),
});

export const LIMING_METHOD_DEFS = createRecord(LIMING_METHOD_IDS, (methodId) =>
  methodDefSchema.parse(methods[methodId]),
);
