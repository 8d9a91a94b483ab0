import { getToday } from '../../utils/calendarDate';
import { formatLengthError } from '../../utils/i18n/formatLengthError';
import { formatNumberError } from '../../utils/i18n/formatNumberError';
import type { Locale } from '../../utils/i18n/locale';
import { roundToSignificantDigits } from '../../utils/roundNumber';
import { getValidValue, validateNumber } from '../../utils/validateNumber';
import type { SampleForm } from '../records/editorDraft';
import type { Sample } from '../records/sample';
import { MAX_TEXT_LENGTHS } from '../records/textLimits';
import { SOIL_LAYERS, type SoilAnalysis, type SoilField } from '../soil/analysis';
import { calculateSoilIndices } from '../soil/calculateSoilIndices';
import { convertFromCanonical } from '../soil/convertUnit';
import { MEASUREMENT_LIMITS, SAMPLE_DEPTH_RULE } from '../soil/measurementLimits';
import { getUnitLabel } from '../soil/units';
import { getDisplayUnit, parseEntry, parseLayer } from './entry';
import { getFieldName, INPUT_NAMES, SOIL_FIELDS, type InputName } from './formFields';

const LIMIT_DIGIT_COUNT = 4;

/** Messages by field. A property whose value is `undefined` is not an error. */
export type FormErrors = Partial<
  Record<InputName | 'sampledAt' | 'pHMethod' | 'pExtractor', string>
>;

export type SampleValues = Omit<Sample, 'id' | 'createdAt' | 'updatedAt'>;

function findEntryError(form: SampleForm, { layer, attribute }: SoilField, locale: Locale) {
  const result = parseEntry(attribute, form[layer][attribute]);
  if (result.status === 'blank') return undefined;
  if (result.status === 'invalid') return locale.t(`common.numberError.${result.reason}`);

  const { min, max } = MEASUREMENT_LIMITS[attribute];
  if (result.value >= min && result.value <= max) return undefined;
  const unit = getDisplayUnit(attribute, form.unitPrefs);
  const displayMax = roundToSignificantDigits(
    convertFromCanonical(attribute, max, unit),
    LIMIT_DIGIT_COUNT,
  );
  return formatNumberError(
    { status: 'invalid', error: { reason: 'outOfRange', min, max: displayMax } },
    locale,
    unit && getUnitLabel(unit),
  );
}

/** Returns the errors in what has been typed, which are shown while the user types. */
export function findInputErrors(form: SampleForm, locale: Locale): FormErrors {
  const errors: FormErrors = {
    code: formatLengthError(form.code, MAX_TEXT_LENGTHS.code, locale),
    customerName: formatLengthError(form.customerName, MAX_TEXT_LENGTHS.customerName, locale),
    location: formatLengthError(form.location, MAX_TEXT_LENGTHS.location, locale),
    sampledAt: form.sampledAt > getToday() ? locale.t('editor.error.futureDate') : undefined,
    depthText: formatNumberError(validateNumber(form.depthText, SAMPLE_DEPTH_RULE), locale, 'cm'),
  };
  for (const field of SOIL_FIELDS) {
    errors[getFieldName(field)] = findEntryError(form, field, locale);
  }
  for (const layer of SOIL_LAYERS) {
    if (calculateSoilIndices(parseLayer(form[layer])).cecPh7 === 0) {
      errors[`${layer}.HAl`] = locale.t('soil.checkCec');
    }
  }
  return errors;
}

/** Returns the input errors and what is still missing, which is shown only after Save. */
export function findSaveErrors(form: SampleForm, locale: Locale): FormErrors {
  const { t } = locale;
  const { pH, P } = parseLayer(form.topsoil);
  const errors = findInputErrors(form, locale);
  if (form.code.trim() === '') errors.code = t('editor.error.codeRequired');
  if (form.depthText.trim() === '') errors.depthText = t('common.valueRequired');
  if (pH !== undefined && !form.pHMethod) errors.pHMethod = t('editor.error.pHMethodRequired');
  if (P !== undefined && !form.pExtractor) errors.pExtractor = t('editor.error.pExtractorRequired');
  return errors;
}

/** A control that cannot take the focus is reached through the input beside it. */
export function findFirstInvalidInput(errors: FormErrors): InputName | undefined {
  const errorsByInput: FormErrors = {
    ...errors,
    depthText: errors.depthText ?? errors.sampledAt,
    'topsoil.pH': errors['topsoil.pH'] ?? errors.pHMethod,
    'topsoil.P': errors['topsoil.P'] ?? errors.pExtractor,
  };
  return INPUT_NAMES.find((name) => errorsByInput[name]);
}

/** A lab method belongs to the analysis only together with its value. */
export function parseTopsoil({ topsoil, pHMethod, pExtractor }: SampleForm): SoilAnalysis {
  const analysis = parseLayer(topsoil);
  if (analysis.pH !== undefined) analysis.pHMethod = pHMethod;
  if (analysis.P !== undefined) analysis.pExtractor = pExtractor;
  return analysis;
}

/** Returns what to save, or `undefined` when the form has an error. */
export function readSampleValues(form: SampleForm, locale: Locale): SampleValues | undefined {
  const depthCm = getValidValue(validateNumber(form.depthText, SAMPLE_DEPTH_RULE));
  const hasError = Object.values(findSaveErrors(form, locale)).some(Boolean);
  if (hasError || depthCm === undefined) return undefined;
  const subsoil = parseLayer(form.subsoil);
  return {
    code: form.code.trim(),
    customerName: form.customerName.trim(),
    location: form.location.trim(),
    sampledAt: form.sampledAt,
    depthCm,
    analysis: parseTopsoil(form),
    subsoil: Object.keys(subsoil).length > 0 ? subsoil : undefined,
    unitPrefs: form.unitPrefs,
  };
}
