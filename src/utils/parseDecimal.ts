import type { ParseErrorReason, ParseResult } from './parseResult';

const DECIMAL_PATTERN = /^(\d+([.,]\d*)?|[.,]\d+)$/;
const THOUSANDS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
/** `1.250,5`, `1,250.5` or `1 250`: whole groups, then decimals after another separator. */
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

interface ParseDecimalOptions {
  /** Reads `1.200,5`, and refuses `1.200` and `1,200`. Set it where usual values reach 1000. */
  reachesThousands?: boolean;
}

function getErrorReason(text: string): ParseErrorReason {
  if (/^[-−–]\s*[\d.,]*\d/.test(text)) return 'negative';
  if (/^[<>≤≥]/.test(text)) return 'detectionLimit';
  if (/^[\d.,]+e[-+]?\d+$/i.test(text)) return 'exponent';
  if (/^[\d.,\s]+$/.test(text) && /\d/.test(text)) return 'multipleSeparators';
  return 'notANumber';
}

/** Reads a non-negative number whose decimal separator is a comma or a point. */
export function parseDecimal(text: string, options: ParseDecimalOptions = {}): ParseResult {
  const trimmedText = text.trim();
  if (trimmedText === '') return { status: 'blank' };
  if (options.reachesThousands) {
    if (THOUSANDS_PATTERN.test(trimmedText)) {
      return { status: 'invalid', reason: 'ambiguousGrouping' };
    }
    const [, groups, , decimals = ''] = GROUPED_PATTERN.exec(trimmedText) ?? [];
    if (groups) return parseDecimal(`${groups.replace(/\D/g, '')}.${decimals}`);
  }
  if (!DECIMAL_PATTERN.test(trimmedText)) {
    return { status: 'invalid', reason: getErrorReason(trimmedText) };
  }
  const value = Number(trimmedText.replace(',', '.'));
  return Number.isFinite(value)
    ? { status: 'valid', value }
    : { status: 'invalid', reason: 'notANumber' };
}
