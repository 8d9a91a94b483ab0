import { screen } from '@testing-library/react-native';

import { REPORT_CASES } from '../fixtures/reportCases';
import { ACID_ANALYSIS, buildSample } from '../fixtures/samples';
import { pressButton } from '../renderApp';
import { HISTORY_ROW_NAME, openRecommendation, openSample } from './reportFlow';

test('shows the need, the dose and the total', async () => {
  await openRecommendation();

  for (const text of ['4.06 t/ha', '130 g per pit', '455 kg'])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

test('shows the steps on demand', async () => {
  await openRecommendation();

  await pressButton('Show calculation');

  expect(screen.getByText(/130 × 3500\/1000/)).toBeOnTheScreen();
});

test('shows the warnings', async () => {
  await openRecommendation({ recommendation: REPORT_CASES.incaper2013 });

  expect(screen.getByText(/above the maximum of 70%/)).toBeOnTheScreen();
});

test('shows the criteria of a gypsum recommendation', async () => {
  await openRecommendation({ recommendation: REPORT_CASES.sousaLobato2004 });

  expect(screen.getByText('Ca < 0.5 cmolc/dm³')).toBeOnTheScreen();
});

test('after the sample is edited, keeps its result and is marked as earlier', async () => {
  await openRecommendation({ sample: buildSample({ analysis: { ...ACID_ANALYSIS, Ca: 5 } }) });

  expect(screen.getByText('4.06 t/ha')).toBeOnTheScreen();
  expect(screen.getByText('Based on earlier values')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const { repository } = await openSample();
  jest.spyOn(repository, 'findHistoryEntry').mockRejectedValueOnce(new Error('I/O error.'));
  await pressButton(HISTORY_ROW_NAME);

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'New report' })).toBeOnTheScreen();
});

test('Retry shows that it is loading again', async () => {
  const { repository } = await openSample();
  jest
    .spyOn(repository, 'findHistoryEntry')
    .mockRejectedValueOnce(new Error('I/O error.'))
    .mockReturnValueOnce(new Promise(() => {}));
  await pressButton(HISTORY_ROW_NAME);

  await pressButton('Retry');

  expect(await screen.findByText(/^Loading/)).toBeOnTheScreen();
});

test('a recommendation that no longer exists says that its sample was deleted', async () => {
  const { repository } = await openSample();
  await repository.deleteSample('sample-1');

  await pressButton(HISTORY_ROW_NAME);

  expect(await screen.findByText('This sample was deleted')).toBeOnTheScreen();
});
