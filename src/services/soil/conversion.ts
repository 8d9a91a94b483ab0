import type { NumberRule } from '../../utils/validateNumber';
import { reachesThousands } from './measurementLimits';
import {
  CANONICAL_UNITS,
  getValidUnits,
  UNIT_ATTRIBUTES,
  type Unit,
  type UnitAttribute,
} from './units';

/** The attributes that have more than one unit. */
export const CONVERTIBLE_ATTRIBUTES = UNIT_ATTRIBUTES.filter(
  (attribute) => getValidUnits(attribute).length > 1,
);

/** Two different units, both valid for `attribute`. */
export interface Conversion {
  attribute: UnitAttribute;
  fromUnit: Unit;
  toUnit: Unit;
}

/** From the other unit that labs commonly print to the canonical one. */
function getUsualConversion(attribute: UnitAttribute): Conversion {
  const fromUnit = CANONICAL_UNITS[attribute] === '%' ? 'g/kg' : 'mmolc/dm3';
  return { attribute, fromUnit, toUnit: CANONICAL_UNITS[attribute] };
}

export const INITIAL_CONVERSION = getUsualConversion('Ca');

/** Keeps the selected units when `attribute` has both. */
export function selectAttribute(conversion: Conversion, attribute: UnitAttribute): Conversion {
  const validUnits = getValidUnits(attribute);
  return validUnits.includes(conversion.fromUnit) && validUnits.includes(conversion.toUnit)
    ? { ...conversion, attribute }
    : getUsualConversion(attribute);
}

export function swapUnits({ attribute, fromUnit, toUnit }: Conversion): Conversion {
  return { attribute, fromUnit: toUnit, toUnit: fromUnit };
}

/** Selecting the unit of the other side swaps the two. */
export function selectUnit(
  conversion: Conversion,
  side: 'fromUnit' | 'toUnit',
  unit: Unit,
): Conversion {
  const changed = { ...conversion, [side]: unit };
  return changed.fromUnit === changed.toUnit ? swapUnits(conversion) : changed;
}

/** The maximum is above every attribute's limit, in any of its units. */
export function getValueRule({ attribute, fromUnit }: Conversion): NumberRule {
  const kind = reachesThousands(attribute, fromUnit) ? 'largeDecimal' : 'decimal';
  return { kind, min: 0, max: 100_000 };
}
