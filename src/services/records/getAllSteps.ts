import type { CalcStep } from '../calculation/calcStep';
import type { Calculation } from './recommendation';

/** Returns the steps of the need, followed by those of its quantity. */
export function getAllSteps(calculation: Calculation): CalcStep[] {
  const quantity = calculation.kind === 'liming' ? calculation.quantity : undefined;
  return [...calculation.need.calcSteps, ...(quantity?.calcSteps ?? [])];
}
