import { findUnitMismatches } from '../../../src/services/soil/findUnitMismatches';
import { UNIT_PRESETS } from '../../../src/services/soil/units';

const CMOLC = UNIT_PRESETS['cmolc/dm3'];
const MMOLC = UNIT_PRESETS['mmolc/dm3'];

const BOUNDARIES = [
  ['cationsTooHigh', { Ca: 20.1, Mg: 9.9 }, { Ca: 20.1, Mg: 9.9, HAl: 0.01 }, CMOLC],
  [
    'cationsTooLow',
    { Ca: 1, Mg: 0.5, K: 39.1, HAl: 1.4 },
    { Ca: 1, Mg: 0.5, K: 39.1, HAl: 1.39 },
    MMOLC,
  ],
  ['potassiumUnit', { K: 5 }, { K: 4.99 }, CMOLC],
  ['potassiumUnit', { K: 1173 }, { K: 1174 }, CMOLC],
  ['organicMatterTooHigh', { organicMatter: 10 }, { organicMatter: 10.1 }, CMOLC],
  ['clayTooHigh', { clayPct: 90 }, { clayPct: 90.1 }, CMOLC],
  ['alAboveHAl', { Al: 2, HAl: 2 }, { Al: 2.01, HAl: 2 }, CMOLC],
];

describe.each(BOUNDARIES)('%s between %j and %j', (cause, plausible, implausible, units) => {
  test('accepts the boundary', () => {
    expect(findUnitMismatches(plausible, units)).toEqual([]);
  });

  test('stops past the boundary', () => {
    expect(findUnitMismatches(implausible, units)[0].cause).toBe(cause);
  });
});

test('accepts a K of 0', () => {
  expect(findUnitMismatches({ K: 0 }, CMOLC)).toEqual([]);
});

test('accepts a low CEC that was typed in cmolc', () => {
  expect(findUnitMismatches({ Ca: 0.4, Mg: 0.2, K: 20, HAl: 1.5 }, CMOLC)).toEqual([]);
});
