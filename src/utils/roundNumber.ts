/** Drops binary floating-point noise: 2.2 × 39.1 gives 86.02, not 86.02000000000001. */
export function removeFloatNoise(value: number): number {
  return roundToSignificantDigits(value, 12);
}

export function roundToSignificantDigits(value: number, digitCount: number): number {
  return Number(value.toPrecision(digitCount));
}

/** Rounds half away from zero, as a pocket calculator does: 1.005 gives 1.01. */
export function roundToDecimals(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  const magnitude = Math.round(roundToSignificantDigits(Math.abs(value) * scale, 15)) / scale;
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}
