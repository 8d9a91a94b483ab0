import { createRecord } from '../../utils/createRecord';
import type { LayerEntries, SampleForm } from '../records/editorDraft';
import { SOIL_LAYERS, type SoilField, type SoilLayer } from '../soil/analysis';
import {
  findUnitMismatches,
  PLAUSIBLE_BOUNDS,
  type UnitMismatch,
} from '../soil/findUnitMismatches';
import {
  SYSTEM_CATIONS,
  UNIT_ATTRIBUTES,
  UNIT_PRESETS,
  UNIT_SYSTEMS,
  type UnitSystem,
} from '../soil/units';
import { convertToUnits, relabelEntry } from './editSampleForm';
import { parseLayer } from './entry';
import { SOIL_FIELDS } from './formFields';
import { getOtherSystem, getTypedNumber, inferLayerUnits } from './inferLayerUnits';

/** From this sum of typed cations up to 30, a rich soil in cmolc reads like a sandy one in mmolc. */
const MIN_AMBIGUOUS_SUM = 15;

/** One way to read the typed numbers. */
export interface Reading {
  /** The system of the lab sheet, when the reading depends on it. */
  sheetSystem: UnitSystem | undefined;
  form: SampleForm;
  changedFields: SoilField[];
}

export interface UnitReview {
  mismatches: (UnitMismatch & { layer: SoilLayer })[];
  /** One correction, none, or one for each system when only the lab sheet can tell which is right. */
  readings: Reading[];
}

function findCauses(form: SampleForm, layer: SoilLayer) {
  const typedUnits = createRecord(UNIT_ATTRIBUTES, (attribute) => form[layer][attribute]?.unit);
  return findUnitMismatches(parseLayer(form[layer]), typedUnits).map(({ cause }) => cause);
}

function sumTypedCations({ Ca, Mg, HAl }: LayerEntries): number {
  return [Ca, Mg, HAl]
    .filter((entry) => entry?.unit !== 'mg/dm3')
    .reduce((sum, entry) => sum + getTypedNumber(entry), 0);
}

/** Returns the systems in which a layer's sheet can be, or none when its cations are not in doubt. */
function findSheetSystems(form: SampleForm, layer: SoilLayer): readonly UnitSystem[] {
  const causes = findCauses(form, layer);
  const typedSum = sumTypedCations(form[layer]);
  const { maxCationSum } = PLAUSIBLE_BOUNDS;
  if (typedSum > maxCationSum) {
    return causes.includes('cationsTooHigh') && typedSum <= 10 * maxCationSum ? ['mmolc/dm3'] : [];
  }
  if (typedSum < MIN_AMBIGUOUS_SUM) return causes.includes('cationsTooLow') ? ['cmolc/dm3'] : [];
  return causes.some((cause) => cause !== 'alAboveHAl') ? UNIT_SYSTEMS : [];
}

/** Returns `system` when some cation of the layer was typed in the other one. */
function getNewSystem(entries: LayerEntries, system: UnitSystem | undefined) {
  const isChanged =
    system && SYSTEM_CATIONS.some((cation) => entries[cation]?.unit === getOtherSystem(system));
  return isChanged ? system : undefined;
}

function buildReading(form: SampleForm, sheetSystem: UnitSystem | undefined): Reading {
  // A subsoil is poor enough to pass for either system, so it follows the sheet of its topsoil.
  const isSubsoilTooHigh = findCauses(form, 'subsoil').includes('cationsTooHigh');
  const newSystems = {
    topsoil: getNewSystem(form.topsoil, sheetSystem),
    subsoil: getNewSystem(
      form.subsoil,
      isSubsoilTooHigh ? findSheetSystems(form, 'subsoil')[0] : sheetSystem,
    ),
  };
  const inferredUnits = createRecord(SOIL_LAYERS, (layer) =>
    inferLayerUnits(form[layer], findCauses(form, layer), newSystems[layer]),
  );

  const changedFields: SoilField[] = [];
  let nextForm = form;
  for (const field of SOIL_FIELDS) {
    const { layer, attribute } = field;
    if (attribute === 'pH') continue;
    const entry = form[layer][attribute];
    const unit = inferredUnits[layer][attribute];
    if (entry && unit && unit !== entry.unit) {
      changedFields.push(field);
      nextForm = relabelEntry(nextForm, field, unit);
      if (layer === 'topsoil') nextForm = convertToUnits(nextForm, { [attribute]: unit });
    } else if (!entry && layer === 'topsoil' && newSystems.topsoil) {
      nextForm = convertToUnits(nextForm, {
        [attribute]: UNIT_PRESETS[newSystems.topsoil][attribute],
      });
    }
  }
  return { sheetSystem, form: nextForm, changedFields };
}

/** Checks both layers for probable unit mistakes, and builds the forms that correct them. */
export function reviewUnits(form: SampleForm): UnitReview {
  const mismatches = SOIL_LAYERS.flatMap((layer) =>
    findCauses(form, layer).map((cause) => ({ layer, cause })),
  );
  const sheetSystems = findSheetSystems(
    form,
    sumTypedCations(form.topsoil) > 0 ? 'topsoil' : 'subsoil',
  );
  if (sheetSystems.length > 1) {
    return { mismatches, readings: sheetSystems.map((system) => buildReading(form, system)) };
  }
  const reading = buildReading(form, sheetSystems[0]);
  return { mismatches, readings: reading.changedFields.length > 0 ? [reading] : [] };
}

/** Returns the review of a chosen reading, or `undefined` when it needs no second question. */
export function reviewReading({ form, changedFields }: Reading): UnitReview | undefined {
  const review = reviewUnits(form);
  // A low CEC is no longer in doubt once the user has named the unit of the lab sheet.
  const hasOtherCause = review.mismatches.some(({ cause }) => cause !== 'cationsTooLow');
  return hasOtherCause && changedFields.length > 0 ? review : undefined;
}
