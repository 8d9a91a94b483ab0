import { EFFECTIVE_CEC, SUM_OF_BASES } from '../../calculation/soilFormulas';
import { defineFormula } from '../../calculation/Worksheet';
import type { GypsumMethod } from '../gypsumMethod';
import methods from '../methods.json';

const { targetCaFraction, gypsumPerCa, warningLimitTha } = methods.caires2018.coefficients;

const NEED = defineFormula(
  'gypsumNeed',
  `NG = max(0, (${targetCaFraction} * t - Ca) * ${gypsumPerCa})`,
  't/ha',
);

export const caires2018: GypsumMethod = {
  formulas: [NEED],
  cecIndex: 'effectiveCec',
  warningLimitTha,
  calculateNeed(sheet) {
    sheet.addSteps(SUM_OF_BASES, EFFECTIVE_CEC);
    return sheet.addStep(NEED);
  },
};
