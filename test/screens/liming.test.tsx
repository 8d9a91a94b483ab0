import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { LIGHT_COLORS } from '../../src/components/theme/colors';
import { ACID_ANALYSIS, buildSample } from '../fixtures/samples';
import { fillField, pressButton, pressRadio, renderApp } from '../renderApp';

const getResult = () => within(screen.getByTestId('liming-result'));

async function openLiming(analysisChanges = {}) {
  const sample = buildSample({ analysis: { ...ACID_ANALYSIS, ...analysisChanges } });
  const services = await renderApp({ samples: [sample] });
  await pressButton(/Talhão 4/);
  await pressButton(/^Liming/);
  return services;
}

async function chooseCrop(name) {
  await pressButton(/^Crop:/);
  await pressButton(name);
}

async function fillLimestones(firstMgoText) {
  await pressRadio(/^Ca\/Mg balance/);
  fillField('Limestone 1: CaO%', '48');
  fillField('Limestone 1: MgO%', firstMgoText);
  fillField('Limestone 2: CaO%', '30');
  fillField('Limestone 2: MgO%', '18');
}

test('says why the action is disabled before a target is set', async () => {
  await openLiming();

  expect(screen.getByRole('button', { name: 'Calculate quantity' })).toBeDisabled();
  expect(screen.getByText('Choose a crop or enter V2 to continue.')).toBeOnTheScreen();
});

test('asks for a crop in place of the first result', async () => {
  await openLiming();

  expect(getResult().getByText('Choose a crop')).toBeOnTheScreen();
});

test('lists the results of unselected methods once a crop is chosen', async () => {
  await openLiming();

  await chooseCrop(/^Maize/);

  expect(screen.getByRole('radio', { name: /^Al and Ca\+Mg, 1989: 1.80 t\/ha/ })).not.toBeChecked();
});

test('shows V now, after liming and at the maximum of the crop', async () => {
  await openLiming();

  await chooseCrop(/^Maize/);

  for (const reading of ['V now 26.7%', 'after 50.0%', 'max 70%']) {
    expect(getResult().getByText(reading)).toBeOnTheScreen();
  }
});

test('warns when the dose takes V past the maximum', async () => {
  await openLiming();

  fillField('Target V2', '95');

  expect(screen.getByText(/above the maximum of 90%\. Review the target/)).toBeOnTheScreen();
});

test('does not colour a V that rounds to the maximum as an excess', async () => {
  await openLiming();

  fillField('Target V2', '90,04');

  expect(getResult().getByText('90.0%')).toHaveStyle({ color: LIGHT_COLORS.positiveOnInverse });
});

test("restores the crop's target after an edit", async () => {
  await openLiming();
  await chooseCrop(/^Maize/);
  fillField('Target V2', '65');

  await pressButton('Restore');

  expect(screen.getByLabelText('Target V2')).toHaveDisplayValue('50');
});

test('asks for a correction in place of the result when PRNT becomes invalid', async () => {
  await openLiming();
  fillField('Target V2', '60');

  fillField('PRNT', '850');

  expect(getResult().getByText('Correct PRNT')).toBeOnTheScreen();
});

test('shows the range of PRNT beside an invalid value', async () => {
  await openLiming();

  fillField('PRNT', '850');

  expect(await screen.findByText('Enter a value between 1 and 150.')).toBeOnTheScreen();
});

test('calculates with what was typed before a missing value was added in the editor', async () => {
  await openLiming({ HAl: undefined });
  fillField('Target V2', '60');

  await pressButton('Add H+Al');
  fillField('Potential acidity', '7,6');
  await pressButton('Save');

  expect(await screen.findByRole('radio', { name: /^Base saturation: 3.45/ })).toBeChecked();
});

test('offers no link to the editor for a pH measured in CaCl₂', async () => {
  await openLiming({ pHMethod: 'cacl2' });

  await pressRadio(/^Teixeira/);

  expect(getResult().getByText('Needs pH measured in water')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Add|Edit)/ })).toBeNull();
});

