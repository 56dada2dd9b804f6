export type LibraryRoutes = {
  ExerciseOverview: { exerciseId: string; userId?: string };
};
