import {
  createEntry,
  moveEntry,
  removeEntry,
  swapEntry,
} from '../../../utils/session/entryEdits';
import {
  BENCH,
  buildLiveSession,
  DIP,
  getBenchRowId,
  listExerciseIds,
  listLoggedSets,
  listWeights,
  logRows,
  PLANK,
  SUPERSET,
} from './fixtures';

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

test('removing an exercise keeps a set that was logged meanwhile', () => {
  const logged = logRows(buildLiveSession([BENCH]), getBenchRowId(0));

  const session = removeEntry(logged, BENCH.id);

  expect(listLoggedSets(session)).toHaveLength(1);
});
