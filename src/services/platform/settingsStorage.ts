import type { EditorDraft } from '../records/editorDraft';
import type { Preferences } from '../records/preferences';
import type { Settings } from '../records/settings';

export interface StoredValue<Value> {
  /** Resolves `undefined` when nothing is stored. Rejects, changing nothing, when unreadable. */
  read(): Promise<Value | undefined>;
  write(value: Value): Promise<void>;
}

export interface RemovableValue<Value> extends StoredValue<Value> {
  remove(): Promise<void>;
}

export interface SettingsStorage {
  settings: StoredValue<Settings>;
  preferences: StoredValue<Preferences>;
  editorDraft: RemovableValue<EditorDraft>;
}
