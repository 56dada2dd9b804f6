import { addMinutes } from 'date-fns/addMinutes';

import type { Schemas } from '../services/api/types';
import { parseDate } from './dates';

type Appointment = Schemas['AppointmentResponse'];
type TimeSpan = Pick<Appointment, 'at' | 'durationMinutes'>;

export function getEndTime({ at, durationMinutes }: TimeSpan): Date {
  return addMinutes(parseDate(at), durationMinutes);
}

/** False for a cancelled appointment, and for one that was moved to another date. */
export function occupiesTime({ outcome }: Appointment): boolean {
  return outcome !== 'cancelled' && outcome !== 'rescheduled';
}

/** Returns the client names of the other appointments that share time with `span`. */
export function findOverlappingNames(
  span: TimeSpan & { id?: string },
  appointments: readonly Appointment[]
): string[] {
  const overlapping = appointments.filter(
    (other) =>
      other.id !== span.id &&
      occupiesTime(other) &&
      parseDate(other.at) < getEndTime(span) &&
      parseDate(span.at) < getEndTime(other)
  );
  return [...new Set(overlapping.map(({ clientName }) => clientName))];
}

/** True once the appointment has ended, or has begun and its workout is finished. */
export function isAwaitingOutcome(
  appointment: Appointment,
  now: Date
): boolean {
  const { outcome, at, workout } = appointment;
  const endTime = workout?.isFinished ? parseDate(at) : getEndTime(appointment);
  return outcome === 'scheduled' && endTime <= now;
}
