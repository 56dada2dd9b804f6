import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { invalidateTopics } from './topics';

export type Appointment = Schemas['AppointmentResponse'];
export type MarkedOutcome = Schemas['AppointmentOutcomeRequest']['outcome'];

/** The next appointment changes with time alone, when the current one ends. */
const NEXT_APPOINTMENT_REFETCH_MS = 5 * 60_000;
/** Outcomes and times also change the roster and the feed. */
const AFFECTED_TOPICS = ['schedule', 'clients', 'activity'];

/** `start` is inclusive and `end` is exclusive. */
export function useAppointments({ start, end }: { start: Date; end: Date }) {
  const query = { start: start.toISOString(), end: end.toISOString() };
  return useQuery({
    queryKey: ['schedule', 'range', query],
    queryFn: ({ signal }) => api.get('/appointments', { query, signal }),
    select: ({ items }) => items,
  });
}

export function useAppointment(appointmentId: string) {
  return useQuery({
    queryKey: ['schedule', 'appointment', appointmentId],
    queryFn: ({ signal }) =>
      api.get('/appointments/{appointmentId}', {
        path: { appointmentId },
        signal,
      }),
    // A form starts from this value, so a cached one must not be reused.
    gcTime: 0,
  });
}

export function useNextCoachAppointment() {
  return useQuery({
    queryKey: ['schedule', 'next', 'coach'],
    queryFn: ({ signal }) => api.get('/appointments/next', { signal }),
    refetchInterval: NEXT_APPOINTMENT_REFETCH_MS,
  });
}

export function useNextAthleteAppointment({
  isEnabled,
}: {
  isEnabled: boolean;
}) {
  return useQuery({
    queryKey: ['schedule', 'next', 'athlete'],
    queryFn: ({ signal }) => api.get('/me/next-appointment', { signal }),
    enabled: isEnabled,
    refetchInterval: NEXT_APPOINTMENT_REFETCH_MS,
    meta: { isPersisted: true },
  });
}

export function useClientSchedule(clientId: string) {
  return useQuery({
    queryKey: ['schedule', 'client', clientId],
    queryFn: ({ signal }) =>
      api.get('/clients/{clientId}/schedule', { path: { clientId }, signal }),
  });
}

function useScheduleMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<unknown>
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess() {
      void invalidateTopics(queryClient, AFFECTED_TOPICS);
    },
  });
}

export type ScheduleChange =
  | { kind: 'create'; body: Schemas['AppointmentCreateRequest'] }
  | { kind: 'createRule'; body: Schemas['ScheduleRuleCreateRequest'] }
  | {
      kind: 'reschedule';
      appointmentId: string;
      body: Schemas['AppointmentTimeRequest'];
    }
  | {
      kind: 'updateFuture';
      appointmentId: string;
      body: Schemas['RecurrenceRequest'];
    };

function sendScheduleChange(change: ScheduleChange): Promise<unknown> {
  switch (change.kind) {
    case 'create':
      return api.post('/appointments', { body: change.body });
    case 'createRule':
      return api.post('/schedule-rules', { body: change.body });
    case 'reschedule':
      return api.post('/appointments/{appointmentId}/reschedule', {
        path: { appointmentId: change.appointmentId },
        body: change.body,
      });
    case 'updateFuture':
      return api.put('/appointments/{appointmentId}/future', {
        path: { appointmentId: change.appointmentId },
        body: change.body,
      });
  }
}

export function useSaveScheduleChange() {
  return useScheduleMutation(sendScheduleChange);
}

export function useSetAppointmentOutcome() {
  return useScheduleMutation(
    (change: { appointmentId: string; outcome: MarkedOutcome }) =>
      api.put('/appointments/{appointmentId}/outcome', {
        path: { appointmentId: change.appointmentId },
        body: { outcome: change.outcome },
      })
  );
}

export function useDeleteAppointment() {
  return useScheduleMutation(
    (deletion: { appointmentId: string; includesFuture: boolean }) =>
      api.delete(
        deletion.includesFuture
          ? '/appointments/{appointmentId}/future'
          : '/appointments/{appointmentId}',
        { path: { appointmentId: deletion.appointmentId } }
      )
  );
}
