import { MAX_WEIGHT_KG } from '../../schemas/limits';
import type { PrescribedExercise, PrescribedSet } from '../../types/programs';
import { insertAt, mapShared, removeAt } from '../immutableArrays';
import { roundHalfUp } from '../numbers';
import {
  type BuilderWeek,
  type ExerciseAddress,
  findExercise,
  MAX_SETS_PER_EXERCISE,
} from './builderDocument';
import { createWarmUpSet } from './defaultSets';
import { deleteExercise } from './exerciseEdits';
import { editExercise, isDeepEqual, mapExercises } from './repeatedEdits';

export interface SetAddress extends ExerciseAddress {
  setIndex: number;
}

export type SetEditScope = 'set' | 'exercise' | 'program';

export interface SetEdit {
  set: PrescribedSet;
  scope: SetEditScope;
  /** Load added for each later week: a fraction of the 1RM, or kg for a fixed load. */
  weeklyIncrement: number;
}

type SetPatch = Partial<PrescribedSet>;

function splitIntoFieldGroups(set: PrescribedSet): SetPatch[] {
  const { type, reps, repRange, seconds, pct1RM, tempo, restSec, note } = set;
  return [
    { type, reps, repRange, seconds },
    { pct1RM, loadKg: pct1RM === null ? set.loadKg : null },
    { tempo },
    { restSec },
    { note },
  ];
}

/**
 * Returns the changed fields, so that a new rest time does not flatten a pyramid or a
 * progression. An edit that changes nothing returns every field, which copies the set.
 */
function createPatch(previous: PrescribedSet, edit: SetEdit): SetPatch {
  const previousGroups = splitIntoFieldGroups(previous);
  const nextGroups = splitIntoFieldGroups(edit.set);
  const changedGroups = nextGroups.filter(
    (group, index) => !isDeepEqual(group, previousGroups[index])
  );
  const hasIncrement = edit.scope === 'program' && edit.weeklyIncrement !== 0;
  const groups =
    changedGroups.length > 0 || hasIncrement ? changedGroups : nextGroups;
  return groups.reduce((patch, group) => ({ ...patch, ...group }), {});
}

function clampAndRound(value: number, minimum: number, maximum: number) {
  return roundHalfUp(Math.min(Math.max(value, minimum), maximum), 3);
}

function offsetLoad(set: PrescribedSet, offset: number): SetPatch {
  if (set.pct1RM !== null) {
    const pct1RM = clampAndRound(set.pct1RM + offset, 0.01, 1);
    return { pct1RM, loadKg: null };
  }
  return set.loadKg === null
    ? {}
    : {
        pct1RM: null,
        loadKg: clampAndRound(set.loadKg + offset, 0, MAX_WEIGHT_KG),
      };
}

function patchSets(
  exercise: PrescribedExercise,
  getPatch: (set: PrescribedSet, setIndex: number) => SetPatch
): PrescribedExercise {
  const sets = mapShared(exercise.sets, (set, setIndex) => {
    const nextSet = { ...set, ...getPatch(set, setIndex) };
    return isDeepEqual(set, nextSet) ? set : nextSet;
  });
  return sets === exercise.sets ? exercise : { ...exercise, sets };
}

/** A scope wider than one set reaches the sets of the same kind, so warm-ups stay light. */
export function applySetEdit(
  weeks: BuilderWeek[],
  address: SetAddress,
  edit: SetEdit
): BuilderWeek[] {
  const { set: nextSet, scope, weeklyIncrement } = edit;
  const sourceRow = findExercise(weeks, address);
  const previousSet = sourceRow?.sets[address.setIndex];
  if (!previousSet) return weeks;

  const patch = { ...createPatch(previousSet, edit), kind: nextSet.kind };
  const isSingleSet = scope === 'set' || previousSet.kind !== nextSet.kind;
  const isInScope = (set: PrescribedSet, setIndex: number) =>
    set.kind === previousSet.kind &&
    (!isSingleSet || setIndex === address.setIndex);
  const patchRow = (row: PrescribedExercise) =>
    patchSets(row, (set, setIndex) => (isInScope(set, setIndex) ? patch : {}));
  if (scope !== 'program') return editExercise(weeks, address, patchRow);

  // Each set progresses from its counterpart in the edited week.
  const baseSets = patchRow(sourceRow).sets;
  const progressRow = (row: PrescribedExercise, weekOffset: number) =>
    patchSets(row, (set, setIndex) => {
      if (!isInScope(set, setIndex)) return {};
      if (weeklyIncrement === 0) return patch;
      const counterpart = baseSets[setIndex];
      const isComparable =
        counterpart?.kind === nextSet.kind &&
        (counterpart.pct1RM === null) === (nextSet.pct1RM === null);
      const baseSet = isComparable ? counterpart : nextSet;
      return { ...patch, ...offsetLoad(baseSet, weeklyIncrement * weekOffset) };
    });
  return mapShared(weeks, (days, weekIndex) =>
    mapShared(days, (day) =>
      day.id === address.dayId
        ? mapExercises(day, (row) =>
            row.id === address.rowId && row.exerciseId === sourceRow.exerciseId
              ? progressRow(row, weekIndex - address.weekIndex)
              : row
          )
        : day
    )
  );
}

/** Repeats the last set. */
export function appendSet(weeks: BuilderWeek[], address: ExerciseAddress) {
  return editExercise(weeks, address, (exercise) => {
    const lastSet = exercise.sets.at(-1);
    return lastSet && exercise.sets.length < MAX_SETS_PER_EXERCISE
      ? { ...exercise, sets: [...exercise.sets, lastSet] }
      : exercise;
  });
}

export function addWarmUpSet(weeks: BuilderWeek[], address: ExerciseAddress) {
  return editExercise(weeks, address, (exercise) => {
    const { sets } = exercise;
    const index = Math.max(
      sets.findIndex((set) => set.kind !== 'warm_up'),
      0
    );
    const workingSet = sets[index];
    return workingSet && sets.length < MAX_SETS_PER_EXERCISE
      ? {
          ...exercise,
          sets: insertAt(sets, index, createWarmUpSet(workingSet)),
        }
      : exercise;
  });
}

/** Deleting the only set deletes the exercise. */
export function deleteSet(weeks: BuilderWeek[], address: SetAddress) {
  if (findExercise(weeks, address)?.sets.length === 1) {
    return deleteExercise(weeks, address);
  }
  return editExercise(weeks, address, (exercise) => ({
    ...exercise,
    sets: removeAt(exercise.sets, address.setIndex),
  }));
}

/** Returns the sets that an edit of `sets[setIndex]` can reach: those of its kind. */
export function listSetsOfSameKind(sets: PrescribedSet[], setIndex: number) {
  return sets.filter((set) => set.kind === sets[setIndex]?.kind);
}

export function areSetsUniform(sets: PrescribedSet[]): boolean {
  const [firstGroups, ...otherGroups] = sets.map(splitIntoFieldGroups);
  return otherGroups.every((groups) => isDeepEqual(groups, firstGroups));
}
