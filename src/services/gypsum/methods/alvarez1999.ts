import { defineFormula } from '../../calculation/Worksheet';
import { writePolynomial } from '../../calculation/writePolynomial';
import { getClayNote, type GypsumMethod } from '../gypsumMethod';
import methods from '../methods.json';

const { needFromClay } = methods.alvarez1999.coefficients;

const NEED = defineFormula('gypsumNeed', `NG = ${writePolynomial('clay', needFromClay)}`, 't/ha');

export const alvarez1999: GypsumMethod = {
  formulas: [NEED],
  calculateNeed: (sheet, request) => sheet.addStep(NEED, getClayNote(request)),
};
