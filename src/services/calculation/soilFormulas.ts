import type { SoilAnalysis } from '../soil/analysis';
import { MG_PER_CMOLC } from '../soil/units';
import { defineFormula } from './Worksheet';

/** Maps an analysis to the symbols that formulas use. */
export function getSoilSymbols(analysis: SoilAnalysis): Record<string, number | undefined> {
  const { pH, Ca, Mg, K, Al, HAl, organicMatter, clayPct, remainingP } = analysis;
  return { pH, Ca, Mg, K, Al, HAl, OMpct: organicMatter, clay: clayPct, Prem: remainingP };
}

export const SUM_OF_BASES = defineFormula(
  'sumOfBases',
  `SB = Ca + Mg + K/${MG_PER_CMOLC.K}`,
  'cmolc/dm3',
);
export const CEC_PH7 = defineFormula('cecPh7', 'T = SB + HAl', 'cmolc/dm3');
export const EFFECTIVE_CEC = defineFormula('effectiveCec', 't = SB + Al', 'cmolc/dm3');
export const BASE_SATURATION = defineFormula('baseSaturation', 'V1 = 100 * SB/T', '%');
export const AL_SATURATION = defineFormula('alSaturation', 'm = 100 * Al/t', '%');
export const CA_SATURATION = defineFormula('caSaturation', 'CaSat = 100 * Ca/t', '%');
