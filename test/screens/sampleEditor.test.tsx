import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildSample } from '../fixtures/samples';
import { fillField, pressButton, pressRadio, renderApp, selectUnit } from '../renderApp';

async function openNewSample(options) {
  const services = await renderApp(options);
  await pressButton('Add sample');
  fillField('Sample code', 'A1');
  return services;
}

async function waitForSavedSample(services) {
  await waitFor(() => expect(screen.queryByLabelText('Sample code')).toBeNull());
  const [sample] = await services.repository.listSamples();
  return sample;
}

test('shows V while the cations are typed', async () => {
  await openNewSample();

  fillField('Potassium', '26');
  fillField('Calcium', '1,8');
  fillField('Magnesium', '0,9');
  fillField('Potential acidity', '7,6');

  expect(screen.getByTestId('index-baseSaturationPct')).toHaveTextContent(/26\.7/);
});

test('converts a value in place when its unit changes', async () => {
  await openNewSample();
  fillField('Calcium', '2,5');

  await selectUnit('Unit of Calcium', 'mmolc/dm3');

  expect(screen.getByLabelText('Calcium')).toHaveDisplayValue('25');
});

test('"Keep the numbers" saves the typed numbers in the new unit system', async () => {
  const services = await openNewSample();
  fillField('Calcium', '21');

  await pressRadio('mmolc/dm³');
  await pressButton('Keep the numbers');
  await pressButton('Save');

  expect((await waitForSavedSample(services)).analysis).toEqual({ Ca: 2.1 });
});

test('"Convert them" shows the typed values in the new unit system', async () => {
  await openNewSample();
  fillField('Calcium', '2,5');

  await pressRadio('mmolc/dm³');
  await pressButton('Convert them');

  expect(screen.getByLabelText('Calcium')).toHaveDisplayValue('25');
});

test('pressing the selected unit system opens no dialog', async () => {
  await openNewSample();
  fillField('Calcium', '2,5');
  await pressRadio('mmolc/dm³');
  await pressButton('Convert them');

  await pressRadio('mmolc/dm³');

  expect(screen.queryByRole('button', { name: 'Keep the numbers' })).toBeNull();
});

test('saves the corrected values of a unit mismatch in one tap', async () => {
  const services = await openNewSample();
  fillField('Potential acidity', '38');
  await pressButton('Save');

  await pressButton('Save corrected values');

  expect((await waitForSavedSample(services)).analysis).toEqual({ HAl: 3.8 });
});

test('asks for the unit of the lab sheet when the numbers fit both', async () => {
  const services = await openNewSample();
  fillField('Calcium', '7');
  fillField('Magnesium', '3');
  fillField('Potential acidity', '19');
  fillField('Clay', '110');
  await pressButton('Save');

  await pressButton('It is in mmolc/dm³');

  expect((await waitForSavedSample(services)).analysis).toEqual({
    Ca: 0.7,
    Mg: 0.3,
    HAl: 1.9,
    clayPct: 11,
  });
});

test('keeps the form while the converter is open', async () => {
  await openNewSample();

  await pressButton('Unit converter');
  await pressButton('Back');

  expect(screen.getByLabelText('Sample code')).toHaveDisplayValue('A1');
});

test('shows the range error of a mismatch that is kept as typed', async () => {
  await openNewSample();
  fillField('Clay', '540');
  await pressButton('Save');

  await pressButton('Save as typed');

  expect(await screen.findByText('Enter a value between 0 and 100 %.')).toBeOnTheScreen();
});

test('opens the subsoil to show its error', async () => {
  await openNewSample();
  await pressButton(/Subsoil/);
  fillField('Calcium, subsoil', '-1');
  await pressButton(/Subsoil/);

  await pressButton('Save');

  expect(await screen.findByText('The value cannot be negative.')).toBeOnTheScreen();
});

test('saves the picked sampling date', async () => {
  const services = await openNewSample();

  await pressButton(/Sampling date/);
  fireEvent(screen.getByTestId('date-picker'), 'select', '2026-12-02');
  await pressButton('Save');

  expect((await waitForSavedSample(services)).sampledAt).toBe('2026-12-02');
});

test('remembers the pH method for the next sample', async () => {
  const services = await openNewSample();
  await pressRadio('in CaCl₂');
  await pressButton('Save');
  await waitForSavedSample(services);

  await pressButton('Add sample');

  expect(screen.getByRole('radio', { name: 'in CaCl₂' })).toBeChecked();
});

test('"Save and add next" saves each form as its own sample', async () => {
  const services = await openNewSample();
  await pressButton('Save and add next');
  await screen.findByText(/A1 was saved/);

  fillField('Sample code', 'A2');
  await pressButton('Save');

  await waitForSavedSample(services);
  expect(await services.repository.listSamples()).toHaveLength(2);
});

test('"Save and add next" is absent on the last slot of the bank', async () => {
  const samples = Array.from({ length: 9 }, (_, index) => buildSample({ id: `sample-${index}` }));

  await openNewSample({ samples });

  expect(screen.queryByRole('button', { name: 'Save and add next' })).toBeNull();
});

test('keeps the form when storage is full', async () => {
  const services = await openNewSample();
  jest.spyOn(services.repository, 'saveSample').mockRejectedValue(new Error('disk is full'));

  await pressButton('Save');

  expect(await screen.findByText('Could not save')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sample code')).toHaveDisplayValue('A1');
});

test('keeps the form when discarding is declined', async () => {
  await openNewSample();

  await pressButton('Cancel');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Sample code')).toHaveDisplayValue('A1');
});

test('restores the draft on the next start', async () => {
  const services = await openNewSample();
  fillField('Calcium', '2,5x');
  screen.unmount();

  await renderApp({ services });

  expect(screen.getByLabelText('Calcium')).toHaveDisplayValue('2,5x');
});

test('restores a draft in which a field was emptied', async () => {
  const services = await openNewSample();
  fillField('Aluminium', '1');
  fillField('Aluminium', '');
  screen.unmount();

  await renderApp({ services });

  expect(screen.getByLabelText('Aluminium')).toHaveDisplayValue('');
});

test.each([[['Save']], [['Cancel', 'Discard']]])(
  'leaves no draft after %j',
  async (buttonNames) => {
    const services = await openNewSample();

    for (const buttonName of buttonNames) await pressButton(buttonName);

    await waitFor(() => expect(screen.queryByLabelText('Sample code')).toBeNull());
    expect(await services.settingsStorage.editorDraft.read()).toBeUndefined();
  },
);
