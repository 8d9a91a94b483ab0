import type { Formatters } from '../../utils/i18n/createFormatters';
import type { Entry, SampleForm } from '../records/editorDraft';
import type { SoilField } from '../soil/analysis';
import type { Unit, UnitPrefs } from '../soil/units';
import { formatEntry, getDisplayUnit } from './entry';
import { SOIL_FIELDS } from './formFields';

function setEntry(
  form: SampleForm,
  { layer, attribute }: SoilField,
  entry: Entry | undefined,
): SampleForm {
  return { ...form, [layer]: { ...form[layer], [attribute]: entry } };
}

export function setEntryText(form: SampleForm, field: SoilField, text: string): SampleForm {
  const unit = getDisplayUnit(field.attribute, form.unitPrefs);
  return setEntry(form, field, text === '' ? undefined : { text, unit });
}

/** Keeps the number as it was typed and gives it another unit, so its value changes. */
export function relabelEntry(
  form: SampleForm,
  field: SoilField,
  unit: Unit | undefined,
): SampleForm {
  const entry = form[field.layer][field.attribute];
  return setEntry(form, field, entry && { text: entry.text, unit });
}

/** Changes the displayed units. Every value stays the same, so its number is converted. */
export function convertToUnits(form: SampleForm, unitPrefs: Partial<UnitPrefs>): SampleForm {
  return { ...form, unitPrefs: { ...form.unitPrefs, ...unitPrefs } };
}

/** Returns the fields that were typed in another unit than the one in `unitPrefs`. */
export function findFieldsInOtherUnits(form: SampleForm, unitPrefs: UnitPrefs): SoilField[] {
  return SOIL_FIELDS.filter(({ layer, attribute }) => {
    const entry = form[layer][attribute];
    return entry && entry.unit !== getDisplayUnit(attribute, unitPrefs);
  });
}

export function getEntryText(
  form: SampleForm,
  { layer, attribute }: SoilField,
  formatters: Formatters,
): string {
  const displayUnit = getDisplayUnit(attribute, form.unitPrefs);
  return formatEntry(attribute, form[layer][attribute], displayUnit, formatters);
}

/** Changes the units and keeps every number as it was typed. */
export function relabelUnits(form: SampleForm, unitPrefs: UnitPrefs): SampleForm {
  return findFieldsInOtherUnits(form, unitPrefs).reduce(
    (nextForm, field) => relabelEntry(nextForm, field, getDisplayUnit(field.attribute, unitPrefs)),
    convertToUnits(form, unitPrefs),
  );
}
