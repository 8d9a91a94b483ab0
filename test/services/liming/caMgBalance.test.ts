import { calculateLimingNeed } from '../../../src/services/liming/calculateLimingNeed';
import {
  buildLimingRequest,
  CALCITIC_LIMESTONE,
  DOLOMITIC_LIMESTONE,
} from '../../fixtures/limingRequests';

const calculateNeed = (overrides) =>
  calculateLimingNeed(buildLimingRequest('caMgBalance', overrides));
const buildLimestone = (caoPct, mgoPct) => ({ caoPct, mgoPct, prnt: 100 });

/** T is 10, and the demands are 100 of CaO and 50 of MgO. */
const TWO_TO_ONE_SOIL = { Ca: 5.5 - 1.783, Mg: 1.5 - 1.2405, K: 0, HAl: 3 + 1.783 + 1.2405 };

test('gives each limestone the same dose in either order', () => {
  const [first, second] = calculateNeed().limestoneDosesTha;

  const swapped = calculateNeed({ limestones: [DOLOMITIC_LIMESTONE, CALCITIC_LIMESTONE] });

  expect(swapped.limestoneDosesTha).toEqual([expect.closeTo(second, 9), expect.closeTo(first, 9)]);
});

test('needs no lime when both targets are met', () => {
  expect(calculateNeed({ analysis: { Ca: 6, Mg: 2, HAl: 1 } })).toMatchObject({
    needTha: 0,
    limestoneDosesTha: [0, 0],
  });
});

test('uses only the calcitic limestone when Mg is already above its target', () => {
  expect(calculateNeed({ analysis: { Mg: 4 } }).limestoneDosesTha[1]).toBe(0);
});

test('uses one limestone alone when it has exactly the demanded ratio', () => {
  const limestones = [buildLimestone(55, 1), buildLimestone(30, 15)];

  expect(calculateNeed({ analysis: TWO_TO_ONE_SOIL, limestones }).limestoneDosesTha).toEqual([
    expect.closeTo(0, 9),
    expect.closeTo(100 / 30, 9),
  ]);
});

test('lets the first limestone supply everything when both have the demanded ratio', () => {
  const limestones = [buildLimestone(40, 20), buildLimestone(30.2, 15.1)];

  expect(calculateNeed({ analysis: TWO_TO_ONE_SOIL, limestones }).limestoneDosesTha).toEqual([
    expect.closeTo(2.5, 9),
    0,
  ]);
});

test('stays exact when the determinant is nearly 0', () => {
  const limestones = [buildLimestone(40, 19.9999), buildLimestone(40, 20.0001)];

  expect(calculateNeed({ analysis: TWO_TO_ONE_SOIL, limestones }).needTha).toBeCloseTo(2.5, 6);
});

test.each([
  ['two dolomitic limestones', [buildLimestone(30, 18), buildLimestone(28, 20)], 'excessMg'],
  ['two calcitic limestones', [buildLimestone(55, 1), buildLimestone(50, 3)], 'excessCa'],
  ['the same limestone twice', [buildLimestone(50, 3), buildLimestone(50, 3)], 'excessCa'],
])('names the cation in excess with %s', (_description, limestones, reason) => {
  expect(calculateNeed({ limestones })).toEqual({ status: 'unreachable', reason });
});

test.each([
  [{ Ca: 2, Mg: 1.3, K: 60, HAl: 4 }, 'mgTargetMet'],
  [{ Ca: 6, Mg: 0.2, K: 60, HAl: 2 }, 'caTargetMet'],
])('says which target %j already reaches', (analysis, reason) => {
  const limestones = [buildLimestone(55, 1), buildLimestone(30, 18)];

  expect(calculateNeed({ analysis, limestones })).toEqual({ status: 'unreachable', reason });
});

test('refuses targets that exceed 100 % together with K', () => {
  expect(calculateNeed({ caTargetPct: 80, mgTargetPct: 20 })).toEqual({
    status: 'invalidTargets',
    reason: 'saturationSum',
    kSaturationPct: expect.closeTo(0.64),
  });
});

test.each([
  [0, 0],
  [70, 31],
])('refuses a limestone with %d %% CaO and %d %% MgO', (caoPct, mgoPct) => {
  expect(
    calculateNeed({ limestones: [CALCITIC_LIMESTONE, buildLimestone(caoPct, mgoPct)] }),
  ).toEqual({
    status: 'invalidTargets',
    reason: 'limestoneComposition',
    limestoneIndex: 1,
  });
});

test('refuses a limestone with a PRNT of 0', () => {
  const limestones = [CALCITIC_LIMESTONE, { ...DOLOMITIC_LIMESTONE, prnt: 0 }];

  expect(calculateNeed({ limestones })).toMatchObject({
    reason: 'outOfRange',
    field: 'limestones',
  });
});

test('asks for its own targets and limestones, not for the single PRNT', () => {
  const result = calculateNeed({ prnt: undefined, mgTargetPct: undefined, limestones: undefined });

  expect(result.missingFields).toEqual(['mgTargetPct', 'limestones']);
});

test('projects V from the Ca and Mg deficits', () => {
  expect(calculateNeed({ analysis: TWO_TO_ONE_SOIL, caTargetPct: 70 }).projectedV).toBeCloseTo(
    85,
    9,
  );
});
