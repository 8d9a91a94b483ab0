import { roundToDecimals } from '../../utils/roundNumber';
import { findMissingFields } from '../fertility/classifyFertility';
import type { SoilAnalysis, SoilAttribute } from '../soil/analysis';
import { calculateSoilIndices } from '../soil/calculateSoilIndices';
import type { LimingRecommendation } from './recommendation';

/** The target that V is compared with until the sample has a recommendation of its own. */
export const REFERENCE_V_PCT = 60;

export type LimingStatus =
  | { basis: 'recommendation'; isNeeded: boolean; recommendation: LimingRecommendation }
  | { basis: 'baseSaturation'; isNeeded: boolean; baseSaturationPct: number }
  /** `missingFields` is empty when T is 0. */
  | { basis: 'none'; missingFields: SoilAttribute[] };

/** `recommendation` is the latest one that was made from the current values of `analysis`. */
export function getLimingStatus(
  analysis: SoilAnalysis,
  recommendation: LimingRecommendation | undefined,
): LimingStatus {
  if (recommendation) {
    return { basis: 'recommendation', isNeeded: recommendation.need.needTha > 0, recommendation };
  }
  const { baseSaturationPct } = calculateSoilIndices(analysis);
  if (baseSaturationPct === undefined) {
    return { basis: 'none', missingFields: findMissingFields('baseSaturationPct', analysis) };
  }
  // V is compared as displayed, so "Liming needed" never stands beside "V 60.0%".
  const isNeeded = roundToDecimals(baseSaturationPct, 1) < REFERENCE_V_PCT;
  return { basis: 'baseSaturation', isNeeded, baseSaturationPct };
}
