import { randomUUID } from 'node:crypto';

import { getISODay } from 'date-fns/getISODay';
import { subDays } from 'date-fns/subDays';

import {
  buildPrescribedExercise,
  buildPrescribedSet,
} from '../../dev/stand-in-server/sampleWorkout';
import type { Schemas } from '../../src/services/api/types';
import type { TestAccount } from './accounts';

export const BENCH_DAY = [
  buildPrescribedExercise('bench-press', buildPrescribedSet({ loadKg: 60 })),
];

type PlanOptions = { clientId?: string; isDueToday?: boolean };

/** Publishes "Push A" for `owner` or their client, due once a week from today or tomorrow. */
export async function publishWorkout(
  owner: TestAccount,
  exercises: Schemas['PrescribedExercise'][],
  { clientId, isDueToday = true }: PlanOptions = {}
): Promise<void> {
  const weeks = [1, 2, 3, 4];
  const days = weeks.map((week) => ({
    id: `day-${week}`,
    week,
    title: 'Push A',
    exercises,
  }));
  const program = await owner.api.post('/programs', {
    body: { title: 'Strength base', weeks: weeks.length, days, clientId },
  });
  const todayInIndia = new Date(
    new Date().toLocaleString('en-US', { timeZone: 'Asia/Kolkata' })
  );
  const weekday = getISODay(subDays(todayInIndia, isDueToday ? 0 : -1));
  await owner.api.post('/programs/{programId}/publish', {
    path: { programId: program.id },
    body: { weekdays: [weekday] },
  });
}

type SetFields = Pick<
  Schemas['LoggedSetRequest'],
  'exerciseId' | 'weightKg' | 'reps'
> &
  Partial<Schemas['LoggedSetRequest']>;

export async function logPastSession(
  { api, user }: TestAccount,
  sets: SetFields[],
  daysAgo = 3
): Promise<void> {
  const startedAt = subDays(new Date(), daysAgo).toISOString();
  const session = await api.post('/users/{userId}/sessions', {
    path: { userId: user.id },
    body: { startedAt, durationMinutes: 52 },
  });
  await api.post('/sets/batch', {
    body: {
      sets: sets.map((set, setPosition) => ({
        id: randomUUID(),
        sessionId: session.id,
        loggedAt: startedAt,
        setPosition,
        ...set,
      })),
    },
  });
}

/** Logs one set of the athlete's next planned workout, and finishes it. */
export async function finishNextWorkout(
  { api, user }: TestAccount,
  note?: string
): Promise<void> {
  const { upcomingWorkouts } = await api.get('/users/{userId}/today', {
    path: { userId: user.id },
  });
  const { id: sessionId } = await api.post('/sessions/start', {
    body: { programDayRef: upcomingWorkouts[0]?.id },
  });
  const loggedAt = new Date().toISOString();
  await api.post('/sets/batch', {
    body: {
      sets: [
        {
          id: randomUUID(),
          sessionId,
          loggedAt,
          exerciseId: 'bench-press',
          weightKg: 60,
          reps: 8,
          prescribedSetIndex: 0,
        },
      ],
    },
  });
  await api.post('/sessions/{sessionId}/finish', {
    path: { sessionId },
    body: { note },
  });
}

export async function listOpenSessionSets({ api }: TestAccount) {
  return (await api.get('/sessions/open')).items.flatMap(({ sets }) => sets);
}
