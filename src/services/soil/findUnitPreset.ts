import {
  UNIT_ATTRIBUTES,
  UNIT_PRESETS,
  UNIT_SYSTEMS,
  type UnitPrefs,
  type UnitSystem,
} from './units';

/** Returns the preset that has every unit of `unitPrefs`, if there is one. */
export function findUnitPreset(unitPrefs: UnitPrefs): UnitSystem | undefined {
  return UNIT_SYSTEMS.find((system) =>
    UNIT_ATTRIBUTES.every((attribute) => unitPrefs[attribute] === UNIT_PRESETS[system][attribute]),
  );
}
