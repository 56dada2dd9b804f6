import {
  buildPrescribedExercise,
  buildPrescribedSet,
  SAMPLE_EXERCISES,
} from '../../../dev/stand-in-server/sampleWorkout';
import type {
  LiveSession,
  SessionEntry,
  SessionExercise,
} from '../../types/liveSession';
import {
  applySuggestion,
  createEntry,
  moveEntry,
  swapEntry,
} from '../../utils/session/entryEdits';
import { calculatePlates } from '../../utils/session/plates';
import { isImplausibleWeight } from '../../utils/session/plausibility';
import {
  addRow,
  createRow,
  deleteRow,
  editRow,
} from '../../utils/session/rowEdits';
import { mergeSession } from '../../utils/session/sessionMerge';
import { formatSuggestion } from '../../utils/session/sessionText';
import { collectSetChanges } from '../../utils/session/setChanges';
import {
  completeCountdown,
  startCountdown,
} from '../../utils/session/setCompletion';
import { findNextRow } from '../../utils/session/setOrder';
import {
  BENCH_LAST_VALUES,
  buildLiveSession,
  buildRemoteSession,
  getBenchRowId,
  getPressRowId,
  listLoggedSets,
  listRowValues,
  logRows,
  START_MS,
} from './sessionFixtures';

const UNLOADED_BENCH = buildPrescribedExercise('bench-press');
const BENCH = buildPrescribedExercise(
  'bench-press',
  buildPrescribedSet({ loadKg: 55 })
);
const PRESS = buildPrescribedExercise(
  'overhead-press',
  buildPrescribedSet({ loadKg: 35, restSec: 120 })
);
const PLANK = buildPrescribedExercise(
  'plank',
  buildPrescribedSet({ type: 'timed', repRange: null, seconds: 45 })
);
const SUPERSET = [{ ...BENCH, isSupersetWithNext: true }, PRESS];
const DIP: SessionExercise = {
  id: 'dip',
  name: 'Dip',
  primaryMuscle: 'chest',
  secondaryMuscles: [],
  equipment: 'bodyweight',
  loadType: 'bodyweight',
};

const listWeights = (session: LiveSession) =>
  listRowValues(session).map(({ weightKg }) => weightKg);
const listExerciseIds = ({ entries }: LiveSession) =>
  entries.map(({ exercise }) => exercise.id);

describe('prefill', () => {
  test.each([
    ['the prescribed load', BENCH, BENCH_LAST_VALUES, 55],
    ['the suggestion', UNLOADED_BENCH, BENCH_LAST_VALUES, 62.5],
    [
      'last time',
      UNLOADED_BENCH,
      { ...BENCH_LAST_VALUES, suggestion: null },
      60,
    ],
    ['nothing, and stays blank', UNLOADED_BENCH, undefined, null],
  ])(
    'a row takes its weight from %s',
    (_source, prescribed, lastValues, expectedKg) => {
      const [values] = listRowValues(
        buildLiveSession([prescribed], lastValues)
      );

      expect(values).toEqual({
        weightKg: expectedKg,
        reps: 8,
        seconds: null,
        rpe: null,
      });
    }
  );

  test('an applied suggestion replaces the prescribed load', () => {
    const session = applySuggestion(
      buildLiveSession([BENCH], BENCH_LAST_VALUES),
      BENCH.id
    );

    expect(listWeights(session)).toEqual([62.5, 62.5, 62.5]);
  });

  test('a new weight applies to the later rows, and its RPE does not', () => {
    const values = { weightKg: 57.5, reps: 9, seconds: null, rpe: 8 };

    const session = editRow(
      buildLiveSession([BENCH]),
      getBenchRowId(1),
      values,
      'working'
    );

    expect(
      listRowValues(session).map(({ weightKg, rpe }) => [weightKg, rpe])
    ).toEqual([
      [55, null],
      [57.5, 8],
      [57.5, null],
    ]);
  });

  test('an added set repeats the row above', () => {
    const session = addRow(
      buildLiveSession([BENCH]),
      BENCH.id,
      createRow('added', 'working')
    );

    expect(listWeights(session)).toEqual([55, 55, 55, 55]);
  });
});

describe('order and rest', () => {
  test('a superset alternates its exercises', () => {
    const session = logRows(buildLiveSession(SUPERSET), getBenchRowId(0));

    expect(findNextRow(session)?.row.id).toBe(getPressRowId(0));
  });

  test.each([
    [[getBenchRowId(0)], undefined],
    [[getBenchRowId(0), getPressRowId(0)], 120],
  ])('a superset rests only after its round: %j', (rowIds, expectedSec) => {
    expect(
      logRows(buildLiveSession(SUPERSET), ...rowIds).timer?.durationSec
    ).toBe(expectedSec);
  });

  test('no rest precedes a drop set', () => {
    const session = addRow(
      buildLiveSession([BENCH]),
      BENCH.id,
      createRow('drop', 'drop')
    );

    expect(logRows(session, getBenchRowId(2)).timer).toBeNull();
  });

  test('the next set follows the exercise that was logged last', () => {
    const session = logRows(buildLiveSession([BENCH, PRESS]), getPressRowId(0));

    expect(findNextRow(session)?.row.id).toBe(getPressRowId(1));
  });

  test.each([
    [30_000, 30],
    [600_000, 45],
  ])(
    'a countdown that stops after %i ms logs %i seconds',
    (elapsedMs, expectedSeconds) => {
      const started = startCountdown(
        buildLiveSession([PLANK]),
        'plank-entry:0',
        START_MS
      );

      const [set] = listLoggedSets(
        completeCountdown(started, 'set', START_MS + elapsedMs)
      );

      expect(set?.seconds).toBe(expectedSeconds);
    }
  );
});

