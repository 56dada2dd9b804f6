import type { WorkoutSession } from '../../types/liveSession';

/** Returns each exercise that has a working set, in the session's order, with those sets. */
export function listTrainedExercises({ sets, exercises }: WorkoutSession) {
  const workingSets = sets.filter(({ kind }) => kind !== 'warm_up');
  const exerciseIds = new Set(workingSets.map(({ exerciseId }) => exerciseId));
  return [...exerciseIds].flatMap((exerciseId) => {
    const exercise = exercises.find(({ id }) => id === exerciseId);
    return exercise
      ? {
          exercise,
          sets: workingSets.filter((set) => set.exerciseId === exerciseId),
        }
      : [];
  });
}
