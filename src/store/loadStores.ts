import type { Services } from '../services/platform/services';
import { createDraftStore } from './createDraftStore';
import { createPreferencesStore } from './createPreferencesStore';
import { createSamplesStore } from './createSamplesStore';
import { createSettingsStore } from './createSettingsStore';

/** Reads everything that the first screen needs. Rejects when the database or the settings are unreadable. */
export async function loadStores({ openRepository, settingsStorage, fileStorage }: Services) {
  const [settings, preferences, draft] = await Promise.all([
    createSettingsStore(settingsStorage.settings),
    createPreferencesStore(settingsStorage.preferences),
    createDraftStore(settingsStorage.editorDraft),
  ]);
  const repository = await openRepository();
  const samples = await createSamplesStore(repository, fileStorage);
  return { repository, samples, settings, preferences, draft };
}

export type Stores = Awaited<ReturnType<typeof loadStores>>;
