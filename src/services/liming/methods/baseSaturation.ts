import { BASE_SATURATION, CEC_PH7, SUM_OF_BASES } from '../../calculation/soilFormulas';
import { defineFormula } from '../../calculation/Worksheet';
import { applyPrnt, PRODUCT_NEED, type LimingMethod } from '../limingMethod';

export const BASE_SATURATION_EXPRESSION = 'max(0, T * (V2 - V1)/100)';

const BASE_NEED = defineFormula('baseNeed', `NC = ${BASE_SATURATION_EXPRESSION}`, 't/ha');

export const baseSaturation: LimingMethod = {
  formulas: [BASE_NEED, PRODUCT_NEED],
  calculateNeed(sheet) {
    sheet.addSteps(SUM_OF_BASES, CEC_PH7, BASE_SATURATION, BASE_NEED);
    return applyPrnt(sheet);
  },
};
