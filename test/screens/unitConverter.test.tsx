import { screen, within } from '@testing-library/react-native';

import { fillField, openTab, pressButton, pressRadio, renderApp, user } from '../renderApp';

const getResult = () => within(screen.getByTestId('conversion-result'));
const getUnitGroup = (label: string) => within(screen.getByLabelText(label));

beforeEach(async () => {
  await renderApp();
  await openTab('Settings');
  await pressButton(/^Unit converter/);
});

test('converts as the user types', () => {
  fillField('Value', '25,5');
  expect(getResult().getByText('2.55 cmolc/dm³')).toBeOnTheScreen();
});

test('shows the conversion factor', () => {
  fillField('Value', '25,5');
  expect(getResult().getByText('Divide by 10')).toBeOnTheScreen();
});

test('swaps the units and keeps the typed value', async () => {
  fillField('Value', '2.5');
  await pressButton('Swap units');
  expect(getResult().getByText('25 mmolc/dm³')).toBeOnTheScreen();
});

test('offers only the units of the attribute', async () => {
  await pressRadio('Potential acidity');
  expect(getUnitGroup('To').queryByRole('radio', { name: 'mg/dm³' })).not.toBeOnTheScreen();
});

test('refuses an ambiguous number of mg/dm³', async () => {
  await user.press(getUnitGroup('From').getByRole('radio', { name: 'mg/dm³' }));
  fillField('Value', '1.200');
  expect(await screen.findByText(/could be thousands or decimals/)).toBeOnTheScreen();
  expect(getResult().getByText('– cmolc/dm³')).toBeOnTheScreen();
});
