import type { NumberRule } from '../../utils/validateNumber';
import type { SoilAttribute } from './analysis';
import type { Unit } from './units';

/** Inclusive, in canonical units. */
export const MEASUREMENT_LIMITS: Record<SoilAttribute, { min: number; max: number }> = {
  pH: { min: 3, max: 9 },
  P: { min: 0, max: 2000 },
  K: { min: 0, max: 40_000 },
  Ca: { min: 0, max: 200 },
  Mg: { min: 0, max: 200 },
  Al: { min: 0, max: 200 },
  HAl: { min: 0, max: 200 },
  organicMatter: { min: 0, max: 100 },
  clayPct: { min: 0, max: 100 },
  remainingP: { min: 0, max: 60 },
};

export const DEFAULT_SAMPLE_DEPTH_CM = 20;
export const SAMPLE_DEPTH_RULE: NumberRule = { kind: 'decimal', min: 5, max: 60 };

/** Whether usual values reach 1000, which makes `1.200` ambiguous. */
export function reachesThousands(attribute: SoilAttribute, unit: Unit | undefined): boolean {
  return (attribute === 'Ca' || attribute === 'Mg') && unit === 'mg/dm3';
}
