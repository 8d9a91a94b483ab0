import { DEFAULT_SETTINGS } from '../../../src/services/records/settings';
import { MAX_TEXT_LENGTHS } from '../../../src/services/records/textLimits';
import {
  formatReportFieldError,
  getSavedCredentials,
  normalizeReportDetails,
  REPORT_FIELDS,
} from '../../../src/services/report/reportDetails';
import { getLocale } from '../../../src/utils/i18n/locale';
import { REPORT_DETAILS } from '../../fixtures/reportCases';

const locale = getLocale('en');

test('only the customer and the technician name are required', () => {
  expect(REPORT_FIELDS.filter((field) => formatReportFieldError(field, ' ', locale))).toEqual([
    'customerName',
    'technicianName',
  ]);
});

describe.each(REPORT_FIELDS)('%s', (field) => {
  const maxLength = MAX_TEXT_LENGTHS[field];

  test('accepts its maximum length', () => {
    expect(formatReportFieldError(field, 'a'.repeat(maxLength), locale)).toBeUndefined();
  });

  test('names its limit when it is exceeded', () => {
    expect(formatReportFieldError(field, 'a'.repeat(maxLength + 1), locale)).toContain(
      `at most ${maxLength}`,
    );
  });
});

test('normalizing trims the fields', () => {
  const details = { ...REPORT_DETAILS, customerName: ' Farm A ' };

  expect(normalizeReportDetails(details, 'T4').customerName).toBe('Farm A');
});

test('a blank sample label becomes the sample code', () => {
  const details = { ...REPORT_DETAILS, sampleLabel: ' ' };

  expect(normalizeReportDetails(details, 'T4').sampleLabel).toBe('T4');
});

describe('the saved signature', () => {
  const settings = { ...DEFAULT_SETTINGS, technicianName: 'Tech B', signatureDataUri: 'data:,' };

  test('goes with the saved name, ignoring surrounding spaces', () => {
    expect(getSavedCredentials('Tech B ', settings).signatureDataUri).toBe('data:,');
  });

  test('does not go with another name', () => {
    expect(getSavedCredentials('Tech C', settings).signatureDataUri).toBeUndefined();
  });
});
