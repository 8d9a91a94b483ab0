import { toCalendarDate, toLocalNoon } from '../../src/utils/calendarDate';

test('a calendar date survives the round trip through an instant', () => {
  expect(toCalendarDate(toLocalNoon('2027-01-01'))).toBe('2027-01-01');
});
