import { UNIT_SCALES, type Unit, type UnitAttribute } from './units';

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
