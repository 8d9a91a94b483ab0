import { z } from 'zod';

import { P_EXTRACTORS, PH_METHODS, SOIL_ATTRIBUTES } from '../soil/analysis';
import { unitPrefsSchema, UNITS } from '../soil/units';

/**
 * One analysis field of the editor. Selecting another unit leaves the entry as it is and only
 * changes how it is displayed, so no number of unit changes can alter the value.
 */
const entrySchema = z.object({
  text: z.string(),
  /** The unit in which `text` was typed. Absent for pH. */
  unit: z.enum(UNITS).optional(),
  /** The saved canonical value that `text` shows, until the user types over it. */
  savedValue: z.number().optional(),
});
export type Entry = z.infer<typeof entrySchema>;

/** The entry of an emptied field is `undefined`. */
const layerEntriesSchema = z.partialRecord(z.enum(SOIL_ATTRIBUTES), entrySchema.optional());
export type LayerEntries = z.infer<typeof layerEntriesSchema>;

const sampleFormSchema = z.object({
  code: z.string(),
  customerName: z.string(),
  location: z.string(),
  sampledAt: z.iso.date(),
  depthText: z.string(),
  pHMethod: z.enum(PH_METHODS).optional(),
  pExtractor: z.enum(P_EXTRACTORS).optional(),
  unitPrefs: unitPrefsSchema,
  topsoil: layerEntriesSchema,
  subsoil: layerEntriesSchema,
});
export type SampleForm = z.infer<typeof sampleFormSchema>;

/** The unsaved state of the sample editor, restored on the next start. */
export const editorDraftSchema = z.object({
  /** The id under which the form is saved, for a new sample too. */
  sampleId: z.string(),
  form: sampleFormSchema,
});
export type EditorDraft = z.infer<typeof editorDraftSchema>;
