import { BASE_SATURATION, CEC_PH7, SUM_OF_BASES } from '../../calculation/soilFormulas';
import { STANDARD_LAYER_DEPTH_CM } from '../../calculation/standardLayer';
import { defineFormula } from '../../calculation/Worksheet';
import { applyPrnt, PRODUCT_NEED, type LimingMethod } from '../limingMethod';
import { SURFACE_LAYER_DEPTH_CM } from '../limingRules';
import { BASE_SATURATION_EXPRESSION } from './baseSaturation';

const DEPTH_FACTOR = defineFormula('depthFactor', `p = layer/${STANDARD_LAYER_DEPTH_CM}`, 'none');
const BASE_NEED = defineFormula('baseNeed', `NC = ${BASE_SATURATION_EXPRESSION} * p`, 't/ha');

export const incaper2013: LimingMethod = {
  formulas: [DEPTH_FACTOR, BASE_NEED, PRODUCT_NEED],
  calculateNeed(sheet) {
    const layerDepthCm = sheet.getValue('layer');
    sheet.addSteps(SUM_OF_BASES, CEC_PH7, BASE_SATURATION);
    sheet.addStep(DEPTH_FACTOR, {
      code: layerDepthCm === SURFACE_LAYER_DEPTH_CM ? 'surfaceApplication' : 'incorporation',
      value: layerDepthCm,
    });
    sheet.addStep(BASE_NEED);
    return applyPrnt(sheet);
  },
};
