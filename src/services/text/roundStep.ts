import { removeFloatNoise, roundToDecimals } from '../../utils/roundNumber';
import type { CalcStep, StepLabel } from '../calculation/calcStep';
import { compileExpression, type Operands } from '../calculation/compileExpression';
import { getDoseDecimalCount, NEED_DECIMAL_COUNT } from './formatAmounts';

const INPUT_DECIMAL_COUNT = 4;
const MAX_DECIMAL_COUNT = 12;

/** The results in t/ha that screens also show. Intermediate ones get one decimal more. */
const FINAL_LABELS: readonly StepLabel[] = [
  'productNeed',
  'limestone1Need',
  'limestone2Need',
  'mixNeed',
  'gypsumNeed',
  'dose',
  'limestone1Dose',
  'limestone2Dose',
];

function roundAsPrinted(value: number, decimalCount: number): number {
  return roundToDecimals(removeFloatNoise(value), decimalCount);
}

function getUsualDecimalCount({ label, unit, value }: CalcStep): number {
  switch (unit) {
    case 'cmolc/dm3':
    case 'none':
      return 4;
    case '%':
    case 'g/kg':
    case 't':
      return 2;
    case 't/ha':
      return FINAL_LABELS.includes(label) ? NEED_DECIMAL_COUNT : NEED_DECIMAL_COUNT + 1;
    case 'kg':
      return value < 1 ? 3 : 0;
    case 'g/pit':
    case 'g/m':
    case 'g/plant':
      return getDoseDecimalCount(value);
  }
}

/** A value that ends in 5 keeps that digit: rounded operands could tip it either way. */
function getResultDecimalCount(step: CalcStep): number {
  const decimalCount = getUsualDecimalCount(step);
  const isHalfway = removeFloatNoise(Math.abs(step.value) * 10 ** decimalCount) % 1 === 0.5;
  return isHalfway ? decimalCount + 1 : decimalCount;
}

/**
 * Rounds a step so that its printed operands give its printed result on a calculator. An operand
 * starts with the decimals that `earlierSteps` printed for it, and gains more only when needed.
 */
export function roundStep(
  step: CalcStep,
  earlierSteps: readonly CalcStep[],
): { operands: Operands; value: number } {
  const { evaluate } = compileExpression(step.expression);
  const resultDecimalCount = getResultDecimalCount(step);
  const exactResult = roundAsPrinted(step.value, resultDecimalCount);

  for (let minDecimalCount = 0; ; minDecimalCount += 1) {
    const operands: Record<string, number> = {};
    for (const [symbol, operand] of Object.entries(step.operands)) {
      const source = earlierSteps.find((earlierStep) => earlierStep.symbol === symbol);
      const decimalCount = source ? getResultDecimalCount(source) : INPUT_DECIMAL_COUNT;
      operands[symbol] = roundAsPrinted(operand, Math.max(decimalCount, minDecimalCount));
    }
    const value = roundAsPrinted(evaluate(operands), resultDecimalCount);
    if (value === exactResult || minDecimalCount === MAX_DECIMAL_COUNT) return { operands, value };
  }
}
