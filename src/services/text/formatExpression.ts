import type { Locale } from '../../utils/i18n/locale';
import { TOKEN_PATTERN, type Operands } from '../calculation/compileExpression';
import type { Formula } from '../calculation/Worksheet';

/** The symbols that are not printed as they are written in an expression. */
const TRANSLATED_SYMBOLS = [
  'HAl',
  'OM',
  'OMpct',
  'clay',
  'CaSat',
  'CaPct',
  'MgPct',
  'layer',
  'L',
  'W',
  'D',
  'crown',
  'coverage',
  'area',
  'max',
  'min',
] as const;

const OPERATOR_SIGNS: Record<string, string> = { '*': '×', '-': '−' };
const SQUARE_ROOT_PATTERN = /([A-Za-z]\w*)\^0\.5(?!\d)/g;
const SQUARE_OR_CUBE_PATTERN = /\^[23](?![.,]?\d)/g;

function formatToken(token: string, { t, formatInput }: Locale): string {
  // Without grouping, a point or comma inside a number is always its decimal separator.
  if (/^\d/.test(token)) return formatInput(Number(token));
  if (token === ',') return t('calculation.argumentSeparator');
  const symbol = TRANSLATED_SYMBOLS.find((candidate) => candidate === token);
  return symbol ? t(`calculation.symbol.${symbol}`) : (OPERATOR_SIGNS[token] ?? token);
}

/** `NC = max(0, T × (V2 − V1)/100)` */
export function formatFormula({ symbol, expression }: Formula, locale: Locale): string {
  return `${formatToken(symbol, locale)} = ${formatExpression(expression, {}, locale)}`;
}

/**
 * Prints `expression` with the value of each of `operands` in place of its symbol. Exponents other
 * than 0.5, 2 and 3 keep their caret, because Unicode has no superscript decimal separator.
 */
export function formatExpression(expression: string, operands: Operands, locale: Locale): string {
  const text = expression.replace(SQUARE_ROOT_PATTERN, '√$1').replace(TOKEN_PATTERN, (token) => {
    const value = operands[token];
    if (value === undefined) return formatToken(token, locale);
    return value < 0 ? `(−${locale.formatInput(-value)})` : locale.formatInput(value);
  });
  return text.replace(SQUARE_OR_CUBE_PATTERN, (power) => (power === '^2' ? '²' : '³'));
}
