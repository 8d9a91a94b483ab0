import { BASE_SATURATION, CEC_PH7, SUM_OF_BASES } from '../../calculation/soilFormulas';
import { defineFormula } from '../../calculation/Worksheet';
import type { GypsumMethod } from '../gypsumMethod';
import methods from '../methods.json';

// The divisor is for T in cmolc/dm³. Sources that give T in mmolc/dm³ print 500.
const { targetV, divisor } = methods.vitti2008.coefficients;

const NEED = defineFormula('gypsumNeed', `NG = max(0, (${targetV} - V1) * T/${divisor})`, 't/ha');

export const vitti2008: GypsumMethod = {
  formulas: [NEED],
  cecIndex: 'cecPh7',
  calculateNeed(sheet) {
    sheet.addSteps(SUM_OF_BASES, CEC_PH7, BASE_SATURATION);
    return sheet.addStep(NEED);
  },
};
