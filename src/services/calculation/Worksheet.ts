import type { CalcStep, StepLabel, StepNote, StepUnit } from './calcStep';
import { compileExpression } from './compileExpression';

/** The definition of a step: `symbol = expression`. */
export type Formula = Pick<CalcStep, 'label' | 'symbol' | 'expression' | 'unit'>;

/** `equation` is like `T = SB + HAl`. */
export function defineFormula(label: StepLabel, equation: string, unit: StepUnit): Formula {
  const [symbol = '', expression = ''] = equation.split(' = ');
  return { label, symbol, expression, unit };
}

/**
 * Evaluates formulas in order and records each as a step. The formula that a report prints is
 * the one that was evaluated, so the steps cannot disagree with the result.
 */
export class Worksheet {
  readonly steps: CalcStep[] = [];
  private readonly values = new Map<string, number | undefined>();

  /** Each of `inputGroups` maps symbols to their values, or to `undefined` when missing. */
  constructor(...inputGroups: Record<string, number | undefined>[]) {
    for (const inputs of inputGroups) {
      for (const symbol in inputs) this.values.set(symbol, inputs[symbol]);
    }
  }

  hasValue(symbol: string): boolean {
    return this.values.get(symbol) !== undefined;
  }

  getValue(symbol: string): number {
    const value = this.values.get(symbol);
    if (value === undefined) throw new ReferenceError(`Symbol "${symbol}" has no value.`);
    return value;
  }

  /** Returns the formula's value. A symbol that already has a value gets no second step. */
  addStep({ label, symbol, expression, unit }: Formula, note?: StepNote): number {
    if (this.hasValue(symbol)) return this.getValue(symbol);
    const { symbols, evaluate } = compileExpression(expression);
    const operands: Record<string, number> = {};
    for (const operandSymbol of symbols) operands[operandSymbol] = this.getValue(operandSymbol);
    const value = evaluate(operands);
    const step: CalcStep = { label, symbol, expression, operands, value, unit };
    if (note) step.note = note;
    this.steps.push(step);
    this.values.set(symbol, value);
    return value;
  }

  addSteps(...formulas: Formula[]): void {
    for (const formula of formulas) this.addStep(formula);
  }
}
