import type { Formatters } from '../../utils/i18n/createFormatters';
import type { Entry, SampleForm } from '../records/editorDraft';
import type { SoilField } from '../soil/analysis';
import type { UnitPrefs } from '../soil/units';
import { formatEntry, getDisplayUnit } from './entry';
import { SOIL_FIELDS } from './formFields';

export function setEntry(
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

/** Changes the displayed units. Every value stays the same, so its number is converted. */
export function convertToUnits(form: SampleForm, unitPrefs: Partial<UnitPrefs>): SampleForm {
  return { ...form, unitPrefs: { ...form.unitPrefs, ...unitPrefs } };
}

/** Returns the filled fields whose unit differs from the one in `unitPrefs`. */
export function findFieldsInOtherUnits(form: SampleForm, unitPrefs: UnitPrefs): SoilField[] {
  return SOIL_FIELDS.filter(
    ({ layer, attribute }) =>
      form[layer][attribute] !== undefined &&
      getDisplayUnit(attribute, form.unitPrefs) !== getDisplayUnit(attribute, unitPrefs),
  );
}

export function getEntryText(
  form: SampleForm,
  { layer, attribute }: SoilField,
  formatters: Formatters,
): string {
  const displayUnit = getDisplayUnit(attribute, form.unitPrefs);
  return formatEntry(attribute, form[layer][attribute], displayUnit, formatters);
}

/** Changes the units and keeps every displayed number, so its value changes. */
export function relabelUnits(
  form: SampleForm,
  unitPrefs: UnitPrefs,
  formatters: Formatters,
): SampleForm {
  return findFieldsInOtherUnits(form, unitPrefs).reduce(
    (nextForm, field) => setEntryText(nextForm, field, getEntryText(form, field, formatters)),
    convertToUnits(form, unitPrefs),
  );
}
