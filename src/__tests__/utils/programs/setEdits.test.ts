import type { PrescribedSet } from '../../../types/programs';
import type { BuilderWeek } from '../../../utils/programs/builderDocument';
import { addExercises } from '../../../utils/programs/exerciseEdits';
import {
  addWarmUpSet,
  appendSet,
  applySetEdit,
} from '../../../utils/programs/setEdits';
import {
  convertToSetEdit,
  createSetFormValues,
} from '../../../utils/programs/setForm';
import { setWeekCount } from '../../../utils/programs/weekEdits';
import { convertFromKg } from '../../../utils/weight';
import {
  BENCH,
  createWeeks,
  CURL,
  editSets,
  FIRST_SET,
  getFirstSet,
  listExerciseIds,
  listSetValues,
  SECOND_WEEK,
  SQUAT,
} from './fixtures';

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
