import { defineFormula, type Formula, type Worksheet } from '../calculation/Worksheet';
import type { InvalidTargets, UnreachableTargets } from './limingResult';

export interface MethodNeed {
  status: 'calculated';
  /** At PRNT 100, for the method's layer. */
  baseNeedTha: number;
  needTha: number;
  limestoneDosesTha?: [number, number];
}

export interface LimingMethod {
  /** What the method's information sheet shows. */
  formulas: readonly Formula[];
  calculateNeed(sheet: Worksheet): MethodNeed | InvalidTargets | UnreachableTargets;
}

export const CA_MG_DEFICIT = defineFormula(
  'caMgDeficit',
  'Def = max(0, X - (Ca + Mg))',
  'cmolc/dm3',
);

export const PRODUCT_NEED = defineFormula('productNeed', 'QC = NC * 100/PRNT', 't/ha');

/** The last step of a single-limestone method, after it has compared and capped `NC`. */
export function applyPrnt(sheet: Worksheet): MethodNeed {
  const needTha = sheet.addStep(PRODUCT_NEED);
  return { status: 'calculated', baseNeedTha: sheet.getValue('NC'), needTha };
}
