type ExerciseTrendCardProps = { userId: string; exerciseId: string };

export function ExerciseTrendCard(_props: ExerciseTrendCardProps) {
  return null;
}
