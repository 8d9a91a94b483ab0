import type { CalcStep } from '../calculation/calcStep';
import type { Recommendation } from '../records/recommendation';

/** Returns the stored steps of the need, followed by those of its quantity. */
export function getAllSteps(recommendation: Recommendation): CalcStep[] {
  const quantity = recommendation.kind === 'liming' ? recommendation.quantity : undefined;
  return [...recommendation.need.calcSteps, ...(quantity?.calcSteps ?? [])];
}
