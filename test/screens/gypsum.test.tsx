import { screen, within } from '@testing-library/react-native';

import { buildSample } from '../fixtures/samples';
import { pressButton, pressRadio, renderApp } from '../renderApp';

const ACID_SUBSOIL = { K: 14, Ca: 0.3, Mg: 0.2, Al: 0.8, HAl: 5.9 };
const FERTILE_SUBSOIL = { K: 40, Ca: 2.4, Mg: 0.8, Al: 0.1, HAl: 2.5 };

const getResult = () => within(screen.getByTestId('gypsum-result'));

async function openGypsum(subsoil) {
  const services = await renderApp({ samples: [buildSample({ subsoil })] });
  await pressButton(/Talhão 4/);
  await pressButton(/^Gypsum/);
  return services;
}

async function countRecommendations({ repository }) {
  return (await repository.countHistory('sample-1')).recommendationCount;
}

test('indicates gypsum with the measured value that meets a criterion', async () => {
  await openGypsum(ACID_SUBSOIL);

  expect(getResult().getByText('Gypsum indicated')).toBeOnTheScreen();
  expect(screen.getByText('Measured: 0.30 cmolc/dm³')).toBeOnTheScreen();
});

test('says that gypsum is not required when no criterion is met', async () => {
  await openGypsum(FERTILE_SUBSOIL);

  expect(getResult().getByText('Gypsum not required')).toBeOnTheScreen();
  expect(screen.getAllByText('Does not indicate')).toHaveLength(3);
});

test('blocks a method that an incomplete subsoil cannot decide', async () => {
  await openGypsum({ Ca: 2.4, Mg: 0.8, K: 40 });

  expect(getResult().getByText('Missing Al in the subsoil')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save recommendation' })).toBeDisabled();
});

test('raises the 2004 need for a perennial crop', async () => {
  await openGypsum(ACID_SUBSOIL);
  await pressRadio(/^Sousa and Lobato, 2004: 2.75/);

  await pressRadio('Perennial');

  expect(getResult().getByText('4.13 t/ha')).toBeOnTheScreen();
});

test('saves an assessed need without a question', async () => {
  const services = await openGypsum(ACID_SUBSOIL);

  await pressButton('Save recommendation');

  expect(await screen.findByRole('button', { name: 'Generate PDF' })).toBeOnTheScreen();
  expect(await countRecommendations(services)).toBe(1);
});

test('shows a failed save', async () => {
  const { repository } = await openGypsum(ACID_SUBSOIL);
  jest.spyOn(repository, 'insertRecommendation').mockRejectedValue(new Error('disk is full'));

  await pressButton('Save recommendation');

  expect(await screen.findByText('Could not save')).toBeOnTheScreen();
});

describe('without subsoil values', () => {
  test('titles the result an estimate and never says whether gypsum is required', async () => {
    await openGypsum(undefined);

    expect(getResult().getByText(/^Estimate from 0–20 cm/)).toBeOnTheScreen();
    expect(screen.queryByText(/required/)).toBeNull();
  });

  test("links to the subsoil fields of the sample's editor", async () => {
    await openGypsum(undefined);

    await pressButton('Add subsoil values');

    expect(screen.getByLabelText('Sample code')).toHaveDisplayValue('Talhão 4');
    expect(screen.getByLabelText('Potassium, subsoil')).toBeOnTheScreen();
  });

  test('saves the estimate once it is confirmed', async () => {
    const services = await openGypsum(undefined);
    await pressButton('Save recommendation');

    await pressButton('Save estimate');

    expect(await countRecommendations(services)).toBe(1);
  });

  test('saves nothing when the confirmation is cancelled', async () => {
    const services = await openGypsum(undefined);
    await pressButton('Save recommendation');

    await pressButton('Cancel');

    expect(await countRecommendations(services)).toBe(0);
  });
});
