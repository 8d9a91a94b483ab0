import { createStore } from 'zustand/vanilla';

import type { StoredValue } from '../services/platform/settingsStorage';
import { DEFAULT_PREFERENCES, type Preferences } from '../services/records/preferences';
import { readOptionalValue } from './readOptionalValue';

export async function createPreferencesStore(storedPreferences: StoredValue<Preferences>) {
  const initialPreferences = (await readOptionalValue(storedPreferences)) ?? DEFAULT_PREFERENCES;
  const store = createStore<Preferences>(() => initialPreferences);

  function updatePreferences(changes: Partial<Preferences>): void {
    store.setState(changes);
    // The user did not ask for this write. After a failure the choice holds until the app closes.
    storedPreferences.write(store.getState()).catch(() => undefined);
  }

  return { store, actions: { updatePreferences } };
}
