// The builder shows these figures while offline and before a save, so they mirror
// server/kasrat/domain/program_stats.py. Both are tested with the same values.
import type {
  LibraryExercise,
  PrescribedExercise,
  PrescribedSet,
} from '../../types/programs';
import type { BuilderWeek } from './builderDocument';

const GENERAL_WARM_UP_SECONDS = 300;
const EXERCISE_SETUP_SECONDS = 60;
const REP_DURATION_SECONDS = 4;
const ESTIMATE_STEP_MINUTES = 5;
const SECONDARY_MUSCLE_WEIGHT = 0.5;
const UNCOUNTED_PATTERNS = new Set(['conditioning', 'mobility']);

type Muscle = LibraryExercise['primaryMuscle'];
type MuscleTargets = Pick<
  LibraryExercise,
  'primaryMuscle' | 'secondaryMuscles' | 'movementPattern'
>;

export interface MuscleSetCount {
  muscle: Muscle;
  setCount: number;
}

export function countWorkingSets(exercises: PrescribedExercise[]): number {
  return exercises
    .flatMap((exercise) => exercise.sets)
    .filter((set) => set.kind !== 'warm_up').length;
}

function estimateWorkSeconds(set: PrescribedSet): number {
  const topReps = set.repRange?.[1] ?? set.reps ?? 0;
  return set.seconds ?? topReps * REP_DURATION_SECONDS;
}

export function estimateDayMinutes(exercises: PrescribedExercise[]): number {
  if (exercises.length === 0) return 0;
  let totalSeconds = GENERAL_WARM_UP_SECONDS;
  for (const { sets, isSupersetWithNext } of exercises) {
    totalSeconds += EXERCISE_SETUP_SECONDS;
    for (const set of sets) {
      const restSeconds = isSupersetWithNext ? 0 : set.restSec;
      totalSeconds += estimateWorkSeconds(set) + restSeconds;
    }
  }
  const stepCount = Math.round(totalSeconds / (ESTIMATE_STEP_MINUTES * 60));
  return stepCount * ESTIMATE_STEP_MINUTES;
}

/** Returns the week's working sets for each muscle, highest first. */
export function countSetsByMuscle(
  days: BuilderWeek,
  targetsById: ReadonlyMap<string, MuscleTargets>
): MuscleSetCount[] {
  const setCounts = new Map<Muscle, number>();
  const addSets = (muscle: Muscle, setCount: number) =>
    setCounts.set(muscle, (setCounts.get(muscle) ?? 0) + setCount);
  for (const exercise of days.flatMap((day) => day.exercises)) {
    const targets = targetsById.get(exercise.exerciseId);
    const setCount = countWorkingSets([exercise]);
    if (!targets || setCount === 0) continue;
    if (UNCOUNTED_PATTERNS.has(targets.movementPattern ?? '')) continue;
    addSets(targets.primaryMuscle, setCount);
    for (const muscle of targets.secondaryMuscles) {
      addSets(muscle, setCount * SECONDARY_MUSCLE_WEIGHT);
    }
  }
  return [...setCounts]
    .map(([muscle, setCount]) => ({ muscle, setCount }))
    .sort((left, right) => right.setCount - left.setCount);
}
