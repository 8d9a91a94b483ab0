import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { StoredValue } from '../services/platform/settingsStorage';
import { DEFAULT_SETTINGS, type Settings } from '../services/records/settings';

export async function createSettingsStore(storedSettings: StoredValue<Settings>) {
  const initialSettings = (await storedSettings.read()) ?? DEFAULT_SETTINGS;
  const store = createStore<Settings>(() => initialSettings);
  const writeMutex = new Mutex();

  /** Rejects, leaving the state as it was, when the settings cannot be stored. */
  function saveSettings(changes: Partial<Settings>): Promise<void> {
    return writeMutex.runExclusive(async () => {
      const settings = { ...store.getState(), ...changes };
      await storedSettings.write(settings);
      store.setState(settings, true);
    });
  }

  return { store, actions: { saveSettings } };
}
