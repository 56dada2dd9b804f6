import { insertAt, moveBy, removeAt } from '../immutableArrays';
import { type BuilderWeek, MAX_WEEK_COUNT } from './builderDocument';

/** Added weeks repeat the last one. */
export function setWeekCount(weeks: BuilderWeek[], weekCount: number) {
  const lastWeek = weeks.at(-1) ?? [];
  const length = Math.min(Math.max(weekCount, 1), MAX_WEEK_COUNT);
  return length === weeks.length
    ? weeks
    : Array.from({ length }, (_, index) => weeks[index] ?? lastWeek);
}

export function duplicateWeek(weeks: BuilderWeek[], weekIndex: number) {
  const days = weeks[weekIndex];
  return days && weeks.length < MAX_WEEK_COUNT
    ? insertAt(weeks, weekIndex + 1, days)
    : weeks;
}

export function copyWeekToLaterWeeks(weeks: BuilderWeek[], weekIndex: number) {
  const sourceDays = weeks[weekIndex] ?? [];
  return weeks.map((days, index) => (index > weekIndex ? sourceDays : days));
}

export function moveWeek(
  weeks: BuilderWeek[],
  weekIndex: number,
  offset: number
) {
  return moveBy(weeks, weekIndex, offset);
}

export function removeWeek(weeks: BuilderWeek[], weekIndex: number) {
  return weeks.length > 1 ? removeAt(weeks, weekIndex) : weeks;
}
