/** A day without a time zone, as `YYYY-MM-DD`. */
export type CalendarDate = string;

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns the local day of `instant`. `toISOString` would return the UTC day. */
export function toCalendarDate(instant: Date): CalendarDate {
  const month = padToTwoDigits(instant.getMonth() + 1);
  return `${instant.getFullYear()}-${month}-${padToTwoDigits(instant.getDate())}`;
}

/** Returns local noon, which no daylight saving change moves to another day. */
export function toLocalNoon(date: CalendarDate): Date {
  return new Date(
    Number(date.slice(0, 4)),
    Number(date.slice(5, 7)) - 1,
    Number(date.slice(8)),
    12,
  );
}

export function getToday(): CalendarDate {
  return toCalendarDate(new Date());
}
