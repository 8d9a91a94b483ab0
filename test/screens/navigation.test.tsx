import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { buildSample } from '../fixtures/samples';
import { openTab, pressButton, renderApp } from '../renderApp';

test('pressing the active tab returns to its root', async () => {
  await renderApp({ samples: [buildSample()] });
  await pressButton(/Talhão 4/);
  await screen.findByRole('button', { name: /^Gypsum/ });

  await openTab('Samples');

  await waitFor(() =>
    expect(screen.queryByRole('button', { name: /^Gypsum/ })).not.toBeOnTheScreen(),
  );
});

test('Android’s back button closes a sheet and keeps the screen', async () => {
  await renderApp({ samples: [buildSample()] });
  await openTab('Calculate');
  await pressButton(/^About this method/);

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  expect(screen.getByRole('button', { name: /^About this method/ })).toBeOnTheScreen();
});
