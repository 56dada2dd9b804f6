import type { BuilderWeek } from '../../../utils/programs/builderDocument';
import {
  createDayTitle,
  duplicateDay,
  moveDay,
  removeDay,
} from '../../../utils/programs/dayEdits';
import {
  deleteExercise,
  moveExercise,
  replaceExercise,
  setSupersetLink,
} from '../../../utils/programs/exerciseEdits';
import {
  countSetsByMuscle,
  estimateDayMinutes,
} from '../../../utils/programs/programStats';
import { addWarmUpSet, deleteSet } from '../../../utils/programs/setEdits';
import {
  copyWeekToLaterWeeks,
  duplicateWeek,
  removeWeek,
  setWeekCount,
} from '../../../utils/programs/weekEdits';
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
  SECOND_WEEK,
  SQUAT,
} from './fixtures';

describe('exercises', () => {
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
});

describe('days and weeks', () => {
  const listDayIds = (weeks: BuilderWeek[]) =>
    weeks.map((days) => days.map((day) => day.id).join(''));

  test('a duplicate day follows its source in every week', () => {
    const weeks = duplicateDay(createWeeks(), FIRST_SET, {
      id: 'c',
      title: 'Lower B',
    });

    expect(listDayIds(weeks)).toEqual(['acb', 'acb', 'acb']);
  });

  test('moving a day skips a week that has other days', () => {
    const weeks = moveDay(
      removeDay(createWeeks(), { ...SECOND_WEEK, dayId: 'b' }),
      FIRST_SET,
      1
    );

    expect(listDayIds(weeks)).toEqual(['ba', 'a', 'ba']);
  });

  test.each([
    ['Lower A', 'Lower B'],
    ['Push', 'Push A'],
  ])('the title after %s is %s', (title, expectedTitle) => {
    expect(createDayTitle(createWeeks()[0] ?? [], title)).toBe(expectedTitle);
  });

  test('copying a week leaves earlier weeks alone', () => {
    const weeks = copyWeekToLaterWeeks(
      removeDay(createWeeks(), SECOND_WEEK),
      1
    );

    expect(listDayIds(weeks)).toEqual(['ab', 'b', 'b']);
  });

  test('a program keeps between 1 and 16 weeks', () => {
    expect(duplicateWeek(setWeekCount(createWeeks(), 16), 0)).toHaveLength(16);
    expect(removeWeek(setWeekCount(createWeeks(), 1), 0)).toHaveLength(1);
  });
});

describe('figures, with the values of the server’s tests', () => {
  const getExercises = (weeks: BuilderWeek[]) => weeks[0]?.[0]?.exercises ?? [];

  test('a day adds warm-up, setup, work and rest', () => {
    const weeks = deleteSet(createWeeks([PLANK, SQUAT, BENCH]), FIRST_SET);

    expect(estimateDayMinutes(getExercises(weeks))).toBe(30);
  });

  test('a superset rests once a round', () => {
    const weeks = setSupersetLink(createWeeks([SQUAT, BENCH]), FIRST_SET, true);

    expect(estimateDayMinutes(getExercises(weeks))).toBe(15);
  });

  test('a secondary muscle counts half, and warm-ups and conditioning do not count', () => {
    const [days = []] = addWarmUpSet(
      createWeeks([SQUAT, BENCH, CURL]),
      FIRST_SET
    );

    const setCounts = countSetsByMuscle(
      days,
      new Map([
        [
          'squat',
          {
            primaryMuscle: 'quads',
            secondaryMuscles: ['glutes'],
            movementPattern: 'squat',
          },
        ],
        [
          'bench',
          {
            primaryMuscle: 'glutes',
            secondaryMuscles: [],
            movementPattern: null,
          },
        ],
        [
          'curl',
          {
            primaryMuscle: 'quads',
            secondaryMuscles: [],
            movementPattern: 'conditioning',
          },
        ],
      ])
    );

    expect(setCounts).toEqual([
      { muscle: 'glutes', setCount: 4.5 },
      { muscle: 'quads', setCount: 3 },
    ]);
  });
});
