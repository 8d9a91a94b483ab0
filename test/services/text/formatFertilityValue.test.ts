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
