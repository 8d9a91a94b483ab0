import type { Locale } from './locale';

/** Returns the message for text over `maxLength` code points, ignoring surrounding spaces. */
export function formatLengthError(
  text: string,
  maxLength: number,
  { t }: Locale,
): string | undefined {
  const length = Array.from(text.trim()).length;
  if (length <= maxLength) return undefined;
  return t('common.textTooLong', { max: String(maxLength), length: String(length) });
}
