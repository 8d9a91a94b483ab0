import { removeFloatNoise } from '../../utils/roundNumber';
import type { SoilAnalysis } from './analysis';
import { MG_PER_CMOLC, type UnitPrefs } from './units';

export interface UnitMismatch {
  cause:
    | 'cationsTooHigh'
    | 'cationsTooLow'
    | 'potassiumUnit'
    | 'organicMatterTooHigh'
    | 'clayTooHigh'
    | 'alAboveHAl';
}

/** What labs report, in canonical units, from 135 samples in 13 Brazilian reports. */
export const PLAUSIBLE_BOUNDS = {
  maxCationSum: 30,
  minCec: 3,
  minK: 5,
  maxK: 3 * MG_PER_CMOLC.K,
  maxOrganicMatter: 10,
  maxClayPct: 90,
};

function isAbove(value: number, limit: number): boolean {
  return removeFloatNoise(value) > removeFloatNoise(limit);
}

function isCecTooLow({ Ca, Mg, HAl, K = 0 }: SoilAnalysis, unitPrefs: Partial<UnitPrefs>): boolean {
  if (Ca === undefined || Mg === undefined || HAl === undefined) return false;
  if (![unitPrefs.Ca, unitPrefs.Mg, unitPrefs.HAl].includes('mmolc/dm3')) return false;
  // A K above Ca + Mg is itself in a wrong unit, and would hide a CEC that is ten times too low.
  const potassium = K / MG_PER_CMOLC.K;
  const cec = Ca + Mg + HAl + (potassium > Ca + Mg ? 0 : potassium);
  return cec > 0 && isAbove(PLAUSIBLE_BOUNDS.minCec, cec);
}

/**
 * Finds values of one layer that were probably typed in a wrong unit, which gives a tenfold dose.
 * `analysis` is canonical, and `unitPrefs` holds the units in which its numbers were typed.
 */
export function findUnitMismatches(
  analysis: SoilAnalysis,
  unitPrefs: Partial<UnitPrefs>,
): UnitMismatch[] {
  const { Ca = 0, Mg = 0, K = 0, Al = 0, HAl, organicMatter = 0, clayPct = 0 } = analysis;
  const { maxCationSum, minK, maxK, maxOrganicMatter, maxClayPct } = PLAUSIBLE_BOUNDS;
  const mismatches: UnitMismatch[] = [];
  if (isAbove(Ca + Mg + (HAl ?? 0), maxCationSum)) mismatches.push({ cause: 'cationsTooHigh' });
  if (isCecTooLow(analysis, unitPrefs)) mismatches.push({ cause: 'cationsTooLow' });
  if ((K > 0 && isAbove(minK, K)) || isAbove(K, maxK)) mismatches.push({ cause: 'potassiumUnit' });
  if (isAbove(organicMatter, maxOrganicMatter)) mismatches.push({ cause: 'organicMatterTooHigh' });
  if (isAbove(clayPct, maxClayPct)) mismatches.push({ cause: 'clayTooHigh' });
  if (HAl !== undefined && isAbove(Al, HAl)) mismatches.push({ cause: 'alAboveHAl' });
  return mismatches;
}
