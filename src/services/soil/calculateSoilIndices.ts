import type { SoilAnalysis, SoilAttribute } from './analysis';
import { MG_PER_CMOLC } from './units';

/** An index is absent when one of its inputs is missing or its denominator is 0. */
export interface SoilIndices {
  /** SB, cmolc/dm³ */
  sumOfBases?: number;
  /** T, cmolc/dm³ */
  cecPh7?: number;
  /** t, cmolc/dm³ */
  effectiveCec?: number;
  /** V */
  baseSaturationPct?: number;
  /** m */
  alSaturationPct?: number;
}
export type SoilIndex = keyof SoilIndices;

export const SOIL_INDEX_INPUTS = {
  sumOfBases: ['Ca', 'Mg', 'K'],
  cecPh7: ['Ca', 'Mg', 'K', 'HAl'],
  effectiveCec: ['Ca', 'Mg', 'K', 'Al'],
  baseSaturationPct: ['Ca', 'Mg', 'K', 'HAl'],
  alSaturationPct: ['Ca', 'Mg', 'K', 'Al'],
} as const satisfies Record<SoilIndex, readonly SoilAttribute[]>;

export function calculateSoilIndices({ Ca, Mg, K, Al, HAl }: SoilAnalysis): SoilIndices {
  if (Ca === undefined || Mg === undefined || K === undefined) return {};
  const sumOfBases = Ca + Mg + K / MG_PER_CMOLC.K;
  const indices: SoilIndices = { sumOfBases };
  if (HAl !== undefined) {
    indices.cecPh7 = sumOfBases + HAl;
    if (indices.cecPh7 > 0) indices.baseSaturationPct = (100 * sumOfBases) / indices.cecPh7;
  }
  if (Al !== undefined) {
    indices.effectiveCec = sumOfBases + Al;
    if (indices.effectiveCec > 0) indices.alSaturationPct = (100 * Al) / indices.effectiveCec;
  }
  return indices;
}
