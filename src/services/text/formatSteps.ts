import type { Locale } from '../../utils/i18n/locale';
import { roundToDecimals } from '../../utils/roundNumber';
import type { CalcStep, StepNote } from '../calculation/calcStep';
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

/** Pass a need's steps and its quantity's steps together, so that a value keeps its digits. */
export function formatSteps(steps: readonly CalcStep[], locale: Locale): FormattedStep[] {
  const { t, formatInput } = locale;
  return steps.map((step, index) => {
    const { operands, value } = roundStep(step, steps.slice(0, index));
    return {
      name: t(`calculation.step.${step.label}`),
      formula: formatFormula(step, locale),
      substitution: formatExpression(step.expression, operands, locale),
      result: {
        text: formatInput(value).replace('-', '−'),
        unit: step.unit === 'none' ? '' : t(`calculation.unit.${step.unit}`),
      },
      note: step.note && formatNote(step.note, locale),
    };
  });
}
