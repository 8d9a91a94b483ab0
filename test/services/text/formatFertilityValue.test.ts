import * as fc from 'fast-check';

import { classifyFertility } from '../../../src/services/fertility/classifyFertility';
import { CANONICAL_UNITS, UNIT_PRESETS } from '../../../src/services/soil/units';
import {
  formatClassLimits,
  formatFertilityValue,
} from '../../../src/services/text/formatFertilityValue';
import { getLocale } from '../../../src/utils/i18n/locale';

const MMOLC_UNITS = UNIT_PRESETS['mmolc/dm3'];

function formatBar(attribute, analysis, unitPrefs = CANONICAL_UNITS) {
  const parameters = [
    attribute,
    classifyFertility(analysis)[attribute],
    unitPrefs,
    getLocale('en'),
  ];
  return { ...formatFertilityValue(...parameters), limits: formatClassLimits(...parameters) };
}

const formatSaturation = (percentage) =>
  formatBar('baseSaturationPct', { Ca: percentage, Mg: 0, K: 0, HAl: 100 - percentage }).text;

test('shows the value and the class limits in the sample’s unit', () => {
  expect(formatBar('Ca', { Ca: 1.8 }, MMOLC_UNITS)).toEqual({
    text: '18',
    unit: 'mmolc/dm³',
    limits: ['≤ 4', '≤ 12', '≤ 24', '≤ 40', '> 40'],
  });
});

test('marks the first limit of pH in water as exclusive', () => {
  expect(formatBar('pH', { pH: 5, pHMethod: 'water' }).limits[0]).toBe('< 4.5');
});

test('V keeps one decimal when rounding leaves it in its class', () => {
  expect(formatSaturation(59.96)).toBe('60.0');
});

test('V gains decimals when rounding would put it in the class below', () => {
  expect(formatSaturation(60.004)).toBe('60.004');
});

test('converted limits gain digits when one would round to a value above it', () => {
  expect(formatBar('K', { K: 3.07 * 39.1 }, MMOLC_UNITS)).toMatchObject({
    text: '3.07',
    limits: ['≤ 0.3836', '≤ 1.023', '≤ 1.79', '≤ 3.069', '> 3.069'],
  });
});

test('a value typed in any unit lies within the displayed limits of its class', () => {
  const units = fc.constantFrom(['mg/dm3', 1], ['mmolc/dm3', 39.1], ['cmolc/dm3', 391]);
  const limits = fc.constantFrom(15, 40, 70, 120);
  const offsets = fc.integer({ min: -30, max: 30 });
  fc.assert(
    fc.property(units, limits, offsets, ([unit, mgPerUnit], limit, offset) => {
      const typedValue = Number((limit / mgPerUnit + offset / 10_000).toFixed(4));
      const analysis = { K: typedValue * mgPerUnit };
      const bar = formatBar('K', analysis, { ...CANONICAL_UNITS, K: unit });
      const upperLimits = bar.limits.slice(0, 4).map((text) => Number(text.slice(2)));
      const exceededLimits = upperLimits.filter((upperLimit) => Number(bar.text) > upperLimit);
      expect(exceededLimits).toHaveLength(classifyFertility(analysis).K.classIndex);
    }),
    { seed: 1, numRuns: 500 },
  );
});
