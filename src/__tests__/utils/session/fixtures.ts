import {
  buildPrescribedExercise,
  buildPrescribedSet,
} from '../../../../dev/stand-in-server/sampleWorkout';
import { buildSession } from '../../../../dev/stand-in-server/sessionRoutes';
import type { Schemas } from '../../../services/api/types';
import type {
  LastValues,
  LiveSession,
  SessionExercise,
  WorkoutSession,
} from '../../../types/liveSession';
import { getRowValues } from '../../../utils/session/prefill';
import { mergeSession } from '../../../utils/session/sessionMerge';
import { completeRow } from '../../../utils/session/setCompletion';

export const START_MS = Date.parse('2027-01-11T01:30:00Z');

export const UNLOADED_BENCH = buildPrescribedExercise('bench-press');
export const BENCH = buildPrescribedExercise(
  'bench-press',
  buildPrescribedSet({ loadKg: 55 })
);
export const PRESS = buildPrescribedExercise(
  'overhead-press',
  buildPrescribedSet({ loadKg: 35, restSec: 120 })
);
export const PLANK = buildPrescribedExercise(
  'plank',
  buildPrescribedSet({ type: 'timed', repRange: null, seconds: 45 })
);
export const SUPERSET = [{ ...BENCH, isSupersetWithNext: true }, PRESS];
export const DIP: SessionExercise = {
  id: 'dip',
  name: 'Dip',
  primaryMuscle: 'chest',
  secondaryMuscles: [],
  equipment: 'bodyweight',
  loadType: 'bodyweight',
};

export function buildRemoteSession(
  fields: Partial<WorkoutSession> = {}
): WorkoutSession {
  const user = { id: 'user', displayName: 'Kabir' };
  return {
    ...buildSession(user, { id: 'session', programDayRef: 'day' }),
    sets: [],
    deletedSetIds: [],
    ...fields,
  };
}

export function buildLiveSession(
  prescription: Schemas['PrescribedExercise'][],
  benchValues?: LastValues
): LiveSession {
  const lastValues: WorkoutSession['lastValues'] = benchValues
    ? { 'bench-press-entry': benchValues }
    : {};
  return mergeSession(
    undefined,
    buildRemoteSession({ prescription, lastValues }),
    []
  );
}

/** Three sets of 60 kg x 10, for which the server suggests 62.5 kg x 8. */
export const BENCH_LAST_VALUES: LastValues = {
  exerciseId: 'bench-press',
  localDate: '2027-01-07',
  sets: Array.from({ length: 3 }, () => ({
    kind: 'working',
    weightKg: 60,
    reps: 10,
    seconds: null,
    rpe: 8,
  })),
  suggestion: {
    action: 'add_weight',
    weightsKg: [62.5, 62.5, 62.5],
    targetReps: 8,
    stepKg: 2.5,
    reasonCode: null,
  },
};

export const getBenchRowId = (index: number) => `bench-press-entry:${index}`;
export const getPressRowId = (index: number) => `overhead-press-entry:${index}`;

/** Logs the rows a second apart. Each set's id is its row's id. */
export function logRows(
  session: LiveSession,
  ...rowIds: string[]
): LiveSession {
  return rowIds.reduce(
    (current, rowId, index) =>
      completeRow(current, rowId, rowId, START_MS + index * 1000),
    session
  );
}

export function listRowValues({ entries }: LiveSession) {
  return entries.flatMap((entry) =>
    entry.rows.map((row) => getRowValues(entry, row))
  );
}

export function listLoggedSets({ entries }: LiveSession) {
  return entries.flatMap(({ rows }) =>
    rows.flatMap(({ loggedSet }) => loggedSet ?? [])
  );
}

export const listWeights = (session: LiveSession) =>
  listRowValues(session).map(({ weightKg }) => weightKg);
export const listExerciseIds = ({ entries }: LiveSession) =>
  entries.map(({ exercise }) => exercise.id);
