import { getToday } from '../../utils/calendarDate';
import type { Formatters } from '../../utils/i18n/createFormatters';
import type { LayerEntries, SampleForm } from '../records/editorDraft';
import type { Preferences } from '../records/preferences';
import type { Sample } from '../records/sample';
import { SOIL_ATTRIBUTES, type SoilAnalysis } from '../soil/analysis';
import { DEFAULT_SAMPLE_DEPTH_CM } from '../soil/measurementLimits';
import type { UnitPrefs } from '../soil/units';
import { createEntry, getDisplayUnit } from './entry';

type LabMethods = Pick<Preferences, 'pHMethod' | 'pExtractor'>;

export function createBlankForm(
  unitPrefs: UnitPrefs,
  { pHMethod, pExtractor }: LabMethods,
): SampleForm {
  return {
    code: '',
    customerName: '',
    location: '',
    sampledAt: getToday(),
    depthText: String(DEFAULT_SAMPLE_DEPTH_CM),
    pHMethod,
    pExtractor,
    unitPrefs,
    topsoil: {},
    subsoil: {},
  };
}

/** Returns the form for the next sample of the same lab report. */
export function createNextForm(form: SampleForm): SampleForm {
  return { ...form, code: '', topsoil: {}, subsoil: {} };
}

function createLayerEntries(analysis: SoilAnalysis, unitPrefs: UnitPrefs, formatters: Formatters) {
  const entries: LayerEntries = {};
  for (const attribute of SOIL_ATTRIBUTES) {
    const value = analysis[attribute];
    const unit = getDisplayUnit(attribute, unitPrefs);
    if (value !== undefined) entries[attribute] = createEntry(attribute, value, unit, formatters);
  }
  return entries;
}

export function createFormFromSample(
  sample: Sample,
  rememberedMethods: LabMethods,
  formatters: Formatters,
): SampleForm {
  const { code, customerName, location, sampledAt, analysis, unitPrefs } = sample;
  return {
    code,
    customerName,
    location,
    sampledAt,
    depthText: formatters.formatInput(sample.depthCm),
    pHMethod: analysis.pHMethod ?? rememberedMethods.pHMethod,
    pExtractor: analysis.pExtractor ?? rememberedMethods.pExtractor,
    unitPrefs,
    topsoil: createLayerEntries(analysis, unitPrefs, formatters),
    subsoil: createLayerEntries(sample.subsoil ?? {}, unitPrefs, formatters),
  };
}
