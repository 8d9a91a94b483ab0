import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { StoredValue } from '../services/platform/settingsStorage';
import { DEFAULT_SETTINGS, type Settings } from '../services/records/settings';

/** A function receives the settings as every earlier save has left them. */
export type SettingsChanges = Partial<Settings> | ((settings: Settings) => Partial<Settings>);

export async function createSettingsStore(storedSettings: StoredValue<Settings>) {
  const initialSettings = (await storedSettings.read()) ?? DEFAULT_SETTINGS;
  const store = createStore<Settings>(() => initialSettings);
  const writeMutex = new Mutex();

  /** Rejects, leaving the state as it was, when the settings cannot be stored. */
  function saveSettings(changes: SettingsChanges): Promise<void> {
    return writeMutex.runExclusive(async () => {
      const current = store.getState();
      const settings = {
        ...current,
        ...(typeof changes === 'function' ? changes(current) : changes),
      };
      await storedSettings.write(settings);
      store.setState(settings, true);
    });
  }

  return { store, actions: { saveSettings } };
}
