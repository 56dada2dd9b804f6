import type { Schemas } from '../services/api/types';

export type WorkoutSession = Schemas['WorkoutSessionResponse'];
export type SessionExercise = Schemas['SessionExerciseResponse'];
export type LastValues = Schemas['LastValuesResponse'];
export type PrescribedSet = Schemas['PrescribedSet'];
export type LoggedSet = Schemas['LoggedSetResponse'];
export type SetKind = Schemas['SetKind'];
export type SetUploadResult = Schemas['SetUploadResult'];

export type SetValues = Pick<
  LoggedSet,
  'weightKg' | 'reps' | 'seconds' | 'rpe'
>;

/** The values that a row shows. `weightKg` is null when nothing suggests one. */
export type RowValues = Omit<SetValues, 'weightKg'> & {
  weightKg: number | null;
};

export type SetRow = {
  id: string;
  kind: SetKind;
  prescribedSetIndex: number | null;
  /** Values that the user entered before logging. They replace the prefill. */
  overrides: Partial<SetValues>;
  loggedSet: LoggedSet | null;
};

/** One exercise of a session, with its rows. */
export type SessionEntry = {
  id: string;
  exercise: SessionExercise;
  prescribedSets: PrescribedSet[];
  lastValues: LastValues | null;
  isSupersetWithNext: boolean;
  isSuggestionApplied: boolean;
  isSkipped: boolean;
  /** The user's own rest time, which replaces the prescribed one. */
  restSec: number | null;
  rows: SetRow[];
};

export type SessionTimer = {
  endsAtMs: number;
  durationSec: number;
  /** The timed set that is counting down, or null during rest. */
  rowId: string | null;
};

/** A session that is open on this device: in progress, or finished and being corrected. */
export type LiveSession = Pick<
  WorkoutSession,
  'id' | 'userId' | 'athleteName' | 'title' | 'status' | 'startedAt'
> & {
  entries: SessionEntry[];
  /** Keeps a response that was fetched before a deletion from restoring the set. */
  deletedSetIds: string[];
  timer: SessionTimer | null;
};

/** The latest revision of a set that the server has not acknowledged. */
export type QueuedSet = {
  set: LoggedSet;
  isDeleted: boolean;
  exercise: SessionExercise;
  rejectionCode: Schemas['SetRejectionCode'] | null;
};
