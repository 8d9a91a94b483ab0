import type { Locale } from '../../utils/i18n/locale';
import { removeFloatNoise, roundToSignificantDigits } from '../../utils/roundNumber';
import { swapUnits, type Conversion } from '../soil/conversion';
import { convertUnit } from '../soil/convertUnit';
import { getUnitLabel } from '../soil/units';
import { CONVERTED_DIGIT_COUNT } from './formatSoilValue';

export function formatConvertedValue(
  conversion: Conversion,
  value: number,
  { formatNumber }: Locale,
): string {
  const convertedValue = removeFloatNoise(convertUnit({ ...conversion, value }));
  return formatNumber(roundToSignificantDigits(convertedValue, CONVERTED_DIGIT_COUNT));
}

/**
 * Returns `Divide by 200.4` and `1 cmolc/dm³ = 200.4 mg/dm³`. A factor below 1 is given as a division,
 * because only its inverse is exact.
 */
export function formatConversionFactor(conversion: Conversion, { t, formatNumber }: Locale) {
  const isDivision = convertUnit({ ...conversion, value: 1 }) < 1;
  const toSmallerUnit = isDivision ? swapUnits(conversion) : conversion;
  const factor = formatNumber(convertUnit({ ...toSmallerUnit, value: 1 }));
  const { fromUnit, toUnit } = toSmallerUnit;
  return {
    operation: t(isDivision ? 'converter.divide' : 'converter.multiply', { factor }),
    equivalence: `1 ${getUnitLabel(fromUnit)} = ${factor} ${getUnitLabel(toUnit)}`,
  };
}