test('asks to check the CEC when T is 0', async () => {
  await openLiming({ Ca: 0, Mg: 0, K: 0, HAl: 0 });

  fillField('Target V2', '60');

  expect(getResult().getByText('Check CEC data')).toBeOnTheScreen();
});

test('refers the 2013 need to the chosen depth', async () => {
  await openLiming();
  fillField('Target V2', '60');
  await pressRadio(/^Espírito Santo/);

  await pressRadio('30 cm');

  expect(getResult().getByText('5.18 t/ha')).toBeOnTheScreen();
  expect(getResult().getByText('0–30 cm layer')).toBeOnTheScreen();
});

test("shows each limestone's dose in the Ca/Mg balance", async () => {
  await openLiming();

  await fillLimestones('3');

  expect(screen.getByText('4.07 t/ha')).toBeOnTheScreen();
  expect(screen.getByText('0.79 t/ha')).toBeOnTheScreen();
});

test('a limestone follows the PRNT at the top until its own is typed', async () => {
  await openLiming();
  await fillLimestones('3');
  fillField('Limestone 2: PRNT%', '90');

  fillField('PRNT', '70');

  expect(screen.getByText(/own PRNT: 70% and 90%/)).toBeOnTheScreen();
});

test('gives the reason when the balance is unreachable', async () => {
  await openLiming();

  await fillLimestones('15');

  expect(getResult().getByText('Targets unreachable with these limestones')).toBeOnTheScreen();
  expect(screen.getByText(/Use a calcitic limestone/)).toBeOnTheScreen();
});

test('opens the information sheet of the selected method', async () => {
  await openLiming();
  await pressRadio(/^Guarçoni/);

  await pressButton(/^About this method/);

  expect(screen.getByText(/Developed on coffee soils/)).toBeOnTheScreen();
});

test('remembers the form for the next start', async () => {
  const services = await openLiming();
  fillField('Target V2', '65');
  fillField('PRNT', '85');
  await pressRadio(/^Espírito Santo/);
  screen.unmount();

  await renderApp({ services });
  await pressButton(/Talhão 4/);
  await pressButton(/^Liming/);

  expect(screen.getByRole('radio', { name: /^Espírito Santo, 2013: 4.67/ })).toBeChecked();
});

describe('with the keyboard open', () => {
  const mockedHook = jest.mocked(useKeyboardState);
  const closedKeyboardImplementation = mockedHook.getMockImplementation();
  beforeEach(() => mockedHook.mockImplementation((select) => select({ isVisible: true })));
  afterEach(() => mockedHook.mockImplementation(closedKeyboardImplementation));

  test('repeats the need above the footer', async () => {
    await openLiming();

    fillField('Target V2', '60');

    expect(screen.getByTestId('liming-summary')).toHaveTextContent(/3\.45/);
  });
});

describe('a need of 0', () => {
  test('is saved without a quantity', async () => {
    const { repository } = await openLiming();
    fillField('Target V2', '20');

    await pressButton('Save recommendation');

    const recommendation = await repository.findCurrentLiming(buildSample());
    expect(recommendation.need.needTha).toBe(0);
    expect(recommendation.quantity).toBeUndefined();
  });

  test('is saved once on a double tap', async () => {
    const { repository } = await openLiming();
    fillField('Target V2', '20');
    const saveButton = screen.getByRole('button', { name: 'Save recommendation' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(await repository.countHistory('sample-1')).toMatchObject({ recommendationCount: 1 });
  });

  test('keeps the form when it cannot be saved', async () => {
    const { repository } = await openLiming();
    jest.spyOn(repository, 'insertRecommendation').mockRejectedValue(new Error('disk is full'));
    fillField('Target V2', '20');

    await pressButton('Save recommendation');

    expect(await screen.findByText('Could not save')).toBeOnTheScreen();
    expect(screen.getByLabelText('Target V2')).toHaveDisplayValue('20');
  });
});

test('keeps the steps open while the PRNT is retyped', async () => {
  await openLiming();
  fillField('Target V2', '60');
  await pressButton('Show calculation');

  fillField('PRNT', '');
  fillField('PRNT', '85');

  expect(screen.getByText('Sum of bases')).toBeOnTheScreen();
});
