import { screen } from '@testing-library/react-native';

import { buildSample } from '../fixtures/samples';
import { fillField, openTab, pressButton, pressRadio, renderApp } from '../renderApp';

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
