import type {
  LastValues,
  LiveSession,
  SessionEntry,
  SessionExercise,
} from '../../types/liveSession';
import { insertAt } from '../immutableArrays';
import { createRow, updateEntry } from './rowEdits';

const DEFAULT_SET_COUNT = 3;

/** Returns an unplanned entry with as many sets as last time. */
export function createEntry(
  id: string,
  exercise: SessionExercise,
  lastValues: LastValues | null
): SessionEntry {
  const kinds =
    lastValues?.sets.map(({ kind }) => kind) ??
    Array.from({ length: DEFAULT_SET_COUNT }, () => 'working' as const);
  return {
    id,
    exercise,
    prescribedSets: [],
    lastValues,
    isSupersetWithNext: false,
    isSuggestionApplied: false,
    isSkipped: false,
    restSec: null,
    rows: kinds.map((kind, index) => createRow(`${id}:${index}`, kind)),
  };
}

export function hasLoggedSets(entry: SessionEntry): boolean {
  return entry.rows.some((row) => row.loggedSet);
}

export function addEntries(
  session: LiveSession,
  entries: SessionEntry[]
): LiveSession {
  return { ...session, entries: [...session.entries, ...entries] };
}

/**
 * Gives the unlogged rows of an entry to the exercise of `substitute`, without
 * their loads. Logged sets stay with the exercise that they were done on.
 */
export function swapEntry(
  session: LiveSession,
  entryId: string,
  substitute: SessionEntry
): LiveSession {
  const index = session.entries.findIndex(({ id }) => id === entryId);
  const entry = session.entries[index];
  if (!entry) return session;

  const openRows = entry.rows.filter((row) => !row.loggedSet);
  const isSameMeasure =
    (entry.exercise.loadType === 'timed') ===
    (substitute.exercise.loadType === 'timed');
  const swapped: SessionEntry = {
    ...substitute,
    isSupersetWithNext: entry.isSupersetWithNext,
    restSec: entry.restSec,
    ...(isSameMeasure &&
      openRows.length > 0 && {
        rows: openRows.map((row) => ({ ...row, overrides: {} })),
        prescribedSets: entry.prescribedSets.map((prescribedSet) => ({
          ...prescribedSet,
          loadKg: null,
          pct1RM: null,
        })),
      }),
  };
  if (!hasLoggedSets(entry)) {
    return updateEntry(session, entryId, () => ({ ...swapped, id: entryId }));
  }
  const { entries } = updateEntry(session, entryId, () => ({
    ...entry,
    rows: entry.rows.filter((row) => row.loggedSet),
  }));
  return { ...session, entries: insertAt(entries, index + 1, swapped) };
}

/** Ends the supersets that the entry at `index` belongs to, unless they continue around it. */
function unlinkEntry(entries: SessionEntry[], index: number): SessionEntry[] {
  const continuesAfter = entries[index]?.isSupersetWithNext ?? false;
  return entries.map((entry, entryIndex) =>
    entryIndex === index || (entryIndex === index - 1 && !continuesAfter)
      ? { ...entry, isSupersetWithNext: false }
      : entry
  );
}

/** Keeps an entry with logged sets: one can arrive while the options sheet is open. */
export function removeEntry(
  session: LiveSession,
  entryId: string
): LiveSession {
  const index = session.entries.findIndex(({ id }) => id === entryId);
  const entry = session.entries[index];
  if (!entry || hasLoggedSets(entry)) return session;
  const entries = unlinkEntry(session.entries, index);
  return { ...session, entries: entries.filter(({ id }) => id !== entryId) };
}

/** Returns the entries in supersets, with each other entry alone in its group. */
export function groupEntries(entries: SessionEntry[]): SessionEntry[][] {
  const groups: SessionEntry[][] = [];
  for (const entry of entries) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.at(-1)?.isSupersetWithNext) lastGroup.push(entry);
    else groups.push([entry]);
  }
  return groups;
}

/** Moves an entry past its neighbour. A superset moves as a whole. */
export function moveEntry(
  session: LiveSession,
  entryId: string,
  offset: -1 | 1
): LiveSession {
  const groups = groupEntries(session.entries);
  const index = groups.findIndex((group) =>
    group.some(({ id }) => id === entryId)
  );
  const group = groups[index];
  if (!group || !groups[index + offset]) return session;
  const otherGroups = groups.filter((item) => item !== group);
  const entries = insertAt(otherGroups, index + offset, group).flatMap(
    (members) =>
      members.map((entry) =>
        entry === members.at(-1) && entry.isSupersetWithNext
          ? { ...entry, isSupersetWithNext: false }
          : entry
      )
  );
  return { ...session, entries };
}

export function applySuggestion(
  session: LiveSession,
  entryId: string
): LiveSession {
  return updateEntry(session, entryId, (entry) => ({
    ...entry,
    isSuggestionApplied: true,
    rows: entry.rows.map((row) =>
      row.kind === 'warm_up' ? row : { ...row, overrides: {} }
    ),
  }));
}
