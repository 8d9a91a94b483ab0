import { defineFormula } from '../../calculation/Worksheet';
import { getClayNote, type GypsumMethod } from '../gypsumMethod';
import methods from '../methods.json';

const { coefficients } = methods.sousaLobato2004;

const NEED = defineFormula('gypsumNeed', 'NG = f * clay', 't/ha');

export const sousaLobato2004: GypsumMethod = {
  formulas: [NEED],
  calculateNeed(sheet, request) {
    const { cropCycle } = request;
    sheet.addStep(defineFormula('cropFactor', `f = ${coefficients[cropCycle]}`, 'none'), {
      code: `${cropCycle}Crop`,
    });
    return sheet.addStep(NEED, getClayNote(request));
  },
};
