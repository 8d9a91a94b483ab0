import { convertUnit } from './convertUnit';
import { CANONICAL_UNITS, type Unit, type UnitAttribute } from './units';

/** A number that was typed in `typedUnit`, but that the lab probably printed in `intendedUnit`. */
export interface UnitCorrection {
  attribute: UnitAttribute;
  typedUnit: Unit;
  intendedUnit: Unit;
}

/** Returns the canonical value that the same number has in the intended unit. */
export function applyUnitCorrection(value: number, correction: UnitCorrection): number {
  const { attribute, typedUnit, intendedUnit } = correction;
  const canonicalUnit = CANONICAL_UNITS[attribute];
  const typedNumber = convertUnit({ attribute, value, fromUnit: canonicalUnit, toUnit: typedUnit });
  return convertUnit({
    attribute,
    value: typedNumber,
    fromUnit: intendedUnit,
    toUnit: canonicalUnit,
  });
}
