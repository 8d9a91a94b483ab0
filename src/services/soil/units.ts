import { z } from 'zod';

import { createRecord } from '../../utils/createRecord';
import { SOIL_ATTRIBUTES, type SoilAttribute } from './analysis';

export const UNITS = [
  'cmolc/dm3',
  'mmolc/dm3',
  'mg/dm3',
  '%',
  'dag/kg',
  'g/kg',
  'g/dm3',
  'mg/L',
] as const;
export type Unit = (typeof UNITS)[number];

/** Every attribute but pH, which has no unit. */
export type UnitAttribute = Exclude<SoilAttribute, 'pH'>;
export const UNIT_ATTRIBUTES = SOIL_ATTRIBUTES.filter((attribute) => attribute !== 'pH');

export const unitPrefsSchema = z.object(createRecord(UNIT_ATTRIBUTES, () => z.enum(UNITS)));
export type UnitPrefs = z.infer<typeof unitPrefsSchema>;

/** The mass of 1 cmolc of each cation, in mg. */
export const MG_PER_CMOLC = { Ca: 200.4, Mg: 121.6, K: 391, Al: 89.9 } as const;

const CHARGE_SCALES = { 'cmolc/dm3': 1, 'mmolc/dm3': 10 };
// Labs report organic matter and clay per dm³ or per kg interchangeably.
const MASS_FRACTION_SCALES = { '%': 1, 'dag/kg': 1, 'g/kg': 10, 'g/dm3': 10 };

/** For each attribute, one fixed amount expressed in each of its valid units. */
export const UNIT_SCALES: Record<UnitAttribute, Partial<Record<Unit, number>>> = {
  P: { 'mg/dm3': 1 },
  K: { 'mg/dm3': MG_PER_CMOLC.K, ...CHARGE_SCALES },
  Ca: { ...CHARGE_SCALES, 'mg/dm3': MG_PER_CMOLC.Ca },
  Mg: { ...CHARGE_SCALES, 'mg/dm3': MG_PER_CMOLC.Mg },
  Al: { ...CHARGE_SCALES, 'mg/dm3': MG_PER_CMOLC.Al },
  HAl: CHARGE_SCALES,
  organicMatter: MASS_FRACTION_SCALES,
  clayPct: MASS_FRACTION_SCALES,
  remainingP: { 'mg/L': 1 },
};

/** The units of stored values and of every calculation. */
export const CANONICAL_UNITS: UnitPrefs = {
  P: 'mg/dm3',
  K: 'mg/dm3',
  Ca: 'cmolc/dm3',
  Mg: 'cmolc/dm3',
  Al: 'cmolc/dm3',
  HAl: 'cmolc/dm3',
  organicMatter: '%',
  clayPct: '%',
  remainingP: 'mg/L',
};

export const UNIT_SYSTEMS = ['cmolc/dm3', 'mmolc/dm3'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

/** The cations that a lab sheet prints in the unit of its system. K can be in mg/dm³ instead. */
export const SYSTEM_CATIONS = ['Ca', 'Mg', 'Al', 'HAl'] as const;

/** The two sets of units that Brazilian labs print, named by the unit of their cations. */
export const UNIT_PRESETS: Record<UnitSystem, UnitPrefs> = {
  'cmolc/dm3': CANONICAL_UNITS,
  'mmolc/dm3': {
    ...CANONICAL_UNITS,
    K: 'mmolc/dm3',
    Ca: 'mmolc/dm3',
    Mg: 'mmolc/dm3',
    Al: 'mmolc/dm3',
    HAl: 'mmolc/dm3',
    organicMatter: 'g/dm3',
    clayPct: 'g/kg',
  },
};

/** H+Al decides, because it is the only cation field that has no third unit. */
export function getUnitSystem(unitPrefs: UnitPrefs): UnitSystem {
  return unitPrefs.HAl === 'mmolc/dm3' ? 'mmolc/dm3' : 'cmolc/dm3';
}

export function getValidUnits(attribute: UnitAttribute): Unit[] {
  return Object.keys(UNIT_SCALES[attribute]) as Unit[];
}

export function getUnitLabel(unit: Unit): string {
  return unit.replace('dm3', 'dm³');
}
