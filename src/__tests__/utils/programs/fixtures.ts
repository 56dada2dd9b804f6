import type { PrescribedSet } from '../../../types/programs';
import type { BuilderWeek } from '../../../utils/programs/builderDocument';
import type { ExerciseTraits } from '../../../utils/programs/defaultSets';
import { addExercises } from '../../../utils/programs/exerciseEdits';
import { applySetEdit, type SetEdit } from '../../../utils/programs/setEdits';
import { setWeekCount } from '../../../utils/programs/weekEdits';

export const SQUAT: ExerciseTraits = {
  id: 'squat',
  loadType: 'weight',
  isIsolation: false,
};
export const BENCH: ExerciseTraits = { ...SQUAT, id: 'bench' };
export const CURL: ExerciseTraits = {
  id: 'curl',
  loadType: 'weight',
  isIsolation: true,
};
export const PLANK: ExerciseTraits = {
  id: 'plank',
  loadType: 'timed',
  isIsolation: false,
};

/** The first set of day "a" in week 1, with edits repeated in later weeks. */
export const FIRST_SET = {
  weekIndex: 0,
  isRepeated: true,
  dayId: 'a',
  rowId: 'row-1',
  setIndex: 0,
};

/** Three equal weeks. Day "a" holds `exercises` as row-1, row-2...; day "b" is empty. */
export function createWeeks(exercises = [SQUAT]): BuilderWeek[] {
  let rowCount = 0;
  const days = [
    { id: 'a', title: 'Lower A', exercises: [] },
    { id: 'b', title: 'Upper A', exercises: [] },
  ];
  return addExercises(
    setWeekCount([days], 3),
    FIRST_SET,
    exercises,
    () => `row-${++rowCount}`
  );
}

export function getFirstSet(weeks: BuilderWeek[]): PrescribedSet {
  const set = weeks[0]?.[0]?.exercises[0]?.sets[0];
  if (!set) throw new Error('weeks has no set in its first day');
  return set;
}

/** Returns, for each week, `field` of each set of the first exercise. */
export function listSetValues(
  weeks: BuilderWeek[],
  field: keyof PrescribedSet
) {
  return weeks.map((days) =>
    days[0]?.exercises[0]?.sets.map((set) => set[field])
  );
}

export function listExerciseIds(weeks: BuilderWeek[]) {
  return weeks.map((days) => days[0]?.exercises.map((row) => row.exerciseId));
}

export const SECOND_WEEK = { ...FIRST_SET, weekIndex: 1, isRepeated: false };

export function editSets(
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

export function listDayIds(weeks: BuilderWeek[]) {
  return weeks.map((days) => days.map((day) => day.id).join(''));
}
