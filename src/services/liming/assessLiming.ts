import { roundToDecimals } from '../../utils/roundNumber';
import { exceedsLimit } from '../calculation/thresholds';
import type { Warning } from '../calculation/warning';
import { calculateSoilIndices } from '../soil/calculateSoilIndices';
import type { LimingRequest } from './limingRequest';
import type { LimingNeed } from './limingResult';

/** Applies when no crop is chosen. */
const DEFAULT_MAX_V = 90;

type Assessment = Pick<LimingNeed, 'currentV' | 'projectedV' | 'maxV' | 'warnings'>;

/** `addedBases` is what the limestone supplies to the soil that it corrects, in cmolc/dm³. */
export function assessLiming(
  { analysis, target }: LimingRequest,
  needTha: number,
  addedBases: number,
): Assessment {
  const { maxV = DEFAULT_MAX_V, maxLimePerApplicationTha } = target;
  const { cecPh7, baseSaturationPct: currentV } = calculateSoilIndices(analysis);
  const saturation =
    cecPh7 === undefined || currentV === undefined
      ? undefined
      : { currentV, projectedV: Math.min(100, currentV + (100 * addedBases) / cecPh7) };

  const warnings: Warning[] = [];
  if (needTha === 0) return { ...saturation, maxV, warnings };

  if (!saturation) {
    warnings.push({ code: 'maxVNotChecked' });
  } else if (roundToDecimals(saturation.projectedV, 1) > maxV) {
    warnings.push({ code: 'exceedsMaxV', projectedV: saturation.projectedV, maxV });
  }
  if (analysis.HAl !== undefined && exceedsLimit(addedBases, analysis.HAl)) {
    warnings.push({ code: 'exceedsAcidity' });
  }
  if (maxLimePerApplicationTha !== undefined && exceedsLimit(needTha, maxLimePerApplicationTha)) {
    warnings.push({ code: 'splitApplication', maxPerApplicationTha: maxLimePerApplicationTha });
  }
  return { ...saturation, maxV, warnings };
}
