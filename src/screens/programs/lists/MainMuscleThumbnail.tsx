import { ExerciseThumbnail } from '../../../components/ui';
import { useExerciseLibrary } from '../../../hooks/queries/exercises';
import type { PrescribedExercise } from '../../../types/programs';

/** Draws the muscle that most sets of `exercises` train; the first one wins a tie. */
export function MainMuscleThumbnail({
  exercises,
}: {
  exercises: PrescribedExercise[];
}) {
  const exercisesById = useExerciseLibrary().data?.byId;
  const muscleOfEachSet = exercises.flatMap(({ exerciseId, sets }) =>
    sets.flatMap(() => exercisesById?.get(exerciseId)?.primaryMuscle ?? [])
  );
  const countSets = (muscle: string) =>
    muscleOfEachSet.filter((other) => other === muscle).length;
  const [mainMuscle] = [...new Set(muscleOfEachSet)].sort(
    (left, right) => countSets(right) - countSets(left)
  );

  return <ExerciseThumbnail muscle={mainMuscle} />;
}
