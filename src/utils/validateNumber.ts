import { parseCount } from './parseCount';
import { parseDecimal } from './parseDecimal';
import type { ParseErrorReason } from './parseResult';

export interface NumberRule {
  /** `largeDecimal` is a decimal whose usual values reach 1000, so `1.200` is ambiguous. */
  kind: 'decimal' | 'largeDecimal' | 'count';
  min: number;
  max: number;
}

type NumberError =
  { reason: ParseErrorReason } | { reason: 'outOfRange'; min: number; max: number };

export type NumberValidation =
  | { status: 'valid'; value: number }
  | { status: 'blank' }
  | { status: 'invalid'; error: NumberError };

/** Parses a field's text and checks it against the inclusive range of `rule`. */
export function validateNumber(text: string, { kind, min, max }: NumberRule): NumberValidation {
  const result =
    kind === 'count'
      ? parseCount(text)
      : parseDecimal(text, { reachesThousands: kind === 'largeDecimal' });
  if (result.status === 'invalid') return { status: 'invalid', error: { reason: result.reason } };
  if (result.status === 'valid' && (result.value < min || result.value > max)) {
    return { status: 'invalid', error: { reason: 'outOfRange', min, max } };
  }
  return result;
}

export function getValidValue(validation: NumberValidation): number | undefined {
  return validation.status === 'valid' ? validation.value : undefined;
}
