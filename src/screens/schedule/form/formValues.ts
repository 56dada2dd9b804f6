import { addHours } from 'date-fns/addHours';
import { format } from 'date-fns/format';
import { getISODay } from 'date-fns/getISODay';
import { startOfHour } from 'date-fns/startOfHour';

import type {
  Appointment,
  ScheduleChange,
} from '../../../hooks/queries/schedule';
import type { AppointmentFormValues } from '../../../schemas/appointmentForm';
import { formatIsoDate, parseDate } from '../../../utils/dates';

const DEFAULT_DURATION_MINUTES = 60;
const DEFAULT_TIME = '07:00';
const TIME_PATTERN = 'HH:mm';

/** A session today starts at the next full hour. */
export function createNewValues(
  clientId = '',
  chosenDate?: string
): AppointmentFormValues {
  const now = new Date();
  const nextHour = startOfHour(addHours(now, 1));
  const isToday = !chosenDate || chosenDate === formatIsoDate(now);
  const date = isToday ? formatIsoDate(nextHour) : chosenDate;
  return {
    clientId,
    date,
    time: isToday ? format(nextHour, TIME_PATTERN) : DEFAULT_TIME,
    durationMinutes: DEFAULT_DURATION_MINUTES,
    isRecurring: false,
    weekdays: [getISODay(parseDate(date))],
    endDate: null,
  };
}

export function createEditValues(
  { clientId, at, durationMinutes, rule }: Appointment,
  includesFuture: boolean
): AppointmentFormValues {
  const isRecurring = includesFuture && rule !== null;
  return {
    clientId,
    date: formatIsoDate(at),
    time: isRecurring ? rule.time : format(parseDate(at), TIME_PATTERN),
    durationMinutes: isRecurring ? rule.durationMinutes : durationMinutes,
    isRecurring,
    weekdays: rule?.weekdays ?? [],
    endDate: rule?.endDate ?? null,
  };
}

export function getStartInstant({
  date,
  time,
}: Pick<AppointmentFormValues, 'date' | 'time'>): string {
  return parseDate(`${date}T${time}`).toISOString();
}

/** `newId` names the created record, so that a retry creates no second one. */
export function buildScheduleChange(
  values: AppointmentFormValues,
  appointment: Appointment | undefined,
  newId: string
): ScheduleChange {
  const { clientId, date, time, durationMinutes, weekdays, endDate } = values;

  if (!values.isRecurring) {
    const body = { at: getStartInstant(values), durationMinutes };
    return appointment
      ? { kind: 'reschedule', appointmentId: appointment.id, body }
      : { kind: 'create', body: { ...body, id: newId, clientId } };
  }
  const timeZone =
    appointment?.rule?.timeZone ??
    Intl.DateTimeFormat().resolvedOptions().timeZone;
  const body = { weekdays, time, timeZone, durationMinutes, endDate };
  return appointment
    ? { kind: 'updateFuture', appointmentId: appointment.id, body }
    : {
        kind: 'createRule',
        body: { ...body, id: newId, clientId, startDate: date },
      };
}
