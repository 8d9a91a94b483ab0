import { z } from 'zod';

import { calcStepSchema } from '../calculation/calcStep';
import { warningSchema } from '../calculation/warning';
import type { SoilAttribute } from '../soil/analysis';
import type { TargetField } from './limingRequest';

export const limingNeedSchema = z.object({
  status: z.literal('calculated'),
  needTha: z.number(),
  layerDepthCm: z.number(),
  /** Absent without T, as is `projectedV`. */
  currentV: z.number().optional(),
  projectedV: z.number().optional(),
  maxV: z.number(),
  /** `caMgBalance` only: each limestone's part of `needTha`. */
  limestoneDosesTha: z.tuple([z.number(), z.number()]).optional(),
  calcSteps: z.array(calcStepSchema),
  warnings: z.array(warningSchema),
});
export type LimingNeed = z.infer<typeof limingNeedSchema>;

/** An input that is typed on the Liming screen instead of being read from the sample. */
export type LimingParameter = TargetField | 'prnt' | 'caTargetPct' | 'mgTargetPct' | 'limestones';

export interface MissingLimingInputs {
  status: 'missingInputs';
  /** Soil attributes first. `clayPct` also stands for "clay or remaining P". */
  missingFields: (SoilAttribute | LimingParameter)[];
  /** `pH` is missing because it was measured in CaCl₂, so editing the sample is no remedy. */
  hasCacl2Ph: boolean;
}

export type InvalidTargets = { status: 'invalidTargets' } & (
  | { reason: 'outOfRange'; field: LimingParameter | 'layerDepthCm' }
  | { reason: 'saturationSum'; kSaturationPct: number }
  | { reason: 'limestoneComposition'; limestoneIndex: number }
);

export interface UnreachableTargets {
  status: 'unreachable';
  /**
   * `excessMg`: any mix that supplies enough Ca takes Mg past its target.
   * `mgTargetMet`: the soil needs no Mg, and both limestones contain some.
   */
  reason: 'excessCa' | 'excessMg' | 'caTargetMet' | 'mgTargetMet';
}

export type LimingResult =
  LimingNeed | MissingLimingInputs | { status: 'invalidCec' } | InvalidTargets | UnreachableTargets;
