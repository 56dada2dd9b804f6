import { randomUUID } from 'node:crypto';

import { format } from 'date-fns/format';

import type { Schemas } from '../../src/services/api/types';
import { defineRoute, getRecord, type RouteContext } from './route';
import {
  SAMPLE_EXERCISES,
  SAMPLE_PRESCRIPTION,
  SAMPLE_SET_COUNT,
  SAMPLE_WORKOUT_ID,
  SAMPLE_WORKOUT_TITLE,
} from './sampleWorkout';
import type { State, StoredSession } from './state';

const STREAK = {
  weekCount: 0,
  isCurrentWeekMet: false,
  trainedDayCount: 0,
  plannedDayCount: 3,
};

const getLocalDate = () => format(new Date(), 'yyyy-MM-dd');

export function buildSession(
  user: Pick<Schemas['UserResponse'], 'id' | 'displayName'>,
  { id, programDayRef }: Schemas['StartSessionRequest']
): StoredSession {
  return {
    id: id ?? randomUUID(),
    userId: user.id,
    athleteName: user.displayName,
    coachName: null,
    isLoggedByCoach: false,
    canEdit: true,
    canComment: true,
    programDayRef: programDayRef ?? null,
    title: programDayRef ? SAMPLE_WORKOUT_TITLE : null,
    status: 'in_progress',
    startedAt: new Date().toISOString(),
    finishedAt: null,
    localDate: getLocalDate(),
    prescribedSetCount: programDayRef ? SAMPLE_SET_COUNT : 0,
    workingSetCount: 0,
    volumeKg: 0,
    note: '',
    coachReply: '',
    prescription: programDayRef ? SAMPLE_PRESCRIPTION : [],
    exercises: SAMPLE_EXERCISES,
    lastValues: {},
    records: [],
  };
}

function addSets(
  state: State,
  session: StoredSession
): Schemas['WorkoutSessionResponse'] {
  const storedSets = [...state.sets.values()].filter(
    ({ sessionId }) => sessionId === session.id
  );
  const sets = storedSets.flatMap(({ isDeleted, ...set }) =>
    isDeleted ? [] : set
  );
  const deletedSetIds = storedSets
    .filter(({ isDeleted }) => isDeleted)
    .map(({ id }) => id);
  return { ...session, sets, deletedSetIds, workingSetCount: sets.length };
}

function listOpenSessions({ state, getUser }: RouteContext): StoredSession[] {
  const { id } = getUser();
  return [...state.sessions.values()].filter(
    ({ userId, status }) => userId === id && status === 'in_progress'
  );
}

function storeSet(
  state: State,
  set: Schemas['LoggedSetRequest']
): Schemas['SetUploadResult'] {
  const { id, revision = 1, entryId, synced, ...fields } = set;
  if (state.isSetRejected(set))
    return { id, status: 'rejected', code: 'invalid_set', field: null };
  if ((state.sets.get(id)?.revision ?? 0) >= revision)
    return { id, status: 'duplicate', code: null, field: null };
  const defaults = {
    kind: 'working',
    exercisePosition: 0,
    setPosition: 0,
    prescribedSetIndex: null,
    seconds: null,
    rpe: null,
    isDeleted: false,
  } as const;
  state.sets.set(id, {
    ...defaults,
    ...fields,
    id,
    revision,
    entryId: entryId ?? set.exerciseId,
  });
  return { id, status: 'stored', code: null, field: null };
}

export const sessionRoutes = [
  defineRoute('get', '/users/{userId}/today', () => ({
    localDate: getLocalDate(),
    coachName: null,
    program: { id: SAMPLE_WORKOUT_ID, title: 'Strength base', weeks: 1 },
    upcomingWorkouts: [
      {
        id: SAMPLE_WORKOUT_ID,
        title: SAMPLE_WORKOUT_TITLE,
        week: 1,
        dueDate: getLocalDate(),
        workingSetCount: SAMPLE_SET_COUNT,
        isFinished: false,
        estimatedMinutes: 25,
        prescription: SAMPLE_PRESCRIPTION,
      },
    ],
    exercises: SAMPLE_EXERCISES,
    finishedSession: null,
    streak: STREAK,
    weekDays: [],
    coachReply: null,
  })),
  defineRoute('post', '/sessions/start', (context) => {
    const session =
      listOpenSessions(context)[0] ??
      buildSession(context.getUser(), context.body);
    context.state.sessions.set(session.id, session);
    return addSets(context.state, session);
  }),
  defineRoute('get', '/sessions/open', (context) => ({
    items: listOpenSessions(context).map((session) =>
      addSets(context.state, session)
    ),
  })),
  defineRoute('get', '/sessions/{sessionId}', ({ state, pathId }) =>
    addSets(state, getRecord(state.sessions, pathId))
  ),
  defineRoute('post', '/sessions/{sessionId}/finish', ({ state, pathId }) => {
    const session = getRecord(state.sessions, pathId);
    session.status = 'finished';
    session.finishedAt ??= new Date().toISOString();
    return { ...addSets(state, session), streak: STREAK };
  }),
  defineRoute('post', '/sets/batch', ({ state, body }) => ({
    results: body.sets.map((set) => storeSet(state, set)),
  })),
];
