import { screen } from '@testing-library/react-native';

import { UNIT_PRESETS } from '../../src/services/soil/units';
import {
  buildGypsumRecommendation,
  buildLimingHistory,
  buildLimingRecommendation,
} from '../fixtures/history';
import { buildSample } from '../fixtures/samples';
import { fillField, openTab, pressButton, renderApp } from '../renderApp';

const sample = buildSample();

async function openDetail(data = {}) {
  const services = await renderApp({ samples: [sample], ...data });
  await pressButton(/Talhão 4/);
  await screen.findByText(/^No recommendations yet$|^Lime$|^Estimate$/);
  return services;
}

test('shows both layers in the sample’s units', async () => {
  const unitPrefs = UNIT_PRESETS['mmolc/dm3'];
  await openDetail({ samples: [buildSample({ unitPrefs, subsoil: { Ca: 0.4 } })] });

  expect(screen.getByText('18 mmolc/dm³')).toBeOnTheScreen();
  expect(screen.getByText('4 mmolc/dm³')).toBeOnTheScreen();
});

test('offers to add subsoil values when there are none', async () => {
  await openDetail();

  expect(screen.getByRole('button', { name: /Add subsoil values/ })).toBeOnTheScreen();
});

test('shows what fills the CEC', async () => {
  await openDetail();

  expect(screen.getByText('H+Al 73.3%')).toBeOnTheScreen();
});

test('names the values that the CEC lacks', async () => {
  await openDetail({ samples: [buildSample({ analysis: { Ca: 1, Mg: 1 } })] });

  expect(screen.getByText(/^Add K and H\+Al to see/)).toBeOnTheScreen();
});

test('marks a recommendation as based on earlier values after an edit', async () => {
  await openDetail({ recommendations: [buildLimingRecommendation(sample)] });
  expect(screen.queryByText('Based on earlier values')).not.toBeOnTheScreen();

  await pressButton('Edit sample');
  fillField('Calcium', '2');
  await pressButton('Save');

  expect(await screen.findByText('Based on earlier values')).toBeOnTheScreen();
});

test('calls a gypsum need without subsoil values an estimate', async () => {
  await openDetail({ recommendations: [buildGypsumRecommendation(sample)] });

  expect(screen.getByText('Estimate')).toBeOnTheScreen();
});

test('shows a recommendation that was saved while another tab was open', async () => {
  const { repository } = await openDetail();
  await openTab('Settings');
  await repository.insertRecommendation(buildLimingRecommendation(sample));

  await openTab('Samples');

  expect(await screen.findByText('Lime')).toBeOnTheScreen();
});

test('lists only the three latest recommendations', async () => {
  await renderApp({ samples: [sample], recommendations: buildLimingHistory(sample, 5) });

  await pressButton(/Talhão 4/);

  const dates = await screen.findAllByText(/^\d Jan 2026$/);
  expect(dates.map((date) => date.props.children)).toEqual([
    '5 Jan 2026',
    '4 Jan 2026',
    '3 Jan 2026',
  ]);
});

test('Retry loads the recommendations after a failed read', async () => {
  const { repository } = await renderApp({ samples: [sample] });
  jest.spyOn(repository, 'listHistory').mockRejectedValueOnce(new Error('Disk I/O error.'));
  await pressButton(/Talhão 4/);

  await pressButton('Retry');

  expect(await screen.findByText('No recommendations yet')).toBeOnTheScreen();
});

test('deleting the sample returns to the list', async () => {
  await openDetail();
  await pressButton('Delete sample');
  await screen.findByText(/^It has no recommendations/);

  await pressButton('Delete');

  expect(await screen.findByText('No samples yet')).toBeOnTheScreen();
});
