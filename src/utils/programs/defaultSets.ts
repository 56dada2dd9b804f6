import type { LibraryExercise, PrescribedSet } from '../../types/programs';

export type ExerciseTraits = Pick<
  LibraryExercise,
  'id' | 'loadType' | 'isIsolation'
>;

export const DEFAULT_SET_COUNT = 3;
export const DEFAULT_INTENSITY = 0.7;
export const DEFAULT_HOLD_SECONDS = 45;

const COMPOUND_SET: PrescribedSet = {
  type: 'reps',
  kind: 'working',
  reps: null,
  repRange: [8, 10],
  seconds: null,
  pct1RM: DEFAULT_INTENSITY,
  loadKg: null,
  tempo: '',
  restSec: 120,
  note: '',
};

export function createDefaultSet(exercise: ExerciseTraits): PrescribedSet {
  if (exercise.loadType === 'timed') {
    return {
      ...COMPOUND_SET,
      type: 'timed',
      repRange: null,
      seconds: DEFAULT_HOLD_SECONDS,
      pct1RM: null,
      restSec: 60,
    };
  }
  if (exercise.loadType !== 'weight') {
    return { ...COMPOUND_SET, repRange: [8, 12], pct1RM: null, restSec: 90 };
  }
  return exercise.isIsolation
    ? { ...COMPOUND_SET, repRange: [10, 12], pct1RM: 0.65, restSec: 60 }
    : COMPOUND_SET;
}

/** Returns a light set of the same type that leads up to `workingSet`. */
export function createWarmUpSet(workingSet: PrescribedSet): PrescribedSet {
  const isTimed = workingSet.type === 'timed';
  return {
    ...workingSet,
    kind: 'warm_up',
    reps: isTimed ? null : 8,
    repRange: null,
    pct1RM: workingSet.pct1RM === null ? null : 0.45,
    loadKg: null,
    restSec: 60,
    note: '',
  };
}
