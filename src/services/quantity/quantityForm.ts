import { removeFloatNoise } from '../../utils/roundNumber';
import { getValidValue, validateNumber, type NumberValidation } from '../../utils/validateNumber';
import type { Geometry, QuantityMode } from './geometry';
import {
  FIELD_DEFS,
  MODE_FIELDS,
  SIZE_UNIT_SCALES,
  type Dimension,
  type QuantityField,
  type SizeUnit,
} from './quantityFields';

/** What the user typed for one mode. Its lengths share one unit, so they cannot be mixed up. */
export interface QuantityForm {
  mode: QuantityMode;
  texts: Partial<Record<QuantityField, string>>;
  units: Record<Dimension, SizeUnit>;
  /** The typed text of each size that `switchUnit` converted although it may have been in the new unit. */
  unconvertedTexts?: QuantityForm['texts'];
}

/** The valid values of a form, in base units. */
export type QuantityValues = Partial<Record<QuantityField, number>>;

export function createQuantityForm(mode: QuantityMode, layerDepthCm: number): QuantityForm {
  return {
    mode,
    texts: mode === 'area' ? { depthCm: String(layerDepthCm), coveragePct: '100' } : {},
    units: { length: 'dm', area: 'dm²' },
  };
}

function getScale({ units }: QuantityForm, field: QuantityField): number {
  const { dimension } = FIELD_DEFS[field];
  return dimension ? SIZE_UNIT_SCALES[units[dimension]] : 1;
}

/** The value and the limits are in the field's displayed unit. */
export function validateField(form: QuantityForm, field: QuantityField): NumberValidation {
  const { kind, min, max } = FIELD_DEFS[field].rule;
  const scale = getScale(form, field);
  const isSquareMetres = field === 'crownArea' && form.units.area === 'm²';
  return validateNumber(form.texts[field] ?? '', {
    // Crowns never reach 1000 m², so `1.200` is not ambiguous in that unit.
    kind: isSquareMetres ? 'decimal' : kind,
    min: removeFloatNoise(min * scale),
    max: removeFloatNoise(max * scale),
  });
}

export function readValues(form: QuantityForm): QuantityValues {
  const values: QuantityValues = {};
  for (const field of MODE_FIELDS[form.mode]) {
    const value = getValidValue(validateField(form, field));
    if (value !== undefined) values[field] = removeFloatNoise(value / getScale(form, field));
  }
  return values;
}

/** Returns the first field that must be filled in or corrected before saving. */
export function findBlockingField(form: QuantityForm): QuantityField | undefined {
  return MODE_FIELDS[form.mode].find((field) => {
    const { status } = validateField(form, field);
    return status === 'invalid' || (status === 'blank' && !FIELD_DEFS[field].isOptional);
  });
}

export function setFieldText(form: QuantityForm, field: QuantityField, text: string): QuantityForm {
  const unconvertedTexts = { ...form.unconvertedTexts, [field]: undefined };
  return { ...form, texts: { ...form.texts, [field]: text }, unconvertedTexts };
}

/** Returns `undefined` until every size is known. No valid size is 0. */
export function buildGeometry(mode: QuantityMode, values: QuantityValues): Geometry | undefined {
  const { length, width, depth, crownArea, plantDepth, depthCm, coveragePct } = values;
  switch (mode) {
    case 'pit':
      if (!length || !width || !depth) return undefined;
      return { mode, lengthDm: length, widthDm: width, depthDm: depth, pitCount: values.pitCount };
    case 'furrowRect':
    case 'furrowTri':
      if (!width || !depth) return undefined;
      return { mode, widthDm: width, depthDm: depth, furrowLengthM: values.furrowLengthM };
    case 'plant':
      if (!crownArea || !plantDepth) return undefined;
      return { mode, crownAreaDm2: crownArea, depthDm: plantDepth, plantCount: values.plantCount };
    case 'area':
      if (!depthCm || !coveragePct) return undefined;
      return { mode, depthCm, coveragePct, areaHa: values.areaHa };
  }
}
