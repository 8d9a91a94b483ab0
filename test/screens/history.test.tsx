import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildLimingHistory, buildLimingRecommendation } from '../fixtures/history';
import { buildSample } from '../fixtures/samples';
import { openTab, pressButton, renderApp } from '../renderApp';

const sample = buildSample();

async function openHistory(entryCount) {
  const recommendations = buildLimingHistory(sample, entryCount);
  const { repository } = await renderApp({ samples: [sample], recommendations });
  await pressButton(/Talhão 4/);
  await pressButton('Show all');
  await screen.findByTestId('history-list');
  return repository;
}

const getList = () => screen.getByTestId('history-list');
const getLoadedIds = () => getList().props.data.map(({ recommendation }) => recommendation.id);
const scrollToEnd = () => act(async () => fireEvent(getList(), 'endReached'));

test('loads one page of a long history', async () => {
  await openHistory(200);

  expect(getLoadedIds()).toHaveLength(20);
});

test('scrolling reaches every recommendation once, newest first', async () => {
  await openHistory(45);

  await scrollToEnd();
  await scrollToEnd();

  expect(getLoadedIds()).toEqual(
    buildLimingHistory(sample, 45)
      .map(({ id }) => id)
      .reverse(),
  );
});

describe('when the second page fails to load', () => {
  beforeEach(async () => {
    const repository = await openHistory(25);
    jest.spyOn(repository, 'listHistory').mockRejectedValueOnce(new Error('Disk I/O error.'));
    await scrollToEnd();
  });

  test('keeps the first page', () => {
    expect(getLoadedIds()).toHaveLength(20);
  });

  test('Retry loads it', async () => {
    await pressButton('Retry');

    expect(getLoadedIds()).toHaveLength(25);
  });
});

test('shows a recommendation that was saved while another tab was open', async () => {
  const repository = await openHistory(4);
  await openTab('Settings');
  await repository.insertRecommendation(buildLimingRecommendation(sample));

  await openTab('Samples');

  expect(await screen.findByText('9 Jan 2027')).toBeOnTheScreen();
});
