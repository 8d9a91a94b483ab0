import type { StepNote } from '../calculation/calcStep';
import type { Formula, Worksheet } from '../calculation/Worksheet';
import type { GypsumRequest } from './gypsumRequest';

export interface GypsumMethod {
  /** What the method's information sheet shows. */
  formulas: readonly Formula[];
  /** The CEC that must be above 0 for the method to apply. */
  cecIndex?: 'cecPh7' | 'effectiveCec';
  warningLimitTha?: number;
  /** Returns the need in t/ha. */
  calculateNeed(sheet: Worksheet, request: GypsumRequest): number;
}

/** Says which layer's clay a formula uses. */
export function getClayNote({ subsoil }: GypsumRequest): StepNote {
  return { code: subsoil?.clayPct === undefined ? 'topsoilClay' : 'subsoilClay' };
}
