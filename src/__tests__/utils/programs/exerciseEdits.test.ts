import type { BuilderWeek } from '../../../utils/programs/builderDocument';
import {
  deleteExercise,
  moveExercise,
  replaceExercise,
  setSupersetLink,
} from '../../../utils/programs/exerciseEdits';
import { deleteSet } from '../../../utils/programs/setEdits';
import {
  BENCH,
  createWeeks,
  CURL,
  editSets,
  FIRST_SET,
  getFirstSet,
  listExerciseIds,
  listSetValues,
  PLANK,
  SQUAT,
} from './fixtures';

const listLinks = (weeks: BuilderWeek[]) =>
  weeks[0]?.[0]?.exercises.map((row) => row.isSupersetWithNext);
const createSuperset = () =>
  setSupersetLink(createWeeks([SQUAT, BENCH, CURL]), FIRST_SET, true);

test('deleting the last set deletes its exercise', () => {
  const weeks = [0, 1, 2].reduce(
    (current) => deleteSet(current, FIRST_SET),
    createWeeks([SQUAT, CURL])
  );

  expect(listExerciseIds(weeks)[0]).toEqual(['curl']);
});

test('deleting half of a superset does not link the next exercise', () => {
  const weeks = deleteExercise(createSuperset(), {
    ...FIRST_SET,
    rowId: 'row-2',
  });

  expect(listLinks(weeks)).toEqual([false, false]);
});

test('swapping the halves of a superset keeps it', () => {
  expect(listLinks(moveExercise(createSuperset(), FIRST_SET, 1))).toEqual([
    true,
    false,
    false,
  ]);
});

test.each([
  ['program', ['bench', 'bench', 'bench']],
  ['day', ['bench', 'squat', 'squat']],
] as const)('a replacement covers the %s', (scope, expectedIds) => {
  const weeks = replaceExercise(createWeeks(), FIRST_SET, {
    previous: SQUAT,
    next: BENCH,
    scope,
  });

  expect(listExerciseIds(weeks).flat()).toEqual(expectedIds);
});

test('a replacement drops the previous lift’s fixed load', () => {
  const loaded = editSets(createWeeks(), { pct1RM: null, loadKg: 140 });

  const weeks = replaceExercise(loaded, FIRST_SET, {
    previous: SQUAT,
    next: CURL,
    scope: 'program',
  });

  expect(getFirstSet(weeks)).toMatchObject({
    loadKg: null,
    repRange: [8, 10],
  });
});

test('a timed replacement gets timed sets', () => {
  const weeks = replaceExercise(createWeeks(), FIRST_SET, {
    previous: SQUAT,
    next: PLANK,
    scope: 'program',
  });

  expect(listSetValues(weeks, 'seconds')[0]).toEqual([45, 45, 45]);
});
