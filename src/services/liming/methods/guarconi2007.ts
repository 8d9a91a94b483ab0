import type { StepNote } from '../../calculation/calcStep';
import { BASE_SATURATION, CEC_PH7, SUM_OF_BASES } from '../../calculation/soilFormulas';
import { exceedsLimit } from '../../calculation/thresholds';
import { defineFormula } from '../../calculation/Worksheet';
import { applyPrnt, CA_MG_DEFICIT, PRODUCT_NEED, type LimingMethod } from '../limingMethod';
import { addAluminiumTerms, ALUMINIUM_EXPRESSION } from './aluminium1999';
import { BASE_SATURATION_EXPRESSION } from './baseSaturation';

const SATURATION_NEED = defineFormula(
  'baseSaturationNeed',
  `NCv = ${BASE_SATURATION_EXPRESSION}`,
  't/ha',
);
const ALUMINIUM_NEED = defineFormula('aluminiumNeed', `NCal = ${ALUMINIUM_EXPRESSION}`, 't/ha');
const SMALLER_NEED = defineFormula('smallerNeed', 'NC1 = min(NCv, NCal)', 't/ha');
const KEPT_NEED = defineFormula('deficitCheck', 'NC2 = NC1', 't/ha');
const RAISED_NEED = defineFormula('deficitCheck', 'NC2 = NCal', 't/ha');
const BASE_NEED = defineFormula('baseNeed', 'NC = min(NC2, T)', 't/ha');

function compareNeeds(saturationNeed: number, aluminiumNeed: number): StepNote {
  if (exceedsLimit(aluminiumNeed, saturationNeed)) return { code: 'baseSaturationIsSmaller' };
  if (exceedsLimit(saturationNeed, aluminiumNeed)) return { code: 'aluminiumIsSmaller' };
  return { code: 'needsAreEqual' };
}

export const guarconi2007: LimingMethod = {
  formulas: [SATURATION_NEED, CA_MG_DEFICIT, ALUMINIUM_NEED, SMALLER_NEED, BASE_NEED, PRODUCT_NEED],
  calculateNeed(sheet) {
    sheet.addSteps(SUM_OF_BASES, CEC_PH7, BASE_SATURATION);
    const saturationNeed = sheet.addStep(SATURATION_NEED);
    addAluminiumTerms(sheet);
    const aluminiumNeed = sheet.addStep(ALUMINIUM_NEED);
    const smallerNeed = sheet.addStep(SMALLER_NEED, compareNeeds(saturationNeed, aluminiumNeed));

    const deficit = sheet.getValue('Def');
    const checkedNeed = exceedsLimit(deficit, smallerNeed)
      ? sheet.addStep(RAISED_NEED, { code: 'deficitNotCovered', value: deficit })
      : sheet.addStep(KEPT_NEED, { code: 'deficitCovered', value: deficit });

    const isCapped = exceedsLimit(checkedNeed, sheet.getValue('T'));
    sheet.addStep(BASE_NEED, { code: isCapped ? 'cappedAtCec' : 'withinCec' });
    return applyPrnt(sheet);
  },
};
