import type { Appointment } from '../../hooks/queries/schedule';
import { i18n } from '../../i18n';
import { getEndTime } from '../../utils/appointments';
import {
  formatRelativeDate,
  formatTime,
  formatWeekday,
  formatWeekdayDate,
  ISO_WEEKDAYS,
} from '../../utils/dates';

/** "Mon", "Mon and Thu", "Mon, Wed and Fri" */
export function joinWithAnd(items: readonly string[]): string {
  const last = items.at(-1) ?? '';
  return items.length > 1
    ? i18n.t('schedule.listPair', {
        first: items.slice(0, -1).join(', '),
        last,
      })
    : last;
}

/** "Every Mon and Thu" */
export function formatRecurrence(weekdays: readonly number[]): string {
  return weekdays.length === ISO_WEEKDAYS.length
    ? i18n.t('schedule.everyDay')
    : i18n.t('schedule.everyWeekday', {
        weekdays: joinWithAnd(weekdays.map((day) => formatWeekday(day))),
      });
}

/** "Today · 7:00 am – 8:00 am" */
export function formatTimeSpan(
  span: Pick<Appointment, 'at' | 'durationMinutes'>
): string {
  const times = `${formatTime(span.at)} – ${formatTime(getEndTime(span))}`;
  return `${formatRelativeDate(span.at)} · ${times}`;
}

/** Returns the most useful fact besides the client and the time, if there is one. */
export function describeAppointment({
  movedTo,
  movedFrom,
  workout,
  rule,
}: Appointment): string | undefined {
  if (movedTo) {
    return i18n.t('schedule.movedTo', {
      date: formatWeekdayDate(movedTo),
    });
  }
  if (movedFrom) {
    return i18n.t('schedule.movedFrom', { date: formatWeekdayDate(movedFrom) });
  }
  return workout?.title ?? (rule ? formatRecurrence(rule.weekdays) : undefined);
}
