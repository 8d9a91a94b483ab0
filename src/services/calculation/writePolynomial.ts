interface PolynomialTerm {
  coefficient: number;
  exponent: number;
}

/** Writes an expression such as `0.03 + 0.06 * clay - 0.0002 * clay^2`. */
export function writePolynomial(
  symbol: string,
  { constant, terms }: { constant: number; terms: readonly PolynomialTerm[] },
): string {
  const writtenTerms = terms.map(({ coefficient, exponent }) => {
    const power = exponent === 1 ? symbol : `${symbol}^${exponent}`;
    return `${coefficient < 0 ? '-' : '+'} ${Math.abs(coefficient)} * ${power}`;
  });
  return [constant, ...writtenTerms].join(' ');
}
