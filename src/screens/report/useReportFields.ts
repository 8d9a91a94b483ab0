import { useState } from 'react';

import { useFieldFocus } from '../../components/fields/useFieldFocus';
import {
  formatReportFieldError,
  REPORT_FIELDS,
  type ReportDetails,
  type ReportField,
} from '../../services/report/reportDetails';
import { useLocale } from '../../utils/i18n/useLocale';

/** The text fields of the report form. Later changes of `prefilledDetails` are ignored. */
export function useReportFields(prefilledDetails: ReportDetails) {
  const locale = useLocale();
  const [initialDetails] = useState(prefilledDetails);
  const [details, setDetails] = useState(initialDetails);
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
      onChangeText: (text: string) => setDetails((previous) => ({ ...previous, [field]: text })),
    };
  }

  return {
    details,
    isChanged: REPORT_FIELDS.some((field) => details[field] !== initialDetails[field]),
    validateFields,
    getFieldProps,
  };
}
