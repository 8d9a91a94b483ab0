import { createRecord } from '../../utils/createRecord';
import { formatLengthError } from '../../utils/i18n/formatLengthError';
import type { Locale } from '../../utils/i18n/locale';
import type { Settings } from '../records/settings';
import { MAX_TEXT_LENGTHS } from '../records/textLimits';

/** In the order of the form. */
export const REPORT_FIELDS = [
  'customerName',
  'sampleLabel',
  'technicianName',
  'technicianReg',
] as const;
export type ReportField = (typeof REPORT_FIELDS)[number];

/** The text that the user types for a report. */
export type ReportDetails = Record<ReportField, string>;

export function formatReportFieldError(
  field: ReportField,
  text: string,
  locale: Locale,
): string | undefined {
  const isRequired = field === 'customerName' || field === 'technicianName';
  if (isRequired && text.trim() === '') return locale.t(`report.form.required.${field}`);
  return formatLengthError(text, MAX_TEXT_LENGTHS[field], locale);
}

/** Trims each field. A report always names its sample, so a blank label becomes the sample's code. */
export function normalizeReportDetails(details: ReportDetails, sampleCode: string): ReportDetails {
  const trimmedDetails = createRecord(REPORT_FIELDS, (field) => details[field].trim());
  return { ...trimmedDetails, sampleLabel: trimmedDetails.sampleLabel || sampleCode };
}

/** The saved registration and signature belong to the saved name, and never go with another one. */
export function getSavedCredentials(
  technicianName: string,
  settings: Settings,
): Pick<Settings, 'technicianReg' | 'signatureDataUri'> {
  if (technicianName.trim() !== settings.technicianName) return { technicianReg: '' };
  return { technicianReg: settings.technicianReg, signatureDataUri: settings.signatureDataUri };
}
