import { EFFECTIVE_CEC, SUM_OF_BASES } from '../../calculation/soilFormulas';
import { defineFormula, type Worksheet } from '../../calculation/Worksheet';
import { writePolynomial } from '../../calculation/writePolynomial';
import { applyPrnt, CA_MG_DEFICIT, PRODUCT_NEED, type LimingMethod } from '../limingMethod';
import methods from '../methods.json';

const { bufferFromRemainingP, bufferFromClay } = methods.aluminium1999.coefficients;

const BUFFER_FROM_REMAINING_P = defineFormula(
  'bufferFactor',
  `Y = ${writePolynomial('Prem', bufferFromRemainingP)}`,
  'none',
);
const BUFFER_FROM_CLAY = defineFormula(
  'bufferFactor',
  `Y = ${writePolynomial('clay', bufferFromClay)}`,
  'none',
);
const EXCESS_AL = defineFormula('excessAl', 'AlExc = max(0, Al - mt * t/100)', 'cmolc/dm3');

export const ALUMINIUM_EXPRESSION = 'Y * AlExc + Def';

const BASE_NEED = defineFormula('baseNeed', `NC = ${ALUMINIUM_EXPRESSION}`, 't/ha');

/** Adds the steps for the symbols of `ALUMINIUM_EXPRESSION`. */
export function addAluminiumTerms(sheet: Worksheet): void {
  sheet.addSteps(SUM_OF_BASES, EFFECTIVE_CEC);
  if (sheet.hasValue('Prem')) {
    sheet.addStep(BUFFER_FROM_REMAINING_P, { code: 'bufferFromRemainingP' });
  } else {
    sheet.addStep(BUFFER_FROM_CLAY, { code: 'bufferFromClay' });
  }
  sheet.addSteps(EXCESS_AL, CA_MG_DEFICIT);
}

export const aluminium1999: LimingMethod = {
  formulas: [
    BUFFER_FROM_REMAINING_P,
    BUFFER_FROM_CLAY,
    EXCESS_AL,
    CA_MG_DEFICIT,
    BASE_NEED,
    PRODUCT_NEED,
  ],
  calculateNeed(sheet) {
    addAluminiumTerms(sheet);
    sheet.addStep(BASE_NEED);
    return applyPrnt(sheet);
  },
};
