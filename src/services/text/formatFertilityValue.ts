import type { Locale } from '../../utils/i18n/locale';
import { removeFloatNoise, roundToSignificantDigits } from '../../utils/roundNumber';
import type { Classification, ClassifiedValue } from '../fertility/classifyFertility';
import { findClassIndex, type ClassTable } from '../fertility/classTables';
import { isDerivedAttribute, type FertilityAttribute } from '../fertility/fertilityAttribute';
import { convertFromCanonical } from '../soil/convertUnit';
import type { UnitPrefs } from '../soil/units';
import {
  CONVERTED_DIGIT_COUNT,
  formatMeasurement,
  formatSoilIndex,
  roundMeasurement,
  type FormattedValue,
} from './formatSoilValue';

const MAX_DIGIT_COUNT = 12;

function convertForDisplay(attribute: FertilityAttribute, value: number, unitPrefs: UnitPrefs) {
  if (attribute === 'pH' || isDerivedAttribute(attribute)) return value;
  return removeFloatNoise(convertFromCanonical(attribute, value, unitPrefs[attribute]));
}

/**
 * Rounds a value and its class limits, in the sample's unit, to the fewest digits at which the
 * value is still inside its class: a V of 60.04 is above "≤ 60", so it must not read 60.0.
 */
function roundWithinClass(
  attribute: FertilityAttribute,
  classified: ClassifiedValue,
  unitPrefs: UnitPrefs,
  digitCount = CONVERTED_DIGIT_COUNT,
): { value: number; limits: ClassTable['limits']; hasExtraDigits: boolean } {
  const roundLimit = (limit: number) =>
    roundToSignificantDigits(convertForDisplay(attribute, limit, unitPrefs), digitCount);
  const [first, second, third, fourth] = classified.table.limits;
  const table: ClassTable = {
    ...classified.table,
    limits: [roundLimit(first), roundLimit(second), roundLimit(third), roundLimit(fourth)],
  };
  const roundValue = isDerivedAttribute(attribute) ? roundToSignificantDigits : roundMeasurement;
  const value = roundValue(convertForDisplay(attribute, classified.value, unitPrefs), digitCount);
  return findClassIndex(value, table) === classified.classIndex || digitCount === MAX_DIGIT_COUNT
    ? { value, limits: table.limits, hasExtraDigits: digitCount > CONVERTED_DIGIT_COUNT }
    : roundWithinClass(attribute, classified, unitPrefs, digitCount + 1);
}

/** Formats the value of a bar in the sample's unit. Returns undefined when there is no data. */
export function formatFertilityValue(
  attribute: FertilityAttribute,
  classification: Classification,
  unitPrefs: UnitPrefs,
  locale: Locale,
): FormattedValue | undefined {
  if (classification.status === 'noData') return undefined;
  const formatted = isDerivedAttribute(attribute)
    ? formatSoilIndex(attribute, classification.value, unitPrefs, locale)
    : formatMeasurement(attribute, classification.value, unitPrefs, locale);
  if (classification.status === 'unclassified') return formatted;
  const { value, hasExtraDigits } = roundWithinClass(attribute, classification, unitPrefs);
  return hasExtraDigits ? { ...formatted, text: locale.formatNumber(value) } : formatted;
}

/** Returns the range of each of the five classes in the sample's unit: `≤ 4`, …, `> 18`. */
export function formatClassLimits(
  attribute: FertilityAttribute,
  classified: ClassifiedValue,
  unitPrefs: UnitPrefs,
  { formatNumber }: Locale,
): string[] {
  const { limits } = roundWithinClass(attribute, classified, unitPrefs);
  const upperLimits = limits.map((limit, index) => {
    const operator = index === 0 && classified.table.isFirstLimitExclusive ? '<' : '≤';
    return `${operator} ${formatNumber(limit)}`;
  });
  return [...upperLimits, `> ${formatNumber(limits[3])}`];
}
