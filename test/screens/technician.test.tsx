import { screen } from '@testing-library/react-native';

import { DEFAULT_SETTINGS, type Settings } from '../../src/services/records/settings';
import { createFakeServices, PICKED_SIGNATURE } from '../fakes/createFakeServices';
import { fillField, openTab, pressButton, renderApp, user } from '../renderApp';

async function openTechnician(settings: Partial<Settings> = {}) {
  const services = createFakeServices();
  await services.settingsStorage.settings.write({ ...DEFAULT_SETTINGS, ...settings });
  await renderApp({ services });
  await openTab('Settings');
  await pressButton(/^(Add your details|Tech B)/);
  return services;
}

test('saves the trimmed name and registration with the signature', async () => {
  const { settingsStorage } = await openTechnician();
  fillField('Name', ' Tech B ');
  fillField('Registration number', 'CREA 12345 ');
  await pressButton('Choose image');
  await pressButton('Save');
  expect(await settingsStorage.settings.read()).toMatchObject({
    technicianName: 'Tech B',
    technicianReg: 'CREA 12345',
    signatureDataUri: PICKED_SIGNATURE,
  });
});

test('returns to Settings, which shows the saved name', async () => {
  await openTechnician();
  fillField('Name', 'Tech B');
  await pressButton('Save');
  expect(await screen.findByRole('button', { name: /^Tech B/ })).toBeOnTheScreen();
});

test('deletes a removed signature', async () => {
  const services = await openTechnician({
    technicianName: 'Tech B',
    signatureDataUri: PICKED_SIGNATURE,
  });
  await pressButton('Clear');
  await pressButton('Save');
  expect([...services.keyValueStore.items.values()]).not.toContain(PICKED_SIGNATURE);
});

test.each([
  ['Name', 120],
  ['Registration number', 40],
])('refuses a %s of more than %d characters', async (label, maxLength) => {
  const { settingsStorage } = await openTechnician();
  fillField(label, 'x'.repeat(maxLength + 1));
  await pressButton('Save');
  expect(
    await screen.findByText(`Use at most ${maxLength} characters`, { exact: false }),
  ).toBeOnTheScreen();
  expect(await settingsStorage.settings.read()).toEqual(DEFAULT_SETTINGS);
});

test('refuses a signature without a name', async () => {
  await openTechnician();
  await pressButton('Choose image');
  await pressButton('Save');
  expect(await screen.findByText(/Enter the name/)).toBeOnTheScreen();
});

test('refuses a registration without a name', async () => {
  await openTechnician();
  fillField('Registration number', 'CREA 12345');
  await pressButton('Save');
  expect(await screen.findByText(/Enter the name/)).toBeOnTheScreen();
});

describe('after the name changes', () => {
  const credentials = { technicianReg: 'CREA 12345', signatureDataUri: PICKED_SIGNATURE };

  test('drops the previous registration and signature', async () => {
    const { settingsStorage } = await openTechnician({ technicianName: 'Tech B', ...credentials });
    fillField('Name', 'Tech C');
    await pressButton('Save');
    expect(await settingsStorage.settings.read()).toEqual({
      ...DEFAULT_SETTINGS,
      technicianName: 'Tech C',
    });
  });

  test('keeps them for the same person', async () => {
    const { settingsStorage } = await openTechnician({ technicianName: 'Tech B', ...credentials });
    fillField('Name', 'Tech B.');
    await user.press(screen.getByRole('checkbox', { name: /same person/ }));
    await pressButton('Save');
    expect(await settingsStorage.settings.read()).toMatchObject(credentials);
  });
});

test('keeps the form when storage is full', async () => {
  const { keyValueStore } = await openTechnician();
  keyValueStore.setItem.mockRejectedValue(new Error('Disk full.'));
  fillField('Name', 'Tech B');
  await pressButton('Save');
  expect(await screen.findByText('Could not save')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tech B');
});

test('asks before discarding changes', async () => {
  await openTechnician();
  fillField('Name', 'Tech B');
  await pressButton('Cancel');
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('leaves an unchanged form without asking', async () => {
  await openTechnician({ technicianName: 'Tech B', signatureDataUri: PICKED_SIGNATURE });
  await pressButton('Cancel');
  expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen();
});
