import { getSoilSymbols } from '../calculation/soilFormulas';
import { STANDARD_LAYER_DEPTH_CM } from '../calculation/standardLayer';
import { dropNegligibleNeed } from '../calculation/thresholds';
import { Worksheet } from '../calculation/Worksheet';
import { assessLiming } from './assessLiming';
import { findInputFault } from './findInputFault';
import type { LimingRequest } from './limingRequest';
import type { LimingNeed, LimingResult } from './limingResult';
import { LIMING_METHOD_DEFS } from './methodDefs';
import { LIMING_METHODS } from './methods/limingMethods';

function getLayerDepthCm({ methodId, layerDepthCm = STANDARD_LAYER_DEPTH_CM }: LimingRequest) {
  return LIMING_METHOD_DEFS[methodId].hasApplicationDepth ? layerDepthCm : STANDARD_LAYER_DEPTH_CM;
}

function createWorksheet(request: LimingRequest): Worksheet {
  const [firstLimestone, secondLimestone] = request.limestones ?? [];
  return new Worksheet(getSoilSymbols(request.analysis), {
    V2: request.target.requiredV,
    X: request.target.caMgSum,
    mt: request.target.maxAlSaturation,
    PRNT: request.prnt,
    layer: getLayerDepthCm(request),
    CaPct: request.caTargetPct,
    MgPct: request.mgTargetPct,
    CaO1: firstLimestone?.caoPct,
    MgO1: firstLimestone?.mgoPct,
    PRNT1: firstLimestone?.prnt,
    CaO2: secondLimestone?.caoPct,
    MgO2: secondLimestone?.mgoPct,
    PRNT2: secondLimestone?.prnt,
  });
}

export function calculateLimingNeed(request: LimingRequest): LimingResult {
  const inputFault = findInputFault(request);
  if (inputFault) return inputFault;

  const sheet = createWorksheet(request);
  const result = LIMING_METHODS[request.methodId].calculateNeed(sheet);
  if (result.status !== 'calculated') return result;

  const needTha = dropNegligibleNeed(result.needTha);
  const layerDepthCm = getLayerDepthCm(request);
  const addedBases =
    needTha === 0 ? 0 : (result.baseNeedTha * STANDARD_LAYER_DEPTH_CM) / layerDepthCm;
  const need: LimingNeed = {
    status: 'calculated',
    needTha,
    layerDepthCm,
    calcSteps: sheet.steps,
    ...assessLiming(request, needTha, addedBases),
  };
  if (result.limestoneDosesTha) {
    need.limestoneDosesTha = needTha === 0 ? [0, 0] : result.limestoneDosesTha;
  }
  return need;
}
