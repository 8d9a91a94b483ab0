import { CEC_PH7, SUM_OF_BASES } from '../../calculation/soilFormulas';
import { exceedsLimit } from '../../calculation/thresholds';
import { defineFormula, type Worksheet } from '../../calculation/Worksheet';
import { MG_PER_CMOLC } from '../../soil/units';
import type { LimingMethod, MethodNeed } from '../limingMethod';
import type { InvalidTargets, UnreachableTargets } from '../limingResult';
import methods from '../methods.json';

const { caPerCaoPct, mgPerMgoPct } = methods.caMgBalance.coefficients;

const DEFICITS = [
  defineFormula('caDeficit', 'DefCa = max(0, T * CaPct/100 - Ca)', 'cmolc/dm3'),
  defineFormula('mgDeficit', 'DefMg = max(0, T * MgPct/100 - Mg)', 'cmolc/dm3'),
];
const DEMANDS = [
  defineFormula('caoDemand', `DCaO = DefCa/${caPerCaoPct}`, 'none'),
  defineFormula('mgoDemand', `DMgO = DefMg/${mgPerMgoPct}`, 'none'),
];
const DETERMINANT = defineFormula('determinant', 'Det = CaO1 * MgO2 - CaO2 * MgO1', 'none');
// When one limestone alone fits, floating-point noise can leave the other's dose just below 0.
const MIX_SOLUTION = [
  defineFormula('limestone1BaseNeed', 'NC1 = max(0, (DCaO * MgO2 - DMgO * CaO2)/Det)', 't/ha'),
  defineFormula('limestone2BaseNeed', 'NC2 = max(0, (DMgO * CaO1 - DCaO * MgO1)/Det)', 't/ha'),
];
const FIRST_ALONE = defineFormula(
  'limestone1BaseNeed',
  'NC1 = (DCaO + DMgO)/(CaO1 + MgO1)',
  't/ha',
);
const SECOND_UNUSED = defineFormula('limestone2BaseNeed', 'NC2 = 0', 't/ha');
const PRODUCT_NEEDS = [
  defineFormula('limestone1Need', 'QC1 = NC1 * 100/PRNT1', 't/ha'),
  defineFormula('limestone2Need', 'QC2 = NC2 * 100/PRNT2', 't/ha'),
  defineFormula('mixNeed', 'QC = QC1 + QC2', 't/ha'),
];
const NO_NEED = defineFormula('mixNeed', 'QC = 0', 't/ha');

function findInvalidTargets(sheet: Worksheet): InvalidTargets | undefined {
  const kSaturationPct = (100 * sheet.getValue('K')) / MG_PER_CMOLC.K / sheet.getValue('T');
  if (exceedsLimit(sheet.getValue('CaPct') + sheet.getValue('MgPct') + kSaturationPct, 100)) {
    return { status: 'invalidTargets', reason: 'saturationSum', kSaturationPct };
  }
  const limestoneIndex = [1, 2].findIndex((limestoneNumber) => {
    const oxidePct =
      sheet.getValue(`CaO${limestoneNumber}`) + sheet.getValue(`MgO${limestoneNumber}`);
    return !exceedsLimit(oxidePct, 0) || exceedsLimit(oxidePct, 100);
  });
  if (limestoneIndex === -1) return undefined;
  return { status: 'invalidTargets', reason: 'limestoneComposition', limestoneIndex };
}

/**
 * Both doses are non-negative exactly when the MgO fraction that the soil demands lies between
 * those of the two limestones. Comparing fractions stays stable when the determinant is near 0.
 */
function solveMix(sheet: Worksheet): UnreachableTargets | undefined {
  const getMgoFraction = (caoSymbol: string, mgoSymbol: string) =>
    sheet.getValue(mgoSymbol) / (sheet.getValue(caoSymbol) + sheet.getValue(mgoSymbol));
  const demandedFraction = getMgoFraction('DCaO', 'DMgO');
  const fractions = [getMgoFraction('CaO1', 'MgO1'), getMgoFraction('CaO2', 'MgO2')];
  const minFraction = Math.min(...fractions);
  const maxFraction = Math.max(...fractions);

  if (exceedsLimit(minFraction, demandedFraction)) {
    const needsMg = exceedsLimit(sheet.getValue('DefMg'), 0);
    return { status: 'unreachable', reason: needsMg ? 'excessMg' : 'mgTargetMet' };
  }
  if (exceedsLimit(demandedFraction, maxFraction)) {
    const needsCa = exceedsLimit(sheet.getValue('DefCa'), 0);
    return { status: 'unreachable', reason: needsCa ? 'excessCa' : 'caTargetMet' };
  }
  sheet.addStep(DETERMINANT);
  if (exceedsLimit(maxFraction, minFraction)) {
    sheet.addSteps(...MIX_SOLUTION);
  } else {
    sheet.addStep(FIRST_ALONE, { code: 'proportionalLimestones' });
    sheet.addStep(SECOND_UNUSED);
  }
  return undefined;
}

function applyEachPrnt(sheet: Worksheet, baseNeedTha: number): MethodNeed {
  sheet.addSteps(...PRODUCT_NEEDS);
  return {
    status: 'calculated',
    baseNeedTha,
    needTha: sheet.getValue('QC'),
    limestoneDosesTha: [sheet.getValue('QC1'), sheet.getValue('QC2')],
  };
}

export const caMgBalance: LimingMethod = {
  formulas: [...DEFICITS, ...DEMANDS, DETERMINANT, ...MIX_SOLUTION, ...PRODUCT_NEEDS],
  calculateNeed(sheet) {
    sheet.addSteps(SUM_OF_BASES, CEC_PH7);
    const invalidTargets = findInvalidTargets(sheet);
    if (invalidTargets) return invalidTargets;

    sheet.addSteps(...DEFICITS);
    const baseNeedTha = sheet.getValue('DefCa') + sheet.getValue('DefMg');
    if (!exceedsLimit(baseNeedTha, 0)) {
      const needTha = sheet.addStep(NO_NEED, { code: 'targetsAlreadyMet' });
      return { status: 'calculated', baseNeedTha, needTha, limestoneDosesTha: [0, 0] };
    }
    sheet.addSteps(...DEMANDS);
    return solveMix(sheet) ?? applyEachPrnt(sheet, baseNeedTha);
  },
};
