import { insertAt, moveBy } from '../immutableArrays';
import {
  type BuilderDay,
  type BuilderWeek,
  type DayAddress,
  MAX_DAYS_PER_WEEK,
  MAX_TITLE_LENGTH,
  type WeekAddress,
} from './builderDocument';
import { editDay, editWeek } from './repeatedEdits';

type DayIdentity = Pick<BuilderDay, 'id' | 'title'>;

const TITLE_SUFFIXES = [...'ABCDEFGH'];

/** Returns `title` with the first unused letter: "Lower A" gives "Lower B". */
export function createDayTitle(days: BuilderWeek, title: string): string {
  const stem = title.replace(/ [A-H]$/, '').slice(0, MAX_TITLE_LENGTH - 2);
  const usedTitles = new Set(
    days.map((day) => (day.title === stem ? `${stem} A` : day.title))
  );
  const candidates = TITLE_SUFFIXES.map((suffix) => `${stem} ${suffix}`);
  return candidates.find((candidate) => !usedTitles.has(candidate)) ?? stem;
}

function findDayIndex(days: BuilderWeek, dayId: string) {
  return days.findIndex((day) => day.id === dayId);
}

export function addDay(
  weeks: BuilderWeek[],
  address: WeekAddress,
  newDay: DayIdentity
) {
  return editWeek(weeks, address, (days) =>
    days.length < MAX_DAYS_PER_WEEK
      ? [...days, { ...newDay, exercises: [] }]
      : days
  );
}

export function duplicateDay(
  weeks: BuilderWeek[],
  address: DayAddress,
  newDay: DayIdentity
) {
  return editWeek(weeks, address, (days) => {
    const dayIndex = findDayIndex(days, address.dayId);
    const day = days[dayIndex];
    return day && days.length < MAX_DAYS_PER_WEEK
      ? insertAt(days, dayIndex + 1, { ...day, ...newDay })
      : days;
  });
}

export function moveDay(
  weeks: BuilderWeek[],
  address: DayAddress,
  offset: number
) {
  return editWeek(weeks, address, (days) =>
    moveBy(days, findDayIndex(days, address.dayId), offset)
  );
}

export function removeDay(weeks: BuilderWeek[], address: DayAddress) {
  return editWeek(weeks, address, (days) =>
    days.filter((day) => day.id !== address.dayId)
  );
}

export function renameDay(
  weeks: BuilderWeek[],
  address: DayAddress,
  title: string
) {
  return editDay(weeks, address, (day) => ({ ...day, title }));
}
