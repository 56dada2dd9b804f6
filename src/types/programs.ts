import type { Schemas } from '../services/api/types';

export type Program = Schemas['ProgramResponse'];
export type ProgramSummary = Schemas['ProgramSummaryResponse'];
export type ProgramWorkout = Schemas['ProgramWorkoutResponse'];
export type ProgramTarget = Schemas['ProgramTargetRequest'];
export type ProgramDay = Schemas['ProgramDay'];
export type PrescribedExercise = Schemas['PrescribedExercise'];
export type PrescribedSet = Schemas['PrescribedSet'];
export type LoadTable = Schemas['LoadTableResponse'];
export type StarterPlan = Schemas['StarterPlanResponse'];
export type LibraryExercise = Schemas['ExerciseResponse'];
