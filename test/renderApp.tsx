import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { Platform } from 'react-native';

import { App } from '../src/App';
import { createFakeServices } from './fakes/createFakeServices';

// The default of 1 s is too short for the first render of the whole app on a busy computer.
configure({ asyncUtilTimeout: 10_000 });

export const user = userEvent.setup();

/** Starts the whole app on fake services that hold the given records, and waits for it to load. */
export async function renderApp({
  services = createFakeServices(),
  samples = [],
  recommendations = [],
  reports = [],
} = {}) {
  for (const sample of samples) await services.repository.saveSample(sample);
  for (const entry of recommendations) await services.repository.insertRecommendation(entry);
  for (const report of reports) await services.repository.insertReport(report);
  services.hideSplashScreen.mockClear();
  render(<App services={services} />);
  await waitFor(() => expect(services.hideSplashScreen).toHaveBeenCalled());
  return services;
}

/** Waits for a button and presses it. `name` is its whole accessible name, or a pattern. */
export async function pressButton(name) {
  await user.press(await screen.findByRole('button', { name }));
}

export async function pressRadio(name) {
  await user.press(await screen.findByRole('radio', { name }));
}

export async function openTab(name) {
  await user.press(screen.getByRole(Platform.OS === 'ios' ? 'button' : 'tab', { name }));
}

/** Replaces the text of the input labelled `label`. */
export function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Chooses an option of a `UnitSelector`, through its sheet on iOS. */
export async function selectUnit(label, value) {
  if (Platform.OS === 'ios') {
    await pressButton(label);
    fireEvent(screen.getByTestId('unit-picker'), 'valueChange', value);
    await pressButton('Done');
  } else {
    await act(async () => fireEvent(screen.getByLabelText(label), 'valueChange', value));
  }
}
