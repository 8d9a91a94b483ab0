import type { SettingsStorage } from '../services/platform/settingsStorage';
import { editorDraftSchema } from '../services/records/editorDraft';
import { preferencesSchema } from '../services/records/preferences';
import { createStoredSettings } from './createStoredSettings';
import { createVersionedValue } from './createVersionedValue';
import type { KeyValueStore } from './keyValueStore';

export function createSettingsStorage(keyValueStore: KeyValueStore): SettingsStorage {
  return {
    settings: createStoredSettings(keyValueStore),
    preferences: createVersionedValue(keyValueStore, {
      key: 'preferences',
      version: 1,
      schema: preferencesSchema,
    }),
    editorDraft: createVersionedValue(keyValueStore, {
      key: 'editorDraft',
      version: 1,
      schema: editorDraftSchema,
    }),
  };
}
