import { exceedsLimit } from '../../calculation/thresholds';
import { defineFormula, type Worksheet } from '../../calculation/Worksheet';
import { applyPrnt, CA_MG_DEFICIT, PRODUCT_NEED, type LimingMethod } from '../limingMethod';
import methods from '../methods.json';

const ORGANIC_MATTER = defineFormula('organicMatter', 'OM = OMpct * 10', 'g/kg');

const MODELS = methods.teixeira2020.coefficients.models.map(
  ({ predictor, targetPh, factor, exponent }, index) =>
    defineFormula(
      predictor === 'OM' ? 'organicMatterModel' : 'acidityModel',
      `NC${index + 1} = ${factor} * (max(0, ${targetPh} - pH) * ${predictor})^${exponent}`,
      't/ha',
    ),
);

const DEFICIT_AS_NEED = defineFormula('selectedModel', 'NCs = Def', 't/ha');
const BASE_NEED = defineFormula('baseNeed', 'NC = min(NCs, HAl)', 't/ha');

function selectModel(sheet: Worksheet): number {
  const deficit = sheet.getValue('Def');
  const coveringSymbols = MODELS.map(({ symbol }) => symbol).filter(
    (symbol) => !exceedsLimit(deficit, sheet.getValue(symbol)),
  );
  if (coveringSymbols.length === 0) {
    return sheet.addStep(DEFICIT_AS_NEED, { code: 'noCoveringModel' });
  }
  const symbolList = coveringSymbols.join(', ');
  const expression = coveringSymbols.length > 1 ? `min(${symbolList})` : symbolList;
  return sheet.addStep(defineFormula('selectedModel', `NCs = ${expression}`, 't/ha'), {
    code: 'smallestCoveringModel',
    value: deficit,
  });
}

export const teixeira2020: LimingMethod = {
  formulas: [...MODELS, CA_MG_DEFICIT, BASE_NEED, PRODUCT_NEED],
  calculateNeed(sheet) {
    sheet.addSteps(ORGANIC_MATTER, ...MODELS, CA_MG_DEFICIT);
    const isCapped = exceedsLimit(selectModel(sheet), sheet.getValue('HAl'));
    sheet.addStep(BASE_NEED, { code: isCapped ? 'cappedAtAcidity' : 'withinAcidity' });
    return applyPrnt(sheet);
  },
};
