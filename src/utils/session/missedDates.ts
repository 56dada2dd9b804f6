import type { Schemas } from '../../services/api/types';

/** Returns this week's planned dates without training, when `currentDate` is free to make one up. */
export function listMissedDates(
  weekDays: Schemas['WeekDayResponse'][],
  currentDate: string
): string[] {
  const currentDay = weekDays.find(
    ({ localDate }) => localDate === currentDate
  );
  if (!currentDay || currentDay.isPlanned || currentDay.isTrained) return [];
  return weekDays
    .filter(
      (day) => day.localDate < currentDate && day.isPlanned && !day.isTrained
    )
    .map(({ localDate }) => localDate);
}
