/** Far above floating-point noise and far below the precision of any lab. */
const TOLERANCE = 1e-9;

/** The smallest need that is not displayed as 0.00 t/ha. */
const MIN_NEED_THA = 0.005;

/** `value > limit`, ignoring floating-point noise: 0.1 + 0.2 does not exceed 0.3. */
export function exceedsLimit(value: number, limit: number): boolean {
  return value - limit > TOLERANCE;
}

export function dropNegligibleNeed(needTha: number): number {
  return exceedsLimit(MIN_NEED_THA, needTha) ? 0 : needTha;
}
