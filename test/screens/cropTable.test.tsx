import { screen } from '@testing-library/react-native';

import { fillField, openTab, pressButton, pressRadio, renderApp } from '../renderApp';

async function openMaizeSheet() {
  await openTab('Tables');
  await pressButton(/^Maize/);
}

async function applyMaizeAsTarget() {
  await openMaizeSheet();
  await pressButton('Use as target');
}

test('lists the matches of a search', async () => {
  await renderApp();
  await openTab('Tables');

  fillField('Search crops', 'uva');

  expect(await screen.findByRole('button', { name: /^Grapevine/ })).toBeOnTheScreen();
});

test('says when no crop matches', async () => {
  await renderApp();
  await openTab('Tables');

  fillField('Search crops', 'xyzzy');

  expect(await screen.findByText('No crop found')).toBeOnTheScreen();
});

test('labels the maximum V as a reference limit, with its basis', async () => {
  await renderApp();

  await openMaizeSheet();

  expect(screen.getByText(/reference upper limit.*top of the adequate range/)).toBeOnTheScreen();
});

describe('Use as target', () => {
  test('fills V2 when there is no sample', async () => {
    await renderApp();

    await applyMaizeAsTarget();

    expect(screen.getByLabelText('Target V2')).toHaveDisplayValue('50');
  });

  test('fills V2 again after it was edited', async () => {
    await renderApp();
    await applyMaizeAsTarget();
    fillField('Target V2', '65');

    await applyMaizeAsTarget();

    expect(screen.getByLabelText('Target V2')).toHaveDisplayValue('50');
  });

  test('opens Liming when the Calculate tab was on Gypsum', async () => {
    await renderApp();
    await openTab('Calculate');
    await pressRadio('Gypsum');

    await applyMaizeAsTarget();

    expect(screen.getByRole('radio', { name: 'Liming' })).toBeChecked();
  });
});

test("a manual target clears the crop's V2", async () => {
  await renderApp();
  await applyMaizeAsTarget();
  await pressButton('Crop: Maize');

  await pressButton(/^Manual target/);

  expect(screen.getByLabelText('Target V2')).toHaveDisplayValue('');
});
