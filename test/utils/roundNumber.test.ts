import * as fc from 'fast-check';

import { roundToDecimals, roundToSignificantDigits } from '../../src/utils/roundNumber';

test.each([
  [1.005, 1.01],
  [-1.005, -1.01],
  [2.344, 2.34],
  [0.004, 0],
])('rounds %d to two decimals as %d', (value, expected) => {
  expect(roundToDecimals(value, 2)).toBe(expected);
});

test.each([
  [1.005, 1.01],
  [2460.912, 2460],
  [0.066496, 0.0665],
  [999.5, 1000],
  [0, 0],
])('rounds %d to three significant digits as %d', (value, expected) => {
  expect(roundToSignificantDigits(value, 3)).toBe(expected);
});

test('rounding to more decimals than a value has leaves it unchanged', () => {
  fc.assert(
    fc.property(fc.nat(), (cents) => {
      expect(roundToDecimals(cents / 100, 12)).toBe(cents / 100);
    }),
    { seed: 1 },
  );
});
