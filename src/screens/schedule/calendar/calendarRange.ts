import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';

import { ISO_WEEKDAYS } from '../../../utils/dates';

export type CalendarMode = 'week' | 'month';

/** Returns the whole Monday-to-Sunday weeks around `day`. `end` is exclusive. */
export function getCalendarRange(day: Date, mode: CalendarMode) {
  const [first, last] =
    mode === 'week' ? [day, day] : [startOfMonth(day), endOfMonth(day)];
  return {
    start: startOfISOWeek(first),
    end: addWeeks(startOfISOWeek(last), 1),
  };
}

export function listCalendarWeeks(day: Date, mode: CalendarMode): Date[][] {
  const { start, end } = getCalendarRange(day, mode);
  return eachWeekOfInterval(
    { start, end: addDays(end, -1) },
    { weekStartsOn: 1 }
  ).map((monday) =>
    ISO_WEEKDAYS.map((weekday) => addDays(monday, weekday - 1))
  );
}

export function shiftCalendar(
  day: Date,
  mode: CalendarMode,
  direction: 1 | -1
) {
  return (mode === 'week' ? addWeeks : addMonths)(day, direction);
}
