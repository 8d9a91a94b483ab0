import { useState } from 'react';

import { useFieldFocus } from '../../components/fields/useFieldFocus';
import type { Sample } from '../../services/records/sample';
import type { Settings } from '../../services/records/settings';
import {
  formatReportFieldError,
  REPORT_FIELDS,
  type ReportDetails,
  type ReportField,
  getSavedCredentials,
} from '../../services/report/reportDetails';
import { useLocale } from '../../utils/i18n/useLocale';

/** The text fields of the report form. Each holds its prefilled text until the user types in it. */
export function useReportFields(sample: Sample, settings: Settings) {
  const locale = useLocale();
  const [typedDetails, setTypedDetails] = useState<Partial<ReportDetails>>({});
  const technicianName = typedDetails.technicianName ?? settings.technicianName;
  const prefilledDetails: ReportDetails = {
    customerName: sample.customerName,
    sampleLabel: sample.code,
    technicianName: settings.technicianName,
    technicianReg: getSavedCredentials(technicianName, settings).technicianReg,
  };
  const details = { ...prefilledDetails, ...typedDetails };
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { fieldProps, focusField } = useFieldFocus(REPORT_FIELDS);

  const formatError = (field: ReportField) => formatReportFieldError(field, details[field], locale);

  /** Shows every error and focuses the first one. Returns whether the fields are valid. */
  function validateFields(): boolean {
    setIsSubmitted(true);
    const invalidField = REPORT_FIELDS.find(formatError);
    if (invalidField) focusField(invalidField);
    return invalidField === undefined;
  }

  function getFieldProps(field: ReportField) {
    // A field that is still to be filled in is not an error until the form is submitted.
    const isErrorVisible = isSubmitted || details[field].trim() !== '';
    return {
      ...fieldProps[field],
      label: locale.t(`report.form.label.${field}`),
      value: details[field],
      error: isErrorVisible ? formatError(field) : undefined,
      onChangeText: (text: string) =>
        setTypedDetails((previous) => ({ ...previous, [field]: text })),
    };
  }

  return {
    details,
    isChanged: REPORT_FIELDS.some((field) => details[field] !== prefilledDetails[field]),
    validateFields,
    getFieldProps,
  };
}
