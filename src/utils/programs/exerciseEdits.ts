import type { PrescribedExercise } from '../../types/programs';
import { mapShared, moveBy } from '../immutableArrays';
import {
  type BuilderWeek,
  type DayAddress,
  type ExerciseAddress,
  findExercise,
  MAX_EXERCISES_PER_DAY,
} from './builderDocument';
import {
  createDefaultSet,
  DEFAULT_SET_COUNT,
  type ExerciseTraits,
} from './defaultSets';
import { editDay, mapExercises } from './repeatedEdits';

type Exercises = PrescribedExercise[];

function editExerciseList(
  weeks: BuilderWeek[],
  address: DayAddress,
  transform: (exercises: Exercises) => Exercises
) {
  return editDay(weeks, address, (day) => ({
    ...day,
    exercises: transform(day.exercises),
  }));
}

/** Links the neighbors that were in one superset in `previous`, and no others. */
function relinkSupersets(previous: Exercises, exercises: Exercises) {
  return mapShared(exercises, (exercise, index) => {
    const partner = exercises[index + 1];
    const wasPartnerLinked =
      partner && getSupersetIds(previous, exercise.id).includes(partner.id);
    return exercise.isSupersetWithNext === Boolean(wasPartnerLinked)
      ? exercise
      : { ...exercise, isSupersetWithNext: Boolean(wasPartnerLinked) };
  });
}

function getSupersetIds(exercises: Exercises, rowId: string): string[] {
  let groupIds: string[] = [];
  for (const exercise of exercises) {
    groupIds.push(exercise.id);
    if (!exercise.isSupersetWithNext) {
      if (groupIds.includes(rowId)) break;
      groupIds = [];
    }
  }
  return groupIds;
}

export function addExercises(
  weeks: BuilderWeek[],
  address: DayAddress,
  additions: ExerciseTraits[],
  createId: () => string
) {
  const rows = additions.map((exercise) => ({
    id: createId(),
    exerciseId: exercise.id,
    isSupersetWithNext: false,
    sets: Array.from({ length: DEFAULT_SET_COUNT }, () =>
      createDefaultSet(exercise)
    ),
  }));
  return editExerciseList(weeks, address, (exercises) =>
    [...exercises, ...rows].slice(0, MAX_EXERCISES_PER_DAY)
  );
}

export function deleteExercise(weeks: BuilderWeek[], address: ExerciseAddress) {
  return editExerciseList(weeks, address, (exercises) =>
    relinkSupersets(
      exercises,
      exercises.filter((exercise) => exercise.id !== address.rowId)
    )
  );
}

export function moveExercise(
  weeks: BuilderWeek[],
  address: ExerciseAddress,
  offset: number
) {
  return editExerciseList(weeks, address, (exercises) => {
    const index = exercises.findIndex(({ id }) => id === address.rowId);
    return relinkSupersets(exercises, moveBy(exercises, index, offset));
  });
}

export function setSupersetLink(
  weeks: BuilderWeek[],
  address: ExerciseAddress,
  isSupersetWithNext: boolean
) {
  return editDay(weeks, address, (day) =>
    mapExercises(day, (exercise) =>
      exercise.id === address.rowId
        ? { ...exercise, isSupersetWithNext }
        : exercise
    )
  );
}

export interface ExerciseReplacement {
  previous: ExerciseTraits;
  next: ExerciseTraits;
  scope: 'day' | 'program';
}

/** Keeps the sets but not their loads in kg, which belong to the previous lift. */
export function replaceExercise(
  weeks: BuilderWeek[],
  address: ExerciseAddress,
  { previous, next, scope }: ExerciseReplacement
) {
  const replaceRow = (row: PrescribedExercise): PrescribedExercise => ({
    ...row,
    exerciseId: next.id,
    sets: row.sets.map((set) =>
      previous.loadType === next.loadType
        ? { ...set, loadKg: null }
        : { ...createDefaultSet(next), kind: set.kind }
    ),
  });
  const sourceRow = findExercise(weeks, address);
  return mapShared(weeks, (days, weekIndex) =>
    mapShared(days, (day) =>
      mapExercises(day, (row) => {
        const isAddressed =
          weekIndex === address.weekIndex &&
          day.id === address.dayId &&
          row === sourceRow;
        const isInScope =
          scope === 'program' ? row.exerciseId === previous.id : isAddressed;
        return isInScope ? replaceRow(row) : row;
      })
    )
  );
}
