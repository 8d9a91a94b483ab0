import { useDebounce } from 'use-debounce';

const ERROR_DELAY_MS = 400;

/**
 * Delays the appearance of an error, but not its removal. Text is often invalid on its way to a
 * valid value, as the `0` of `0,5` is, and a message that flashes there would shift the form.
 */
export function useDebouncedError(error: string | undefined): string | undefined {
  const [isErrorVisible] = useDebounce(error !== undefined, ERROR_DELAY_MS);
  return isErrorVisible ? error : undefined;
}
