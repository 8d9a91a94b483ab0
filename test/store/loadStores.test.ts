import { NewerDataError } from '../../src/services/platform/NewerDataError';
import type { EditorDraft } from '../../src/services/records/editorDraft';
import { DEFAULT_PREFERENCES } from '../../src/services/records/preferences';
import { DEFAULT_SETTINGS } from '../../src/services/records/settings';
import { CANONICAL_UNITS } from '../../src/services/soil/units';
import { loadStores } from '../../src/store/loadStores';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';

const DRAFT: EditorDraft = {
  sampleId: 'sample-1',
  form: {
    code: 'Talhão 4',
    customerName: '',
    location: '',
    sampledAt: '2027-01-08',
    depthText: '20',
    unitPrefs: CANONICAL_UNITS,
    topsoil: { Ca: { text: '2,5x', unit: 'cmolc/dm3' } },
    subsoil: {},
  },
};

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
});

const mockFullStorage = () =>
  services.keyValueStore.setItem.mockRejectedValue(new Error('Disk full.'));

test('rejects when the settings are unreadable', async () => {
  services.keyValueStore.items.set('settings', 'corrupt');
  await expect(loadStores(services)).rejects.toThrow();
});

test('starts with the default preferences when the stored ones are unreadable', async () => {
  services.keyValueStore.items.set('preferences', 'corrupt');
  expect((await loadStores(services)).preferences.store.getState()).toEqual(DEFAULT_PREFERENCES);
});

test('starts without a draft when the stored one is unreadable', async () => {
  services.keyValueStore.items.set('editorDraft', 'corrupt');
  expect((await loadStores(services)).draft.getDraft()).toBeUndefined();
});

test.each(['preferences', 'editorDraft'])('rejects a newer version of %s', async (key) => {
  services.keyValueStore.items.set(key, JSON.stringify({ version: 99, value: {} }));
  await expect(loadStores(services)).rejects.toThrow(NewerDataError);
});

describe('settings', () => {
  test('start as the defaults', async () => {
    const { settings } = await loadStores(services);
    expect(settings.store.getState()).toEqual(DEFAULT_SETTINGS);
  });

  test('keep both of two concurrent changes after a restart', async () => {
    const { saveSettings } = (await loadStores(services)).settings.actions;
    await Promise.all([saveSettings({ language: 'pt' }), saveSettings({ technicianReg: '123' })]);
    const { settings } = await loadStores(services);
    expect(settings.store.getState()).toMatchObject({ language: 'pt', technicianReg: '123' });
  });

  test('derive a change from the result of the save before it', async () => {
    const { store, actions } = (await loadStores(services)).settings;
    await Promise.all([
      actions.saveSettings({ technicianReg: 'CREA' }),
      actions.saveSettings(({ technicianReg }) => ({ technicianReg: `${technicianReg} 123` })),
    ]);
    expect(store.getState().technicianReg).toBe('CREA 123');
  });

  test('stay as they were when a save fails', async () => {
    const { settings } = await loadStores(services);
    mockFullStorage();
    await expect(settings.actions.saveSettings({ language: 'pt' })).rejects.toThrow('Disk full.');
    expect(settings.store.getState()).toEqual(DEFAULT_SETTINGS);
  });
});

describe('a preference', () => {
  test('survives a restart', async () => {
    (await loadStores(services)).preferences.actions.updatePreferences({ pHMethod: 'cacl2' });
    const { preferences } = await loadStores(services);
    expect(preferences.store.getState().pHMethod).toBe('cacl2');
  });

  test('holds in memory when storage is full', async () => {
    const { preferences } = await loadStores(services);
    mockFullStorage();
    preferences.actions.updatePreferences({ pHMethod: 'cacl2' });
    expect(preferences.store.getState().pHMethod).toBe('cacl2');
  });
});

describe('the editor draft', () => {
  test('survives a restart', async () => {
    (await loadStores(services)).draft.setDraft(DRAFT);
    expect((await loadStores(services)).draft.getDraft()).toEqual(DRAFT);
  });

  test('stays cleared after a restart', async () => {
    const { draft } = await loadStores(services);
    draft.setDraft(DRAFT);
    draft.setDraft(undefined);
    expect((await loadStores(services)).draft.getDraft()).toBeUndefined();
  });
});
