import { listCalendarWeeks } from '../../../screens/schedule/calendar/calendarRange';
import { formatIsoDate, parseDate } from '../../../utils/dates';

test.each([
  ['2027-01-10', 'week', '2027-01-04', '2027-01-10'],
  ['2027-02-10', 'month', '2027-02-01', '2027-02-28'],
  ['2027-08-01', 'month', '2027-07-26', '2027-09-05'],
] as const)(
  'the calendar of %s by %s runs from %s to %s',
  (day, mode, first, last) => {
    const dates = listCalendarWeeks(parseDate(day), mode)
      .flat()
      .map(formatIsoDate);

    expect([dates.at(0), dates.at(-1)]).toEqual([first, last]);
  }
);
