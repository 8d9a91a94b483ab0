import {
  FIELD_DEFS,
  MODE_FIELDS,
  SIZE_UNIT_SCALES,
  type Dimension,
  type QuantityField,
  type SizeUnit,
} from './quantityFields';
import { readValues, validateField, type QuantityForm } from './quantityForm';

/** A crown of 20 dm² is about 50 cm across, and one of 20 m² is a grown fruit tree. */
const SMALL_CROWN_AREA_DM2 = 20;

export function relabelUnit(
  form: QuantityForm,
  dimension: Dimension,
  unit: SizeUnit,
): QuantityForm {
  return { ...form, units: { ...form.units, [dimension]: unit } };
}

/** Whether the field's number is out of range now, and would be within it in `unit`. */
export function fitsOnlyInUnit(form: QuantityForm, field: QuantityField, unit: SizeUnit): boolean {
  const { dimension } = FIELD_DEFS[field];
  if (!dimension) return false;
  const validation = validateField(form, field);
  return (
    validation.status === 'invalid' &&
    validation.error.reason === 'outOfRange' &&
    validateField(relabelUnit(form, dimension, unit), field).status === 'valid'
  );
}

export function isCrownLikelyInSquareMetres(form: QuantityForm): boolean {
  const { crownArea } = readValues(form);
  return form.units.area === 'dm²' && crownArea !== undefined && crownArea <= SMALL_CROWN_AREA_DM2;
}

/**
 * Converts the valid sizes of `dimension` to `unit`, and leaves the others as typed. When the user
 * seems to have typed in `unit` already (a pit of 40 × 40 × 8 "dm"), the conversion may be
 * unwanted, so the result has `unconvertedTexts` for the screen to offer.
 */
export function switchUnit(
  form: QuantityForm,
  dimension: Dimension,
  unit: SizeUnit,
  formatInput: (value: number) => string,
): QuantityForm {
  if (unit === form.units[dimension]) return form;

  const fields = MODE_FIELDS[form.mode].filter(
    (field) => FIELD_DEFS[field].dimension === dimension,
  );
  const values = readValues(form);
  const texts = { ...form.texts };
  const unconvertedTexts: QuantityForm['texts'] = {};
  const mayBeTypedInUnit =
    fields.some((field) => fitsOnlyInUnit(form, field, unit)) ||
    (dimension === 'area' && isCrownLikelyInSquareMetres(form));
  for (const field of fields) {
    const value = values[field];
    if (value === undefined) continue;
    if (mayBeTypedInUnit) unconvertedTexts[field] = form.texts[field];
    texts[field] = formatInput(value * SIZE_UNIT_SCALES[unit]);
  }
  return { ...relabelUnit(form, dimension, unit), texts, unconvertedTexts };
}

export function listConvertedFields({ mode, unconvertedTexts }: QuantityForm): QuantityField[] {
  return MODE_FIELDS[mode].filter((field) => unconvertedTexts?.[field] !== undefined);
}

/** Puts the typed numbers back, now in the new unit. */
export function undoConversion(form: QuantityForm): QuantityForm {
  const texts = { ...form.texts };
  for (const field of listConvertedFields(form)) texts[field] = form.unconvertedTexts?.[field];
  return { ...form, texts, unconvertedTexts: {} };
}
