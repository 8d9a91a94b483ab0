import { createSettingsStorage } from '../../src/db/createSettingsStorage';
import { NewerDataError } from '../../src/services/platform/NewerDataError';
import { DEFAULT_PREFERENCES } from '../../src/services/records/preferences';
import { DEFAULT_SETTINGS } from '../../src/services/records/settings';
import { DRAWN_SIGNATURE, PICKED_SIGNATURE } from '../fakes/createFakeServices';
import { createMemoryKeyValueStore } from '../fakes/createMemoryKeyValueStore';

const SIGNED_SETTINGS = {
  ...DEFAULT_SETTINGS,
  technicianName: 'Tech B',
  signatureDataUri: DRAWN_SIGNATURE,
};
const NEW_SETTINGS = {
  ...DEFAULT_SETTINGS,
  technicianName: 'Tech C',
  signatureDataUri: PICKED_SIGNATURE,
};

function createStorage(initialItems?: Record<string, string>) {
  const keyValueStore = createMemoryKeyValueStore(initialItems);
  return { keyValueStore, ...createSettingsStorage(keyValueStore) };
}

describe.each(['settings', 'preferences', 'editorDraft'] as const)('reading %s', (key) => {
  test('resolves undefined on a fresh install', async () => {
    expect(await createStorage()[key].read()).toBeUndefined();
  });

  test('refuses a newer version', async () => {
    const storage = createStorage({ [key]: '{"version":99,"value":{}}' });
    await expect(storage[key].read()).rejects.toThrow(NewerDataError);
  });

  test.each(['{"version":1,"val', '', '{}', '{"version":1,"value":{}}'])(
    'reports %j and leaves it untouched',
    async (json) => {
      const storage = createStorage({ [key]: json });
      await expect(storage[key].read()).rejects.toThrow();
      expect([...storage.keyValueStore.items]).toEqual([[key, json]]);
    },
  );
});

test('reads back the preferences', async () => {
  const { preferences } = createStorage();
  await preferences.write(DEFAULT_PREFERENCES);
  expect(await preferences.read()).toEqual(DEFAULT_PREFERENCES);
});

describe('settings with a signature', () => {
  let storage: ReturnType<typeof createStorage>;

  beforeEach(async () => {
    storage = createStorage();
    await storage.settings.write(SIGNED_SETTINGS);
  });

  const getStoredValues = () => [...storage.keyValueStore.items.values()];

  test('are read back whole', async () => {
    expect(await storage.settings.read()).toEqual(SIGNED_SETTINGS);
  });

  test('keep the signature out of the settings record', () => {
    expect(storage.keyValueStore.items.get('settings')).not.toContain(DRAWN_SIGNATURE);
  });

  test('do not write an unchanged signature again', async () => {
    storage.keyValueStore.setItem.mockClear();
    await storage.settings.write({ ...SIGNED_SETTINGS, language: 'pt' });
    expect(storage.keyValueStore.setItem.mock.calls).toEqual([['settings', expect.any(String)]]);
  });

  test.each([PICKED_SIGNATURE, undefined])(
    'erase a replaced signature',
    async (signatureDataUri) => {
      await storage.settings.write({ ...SIGNED_SETTINGS, signatureDataUri });
      expect(getStoredValues()).not.toContain(DRAWN_SIGNATURE);
    },
  );

  test.each(['signature.b', 'settings'])(
    'stay as they were when writing %s fails',
    async (failingKey) => {
      const { items, setItem } = storage.keyValueStore;
      const originalItems = new Map(items);
      setItem.mockImplementation(async (key, value) => {
        if (key === failingKey) throw new Error('Disk full.');
        items.set(key, value);
      });
      await expect(storage.settings.write(NEW_SETTINGS)).rejects.toThrow('Disk full.');
      expect(items).toEqual(originalItems);
    },
  );

  test('are saved even when the old signature cannot be erased', async () => {
    storage.keyValueStore.removeItem.mockRejectedValue(new Error('I/O error.'));
    await storage.settings.write(NEW_SETTINGS);
    expect(await storage.settings.read()).toEqual(NEW_SETTINGS);
  });
});

test('never overwrites unreadable settings', async () => {
  const { settings, keyValueStore } = createStorage({ settings: 'corrupt' });
  await expect(settings.write(SIGNED_SETTINGS)).rejects.toThrow();
  expect([...keyValueStore.items]).toEqual([['settings', 'corrupt']]);
});
