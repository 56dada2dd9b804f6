import type {
  LiveSession,
  LoggedSet,
  QueuedSet,
  SessionEntry,
  SessionExercise,
  WorkoutSession,
} from '../../types/liveSession';
import { insertAt } from '../immutableArrays';
import { createEntry, hasLoggedSets, swapEntry } from './entryEdits';
import { createRow, updateEntry, updateRow } from './rowEdits';

function createLiveSession(remote: WorkoutSession): LiveSession {
  const entries = remote.prescription.flatMap((prescribed): SessionEntry[] => {
    const exercise = remote.exercises.find(
      ({ id }) => id === prescribed.exerciseId
    );
    if (!exercise) return [];
    const lastValues = remote.lastValues[prescribed.id] ?? null;
    return [
      {
        ...createEntry(prescribed.id, exercise, lastValues),
        prescribedSets: prescribed.sets,
        isSupersetWithNext: prescribed.isSupersetWithNext,
        rows: prescribed.sets.map(({ kind }, index) =>
          createRow(`${prescribed.id}:${index}`, kind, index)
        ),
      },
    ];
  });
  const { id, userId, athleteName, title, status, startedAt } = remote;
  const header = { id, userId, athleteName, title, status, startedAt };
  return { ...header, entries, deletedSetIds: [], timer: null };
}

function findRowOfSet(session: LiveSession, setId: string) {
  return session.entries
    .flatMap(({ rows }) => rows)
    .find(({ loggedSet }) => loggedSet?.id === setId);
}

function findEntryOfSet(session: LiveSession, set: LoggedSet) {
  return session.entries.find(
    ({ id, exercise, rows }) =>
      exercise.id === set.exerciseId &&
      (id === set.entryId ||
        rows.some(({ loggedSet }) => loggedSet?.entryId === set.entryId))
  );
}

/** Fills the row that the set fulfils. When another set has that row, both are kept. */
function addSetToEntry(entry: SessionEntry, set: LoggedSet): SessionEntry {
  const openRow = entry.rows.find(
    (row) =>
      !row.loggedSet &&
      row.prescribedSetIndex === set.prescribedSetIndex &&
      (set.prescribedSetIndex !== null || row.kind === set.kind)
  );
  if (openRow) {
    const rows = entry.rows.map((row) =>
      row === openRow ? { ...row, kind: set.kind, loggedSet: set } : row
    );
    return { ...entry, rows };
  }
  const row = { ...createRow(set.id, set.kind), loggedSet: set };
  return { ...entry, rows: insertAt(entry.rows, set.setPosition, row) };
}

/** Adds a set that this device has not seen, with the swap or addition that it implies. */
function addUnseenSet(
  session: LiveSession,
  set: LoggedSet,
  exercise: SessionExercise,
  remote: WorkoutSession
): LiveSession {
  const addSet = (entry: SessionEntry) => addSetToEntry(entry, set);
  const matchingEntry = findEntryOfSet(session, set);
  if (matchingEntry) return updateEntry(session, matchingEntry.id, addSet);

  const lastValues =
    Object.values(remote.lastValues).find(
      ({ exerciseId }) => exerciseId === exercise.id
    ) ?? null;
  const sameIdEntry = session.entries.find(({ id }) => id === set.entryId);
  const entryId = sameIdEntry ? set.id : set.entryId;
  const entry = { ...createEntry(entryId, exercise, lastValues), rows: [] };
  if (sameIdEntry && !hasLoggedSets(sameIdEntry)) {
    const swapped = swapEntry(session, sameIdEntry.id, entry);
    return updateEntry(swapped, sameIdEntry.id, addSet);
  }
  const entries = insertAt(
    session.entries,
    set.exercisePosition,
    addSet(entry)
  );
  return { ...session, entries };
}

function isSameSet(first: LoggedSet, second: LoggedSet): boolean {
  const fields = [
    'revision',
    'kind',
    'weightKg',
    'reps',
    'seconds',
    'rpe',
  ] as const;
  return fields.every((field) => first[field] === second[field]);
}

/** Restores the order in which the exercises were done, around those that were not. */
function sortLoggedEntries(session: LiveSession): LiveSession {
  const getPosition = ({ rows }: SessionEntry) =>
    rows.find((row) => row.loggedSet)?.loggedSet?.exercisePosition ?? 0;
  const entries = session.entries
    .filter(hasLoggedSets)
    .sort((first, second) => getPosition(first) - getPosition(second))
    .reduce(
      (sorted, entry) => insertAt(sorted, getPosition(entry), entry),
      session.entries.filter((entry) => !hasLoggedSets(entry))
    );
  return { ...session, entries };
}

/**
 * Combines the server's session with this device's copy and its queued sets.
 * Queued revisions win over the server's, and a stale `remote` removes nothing.
 */
export function mergeSession(
  local: LiveSession | undefined,
  remote: WorkoutSession,
  queue: QueuedSet[]
): LiveSession {
  const queuedSets = queue.filter(({ set }) => set.sessionId === remote.id);
  const queuedIds = new Set(queuedSets.map(({ set }) => set.id));
  const exercises = [
    ...remote.exercises,
    ...queuedSets.map(({ exercise }) => exercise),
  ];
  const sets = [
    ...remote.sets.filter(({ id }) => !queuedIds.has(id)),
    ...queuedSets.filter(({ isDeleted }) => !isDeleted).map(({ set }) => set),
  ];

  let session = local ?? createLiveSession(remote);
  for (const setId of remote.deletedSetIds) {
    const row = queuedIds.has(setId) ? undefined : findRowOfSet(session, setId);
    if (row) {
      session = updateRow(session, row.id, () => ({ ...row, loggedSet: null }));
    }
  }
  for (const set of sets) {
    const row = findRowOfSet(session, set.id);
    const exercise = exercises.find(({ id }) => id === set.exerciseId);
    if (row?.loggedSet) {
      if (
        set.revision >= row.loggedSet.revision &&
        !isSameSet(set, row.loggedSet)
      ) {
        session = updateRow(session, row.id, () => ({
          ...row,
          kind: set.kind,
          loggedSet: set,
        }));
      }
    } else if (exercise && !session.deletedSetIds.includes(set.id)) {
      session = addUnseenSet(session, set, exercise, remote);
    }
  }
  return local ? session : sortLoggedEntries(session);
}

/**
 * Merges a `remote` that was fetched after the last upload, and so also restores
 * a set whose deletion lost to another phone's edit.
 */
export function mergeCurrentSession(
  local: LiveSession,
  remote: WorkoutSession,
  queue: QueuedSet[]
): LiveSession {
  const deletedSetIds = local.deletedSetIds.filter(
    (setId) =>
      queue.some(({ set }) => set.id === setId) ||
      !remote.sets.some(({ id }) => id === setId)
  );
  return mergeSession({ ...local, deletedSetIds }, remote, queue);
}
