import { fireEvent, screen } from '@testing-library/react-native';

import { buildLimingRecommendation } from '../fixtures/history';
import { buildSample } from '../fixtures/samples';
import { fillField, openTab, pressButton, pressRadio, renderApp } from '../renderApp';
import { generateReport, HISTORY_ROW_NAME } from './reportFlow';

const NEWER_SAMPLE = buildSample();
const OLDER_SAMPLE = buildSample({
  id: 'sample-2',
  code: 'Pivô 2',
  createdAt: '2026-12-14T12:00:00.000Z',
});
const samples = [NEWER_SAMPLE, OLDER_SAMPLE];

const getSampleSelector = () => screen.getByRole('button', { name: /^Sample:/ });

test('starts on the sample that was calculated last', async () => {
  await renderApp({ samples });
  await pressButton(/Pivô 2/);
  await pressButton(/^Liming/);
  await pressButton('Back');

  await openTab('Calculate');

  expect(getSampleSelector()).toHaveTextContent(/Pivô 2/);
});

test('changes to the sample chosen in the sheet', async () => {
  await renderApp({ samples });
  await openTab('Calculate');

  await pressButton(/^Sample:/);
  await pressRadio(/^Pivô 2/);

  expect(getSampleSelector()).toHaveTextContent(/Pivô 2/);
});

test('"Go to sample" does not show the history of the sample that was open before', async () => {
  const recommendations = [buildLimingRecommendation(OLDER_SAMPLE)];
  const { repository } = await renderApp({ samples, recommendations });
  await pressButton(/Pivô 2/);
  await screen.findByRole('button', { name: HISTORY_ROW_NAME });
  await openTab('Calculate');
  fillField('Target V2', '10');
  await pressButton('Save recommendation');
  fireEvent.changeText(await screen.findByLabelText('Technician name'), 'Tech B');
  await generateReport();
  jest.spyOn(repository, 'listHistory').mockReturnValue(new Promise(() => {}));

  await pressButton('Go to sample');

  expect(screen.queryByRole('button', { name: HISTORY_ROW_NAME })).toBeNull();
});

test('switches from liming to gypsum', async () => {
  await renderApp({ samples });
  await openTab('Calculate');

  await pressRadio('Gypsum');

  expect(screen.getByTestId('gypsum-result')).toBeOnTheScreen();
});

test('moves to another sample when its own is deleted from the Samples tab', async () => {
  await renderApp({ samples });
  await openTab('Calculate');
  await pressButton(/^Sample:/);
  await pressRadio(/^Pivô 2/);
  await openTab('Samples');
  await pressButton(/^Pivô 2/);
  await pressButton('Delete sample');
  await pressButton('Delete');

  await openTab('Calculate');

  expect(getSampleSelector()).toHaveTextContent(/Talhão 4/);
});

test('offers to add a sample when there is none', async () => {
  await renderApp();
  await openTab('Calculate');

  await pressButton('Add sample');

  expect(screen.getByLabelText('Sample code')).toBeOnTheScreen();
});

test('shows the result of what was typed on the Liming screen meanwhile', async () => {
  await renderApp({ samples });
  await openTab('Calculate');
  await openTab('Samples');
  await pressButton(/^Talhão 4/);
  await pressButton(/^Liming/);
  fillField('Target V2', '60');
  await pressButton('Back');

  await openTab('Calculate');

  expect(screen.getByTestId('liming-result')).toHaveTextContent(/3\.45/);
});
