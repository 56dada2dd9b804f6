import { addDays } from 'date-fns/addDays';
import { addWeeks } from 'date-fns/addWeeks';
import { getISODay } from 'date-fns/getISODay';

import type { PrescribedExercise, ProgramSummary } from '../../types/programs';
import {
  formatIsoDate,
  getTodayIsoDate,
  ISO_WEEKDAYS,
  parseDate,
} from '../dates';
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

type Schedule = Pick<ProgramSummary, 'startDate' | 'weekdays'>;
type ActiveProgram = Schedule & Pick<ProgramSummary, 'currentWeek' | 'weeks'>;

/**
 * A revision keeps its schedule. A new program takes the weekdays of `activeProgram`, and
 * starts after it when that is in its last week.
 */
export function suggestSchedule(
  draft: Schedule,
  dayCount: number,
  activeProgram: ActiveProgram | undefined
) {
  const nextBlockDate =
    activeProgram?.startDate &&
    activeProgram.currentWeek === activeProgram.weeks
      ? formatIsoDate(
          addWeeks(parseDate(activeProgram.startDate), activeProgram.weeks)
        )
      : undefined;
  const knownWeekdays = [draft.weekdays, activeProgram?.weekdays].find(
    (weekdays) => weekdays?.length === dayCount
  );
  return {
    startDate: draft.startDate ?? nextBlockDate ?? getTodayIsoDate(),
    weekdays: knownWeekdays ?? DEFAULT_WEEKDAYS_BY_DAY_COUNT[dayCount] ?? [],
  };
}

export function findFirstDueDate(startDate: string, weekdays: number[]) {
  return ISO_WEEKDAYS.map((_, offset) =>
    addDays(parseDate(startDate), offset)
  ).find((date) => weekdays.includes(getISODay(date)));
}

/** Returns the programs that publishing `draft` ends, now or on `startDate`. */
export function listReplacedPrograms(
  programs: Pick<
    ProgramSummary,
    'id' | 'title' | 'status' | 'currentWeek' | 'weeks'
  >[],
  draft: Pick<ProgramSummary, 'id' | 'revisionOfId'>,
  startDate: string
) {
  const published = programs.filter(
    ({ id, status }) => status === 'published' && id !== draft.id
  );
  // The list is in order of start, and a revision leaves a later program alone.
  const revisedIndex = published.findIndex(
    ({ id }) => id === draft.revisionOfId
  );
  const replaced =
    revisedIndex < 0 ? published : published.slice(0, revisedIndex);
  return replaced.map(({ title, currentWeek, weeks }) => ({
    title,
    isActiveUntilStart:
      startDate > getTodayIsoDate() && !!currentWeek && currentWeek <= weeks,
  }));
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
