import type { Calculation } from '../../../services/records/recommendation';
import type { Blocker } from './blocker';

/** What one method gives for the current sample and form. */
export type MethodOutcome<Result extends Calculation = Calculation> =
  { calculation: Result; blocker?: undefined } | { calculation?: undefined; blocker: Blocker };
