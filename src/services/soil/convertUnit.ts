import type { SoilAttribute } from './analysis';
import { CANONICAL_UNITS, UNIT_SCALES, type Unit, type UnitAttribute } from './units';

interface ConversionRequest {
  attribute: UnitAttribute;
  value: number;
  fromUnit: Unit;
  toUnit: Unit;
}

function getScale(attribute: UnitAttribute, unit: Unit): number {
  const scale = UNIT_SCALES[attribute][unit];
  if (scale === undefined) {
    throw new RangeError(`Unit "${unit}" is not valid for attribute "${attribute}".`);
  }
  return scale;
}

/** Converts without rounding. Throws a RangeError for a unit that `attribute` does not have. */
export function convertUnit({ attribute, value, fromUnit, toUnit }: ConversionRequest): number {
  const fromScale = getScale(attribute, fromUnit);
  const toScale = getScale(attribute, toUnit);
  return fromScale === toScale ? value : (value * toScale) / fromScale;
}

/** pH has no unit, so it and an absent `toUnit` leave `value` as it is. */
export function convertFromCanonical(attribute: SoilAttribute, value: number, toUnit?: Unit) {
  if (attribute === 'pH' || !toUnit) return value;
  return convertUnit({ attribute, value, fromUnit: CANONICAL_UNITS[attribute], toUnit });
}

export function convertToCanonical(attribute: SoilAttribute, value: number, fromUnit?: Unit) {
  if (attribute === 'pH' || !fromUnit) return value;
  return convertUnit({ attribute, value, fromUnit, toUnit: CANONICAL_UNITS[attribute] });
}
