import { parseDecimal } from '../../utils/parseDecimal';
import type { Entry, LayerEntries } from '../records/editorDraft';
import { convertToCanonical } from '../soil/convertUnit';
import { PLAUSIBLE_BOUNDS, type UnitMismatch } from '../soil/findUnitMismatches';
import {
  SYSTEM_CATIONS,
  UNIT_PRESETS,
  type Unit,
  type UnitPrefs,
  type UnitSystem,
} from '../soil/units';

/** A corrected K is offered only up to this value, in mg/dm³. */
const MAX_USUAL_K = 600;
/** On a sheet in mmolc, a K up to this number is more likely in mmolc than in mg/dm³. */
const MAX_USUAL_K_MMOLC = 10;
/** On a sheet in mmolc, a number below `minPerMille` is still more likely in % than in g/kg. */
const MASS_FRACTIONS = [
  { attribute: 'organicMatter', cause: 'organicMatterTooHigh', minPerMille: 5 },
  { attribute: 'clayPct', cause: 'clayTooHigh', minPerMille: 20 },
] as const;

export function getTypedNumber(entry: Entry | undefined): number {
  const result = parseDecimal(entry?.text ?? '');
  return result.status === 'valid' ? result.value : 0;
}

export function getOtherSystem(unitSystem: Unit | undefined): UnitSystem {
  return unitSystem === 'mmolc/dm3' ? 'cmolc/dm3' : 'mmolc/dm3';
}

/** Returns the first unit in which the typed number is a usual K, starting with the cations'. */
function inferPotassiumUnit(typedNumber: number, cationUnit: Unit): Unit | undefined {
  const candidateUnits: Unit[] = [cationUnit, 'mg/dm3', getOtherSystem(cationUnit)];
  return candidateUnits.find((unit) => {
    const K = convertToCanonical('K', typedNumber, unit);
    return K >= PLAUSIBLE_BOUNDS.minK && K <= MAX_USUAL_K;
  });
}

/**
 * Returns the unit in which the lab probably printed each suspect number of a layer. `newSystem` is
 * given when the cations were typed in the wrong system, which puts the other fields in doubt too.
 */
export function inferLayerUnits(
  entries: LayerEntries,
  causes: readonly UnitMismatch['cause'][],
  newSystem: UnitSystem | undefined,
): Partial<UnitPrefs> {
  const units: Partial<UnitPrefs> = {};
  const wrongSystem = newSystem && getOtherSystem(newSystem);
  const isMmolcSheet = newSystem === 'mmolc/dm3';

  for (const cation of SYSTEM_CATIONS) {
    if (wrongSystem && entries[cation]?.unit === wrongSystem) units[cation] = newSystem;
  }

  const typedK = getTypedNumber(entries.K);
  const isPotassiumSuspect =
    causes.includes('potassiumUnit') ||
    (wrongSystem !== undefined && entries.K?.unit === wrongSystem) ||
    (isMmolcSheet && entries.K?.unit === 'mg/dm3' && typedK <= MAX_USUAL_K_MMOLC);
  if (isPotassiumSuspect) {
    units.K = inferPotassiumUnit(typedK, newSystem ?? entries.HAl?.unit ?? 'cmolc/dm3');
  }

  for (const { attribute, cause, minPerMille } of MASS_FRACTIONS) {
    const entry = entries[attribute];
    const isTypedAsPercent = entry?.unit === '%' || entry?.unit === 'dag/kg';
    const isSuspect =
      causes.includes(cause) || (isMmolcSheet && getTypedNumber(entry) >= minPerMille);
    if (isTypedAsPercent && isSuspect) units[attribute] = UNIT_PRESETS['mmolc/dm3'][attribute];
  }
  return units;
}
