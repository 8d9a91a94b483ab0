import { formatDose, formatNeed, formatTotal } from '../../../src/services/text/formatAmounts';
import { joinValueAndUnit } from '../../../src/services/text/formatSoilValue';
import { getLocale } from '../../../src/utils/i18n/locale';

const en = getLocale('en');

test.each([
  [2.4, '2.40 t/ha'],
  [0.005, '0.01 t/ha'],
  [0, '0 t/ha'],
])('a need of %d is %s', (needTha, expected) => {
  expect(joinValueAndUnit(formatNeed(needTha, en))).toBe(expected);
});

test.each([
  [64, 'g/pit', '64 g per pit'],
  [67.67, 'g/m', '67.7 g per metre'],
  [1236.83, 'g/plant', '1,237 g per plant'],
  [2, 't/ha', '2.00 t/ha'],
])('a dose of %d %s is %s', (dose, doseUnit, expected) => {
  expect(joinValueAndUnit(formatDose(dose, doseUnit, en))).toBe(expected);
});

test.each([
  [0.39, '390 g'],
  [455.03, '455 kg'],
  [999.6, '1 t'],
  [1246, '1.25 t'],
  [20_000, '20 t'],
])('a total of %d kg is %s', (totalKg, expected) => {
  expect(joinValueAndUnit(formatTotal(totalKg, en))).toBe(expected);
});
