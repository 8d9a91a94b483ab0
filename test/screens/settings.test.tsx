import { act, fireEvent, screen } from '@testing-library/react-native';

import appConfig from '../../app.json';
import { CANONICAL_UNITS, UNIT_PRESETS } from '../../src/services/soil/units';
import { openTab, pressButton, pressRadio, renderApp, selectUnit } from '../renderApp';

async function openSettings() {
  const services = await renderApp();
  await openTab('Settings');
  return services;
}

describe('language', () => {
  test('applies at once', async () => {
    await openSettings();
    await pressRadio('Português');
    expect(await screen.findByRole('heading', { name: 'Ajustes' })).toBeOnTheScreen();
  });

  test('takes a choice that is made while the previous one is being saved', async () => {
    await openSettings();
    const radios = ['Português', 'English'].map((name) => screen.getByRole('radio', { name }));
    await act(async () => radios.forEach((radio) => fireEvent.press(radio)));
    expect(screen.getByRole('radio', { name: 'English' })).toBeChecked();
  });

  test('stays as it was when storage is full', async () => {
    const { keyValueStore } = await openSettings();
    keyValueStore.setItem.mockRejectedValue(new Error('Disk full.'));
    await pressRadio('Português');
    expect(await screen.findByText('Could not save')).toBeOnTheScreen();
    expect(screen.getByText(/^The setting was not changed/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Same as the phone' })).toBeChecked();
  });
});

describe('default units', () => {
  test('a preset sets every unit', async () => {
    const { settingsStorage } = await openSettings();
    await pressButton(/^Default units/);
    await pressRadio(/^mmolc/);
    expect((await settingsStorage.settings.read())?.defaultUnits).toEqual(
      UNIT_PRESETS['mmolc/dm3'],
    );
  });

  test('one attribute can differ from the preset', async () => {
    const { settingsStorage } = await openSettings();
    await pressButton(/^Default units/);
    await selectUnit('Unit of Clay', 'g/kg');
    expect((await settingsStorage.settings.read())?.defaultUnits).toEqual({
      ...CANONICAL_UNITS,
      clayPct: 'g/kg',
    });
  });

  test('Settings says that they differ from the preset', async () => {
    await openSettings();
    await pressButton(/^Default units/);
    await selectUnit('Unit of Clay', 'g/kg');
    await pressButton('Back');
    expect(screen.getByText('cmolc/dm³, with your own changes')).toBeOnTheScreen();
  });

  test('stay as they were when storage is full', async () => {
    const { keyValueStore } = await openSettings();
    keyValueStore.setItem.mockRejectedValue(new Error('Disk full.'));
    await pressButton(/^Default units/);
    await pressRadio(/^mmolc/);
    expect(await screen.findByText('Could not save')).toBeOnTheScreen();
    expect(screen.getByText(/^The setting was not changed/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /^cmolc/ })).toBeChecked();
  });
});

describe('About', () => {
  beforeEach(async () => {
    await openSettings();
    await pressButton(/^About/);
  });

  test('shows the version', () => {
    expect(screen.getByText(`Version ${appConfig.expo.version}`)).toBeOnTheScreen();
  });

  test('says how to keep a report without a backup', () => {
    expect(screen.getByText(/To keep a report, share its PDF/)).toBeOnTheScreen();
  });

  test('opens the full text of a licence', async () => {
    await pressButton(/^Licences/);
    await pressButton(/^Inter/);
    expect(screen.getByText(/^SIL OPEN FONT LICENSE Version 1.1/)).toBeOnTheScreen();
  });
});
