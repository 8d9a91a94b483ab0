import { toCalendarDate, toLocalNoon, type CalendarDate } from '../calendarDate';
import { removeFloatNoise, roundToDecimals } from '../roundNumber';
import { LANGUAGE_TAGS, type Language } from './language';

export interface Formatters {
  /** Exactly `decimalCount` decimals, with grouping: `1,204.50`. */
  formatFixed(value: number, decimalCount: number): string;
  /** No trailing zeros, with grouping: `1,204.5`. All decimals unless a maximum is given. */
  formatNumber(value: number, maxDecimalCount?: number): string;
  /** Full precision without grouping, for an editable field: `1204.5`. */
  formatInput(value: number): string;
  /** `8 Jan 2027` */
  formatDate(date: CalendarDate): string;
  /** `8 January 2027` */
  formatLongDate(date: CalendarDate): string;
  /** The local day of an ISO 8601 instant: `8 Jan 2027`. */
  formatTimestamp(timestamp: string): string;
}

const MAX_DECIMAL_COUNT = 12;

export function createFormatters(language: Language): Formatters {
  const languageTag = LANGUAGE_TAGS[language];
  // Constructing an Intl formatter crosses into the operating system on Hermes.
  const numberFormats = new Map<string, Intl.NumberFormat>();
  const createDateFormat = (month: 'short' | 'long') =>
    new Intl.DateTimeFormat(languageTag, { day: 'numeric', month, year: 'numeric' });
  const shortDateFormat = createDateFormat('short');
  const longDateFormat = createDateFormat('long');

  function formatDigits(
    value: number,
    minimumFractionDigits: number,
    maximumFractionDigits: number,
    useGrouping: boolean,
  ): string {
    const cacheKey = `${minimumFractionDigits}:${maximumFractionDigits}:${useGrouping}`;
    const numberFormat =
      numberFormats.get(cacheKey) ??
      new Intl.NumberFormat(languageTag, {
        minimumFractionDigits,
        maximumFractionDigits,
        useGrouping,
      });
    numberFormats.set(cacheKey, numberFormat);
    // Rounding here gives the same digits on every platform's Intl implementation.
    return numberFormat.format(roundToDecimals(removeFloatNoise(value), maximumFractionDigits));
  }

  const formatDate = (date: CalendarDate) => shortDateFormat.format(toLocalNoon(date));

  return {
    formatFixed: (value, decimalCount) => formatDigits(value, decimalCount, decimalCount, true),
    formatNumber: (value, maxDecimalCount = MAX_DECIMAL_COUNT) =>
      formatDigits(value, 0, maxDecimalCount, true),
    formatInput: (value) => formatDigits(value, 0, MAX_DECIMAL_COUNT, false),
    formatDate,
    formatLongDate: (date) => longDateFormat.format(toLocalNoon(date)),
    formatTimestamp: (timestamp) => formatDate(toCalendarDate(new Date(timestamp))),
  };
}
