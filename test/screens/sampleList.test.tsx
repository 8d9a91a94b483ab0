import { fireEvent, screen } from '@testing-library/react-native';

import { buildLimingHistory, buildLimingRecommendation, buildReport } from '../fixtures/history';
import { ACID_ANALYSIS, buildSample, buildSamples } from '../fixtures/samples';
import { pressButton, renderApp } from '../renderApp';

const sample = buildSample();

const getCard = () => screen.getByRole('button', { name: /Talhão 4/ });

async function openDeleteDialog() {
  fireEvent(getCard(), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await screen.findByRole('button', { name: 'Delete', disabled: false });
}

test('the counter tells a screen reader how full the bank is', async () => {
  await renderApp({ samples: buildSamples(3) });

  expect(screen.getByLabelText('3 of 10 samples')).toHaveTextContent('3/10');
});

test('a full bank disables Add and says why', async () => {
  await renderApp({ samples: buildSamples(10) });

  expect(screen.getByRole('button', { name: 'Add sample' })).toBeDisabled();
  expect(screen.getByText('Sample bank full (10). Delete one to add more.')).toBeOnTheScreen();
});

test('without a recommendation, the badge compares V with 60 %', async () => {
  await renderApp({ samples: [sample] });

  expect(getCard()).toHaveTextContent(/Liming needed.*V 26\.7% · target 60%/);
});

test('the badge shows the need of the current recommendation', async () => {
  await renderApp({ samples: [sample], recommendations: [buildLimingRecommendation(sample)] });

  expect(getCard()).toHaveTextContent(/Liming needed.*4\.06 t\/ha/);
});

test('the badge ignores a recommendation that was made from earlier values', async () => {
  const limedSample = buildSample({ analysis: { ...ACID_ANALYSIS, HAl: 1 } });
  await renderApp({ samples: [limedSample], recommendations: [buildLimingRecommendation(sample)] });

  expect(getCard()).toHaveTextContent(/Liming not required.*V 73\.5%/);
});

test('without V, the badge names the missing value', async () => {
  await renderApp({ samples: [buildSample({ analysis: { Ca: 1, Mg: 1, K: 30 } })] });

  expect(getCard()).toHaveTextContent(/Incomplete data.*Add H\+Al/);
});

test('the delete confirmation counts the recommendations and reports', async () => {
  const recommendations = buildLimingHistory(sample, 2);
  const reports = [buildReport({ recommendationId: recommendations[0].id })];
  await renderApp({ samples: [sample], recommendations, reports });

  await openDeleteDialog();

  expect(screen.getByText(/^2 recommendations and 1 report will be deleted/)).toBeOnTheScreen();
});

test('cancelling the confirmation keeps the sample', async () => {
  const { repository } = await renderApp({ samples: [sample] });
  await openDeleteDialog();

  await pressButton('Cancel');

  expect(await repository.listSamples()).toHaveLength(1);
});

test('deleting the last sample shows the empty state', async () => {
  await renderApp({ samples: [sample] });
  await openDeleteDialog();

  await pressButton('Delete');

  expect(await screen.findByText('No samples yet')).toBeOnTheScreen();
});

test('a failed delete shows an error', async () => {
  const { repository } = await renderApp({ samples: [sample] });
  jest.spyOn(repository, 'deleteSample').mockRejectedValue(new Error('Disk full.'));
  await openDeleteDialog();

  await pressButton('Delete');

  expect(await screen.findByText('Could not delete')).toBeOnTheScreen();
});

test('the confirmation still warns when the history cannot be counted', async () => {
  const { repository } = await renderApp({ samples: [sample] });
  jest.spyOn(repository, 'countHistory').mockRejectedValue(new Error('Disk I/O error.'));

  await openDeleteDialog();

  expect(screen.getByText(/^Its recommendations and reports will be deleted/)).toBeOnTheScreen();
});
