import { screen, waitFor } from '@testing-library/react-native';

import { DEFAULT_LIMING_FORM } from '../../src/services/liming/limingForm';
import { DEFAULT_PREFERENCES } from '../../src/services/records/preferences';
import { createFakeServices } from '../fakes/createFakeServices';
import { buildSample } from '../fixtures/samples';
import { fillField, openTab, pressButton, pressRadio, renderApp, selectUnit } from '../renderApp';

/** T is 8 and V is 40 %, so a target of 65 % takes 2 t/ha. */
const SAMPLE = buildSample({ analysis: { Ca: 2.2, Mg: 1, K: 0, HAl: 4.8 } });

async function openQuantity(quantityMode, limingChanges = {}) {
  const services = createFakeServices();
  const limingForm = { ...DEFAULT_LIMING_FORM, texts: { requiredV: '65' }, ...limingChanges };
  await services.settingsStorage.preferences.write({
    ...DEFAULT_PREFERENCES,
    limingForm,
    quantityMode,
  });
  await renderApp({ services, samples: [SAMPLE] });
  await openTab('Calculate');
  await pressButton('Calculate quantity');
  return services;
}

function fillPitSizes(text) {
  for (const label of ['Length', 'Width', 'Depth']) fillField(label, text);
}

const listHistory = ({ repository }) => repository.listHistory(SAMPLE.id, { offset: 0, limit: 5 });

test('shows the dose once the sizes are typed, while the total waits for the count', async () => {
  await openQuantity('pit');

  fillPitSizes('4');

  expect(screen.getByTestId('quantity-dose')).toHaveTextContent('Dose64 g per pit');
  expect(screen.queryByText('Total product')).not.toBeOnTheScreen();
});

test('converts all the sizes when the unit is switched', async () => {
  await openQuantity('pit');
  fillPitSizes('4');

  await selectUnit('Unit of Width', 'cm');

  expect(screen.getByLabelText('Length')).toHaveDisplayValue('40');
  expect(screen.getByRole('img', { name: 'Diagram: 40 × 40 × 40 cm pit' })).toBeOnTheScreen();
});

test('asks for a correction when a size is out of range', async () => {
  await openQuantity('pit');

  fillPitSizes('400');

  expect(screen.getByText('Correct the sizes')).toBeOnTheScreen();
});

test('offers to read oversized sizes as cm', async () => {
  await openQuantity('pit');
  fillPitSizes('40');

  await pressButton('Use centimetres');

  expect(screen.getByTestId('quantity-dose')).toHaveTextContent('Dose64 g per pit');
});

test('names the sizes that it converted beside one that it read as cm', async () => {
  await openQuantity('pit');
  fillPitSizes('40');
  fillField('Depth', '8');

  await pressButton('Use centimetres');

  expect(screen.getByText(/Converted: depth from 8 to 80 cm/)).toBeOnTheScreen();
});

test('offers to read a very small crown as m²', async () => {
  await openQuantity('plant');
  fillField('Crown area', '3');
  fillField('Depth', '2');

  await pressButton('The crown area is in m²');

  expect(screen.getByTestId('quantity-dose')).toHaveTextContent('Dose600 g per plant');
});

test('keeps the unit when the mode changes', async () => {
  await openQuantity('pit');
  await selectUnit('Unit of Width', 'cm');

  await pressRadio('Rectangular furrow');
  fillField('Width', '10');
  fillField('Depth', '10');

  expect(screen.getByTestId('quantity-dose')).toHaveTextContent(/^Dose10(\.0)? g per metre/);
});

test('warns when the area dose exceeds the limit of the crop', async () => {
  await openQuantity('area', { cropId: 'cassava' });

  fillField('Depth', '40');

  expect(screen.getByText(/^The dose exceeds the 2 t\/ha/)).toBeOnTheScreen();
});

test('keeps a furrow’s sizes when its shape changes', async () => {
  await openQuantity('furrowRect');
  fillField('Width', '4');
  fillField('Depth', '3');

  await pressRadio('Triangular furrow');

  expect(screen.getByTestId('quantity-dose')).toHaveTextContent('Dose60 g per metre');
});

test('remembers the mode', async () => {
  const services = await openQuantity('area');

  await pressRadio('Per plant');

  expect(await services.settingsStorage.preferences.read()).toMatchObject({
    quantityMode: 'plant',
  });
});

test('fixes the area’s depth for the 2013 method', async () => {
  await openQuantity('area', { methodId: 'incaper2013', layerDepthCm: 30 });

  expect(screen.getByLabelText('Depth')).toHaveDisplayValue('30');
  expect(screen.getByLabelText('Depth')).toBeDisabled();
});

test('shows both products of a mix', async () => {
  const texts = { firstCaoPct: '50', firstMgoPct: '0', secondCaoPct: '30', secondMgoPct: '18' };
  await openQuantity('area', { methodId: 'caMgBalance', texts });

  fillField('Area', '10');

  expect(screen.getByText('21.99 t')).toBeOnTheScreen();
  expect(screen.getByText('4.48 t')).toBeOnTheScreen();
});

test('shows the steps on demand', async () => {
  await openQuantity('pit');
  fillPitSizes('4');

  await pressButton('Show calculation');

  expect(screen.getByText('= 2 × 10/20 × 4 × 4 × 4')).toBeOnTheScreen();
});

test('does not save a total area without the area', async () => {
  const services = await openQuantity('area');

  await pressButton('Save recommendation');

  expect(await screen.findByText('Enter a value.')).toBeOnTheScreen();
  expect(await listHistory(services)).toEqual([]);
});

test('saves the quantity and leaves the screen', async () => {
  const services = await openQuantity('area');
  fillField('Area', '10');

  await pressButton('Save recommendation');

  await waitFor(() => expect(screen.queryByLabelText('Area')).not.toBeOnTheScreen());
  const [{ recommendation }] = await listHistory(services);
  expect(recommendation.quantity).toMatchObject({
    geometry: { mode: 'area', areaHa: 10 },
    totalProductKg: expect.closeTo(20_000),
  });
});

test('keeps the form when the save fails', async () => {
  const services = await openQuantity('area');
  jest.spyOn(services.repository, 'insertRecommendation').mockRejectedValue(new Error('Disk full'));
  fillField('Area', '10');

  await pressButton('Save recommendation');

  expect(await screen.findByText('Could not save')).toBeOnTheScreen();
  expect(screen.getByLabelText('Area')).toHaveDisplayValue('10');
});

test('asks before discarding typed sizes', async () => {
  await openQuantity('pit');
  fillPitSizes('4');

  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
