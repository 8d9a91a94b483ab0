import { getUnitLabel, getValidUnits, type UnitAttribute } from '../soil/units';

export function getUnitOptions(attribute: UnitAttribute) {
  return getValidUnits(attribute).map((unit) => ({ value: unit, label: getUnitLabel(unit) }));
}
