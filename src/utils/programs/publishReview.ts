import { addDays } from 'date-fns/addDays';
import { getISODay } from 'date-fns/getISODay';

import type { PrescribedExercise } from '../../types/programs';
import { ISO_WEEKDAYS, parseDate } from '../dates';
import type { BuilderWeek } from './builderDocument';
import { getExerciseName } from './prescriptionText';
import {
  getExerciseLoadWarning,
  hasBlankLoad,
  type PrescriptionLookup,
} from './setLoads';

const DEFAULT_WEEKDAYS_BY_DAY_COUNT = [
  [],
  [1],
  [1, 4],
  [1, 3, 5],
  [1, 2, 4, 5],
  [1, 2, 3, 5, 6],
  [1, 2, 3, 4, 5, 6],
  [1, 2, 3, 4, 5, 6, 7],
];

/** Returns the most days with an exercise that any week has. */
export function countTrainingDays(weeks: BuilderWeek[]): number {
  const dayCounts = weeks.map(
    (days) => days.filter((day) => day.exercises.length > 0).length
  );
  return Math.max(0, ...dayCounts);
}

export function suggestWeekdays(dayCount: number, currentWeekdays: number[]) {
  return currentWeekdays.length === dayCount
    ? currentWeekdays
    : (DEFAULT_WEEKDAYS_BY_DAY_COUNT[dayCount] ?? []);
}

export function findFirstDueDate(startDate: string, weekdays: number[]) {
  return ISO_WEEKDAYS.map((_, offset) =>
    addDays(parseDate(startDate), offset)
  ).find((date) => weekdays.includes(getISODay(date)));
}

export function reviewProgram(
  weeks: BuilderWeek[],
  lookup: PrescriptionLookup
) {
  const days = weeks.flat();
  const rows = days.flatMap((day) => day.exercises);
  const listNames = (predicate: (row: PrescribedExercise) => boolean) => [
    ...new Set(
      rows
        .filter(predicate)
        .map((row) => getExerciseName(row.exerciseId, lookup))
    ),
  ];
  return {
    blankLoadNames: listNames((row) => hasBlankLoad(row, lookup)),
    belowEmptyBarNames: listNames(
      (row) => getExerciseLoadWarning(row, lookup) === 'below_empty_bar'
    ),
    hasEmptyDay: days.some((day) => day.exercises.length === 0),
  };
}
