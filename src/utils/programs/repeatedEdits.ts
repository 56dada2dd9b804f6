import { replaceEqualDeep } from '@tanstack/react-query';

import type { PrescribedExercise } from '../../types/programs';
import { mapShared } from '../immutableArrays';
import {
  type BuilderDay,
  type BuilderWeek,
  type DayAddress,
  type ExerciseAddress,
  findDay,
  findExercise,
  type WeekAddress,
} from './builderDocument';

export function isDeepEqual(left: unknown, right: unknown): boolean {
  return replaceEqualDeep(left, right) === left;
}

function haveSameIds(left: { id: string }[], right: { id: string }[]) {
  return (
    left.length === right.length &&
    left.every((item, index) => item.id === right[index]?.id)
  );
}

function mapAddressedWeeks(
  weeks: BuilderWeek[],
  { weekIndex, isRepeated }: WeekAddress,
  transform: (days: BuilderWeek) => BuilderWeek
) {
  return mapShared(weeks, (days, index) =>
    index === weekIndex || (isRepeated && index > weekIndex)
      ? transform(days)
      : days
  );
}

/** Repeats in the later weeks that have the same days. */
export function editWeek(
  weeks: BuilderWeek[],
  address: WeekAddress,
  transform: (days: BuilderWeek) => BuilderWeek
): BuilderWeek[] {
  const sourceDays = weeks[address.weekIndex] ?? [];
  return mapAddressedWeeks(weeks, address, (days) =>
    haveSameIds(days, sourceDays) ? transform(days) : days
  );
}

/** Repeats in the later weeks where the day has the same exercise rows. */
export function editDay(
  weeks: BuilderWeek[],
  address: DayAddress,
  transform: (day: BuilderDay) => BuilderDay
): BuilderWeek[] {
  const sourceExercises = findDay(weeks, address)?.exercises ?? [];
  return mapAddressedWeeks(weeks, address, (days) =>
    mapShared(days, (day) =>
      day.id === address.dayId && haveSameIds(day.exercises, sourceExercises)
        ? transform(day)
        : day
    )
  );
}

export function mapExercises(
  day: BuilderDay,
  transform: (exercise: PrescribedExercise) => PrescribedExercise
): BuilderDay {
  const exercises = mapShared(day.exercises, transform);
  return exercises === day.exercises ? day : { ...day, exercises };
}

/** Repeats in the later weeks where the exercise row has the same sets. */
export function editExercise(
  weeks: BuilderWeek[],
  address: ExerciseAddress,
  transform: (exercise: PrescribedExercise) => PrescribedExercise
): BuilderWeek[] {
  const sourceExercise = findExercise(weeks, address);
  return mapAddressedWeeks(weeks, address, (days) =>
    mapShared(days, (day) =>
      day.id === address.dayId
        ? mapExercises(day, (exercise) =>
            isDeepEqual(exercise, sourceExercise)
              ? transform(exercise)
              : exercise
          )
        : day
    )
  );
}

export function isRepeatOfFirstWeek(weeks: BuilderWeek[], weekIndex: number) {
  return weekIndex > 0 && isDeepEqual(weeks[0], weeks[weekIndex]);
}
