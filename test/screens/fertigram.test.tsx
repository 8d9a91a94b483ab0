import { screen } from '@testing-library/react-native';

import { ACID_ANALYSIS, buildSample } from '../fixtures/samples';
import { fillField, pressButton, renderApp } from '../renderApp';

async function openFertigram(analysis = ACID_ANALYSIS) {
  await renderApp({ samples: [buildSample({ analysis })] });
  await pressButton(/Talhão 4/);
  await pressButton(/^Fertigram/);
}

test('a screen reader hears the ten bars in order, each as one sentence', async () => {
  await openFertigram();

  const bars = screen.getAllByRole('button', { name: /: .*\.$/ });
  expect(bars.map((bar) => bar.props.accessibilityLabel)).toEqual([
    'pH in water: 5.3, Low.',
    'Phosphorus (Mehlich-1): 2.8 mg/dm³, Very low.',
    'Potassium: 26 mg/dm³, Low.',
    'Calcium: 1.8 cmolc/dm³, Medium.',
    'Magnesium: 0.9 cmolc/dm³, Medium.',
    'Aluminium: 0.6 cmolc/dm³, Medium.',
    'Potential acidity: 7.6 cmolc/dm³, High.',
    'Base saturation: 26.7%, Low.',
    'Aluminium saturation: 17.8%, Low.',
    'Organic matter: 3.9%, Medium.',
  ]);
});

test('the summary counts the limiting attributes', async () => {
  await openFertigram();

  expect(screen.getByText('5 attributes limit this soil')).toBeOnTheScreen();
});

test('pressing a bar shows its class limits, its meaning and its table', async () => {
  await openFertigram();

  await pressButton(/^Phosphorus/);

  expect(screen.getByText('> 18')).toBeOnTheScreen();
  expect(screen.getByText(/^Phosphorus drives/)).toBeOnTheScreen();
  expect(screen.getByText(/^Mehlich-1, clay 35–60%/)).toBeOnTheScreen();
});

test('pressing an expanded bar hides its class limits', async () => {
  await openFertigram();
  await pressButton(/^Phosphorus/);

  await pressButton(/^Phosphorus/);

  expect(screen.queryByText('> 18')).not.toBeOnTheScreen();
});

test('the legend has only the scales in use', async () => {
  await openFertigram({ pH: 4.7, pHMethod: 'cacl2', P: 50, pExtractor: 'resin' });

  expect(screen.getByText(/^pH in CaCl₂:/)).toBeOnTheScreen();
  expect(screen.getByText('P by resin')).toBeOnTheScreen();
  expect(screen.queryByText(/^pH in water:|^Nutrients/)).not.toBeOnTheScreen();
});

test.each([
  ['a value that was not measured', { Ca: 1 }, 'Potassium: no data. Not in this analysis.'],
  [
    'an index whose inputs are missing',
    { Ca: 1, Mg: 1 },
    'Base saturation: no data. Calculated from K and H+Al.',
  ],
  [
    'an index whose CEC is 0',
    { Ca: 0, Mg: 0, K: 0, Al: 0 },
    'Aluminium saturation: no data. Check CEC data.',
  ],
  [
    'a value without a class',
    { P: 9.1, pExtractor: 'mehlich1' },
    'Phosphorus (Mehlich-1): 9.1 mg/dm³, no class. Its class needs clay or remaining P.',
  ],
])('%s says what it lacks', async (_name, analysis, sentence) => {
  await openFertigram(analysis);

  expect(screen.getByRole('button', { name: `${sentence} Add value` })).toBeOnTheScreen();
});

test('a value that is added from its row gives the bar a class', async () => {
  await openFertigram({ P: 9.1, pExtractor: 'mehlich1' });

  await pressButton(/^Phosphorus.*Add value$/);
  fillField('Clay', '55');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /^Phosphorus.*Medium\.$/ })).toBeOnTheScreen();
});

test('an empty analysis has one action instead of a chart', async () => {
  await openFertigram({});

  expect(screen.getByRole('button', { name: 'Add values' })).toBeOnTheScreen();
  expect(screen.queryByText('Legend')).not.toBeOnTheScreen();
});
