import { z } from 'zod';

import { LANGUAGES } from '../../utils/i18n/language';
import { CANONICAL_UNITS, unitPrefsSchema } from '../soil/units';

export const settingsSchema = z.object({
  technicianName: z.string(),
  technicianReg: z.string(),
  signatureDataUri: z.string().optional(),
  defaultUnits: unitPrefsSchema,
  language: z.enum(['system', ...LANGUAGES]),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  technicianName: '',
  technicianReg: '',
  defaultUnits: CANONICAL_UNITS,
  language: 'system',
};
