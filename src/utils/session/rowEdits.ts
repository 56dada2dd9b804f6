import type {
  LiveSession,
  SessionEntry,
  SetKind,
  SetRow,
  SetValues,
} from '../../types/liveSession';
import { insertAt } from '../immutableArrays';
import { getRowValues } from './prefill';

export function createRow(
  id: string,
  kind: SetKind,
  prescribedSetIndex: number | null = null
): SetRow {
  return { id, kind, prescribedSetIndex, overrides: {}, loggedSet: null };
}

export function findRow(session: LiveSession, rowId: string) {
  for (const entry of session.entries) {
    const row = entry.rows.find(({ id }) => id === rowId);
    if (row) return { entry, row };
  }
  return undefined;
}

/** Other entries keep their identity, so their cards do not re-render. */
export function updateEntry(
  session: LiveSession,
  entryId: string,
  update: (entry: SessionEntry) => SessionEntry
): LiveSession {
  return {
    ...session,
    entries: session.entries.map((entry) =>
      entry.id === entryId ? update(entry) : entry
    ),
  };
}

export function updateRow(
  session: LiveSession,
  rowId: string,
  update: (row: SetRow) => SetRow
): LiveSession {
  const found = findRow(session, rowId);
  if (!found) return session;
  return updateEntry(session, found.entry.id, (entry) => ({
    ...entry,
    rows: entry.rows.map((row) => (row.id === rowId ? update(row) : row)),
  }));
}

/** Logs the row with the values that it shows. A logged row, or one with no weight, is unchanged. */
export function logRow(
  session: LiveSession,
  rowId: string,
  stamp: { id: string; loggedAt: string }
): LiveSession {
  const found = findRow(session, rowId);
  if (!found || found.row.loggedSet) return session;
  const { entry, row } = found;
  const { weightKg, ...values } = getRowValues(entry, row);
  if (weightKg === null) return session;
  return updateRow(session, rowId, () => ({
    ...row,
    loggedSet: {
      ...stamp,
      ...values,
      weightKg,
      sessionId: session.id,
      exerciseId: entry.exercise.id,
      entryId: entry.id,
      exercisePosition: session.entries.indexOf(entry),
      setPosition: entry.rows.indexOf(row),
      prescribedSetIndex: row.prescribedSetIndex,
      kind: row.kind,
      revision: 1,
    },
  }));
}

/** The row keeps its values, so one more tap logs it again. */
export function undoRow(session: LiveSession, rowId: string): LiveSession {
  return updateRow(session, rowId, (row) => {
    if (!row.loggedSet) return row;
    const { weightKg, reps, seconds, rpe } = row.loggedSet;
    const overrides = { weightKg, reps, seconds, rpe };
    return { ...row, loggedSet: null, overrides };
  });
}

/** A new weight also applies to the later unlogged rows that showed the old one. */
export function editRow(
  session: LiveSession,
  rowId: string,
  values: SetValues,
  kind: SetKind
): LiveSession {
  const found = findRow(session, rowId);
  if (!found) return session;
  const { entry, row: editedRow } = found;
  const editedIndex = entry.rows.indexOf(editedRow);
  const oldWeightKg = getRowValues(entry, editedRow).weightKg;
  const isNewWeight = values.weightKg !== oldWeightKg;

  const rows = entry.rows.map((row, index): SetRow => {
    if (row === editedRow) {
      const loggedSet = row.loggedSet && { ...row.loggedSet, ...values, kind };
      return { ...row, kind, loggedSet, overrides: values };
    }
    const shownValues = getRowValues(entry, row);
    const followsWeight =
      isNewWeight &&
      index > editedIndex &&
      !row.loggedSet &&
      row.kind === kind &&
      shownValues.weightKg === oldWeightKg;
    return followsWeight
      ? { ...row, overrides: { ...row.overrides, weightKg: values.weightKg } }
      : row;
  });
  return updateEntry(session, entry.id, () => ({ ...entry, rows }));
}

/** A warm-up goes after the other warm-ups; any other set goes last. */
export function addRow(
  session: LiveSession,
  entryId: string,
  row: SetRow
): LiveSession {
  return updateEntry(session, entryId, (entry) => {
    const index =
      row.kind === 'warm_up'
        ? entry.rows.findLastIndex(({ kind }) => kind === 'warm_up') + 1
        : entry.rows.length;
    return { ...entry, rows: insertAt(entry.rows, index, row) };
  });
}

export function deleteRow(session: LiveSession, rowId: string): LiveSession {
  const found = findRow(session, rowId);
  if (!found) return session;
  return updateEntry(session, found.entry.id, (entry) => ({
    ...entry,
    rows: entry.rows.filter(({ id }) => id !== rowId),
  }));
}

/** Reverses `deleteRow`. A deleted set's id is final, so a logged set returns as `setId`. */
export function restoreRow(
  session: LiveSession,
  formerEntry: SessionEntry,
  row: SetRow,
  setId: string
): LiveSession {
  if (findRow(session, row.id)) return session;
  const loggedSet = row.loggedSet && { ...row.loggedSet, id: setId };
  return updateEntry(session, formerEntry.id, (entry) =>
    entry.exercise.id === formerEntry.exercise.id
      ? {
          ...entry,
          rows: insertAt(entry.rows, formerEntry.rows.indexOf(row), {
            ...row,
            loggedSet,
          }),
        }
      : entry
  );
}
