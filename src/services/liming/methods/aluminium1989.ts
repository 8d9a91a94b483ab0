import { exceedsLimit } from '../../calculation/thresholds';
import { defineFormula } from '../../calculation/Worksheet';
import { applyPrnt, CA_MG_DEFICIT, PRODUCT_NEED, type LimingMethod } from '../limingMethod';
import methods from '../methods.json';

const { mediumClayPct, bufferFactors } = methods.aluminium1989.coefficients;

const BASE_NEED = defineFormula('baseNeed', 'NC = Y * Al + Def', 't/ha');

function getBufferFactor(clayPct: number): number {
  if (exceedsLimit(mediumClayPct.min, clayPct)) return bufferFactors.sandy;
  return exceedsLimit(clayPct, mediumClayPct.max) ? bufferFactors.clayey : bufferFactors.medium;
}

export const aluminium1989: LimingMethod = {
  formulas: [CA_MG_DEFICIT, BASE_NEED, PRODUCT_NEED],
  calculateNeed(sheet) {
    const clayPct = sheet.getValue('clay');
    sheet.addStep(defineFormula('bufferFactor', `Y = ${getBufferFactor(clayPct)}`, 'none'), {
      code: 'bufferFromClayClass',
      value: clayPct,
    });
    sheet.addStep(CA_MG_DEFICIT);
    sheet.addStep(BASE_NEED);
    return applyPrnt(sheet);
  },
};
