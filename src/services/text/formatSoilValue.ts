import type { Locale } from '../../utils/i18n/locale';
import { removeFloatNoise, roundToSignificantDigits } from '../../utils/roundNumber';
import type { SoilAttribute } from '../soil/analysis';
import type { SoilIndex } from '../soil/calculateSoilIndices';
import { convertFromCanonical } from '../soil/convertUnit';
import { getUnitLabel, getUnitSystem, type UnitPrefs } from '../soil/units';

/** A number and its unit label, kept apart because the unit is set in smaller type. */
export interface FormattedValue {
  text: string;
  unit: string;
}

export const CONVERTED_DIGIT_COUNT = 3;
/** No lab prints more significant digits, so a longer value is the result of a conversion. */
const MAX_PRINTED_DIGIT_COUNT = 6;

/** Keeps a value that a lab can have printed, and rounds the result of a conversion. */
export function roundMeasurement(value: number, digitCount = CONVERTED_DIGIT_COUNT): number {
  const isAsPrinted = value === roundToSignificantDigits(value, MAX_PRINTED_DIGIT_COUNT);
  return isAsPrinted ? value : roundToSignificantDigits(value, digitCount);
}

/** Formats a canonical `value` in the sample's unit, as the lab printed it. */
export function formatMeasurement(
  attribute: SoilAttribute,
  value: number,
  unitPrefs: UnitPrefs,
  { formatNumber }: Locale,
): FormattedValue {
  if (attribute === 'pH') return { text: formatNumber(value), unit: '' };
  const toUnit = unitPrefs[attribute];
  const displayValue = removeFloatNoise(convertFromCanonical(attribute, value, toUnit));

  return {
    text: formatNumber(roundMeasurement(displayValue)),
    unit: getUnitLabel(toUnit),
  };
}

/** Formats V and m in %, and SB, t and T in the sample's unit system, as its lab sheet has them. */
export function formatSoilIndex(
  index: SoilIndex,
  value: number,
  unitPrefs: UnitPrefs,
  { formatFixed }: Locale,
): FormattedValue {
  if (index === 'baseSaturationPct' || index === 'alSaturationPct') {
    return { text: formatFixed(value, 1), unit: '%' };
  }
  const toUnit = getUnitSystem(unitPrefs);
  const displayValue = convertFromCanonical('HAl', value, toUnit);
  return { text: formatFixed(displayValue, 2), unit: getUnitLabel(toUnit) };
}

export function joinValueAndUnit({ text, unit }: FormattedValue): string {
  return unit === '%' ? `${text}%` : `${text} ${unit}`.trim();
}
