import type { NumberValidation } from '../validateNumber';
import type { Locale } from './locale';

/** Returns the message for an invalid number, and `undefined` for a valid or blank one. */
export function formatNumberError(
  validation: NumberValidation,
  { t, formatInput }: Locale,
  unitLabel = '',
): string | undefined {
  if (validation.status !== 'invalid') return undefined;
  const { error } = validation;
  if (error.reason !== 'outOfRange') return t(`common.numberError.${error.reason}`);
  return t('common.numberError.outOfRange', {
    min: formatInput(error.min),
    max: `${formatInput(error.max)} ${unitLabel}`.trim(),
  });
}
