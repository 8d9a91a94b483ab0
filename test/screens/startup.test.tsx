import { act, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { App } from '../../src/App';
import { NewerDataError } from '../../src/services/platform/NewerDataError';
import { createFakeServices } from '../fakes/createFakeServices';
import { pressButton, renderApp } from '../renderApp';

test('holds the splash screen while the database opens', async () => {
  const services = createFakeServices();
  services.openRepository.mockReturnValue(new Promise(() => {}));

  render(<App services={services} />);

  expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
  expect(services.hideSplashScreen).not.toHaveBeenCalled();
});

test('follows the language of the phone', async () => {
  await renderApp({ services: createFakeServices({ languageTags: ['es-AR', 'pt-BR'] }) });

  expect(screen.getByText('Tabelas')).toBeOnTheScreen();
});

test('follows a language that changed while the app was in the background', async () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const services = await renderApp();
  jest.spyOn(services, 'getLanguageTags').mockReturnValue(['pt-BR']);

  act(() => addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

  expect(screen.getByText('Tabelas')).toBeOnTheScreen();
});

test('starts after Retry when the database could not be opened', async () => {
  const services = createFakeServices();
  services.openRepository.mockRejectedValueOnce(new Error('unable to open database file'));
  await renderApp({ services });
  expect(screen.getByText('Could not open your data')).toBeOnTheScreen();

  await pressButton('Retry');

  expect(await screen.findByText('Tables')).toBeOnTheScreen();
});

test('asks for an update when the database is newer than the app', async () => {
  const services = createFakeServices();
  services.openRepository.mockRejectedValue(new NewerDataError('Database', 2, 1));

  await renderApp({ services });

  expect(screen.getByText('Update Solalvo')).toBeOnTheScreen();
});
