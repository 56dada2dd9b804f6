import type {
  PrescribedExercise,
  Program,
  ProgramDay,
} from '../../types/programs';

export const MAX_WEEK_COUNT = 16;
export const MAX_DAYS_PER_WEEK = 7;
export const MAX_EXERCISES_PER_DAY = 30;
export const MAX_SETS_PER_EXERCISE = 20;
export const MAX_TITLE_LENGTH = 100;
export const DEFAULT_INTENSITY_CAP = 0.85;

/** A day keeps its `id` in every week, and so does each of its exercises. */
export type BuilderDay = Omit<ProgramDay, 'week'>;
export type BuilderWeek = BuilderDay[];

export interface BuilderDocument {
  title: string;
  pctCap: number;
  weeks: BuilderWeek[];
}

export interface WeekAddress {
  weekIndex: number;
  /** Whether the edit also applies to later weeks whose edited part is equal. */
  isRepeated: boolean;
}

export interface DayAddress extends WeekAddress {
  dayId: string;
}

export interface ExerciseAddress extends DayAddress {
  rowId: string;
}

export function groupDaysByWeek(
  days: ProgramDay[],
  weekCount: number
): BuilderWeek[] {
  const weeks = Array.from({ length: weekCount }, (): BuilderWeek => []);
  for (const { week, ...day } of days) {
    weeks[week - 1]?.push(day);
  }
  return weeks;
}

export function createDocument(program: Program): BuilderDocument {
  const { title, pctCap, days, weeks } = program;
  return { title, pctCap, weeks: groupDaysByWeek(days, weeks) };
}

export function flattenWeeks(weeks: BuilderWeek[]): ProgramDay[] {
  return weeks.flatMap((days, weekIndex) =>
    days.map((day) => ({ ...day, week: weekIndex + 1 }))
  );
}

export function findDay(
  weeks: BuilderWeek[],
  address: DayAddress
): BuilderDay | undefined {
  return weeks[address.weekIndex]?.find((day) => day.id === address.dayId);
}

export function findExercise(
  weeks: BuilderWeek[],
  address: ExerciseAddress
): PrescribedExercise | undefined {
  return findDay(weeks, address)?.exercises.find(
    (exercise) => exercise.id === address.rowId
  );
}
