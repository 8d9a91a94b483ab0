import type { NumberRule } from '../../utils/validateNumber';
import type { QuantityMode } from './geometry';

export const QUANTITY_FIELDS = [
  'areaHa',
  'length',
  'width',
  'crownArea',
  'depth',
  'plantDepth',
  'depthCm',
  'coveragePct',
  'pitCount',
  'furrowLengthM',
  'plantCount',
] as const;
export type QuantityField = (typeof QUANTITY_FIELDS)[number];

const FURROW_FIELDS = ['width', 'depth', 'furrowLengthM'] as const;

export const MODE_FIELDS: Record<QuantityMode, readonly QuantityField[]> = {
  pit: ['length', 'width', 'depth', 'pitCount'],
  furrowRect: FURROW_FIELDS,
  furrowTri: FURROW_FIELDS,
  plant: ['crownArea', 'plantDepth', 'plantCount'],
  area: ['areaHa', 'depthCm', 'coveragePct'],
};

/** The units of the sizes whose unit can be switched. Each list starts with the base unit. */
export const SIZE_UNITS = { length: ['dm', 'cm'], area: ['dm²', 'm²'] } as const;
export type Dimension = keyof typeof SIZE_UNITS;
export type SizeUnit = (typeof SIZE_UNITS)[Dimension][number];

/** One base unit, expressed in each unit. */
export const SIZE_UNIT_SCALES: Record<SizeUnit, number> = { dm: 1, cm: 10, 'dm²': 1, 'm²': 0.01 };

interface FieldDef {
  /** In the base unit, for a field that has a `dimension`. */
  rule: NumberRule;
  dimension?: Dimension;
  fixedUnit?: string;
  isOptional?: boolean;
}

const SIZE_DEF: FieldDef = { rule: { kind: 'decimal', min: 0.1, max: 10 }, dimension: 'length' };
const COUNT_DEF: FieldDef = { rule: { kind: 'count', min: 1, max: 10_000_000 }, isOptional: true };

export const FIELD_DEFS: Record<QuantityField, FieldDef> = {
  length: SIZE_DEF,
  width: SIZE_DEF,
  depth: SIZE_DEF,
  plantDepth: { rule: { kind: 'decimal', min: 0.1, max: 4 }, dimension: 'length' },
  crownArea: { rule: { kind: 'largeDecimal', min: 1, max: 20_000 }, dimension: 'area' },
  pitCount: COUNT_DEF,
  plantCount: COUNT_DEF,
  furrowLengthM: { ...COUNT_DEF, fixedUnit: 'm' },
  areaHa: { rule: { kind: 'largeDecimal', min: 0.0001, max: 1_000_000 }, fixedUnit: 'ha' },
  depthCm: { rule: { kind: 'decimal', min: 5, max: 60 }, fixedUnit: 'cm' },
  coveragePct: { rule: { kind: 'decimal', min: 1, max: 100 }, fixedUnit: '%' },
};
