import { calculateCecShares } from '../../../src/services/fertility/calculateCecShares';

test('gives each cation’s share of T, with K converted to cmolc', () => {
  expect(calculateCecShares({ Ca: 4, Mg: 2, K: 391, HAl: 3 })).toEqual({
    Ca: 40,
    Mg: 20,
    K: 10,
    HAl: 30,
  });
});

test.each([
  ['unknown', { Ca: 4, Mg: 2, K: 391 }],
  ['0', { Ca: 0, Mg: 0, K: 0, HAl: 0 }],
])('gives no shares when T is %s', (_name, analysis) => {
  expect(calculateCecShares(analysis)).toBeUndefined();
});
