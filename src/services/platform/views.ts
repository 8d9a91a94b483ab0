import type { CalendarDate } from '../../utils/calendarDate';

/** The picker is mounted only while it is open. */
export interface DatePickerProps {
  value: CalendarDate;
  maxDate: CalendarDate;
  /** BCP 47 */
  languageTag: string;
  accentColor: string;
  onSelect(date: CalendarDate): void;
  onCancel(): void;
}

/** The preview fills its parent, with scripts and navigation off. */
export interface ReportPreviewProps {
  html: string;
  accessibilityLabel: string;
}
