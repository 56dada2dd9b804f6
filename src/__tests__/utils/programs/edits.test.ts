import type { PrescribedSet } from '../../../types/programs';
import type { BuilderWeek } from '../../../utils/programs/builderDocument';
import {
  createDayTitle,
  duplicateDay,
  moveDay,
  removeDay,
} from '../../../utils/programs/dayEdits';
import {
  addExercises,
  deleteExercise,
  moveExercise,
  replaceExercise,
  setSupersetLink,
} from '../../../utils/programs/exerciseEdits';
import {
  countSetsByMuscle,
  estimateDayMinutes,
} from '../../../utils/programs/programStats';
import {
  addWarmUpSet,
  appendSet,
  applySetEdit,
  deleteSet,
  type SetEdit,
} from '../../../utils/programs/setEdits';
import {
  convertToSetEdit,
  createSetFormValues,
} from '../../../utils/programs/setForm';
import {
  copyWeekToLaterWeeks,
  duplicateWeek,
  removeWeek,
  setWeekCount,
} from '../../../utils/programs/weekEdits';
import { convertFromKg } from '../../../utils/weight';
import {
  BENCH,
  createWeeks,
  CURL,
  FIRST_SET,
  getFirstSet,
  listExerciseIds,
  listSetValues,
  PLANK,
  SQUAT,
} from './fixtures';

const SECOND_WEEK = { ...FIRST_SET, weekIndex: 1, isRepeated: false };

function editSets(
  weeks: BuilderWeek[],
  changes: Partial<PrescribedSet>,
  {
    address = FIRST_SET,
    ...options
  }: Partial<SetEdit> & { address?: typeof FIRST_SET } = {}
) {
  const set =
    weeks[address.weekIndex]?.[0]?.exercises[0]?.sets[address.setIndex];
  if (!set) throw new Error(`no set at ${JSON.stringify(address)}`);
  return applySetEdit(weeks, address, {
    set: { ...set, ...changes },
    scope: 'exercise',
    weeklyIncrement: 0,
    ...options,
  });
}

function listFirstSetValues(weeks: BuilderWeek[], field: keyof PrescribedSet) {
  return listSetValues(weeks, field).map((values) => values?.[0]);
}

describe('later weeks', () => {
  test('repeat an edit to week 1', () => {
    const weeks = editSets(createWeeks(), { restSec: 90 });

    expect(listFirstSetValues(weeks, 'restSec')).toEqual([90, 90, 90]);
  });

  test('keep sets that were edited there', () => {
    const progressed = editSets(
      createWeeks(),
      { pct1RM: 0.8 },
      { address: SECOND_WEEK }
    );

    const weeks = editSets(progressed, { pct1RM: 0.6 });

    expect(listFirstSetValues(weeks, 'pct1RM')).toEqual([0.6, 0.8, 0.6]);
  });

  test('still gain an exercise after their sets were edited', () => {
    const progressed = editSets(
      createWeeks(),
      { pct1RM: 0.8 },
      { address: SECOND_WEEK }
    );

    const weeks = addExercises(progressed, FIRST_SET, [CURL], () => 'new');

    expect(listExerciseIds(weeks)).toEqual(Array(3).fill(['squat', 'curl']));
  });

  test('are left alone when repetition is off', () => {
    const weeks = appendSet(createWeeks(), { ...FIRST_SET, isRepeated: false });

    expect(listSetValues(weeks, 'kind').map((kinds) => kinds?.length)).toEqual([
      4, 3, 3,
    ]);
  });
});

describe('a set edit', () => {
  test('keeps the identity of other days, exercises and weeks', () => {
    const before = createWeeks([SQUAT, BENCH]);

    const after = editSets(before, { restSec: 90 }, { address: SECOND_WEEK });

    expect(after[1]?.[0]).not.toBe(before[1]?.[0]);
    expect(after[1]?.[0]?.exercises[1]).toBe(before[1]?.[0]?.exercises[1]);
    expect(after[1]?.[1]).toBe(before[1]?.[1]);
    expect(after[2]).toBe(before[2]);
  });

  test('for one set changes no other', () => {
    const weeks = editSets(createWeeks(), { pct1RM: 0.8 }, { scope: 'set' });

    expect(listSetValues(weeks, 'pct1RM')[0]).toEqual([0.8, 0.7, 0.7]);
  });

  test('for all sets skips warm-ups', () => {
    const address = { ...FIRST_SET, setIndex: 1 };

    const weeks = editSets(
      addWarmUpSet(createWeeks(), FIRST_SET),
      { pct1RM: 0.8 },
      { address }
    );

    expect(listSetValues(weeks, 'pct1RM')[0]).toEqual([0.45, 0.8, 0.8, 0.8]);
  });

  test('that changes the kind applies to one set', () => {
    const weeks = editSets(createWeeks(), { kind: 'warm_up', pct1RM: 0.5 });

    expect(listSetValues(weeks, 'pct1RM')[0]).toEqual([0.5, 0.7, 0.7]);
  });

  test('for all weeks keeps the fields that it did not change', () => {
    const progressed = editSets(
      createWeeks(),
      { pct1RM: 0.8 },
      { address: SECOND_WEEK }
    );

    const weeks = editSets(progressed, { restSec: 45 }, { scope: 'program' });

    expect(listFirstSetValues(weeks, 'restSec')).toEqual([45, 45, 45]);
    expect(listFirstSetValues(weeks, 'pct1RM')).toEqual([0.7, 0.8, 0.7]);
  });

  test('with only a weekly increment keeps the reps of each week', () => {
    const varied = editSets(
      createWeeks(),
      { repRange: [4, 6] },
      { address: SECOND_WEEK }
    );

    const weeks = editSets(
      varied,
      {},
      { scope: 'program', weeklyIncrement: 0.02 }
    );

    expect(listFirstSetValues(weeks, 'pct1RM')).toEqual([0.7, 0.72, 0.74]);
    expect(listFirstSetValues(weeks, 'repRange')).toEqual([
      [8, 10],
      [4, 6],
      [8, 10],
    ]);
  });

  test('with a weekly increment keeps the steps of a pyramid', () => {
    const address = { ...FIRST_SET, setIndex: 2 };
    const pyramid = editSets(
      createWeeks(),
      { pct1RM: 0.8 },
      { scope: 'set', address }
    );

    const weeks = editSets(
      pyramid,
      {},
      { scope: 'program', weeklyIncrement: 0.02 }
    );

    expect(listSetValues(weeks, 'pct1RM')[2]).toEqual([0.74, 0.74, 0.84]);
  });

  test('adds whole pounds each week for 16 weeks', () => {
    const before = setWeekCount(createWeeks(), 16);
    const values = createSetFormValues(getFirstSet(before), {
      loadKg: null,
      unit: 'lb',
      scope: 'program',
    });
    const edit = convertToSetEdit(
      { ...values, loadMode: 'fixed', load: 135, weeklyLoadIncrement: 5 },
      'lb'
    );

    const loadsKg = listFirstSetValues(
      applySetEdit(before, FIRST_SET, edit),
      'loadKg'
    );

    expect(convertFromKg(Number(loadsKg[15]), 'lb')).toBe(210);
  });

  test('for all weeks reaches one of two rows of the same exercise', () => {
    const weeks = editSets(
      createWeeks([SQUAT, SQUAT]),
      { pct1RM: 0.8 },
      { scope: 'program' }
    );

    expect(weeks[2]?.[0]?.exercises.map((row) => row.sets[0]?.pct1RM)).toEqual([
      0.8, 0.7,
    ]);
  });
});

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
