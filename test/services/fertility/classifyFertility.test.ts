import { classifyFertility } from '../../../src/services/fertility/classifyFertility';
import { ACID_ANALYSIS } from '../../fixtures/samples';

const STEP = 0.001;

const buildMeasurement =
  (attribute, context = {}) =>
  (value) => ({ ...context, [attribute]: value });
const buildMehlichP = (context) => buildMeasurement('P', { pExtractor: 'mehlich1', ...context });
const buildSaturation = (value) => ({ Ca: value / 10, Mg: 0, K: 0, HAl: 10 - value / 10 });
const buildAlSaturation = (value) => ({ Ca: 10 - value / 10, Mg: 0, K: 0, Al: value / 10 });

const CLASS_LIMITS = [
  ['pH in CaCl₂', 'pH', buildMeasurement('pH', { pHMethod: 'cacl2' }), [4.3, 5, 5.5, 6]],
  ['K', 'K', buildMeasurement('K'), [15, 40, 70, 120]],
  ['Ca', 'Ca', buildMeasurement('Ca'), [0.4, 1.2, 2.4, 4]],
  ['Mg', 'Mg', buildMeasurement('Mg'), [0.15, 0.45, 0.9, 1.5]],
  ['Al', 'Al', buildMeasurement('Al'), [0.2, 0.5, 1, 2]],
  ['H+Al', 'HAl', buildMeasurement('HAl'), [1, 2.5, 5, 9]],
  ['V', 'baseSaturationPct', buildSaturation, [20, 40, 60, 80]],
  ['m', 'alSaturationPct', buildAlSaturation, [15, 30, 50, 75]],
  ['organic matter', 'organicMatter', buildMeasurement('organicMatter'), [0.7, 2, 4, 7]],
  ['P by resin', 'P', buildMeasurement('P', { pExtractor: 'resin' }), [6, 15, 40, 80]],
  ...[
    ['remainingP', [0, 4], [3, 4.3, 6, 9]],
    ['remainingP', [4.001, 10], [4, 6, 8.3, 12.5]],
    ['remainingP', [10.001, 19], [6, 8.3, 11.4, 17.5]],
    ['remainingP', [19.001, 30], [8, 11.4, 15.8, 24]],
    ['remainingP', [30.001, 44], [11, 15.8, 21.8, 33]],
    ['remainingP', [44.001, 60], [15, 21.8, 30, 45]],
    ['clayPct', [0, 15], [10, 20, 30, 45]],
    ['clayPct', [15.001, 35], [6.6, 12, 20, 30]],
    ['clayPct', [35.001, 60], [4, 8, 12, 18]],
    ['clayPct', [60.001, 100], [2.7, 5.4, 8, 12]],
  ].flatMap(([basis, rowEnds, limits]) =>
    rowEnds.map((value) => [
      `P by Mehlich-1 with ${basis} ${value}`,
      'P',
      buildMehlichP({ [basis]: value }),
      limits,
    ]),
  ),
];

describe.each(CLASS_LIMITS)('%s', (_name, attribute, buildAnalysis, limits) => {
  const getClassIndex = (value) => classifyFertility(buildAnalysis(value))[attribute].classIndex;

  test('a value on a limit is in the class that ends there', () => {
    expect(limits.map(getClassIndex)).toEqual([0, 1, 2, 3]);
  });

  test('a value just above a limit is in the next class', () => {
    expect(limits.map((limit) => getClassIndex(limit + STEP))).toEqual([1, 2, 3, 4]);
  });
});

test.each([
  [4.499, 0],
  [4.5, 1],
  [5.4, 1],
  [5.401, 2],
  [6, 2],
  [6.001, 3],
  [7, 3],
  [7.001, 4],
])('pH %d in water is in class %d', (pH, classIndex) => {
  expect(classifyFertility({ pH, pHMethod: 'water' }).pH.classIndex).toBe(classIndex);
});

test.each([
  ['Ca', {}, [0, 1, 2, 3, 5], ['critical', 'poor', 'fair', 'good', 'excellent']],
  [
    'P',
    { pExtractor: 'resin' },
    [0, 10, 20, 50, 90],
    ['critical', 'poor', 'fair', 'good', 'excellent'],
  ],
  ['Al', {}, [0, 0.3, 0.7, 1.5, 3], ['excellent', 'good', 'fair', 'poor', 'critical']],
  ['pH', { pHMethod: 'water' }, [4, 5, 5.8, 6.5, 8], ['critical', 'poor', 'good', 'fair', 'poor']],
  [
    'pH',
    { pHMethod: 'cacl2' },
    [4, 4.8, 5.2, 5.8, 7],
    ['critical', 'poor', 'fair', 'good', 'fair'],
  ],
])(
  'the classes of %s with %j have their scale’s ratings',
  (attribute, context, values, expected) => {
    const ratings = values.map(
      (value) => classifyFertility({ ...context, [attribute]: value })[attribute].rating,
    );
    expect(ratings).toEqual(expected);
  },
);

test('floating-point noise does not move V into the next class', () => {
  const fertility = classifyFertility({ Ca: 0.1, Mg: 0.2, K: 0, HAl: 0.2 });
  expect(fertility.baseSaturationPct.value).toBeGreaterThan(60);
  expect(fertility.baseSaturationPct.classIndex).toBe(2);
});

test('remaining P selects the Mehlich-1 table when clay is present too', () => {
  const { P } = classifyFertility({ pExtractor: 'mehlich1', P: 10, remainingP: 25, clayPct: 70 });
  expect(P.table.basis).toEqual({ attribute: 'remainingP', above: 19, upTo: 30 });
});

test.each([
  ['pH', { pH: 5.3 }, 'pHMethod'],
  ['P', { P: 9.1, clayPct: 40 }, 'pExtractor'],
  ['P', { P: 9.1, pExtractor: 'mehlich1' }, 'clayOrRemainingP'],
])('%s in %j has no class without %s', (attribute, analysis, requirement) => {
  expect(classifyFertility(analysis)[attribute]).toMatchObject({
    status: 'unclassified',
    requirement,
  });
});

test('a saturation without data names its missing inputs', () => {
  expect(classifyFertility({ Ca: 1, Mg: 1 }).baseSaturationPct).toEqual({
    status: 'noData',
    missingFields: ['K', 'HAl'],
  });
});

test('V has no data and no missing input when the CEC is 0', () => {
  expect(classifyFertility({ Ca: 0, Mg: 0, K: 0, HAl: 0 }).baseSaturationPct).toEqual({
    status: 'noData',
    missingFields: [],
  });
});

test('classifies every attribute of an acid soil (computed case)', () => {
  expect(classifyFertility(ACID_ANALYSIS)).toMatchObject({
    pH: { classIndex: 1 },
    P: { classIndex: 0 },
    K: { classIndex: 1 },
    Ca: { classIndex: 2 },
    Mg: { classIndex: 2 },
    Al: { classIndex: 2 },
    HAl: { classIndex: 3 },
    baseSaturationPct: { classIndex: 1 },
    alSaturationPct: { classIndex: 1 },
    organicMatter: { classIndex: 2 },
  });
});

test('tells zero, no class and no data apart in an incomplete analysis (specified case)', () => {
  expect(
    classifyFertility({ pHMethod: 'water', pExtractor: 'mehlich1', P: 9.1, Al: 0 }),
  ).toMatchObject({
    P: { status: 'unclassified' },
    Al: { classIndex: 0, rating: 'excellent' },
    HAl: { status: 'noData' },
    baseSaturationPct: { status: 'noData' },
  });
});
