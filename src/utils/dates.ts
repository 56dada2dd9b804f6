import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import { setISODay } from 'date-fns/setISODay';

import { i18n } from '../i18n';

/** A Date, or one of the API's strings: "2027-01-11" or an ISO timestamp. */
export type DateValue = Date | string;

export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;

/**
 * Reads a date-only string as local midnight. `new Date(string)` reads it as
 * UTC, which is the previous day west of Greenwich.
 */
export function parseDate(value: DateValue): Date {
  return typeof value === 'string' ? parseISO(value) : value;
}

/** Returns the local calendar date in the API's format: "2027-01-11". */
export function formatIsoDate(value: DateValue): string {
  return format(parseDate(value), 'yyyy-MM-dd');
}

export function getTodayIsoDate(): string {
  return formatIsoDate(new Date());
}

/** "10 Feb" in the current year, otherwise "10 Feb 2026". */
export function formatDate(value: DateValue): string {
  const date = parseDate(value);
  return isSameYear(date, new Date())
    ? format(date, 'd MMM')
    : formatFullDate(date);
}

/** "10 Feb 2027" */
export function formatFullDate(value: DateValue): string {
  return format(parseDate(value), 'd MMM yyyy');
}

/** "Mon, 11 Jan" */
export function formatWeekdayDate(value: DateValue): string {
  return `${format(parseDate(value), 'EEE')}, ${formatDate(value)}`;
}

/** "Monday, 11 January" */
export function formatLongDate(value: DateValue): string {
  return format(parseDate(value), 'EEEE, d MMMM');
}

/** "Today", "Yesterday", "Tomorrow", otherwise "Mon, 11 Jan". */
export function formatRelativeDate(value: DateValue): string {
  switch (differenceInCalendarDays(parseDate(value), new Date())) {
    case -1:
      return i18n.t('common.yesterday');
    case 0:
      return i18n.t('common.today');
    case 1:
      return i18n.t('common.tomorrow');
    default:
      return formatWeekdayDate(value);
  }
}

/** "7:00 am" */
export function formatTime(value: DateValue): string {
  return format(parseDate(value), 'h:mm aaa');
}

/** Names an ISO weekday: 1 is "Mon", "Monday" or "M". */
export function formatWeekday(
  isoWeekday: number,
  width: 'short' | 'long' | 'narrow' = 'short'
): string {
  const pattern = { short: 'EEE', long: 'EEEE', narrow: 'EEEEE' }[width];
  return format(setISODay(new Date(), isoWeekday), pattern);
}
