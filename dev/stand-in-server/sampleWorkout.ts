import type { Schemas } from '../../src/services/api/types';

export const SAMPLE_WORKOUT_ID = '7b1f6f0e-5a0c-4a57-9d0b-2f4c8e1a9c31';
export const SAMPLE_WORKOUT_TITLE = 'Push A';

export const SAMPLE_EXERCISES: Schemas['SessionExerciseResponse'][] = [
  {
    id: 'bench-press',
    name: 'Bench press',
    primaryMuscle: 'chest',
    secondaryMuscles: ['triceps'],
    equipment: 'barbell',
    loadType: 'weight',
  },
  {
    id: 'overhead-press',
    name: 'Overhead press',
    primaryMuscle: 'shoulders',
    secondaryMuscles: ['triceps'],
    equipment: 'barbell',
    loadType: 'weight',
  },
  {
    id: 'plank',
    name: 'Plank',
    primaryMuscle: 'abs',
    secondaryMuscles: [],
    equipment: 'bodyweight',
    loadType: 'timed',
  },
];

export function buildPrescribedSet(
  fields: Partial<Schemas['PrescribedSet']> = {}
): Schemas['PrescribedSet'] {
  return {
    type: 'reps',
    kind: 'working',
    reps: null,
    repRange: [8, 10],
    seconds: null,
    pct1RM: null,
    loadKg: null,
    tempo: '',
    restSec: 90,
    note: '',
    ...fields,
  };
}

export function buildPrescribedExercise(
  exerciseId: string,
  set = buildPrescribedSet(),
  setCount = 3
): Schemas['PrescribedExercise'] {
  return {
    id: `${exerciseId}-entry`,
    exerciseId,
    isSupersetWithNext: false,
    sets: Array.from({ length: setCount }, () => set),
  };
}

/** The one planned workout, which is due for every user on every day. */
export const SAMPLE_PRESCRIPTION = [
  buildPrescribedExercise('bench-press', buildPrescribedSet({ loadKg: 60 })),
  buildPrescribedExercise('overhead-press', buildPrescribedSet({ loadKg: 35 })),
  buildPrescribedExercise(
    'plank',
    buildPrescribedSet({ type: 'timed', repRange: null, seconds: 45 }),
    1
  ),
];

export const SAMPLE_SET_COUNT = SAMPLE_PRESCRIPTION.flatMap(
  ({ sets }) => sets
).length;
