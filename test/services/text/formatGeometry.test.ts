import { formatExtent, formatGeometry } from '../../../src/services/text/formatGeometry';
import { getLocale } from '../../../src/utils/i18n/locale';

const en = getLocale('en');
const pt = getLocale('pt');

const PIT = { mode: 'pit', lengthDm: 4, widthDm: 3.5, depthDm: 0.7 };

test('describes a pit in cm', () => {
  expect(formatGeometry(PIT, en)).toBe('40 × 35 × 7 cm pit');
});

test.each([
  [1, '1 cova'],
  [1_000_000, '1.000.000 covas'],
  [undefined, undefined],
])('a count of %s is %s', (pitCount, expected) => {
  expect(formatExtent({ ...PIT, pitCount }, pt)).toBe(expected);
});
