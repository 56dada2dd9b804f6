import { randomUUID } from 'node:crypto';

import { getISODay } from 'date-fns/getISODay';
import { subDays } from 'date-fns/subDays';

import type { Schemas } from '../../src/services/api/types';
import type { TestAccount } from './accounts';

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

export async function listOpenSessionSets({ api }: TestAccount) {
  return (await api.get('/sessions/open')).items.flatMap(({ sets }) => sets);
}
