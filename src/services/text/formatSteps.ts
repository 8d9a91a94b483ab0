import type { Locale } from '../../utils/i18n/locale';
import { roundToDecimals } from '../../utils/roundNumber';
import type { CalcStep, StepNote, StepUnit } from '../calculation/calcStep';
import { formatNeed, NEED_DECIMAL_COUNT } from './formatAmounts';
import { formatExpression, formatFormula } from './formatExpression';
import type { FormattedValue } from './formatSoilValue';
import { roundStep } from './roundStep';

export interface FormattedStep {
  /** `Sum of bases` */
  name: string;
  /** `SB = Ca + Mg + K/391` */
  formula: string;
  /** `1.8 + 0.9 + 26/391` */
  substitution: string;
  result: FormattedValue;
  /** The branch that an algorithm took and why, as a sentence. */
  note?: string;
}

function formatNote({ code, value = 0 }: StepNote, { t, formatInput }: Locale): string {
  return t(`calculation.note.${code}`, { value: formatInput(roundToDecimals(value, 4)) });
}

function formatResult(value: number, unit: StepUnit, locale: Locale): FormattedValue {
  // A need keeps its trailing zeros, as on the result card: 2.40 t/ha.
  if (unit === 't/ha' && value === roundToDecimals(value, NEED_DECIMAL_COUNT)) {
    return formatNeed(value, locale);
  }
  return {
    text: locale.formatInput(value).replace('-', '−'),
    unit: unit === 'none' ? '' : locale.t(`calculation.unit.${unit}`),
  };
}

/** Pass a need's steps and its quantity's steps together, so that a value keeps its digits. */
export function formatSteps(steps: readonly CalcStep[], locale: Locale): FormattedStep[] {
  return steps.map((step, index) => {
    const { operands, value } = roundStep(step, steps.slice(0, index));
    return {
      name: locale.t(`calculation.step.${step.label}`),
      formula: formatFormula(step, locale),
      substitution: formatExpression(step.expression, operands, locale),
      result: formatResult(value, step.unit, locale),
      note: step.note && formatNote(step.note, locale),
    };
  });
}
