import { removeFloatNoise } from '../../utils/roundNumber';
import type { SoilAnalysis } from './analysis';
import { applyUnitCorrection, type UnitCorrection } from './unitCorrection';
import {
  CANONICAL_UNITS,
  MG_PER_CMOLC,
  UNIT_PRESETS,
  type Unit,
  type UnitPrefs,
  type UnitSystem,
} from './units';

export interface UnitMismatch {
  cause:
    | 'cationsTooHigh'
    | 'cationsTooLow'
    | 'potassiumUnit'
    | 'organicMatterTooHigh'
    | 'clayTooHigh'
    | 'alAboveHAl';
  /** Empty when no change of unit explains the values. */
  corrections: UnitCorrection[];
}

// Bounds of what labs report, in canonical units, from 135 samples in 13 Brazilian reports.
const MAX_CATION_SUM = 30;
const MIN_CEC = 3;
const MIN_K = 5;
const MAX_K = 3 * MG_PER_CMOLC.K;
const MASS_FRACTION_CHECKS = [
  { attribute: 'organicMatter', max: 10, cause: 'organicMatterTooHigh' },
  { attribute: 'clayPct', max: 90, cause: 'clayTooHigh' },
] as const;

/** A corrected K is offered only up to this value, in mg/dm³. */
const MAX_USUAL_K = 600;
/** Beside cations in mmolc, a K up to this number is more likely in mmolc than in mg/dm³. */
const MAX_USUAL_K_MMOLC = 10;

const CATIONS = ['Ca', 'Mg', 'Al', 'HAl'] as const;

function findCationsTooHigh(analysis: SoilAnalysis, units: UnitPrefs): UnitMismatch | undefined {
  const { Ca = 0, Mg = 0, HAl = 0 } = analysis;
  const cationSum = removeFloatNoise(Ca + Mg + HAl);
  if (cationSum <= MAX_CATION_SUM) return undefined;
  if (cationSum > 10 * MAX_CATION_SUM) return { cause: 'cationsTooHigh', corrections: [] };

  const filledCations = CATIONS.filter((cation) => analysis[cation] !== undefined);
  // Fields that are already in mmolc are suspect only when none is left in cmolc.
  const hasCmolcField = filledCations.some((cation) => units[cation] === 'cmolc/dm3');
  const suspectUnit = hasCmolcField ? 'cmolc/dm3' : 'mmolc/dm3';
  return {
    cause: 'cationsTooHigh',
    corrections: filledCations
      .filter((cation) => units[cation] === suspectUnit)
      .map((attribute) => ({ attribute, typedUnit: 'cmolc/dm3', intendedUnit: 'mmolc/dm3' })),
  };
}

function findCationsTooLow(analysis: SoilAnalysis, units: UnitPrefs): UnitMismatch | undefined {
  const { Ca, Mg, HAl, K = 0 } = analysis;
  if (Ca === undefined || Mg === undefined || HAl === undefined) return undefined;
  // A K above Ca + Mg is itself in a wrong unit, and would hide a CEC that is ten times too low.
  const potassium = K / MG_PER_CMOLC.K;
  const cec = removeFloatNoise(Ca + Mg + HAl + (potassium > Ca + Mg ? 0 : potassium));
  const suspects = CATIONS.filter(
    (cation) => analysis[cation] !== undefined && units[cation] === 'mmolc/dm3',
  );
  if (cec === 0 || cec >= MIN_CEC || suspects.length === 0) return undefined;
  return {
    cause: 'cationsTooLow',
    corrections: suspects.map((attribute) => ({
      attribute,
      typedUnit: 'mmolc/dm3',
      intendedUnit: 'cmolc/dm3',
    })),
  };
}

/** Returns the first of `candidateUnits` in which the typed number is a usual K. */
function findPotassiumCorrection(K: number, typedUnit: Unit, candidateUnits: readonly Unit[]) {
  return candidateUnits
    .map((intendedUnit): UnitCorrection => ({ attribute: 'K', typedUnit, intendedUnit }))
    .find((correction) => {
      const correctedK = applyUnitCorrection(K, correction);
      return correctedK >= MIN_K && correctedK <= MAX_USUAL_K;
    });
}

function findPotassiumMismatch(
  { K }: SoilAnalysis,
  units: UnitPrefs,
  cationCorrection: UnitCorrection | undefined,
): UnitMismatch | undefined {
  if (K === undefined || K === 0) return undefined;
  const isOutOfBounds = removeFloatNoise(K) < MIN_K || removeFloatNoise(K) > MAX_K;
  const sharesCationError =
    units.K === cationCorrection?.typedUnit ||
    (units.K === 'mg/dm3' &&
      cationCorrection?.intendedUnit === 'mmolc/dm3' &&
      K <= MAX_USUAL_K_MMOLC);
  if (!isOutOfBounds && !sharesCationError) return undefined;

  const cationUnit = cationCorrection?.intendedUnit ?? units.HAl;
  const otherUnit: UnitSystem = cationUnit === 'cmolc/dm3' ? 'mmolc/dm3' : 'cmolc/dm3';
  const correction = findPotassiumCorrection(K, units.K, [cationUnit, 'mg/dm3', otherUnit]);
  if (correction?.intendedUnit === units.K) return undefined;
  return { cause: 'potassiumUnit', corrections: correction ? [correction] : [] };
}

function findMassFractionMismatches(analysis: SoilAnalysis): UnitMismatch[] {
  return MASS_FRACTION_CHECKS.filter(
    ({ attribute, max }) => removeFloatNoise(analysis[attribute] ?? 0) > max,
  ).map(({ attribute, cause }) => ({
    cause,
    corrections: [
      { attribute, typedUnit: '%', intendedUnit: UNIT_PRESETS['mmolc/dm3'][attribute] },
    ],
  }));
}

function findAlAboveHAl({ Al, HAl }: SoilAnalysis): UnitMismatch | undefined {
  if (Al === undefined || HAl === undefined) return undefined;
  if (removeFloatNoise(Al) <= removeFloatNoise(HAl)) return undefined;
  return { cause: 'alAboveHAl', corrections: [] };
}

/**
 * Finds values of one layer that were probably typed in a wrong unit, which gives a tenfold dose.
 * `analysis` is canonical, and `unitPrefs` holds the units in which its numbers were typed.
 */
export function findUnitMismatches(
  analysis: SoilAnalysis,
  unitPrefs: Partial<UnitPrefs>,
): UnitMismatch[] {
  const units = { ...CANONICAL_UNITS, ...unitPrefs };
  const cationMismatch = findCationsTooHigh(analysis, units) ?? findCationsTooLow(analysis, units);
  return [
    cationMismatch,
    findPotassiumMismatch(analysis, units, cationMismatch?.corrections[0]),
    ...findMassFractionMismatches(analysis),
    findAlAboveHAl(analysis),
  ].filter((mismatch) => mismatch !== undefined);
}
