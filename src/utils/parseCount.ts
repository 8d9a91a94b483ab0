import { parseDecimal } from './parseDecimal';
import type { ParseResult } from './parseResult';

/** Groups of three digits with one kind of separator: `3.500`, `3,500`, `1 200 000`. */
const GROUPED_PATTERN = /^[1-9]\d{0,2}([.,\s])\d{3}(\1\d{3})*$/;

/** Reads a non-negative integer, with or without thousands separators. */
export function parseCount(text: string): ParseResult {
  const trimmedText = text.trim();
  if (GROUPED_PATTERN.test(trimmedText)) return parseDecimal(trimmedText.replace(/\D/g, ''));
  if (/^[\d.,\s]+$/.test(trimmedText) && /\D/.test(trimmedText)) {
    return { status: 'invalid', reason: 'notInteger' };
  }
  return parseDecimal(trimmedText);
}
