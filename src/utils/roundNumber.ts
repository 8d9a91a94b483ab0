/** Drops binary floating-point noise: 2.2 × 39.1 gives 86.02, not 86.02000000000001. */
export function removeFloatNoise(value: number): number {
  return Number(value.toPrecision(12));
}

/** Returns the decimal mantissa and exponent of `value`, without the noise of its last bits. */
function splitScientific(value: number) {
  const [mantissa, exponent] = value.toExponential(14).split('e');
  return { mantissa, exponent: Number(exponent) };
}

/** Multiplies by a power of ten on the decimal digits, which adds no binary error. */
function shiftDecimalPoint(value: number, digitCount: number): number {
  const { mantissa, exponent } = splitScientific(value);
  return Number(`${mantissa}e${exponent + digitCount}`);
}

/** Rounds half away from zero, as a pocket calculator does: 1.005 gives 1.01. */
export function roundToDecimals(value: number, decimalCount: number): number {
  const scaled = Math.round(shiftDecimalPoint(Math.abs(value), decimalCount));
  const magnitude = shiftDecimalPoint(scaled, -decimalCount);
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}

export function roundToSignificantDigits(value: number, digitCount: number): number {
  return roundToDecimals(value, digitCount - 1 - splitScientific(value).exponent);
}
