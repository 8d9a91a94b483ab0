import { z } from 'zod';

import { createRecord } from '../../utils/createRecord';
import { evidenceSchema } from '../calculation/evidence';
import { SUBSOIL_ATTRIBUTES } from '../soil/analysis';
import { criterionSchema } from './criterion';
import { GYPSUM_METHOD_IDS } from './gypsumRequest';
import methods from './methods.json';

const methodDefSchema = z.object({
  year: z.number(),
  source: z.string(),
  evidence: evidenceSchema,
  requiredFields: z.array(z.enum(SUBSOIL_ATTRIBUTES)),
  criteria: z.array(criterionSchema),
});

export const GYPSUM_METHOD_DEFS = createRecord(GYPSUM_METHOD_IDS, (methodId) =>
  methodDefSchema.parse(methods[methodId]),
);