describe('exercise changes', () => {
  test('a swap leaves logged sets with their exercise', () => {
    const logged = logRows(buildLiveSession([BENCH]), getBenchRowId(0));

    const { entries } = swapEntry(
      logged,
      BENCH.id,
      createEntry('new', DIP, null)
    );

    expect(
      entries.map(({ exercise, rows }) => [exercise.id, rows.length])
    ).toEqual([
      ['bench-press', 1],
      ['dip', 2],
    ]);
  });

  test('a swap drops the prescribed load', () => {
    const session = swapEntry(
      buildLiveSession([BENCH]),
      BENCH.id,
      createEntry('new', DIP, null)
    );

    expect(listWeights(session)).toEqual([0, 0, 0]);
  });

  test('a superset moves as a whole', () => {
    const session = moveEntry(
      buildLiveSession([...SUPERSET, PLANK]),
      BENCH.id,
      1
    );

    expect(listExerciseIds(session)).toEqual([
      'plank',
      'bench-press',
      'overhead-press',
    ]);
  });

  test('moving an exercise queues its sets with their new position', () => {
    const logged = logRows(buildLiveSession([BENCH, PRESS]), getBenchRowId(0));

    const { changes } = collectSetChanges(
      logged,
      moveEntry(logged, BENCH.id, 1)
    );

    expect(
      changes.map(({ set }) => [set.exercisePosition, set.revision])
    ).toEqual([[1, 2]]);
  });
});

describe('merge', () => {
  const logged = logRows(buildLiveSession([BENCH]), getBenchRowId(0));
  const sets = listLoggedSets(logged);

  test('a response from before a deletion does not restore the set', () => {
    const { session } = collectSetChanges(
      logged,
      deleteRow(logged, getBenchRowId(0))
    );

    expect(
      listLoggedSets(mergeSession(session, buildRemoteSession({ sets }), []))
    ).toEqual([]);
  });

  test('a response from before a set was logged does not remove it', () => {
    expect(mergeSession(logged, buildRemoteSession(), [])).toBe(logged);
  });

  test('a set deleted on another phone is removed', () => {
    const remote = buildRemoteSession({ deletedSetIds: [getBenchRowId(0)] });

    expect(listLoggedSets(mergeSession(logged, remote, []))).toEqual([]);
  });

  test('two phones that log the same row keep both sets', () => {
    const remote = buildRemoteSession({
      sets: sets.map((set) => ({ ...set, id: 'other' })),
    });

    expect(listLoggedSets(mergeSession(logged, remote, []))).toHaveLength(2);
  });

  test('a swap made on another phone is repeated', () => {
    const remote = buildRemoteSession({
      prescription: [BENCH],
      exercises: [...SAMPLE_EXERCISES, DIP],
      sets: sets.map((set) => ({ ...set, exerciseId: 'dip' })),
    });

    expect(listExerciseIds(mergeSession(undefined, remote, []))).toEqual([
      'dip',
    ]);
  });

  test('a changed prescription leaves the open session unchanged', () => {
    const remote = buildRemoteSession({ prescription: [PRESS], sets });

    expect(mergeSession(logged, remote, [])).toBe(logged);
  });
});

test.each([
  [62.5, 'kg', [20, 1.25]],
  [140, 'kg', [20, 20, 20]],
  [20, 'kg', []],
  [15, 'kg', null],
  [61, 'kg', null],
  [225, 'lb', [45, 45]],
] as const)(
  '%d %s takes the plates %j on each side',
  (weight, unit, expected) => {
    expect(calculatePlates(weight, unit)).toEqual(expected);
  }
);

test.each([
  [BENCH, 70, false],
  [BENCH, 375, true],
  [UNLOADED_BENCH, 140, false],
  [UNLOADED_BENCH, 375, true],
])('implausible weight, case %#', (prescribed, weightKg, expected) => {
  const entry = buildLiveSession([prescribed]).entries[0] as SessionEntry;

  expect(isImplausibleWeight(entry, weightKg)).toBe(expected);
});

test.each([
  ['add_weight', 2.5, 8, 'kg', '+2.5 kg, drop to 8'],
  ['add_weight', 1.25, 12, 'kg', '+1.25 kg, drop to 12'],
  ['add_weight', 2.268, 8, 'lb', '+5 lb, drop to 8'],
  ['add_weight', 1.134, 8, 'lb', '+2.5 lb, drop to 8'],
  ['reduce_assistance', 2.5, 8, 'kg', '2.5 kg less assistance, drop to 8'],
  ['add_rep', 0, 11, 'kg', 'Same weight, +1 rep'],
] as const)(
  'the suggestion %s by %d kg is worded for the user',
  (action, stepKg, targetReps, unit, expected) => {
    expect(
      formatSuggestion(
        { action, stepKg, targetReps, weightsKg: [], reasonCode: null },
        unit
      )
    ).toBe(expected);
  }
);
