import type {
  LiveSession,
  LoggedSet,
  QueuedSet,
  SessionExercise,
} from '../../types/liveSession';
import { mapShared } from '../immutableArrays';

type PositionedSet = {
  set: LoggedSet;
  exercise: SessionExercise;
  exercisePosition: number;
  setPosition: number;
};

function indexLoggedSets(session: LiveSession): Map<string, PositionedSet> {
  const index = new Map<string, PositionedSet>();
  session.entries.forEach(({ exercise, rows }, exercisePosition) => {
    rows.forEach(({ loggedSet: set }, setPosition) => {
      if (set)
        index.set(set.id, { set, exercise, exercisePosition, setPosition });
    });
  });
  return index;
}

/** A tombstone has neutral values, so that deleting an invalid set is itself valid. */
function createTombstone(set: LoggedSet, exercise: SessionExercise): QueuedSet {
  const values = { weightKg: 0, reps: 0, seconds: null, rpe: null };
  return {
    set: { ...set, ...values, revision: set.revision + 1 },
    isDeleted: true,
    exercise,
    rejectionCode: null,
  };
}

/**
 * Compares a session before and after an edit. Returns the revisions to queue
 * for each set that was logged, changed, moved or removed, and the edited
 * session with those revisions in its rows.
 */
export function collectSetChanges(before: LiveSession, after: LiveSession) {
  const setsBefore = indexLoggedSets(before);
  const setsAfter = indexLoggedSets(after);

  const revisedSets = new Map<string, LoggedSet>();
  const changes: QueuedSet[] = [];
  for (const [id, { set, exercise, ...position }] of setsAfter) {
    const old = setsBefore.get(id);
    const isUnchanged =
      old?.set === set &&
      old.exercisePosition === position.exercisePosition &&
      old.setPosition === position.setPosition;
    if (isUnchanged) continue;
    const revision = (old?.set.revision ?? 0) + 1;
    const revisedSet = { ...set, ...position, revision };
    revisedSets.set(id, revisedSet);
    changes.push({
      set: revisedSet,
      isDeleted: false,
      exercise,
      rejectionCode: null,
    });
  }
  const tombstones = [...setsBefore.values()]
    .filter(({ set }) => !setsAfter.has(set.id))
    .map(({ set, exercise }) => createTombstone(set, exercise));

  const entries = mapShared(after.entries, (entry) => {
    const rows = mapShared(entry.rows, (row) => {
      const loggedSet = row.loggedSet && revisedSets.get(row.loggedSet.id);
      return loggedSet ? { ...row, loggedSet } : row;
    });
    return rows === entry.rows ? entry : { ...entry, rows };
  });
  const deletedSetIds = [
    ...after.deletedSetIds,
    ...tombstones.map(({ set }) => set.id),
  ];
  return {
    session: { ...after, entries, deletedSetIds },
    changes: [...changes, ...tombstones],
  };
}
