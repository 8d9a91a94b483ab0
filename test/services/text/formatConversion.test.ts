import type { Conversion } from '../../../src/services/soil/conversion';
import {
  formatConversionFactor,
  formatConvertedValue,
} from '../../../src/services/text/formatConversion';
import { getLocale } from '../../../src/utils/i18n/locale';

const en = getLocale('en');

test.each<[Conversion, number, string]>([
  [{ attribute: 'Ca', fromUnit: 'cmolc/dm3', toUnit: 'mmolc/dm3' }, 2.5, '25'],
  [{ attribute: 'Ca', fromUnit: 'cmolc/dm3', toUnit: 'mg/dm3' }, 6.2, '1,240'],
  [{ attribute: 'K', fromUnit: 'mg/dm3', toUnit: 'cmolc/dm3' }, 26, '0.0665'],
  [{ attribute: 'clayPct', fromUnit: 'g/kg', toUnit: '%' }, 0, '0'],
  [{ attribute: 'organicMatter', fromUnit: 'g/kg', toUnit: '%' }, 10.05, '1.01'],
])('%j shows %d as %s, to 3 significant figures', (conversion, value, expected) => {
  expect(formatConvertedValue(conversion, value, en)).toBe(expected);
});

test('a factor above 1 is a multiplication', () => {
  const conversion: Conversion = { attribute: 'K', fromUnit: 'mmolc/dm3', toUnit: 'mg/dm3' };
  expect(formatConversionFactor(conversion, en)).toEqual({
    operation: 'Multiply by 39.1',
    equivalence: '1 mmolc/dm³ = 39.1 mg/dm³',
  });
});

test('a factor below 1 is a division by its exact inverse', () => {
  const conversion: Conversion = { attribute: 'Ca', fromUnit: 'mg/dm3', toUnit: 'cmolc/dm3' };
  expect(formatConversionFactor(conversion, getLocale('pt'))).toEqual({
    operation: 'Divida por 200,4',
    equivalence: '1 cmolc/dm³ = 200,4 mg/dm³',
  });
});
