import { NewerDataError } from '../services/platform/NewerDataError';
import type { StoredValue } from '../services/platform/settingsStorage';

/**
 * Resolves `undefined` for an unreadable value, which must not keep the user from the samples.
 * Rejects only for a value that a newer version of the app wrote.
 */
export async function readOptionalValue<Value>(
  storedValue: StoredValue<Value>,
): Promise<Value | undefined> {
  try {
    return await storedValue.read();
  } catch (error) {
    if (error instanceof NewerDataError) throw error;
    return undefined;
  }
}
