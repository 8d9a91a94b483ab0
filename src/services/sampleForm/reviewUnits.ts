import { createRecord } from '../../utils/createRecord';
import type { Formatters } from '../../utils/i18n/createFormatters';
import { removeFloatNoise } from '../../utils/roundNumber';
import type { SampleForm } from '../records/editorDraft';
import type { SoilField } from '../soil/analysis';
import { findUnitMismatches, type UnitMismatch } from '../soil/findUnitMismatches';
import { applyUnitCorrection, type UnitCorrection } from '../soil/unitCorrection';
import { UNIT_ATTRIBUTES } from '../soil/units';
import { convertToUnits, setEntry } from './editSampleForm';
import { createEntry, parseEntry, parseLayer } from './entry';
import { SOIL_FIELDS } from './formFields';

type Layer = SoilField['layer'];

export interface UnitReview {
  mismatches: { layer: Layer; cause: UnitMismatch['cause'] }[];
  /** Empty when there is no correction to offer. */
  correctedFields: SoilField[];
  correctedForm: SampleForm;
}

function getTypedUnits(form: SampleForm, layer: Layer) {
  return createRecord(
    UNIT_ATTRIBUTES,
    (attribute) => form[layer][attribute]?.unit ?? form.unitPrefs[attribute],
  );
}

function findLayerMismatches(form: SampleForm, layer: Layer) {
  const mismatches = findUnitMismatches(parseLayer(form[layer]), getTypedUnits(form, layer));
  return mismatches.map((mismatch) => ({ ...mismatch, layer }));
}

function findCorrection(
  form: SampleForm,
  field: SoilField,
  mismatches: ReturnType<typeof findLayerMismatches>,
): UnitCorrection | undefined {
  const findInLayer = (layer: Layer) =>
    mismatches
      .filter((mismatch) => mismatch.layer === layer)
      .flatMap((mismatch) => mismatch.corrections)
      .find(({ attribute }) => attribute === field.attribute);
  // Both layers come from one lab sheet. A poor subsoil can look plausible in the wrong unit, so
  // it follows the correction of the topsoil when both were typed in the same unit.
  const isTypedAlike = form.topsoil[field.attribute]?.unit === form.subsoil[field.attribute]?.unit;
  return findInLayer(field.layer) ?? (isTypedAlike ? findInLayer('topsoil') : undefined);
}

/** Checks both layers for probable unit mistakes, and builds the form that corrects them. */
export function reviewUnits(form: SampleForm, formatters: Formatters): UnitReview {
  const mismatches = [
    ...findLayerMismatches(form, 'topsoil'),
    ...findLayerMismatches(form, 'subsoil'),
  ];
  const correctedFields: SoilField[] = [];
  let correctedForm = form;
  for (const field of SOIL_FIELDS) {
    const correction = findCorrection(form, field, mismatches);
    const result = parseEntry(field.attribute, form[field.layer][field.attribute]);
    if (!correction || result.status !== 'valid') continue;

    const { attribute, intendedUnit } = correction;
    const value = removeFloatNoise(applyUnitCorrection(result.value, correction));
    correctedFields.push(field);
    correctedForm = setEntry(
      correctedForm,
      field,
      createEntry(attribute, value, intendedUnit, formatters),
    );
    if (field.layer === 'topsoil')
      correctedForm = convertToUnits(correctedForm, { [attribute]: intendedUnit });
  }
  return { mismatches, correctedFields, correctedForm };
}
