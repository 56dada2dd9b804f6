import type {
  LiveSession,
  SessionEntry,
  SetRow,
} from '../../types/liveSession';
import { groupEntries } from './entryEdits';
import { getRestSec } from './prefill';
import { findRow } from './rowEdits';

/** Rows above the last logged one were passed over, and are not offered again. */
function findOpenRow(entry: SessionEntry): SetRow | undefined {
  if (entry.isSkipped) return undefined;
  return entry.rows[entry.rows.findLastIndex((row) => row.loggedSet) + 1];
}

/** Returns the round of the entry's open row: 0 for a warm-up, 1 for the first set. */
function getOpenRound(entry: SessionEntry): number {
  const openRow = findOpenRow(entry);
  return openRow ? getSetNumber(entry, openRow) : Infinity;
}

/** Returns the 1-based number of a working set. Warm-ups and drop sets do not advance it. */
export function getSetNumber(entry: SessionEntry, row: SetRow): number {
  return entry.rows
    .slice(0, entry.rows.indexOf(row) + 1)
    .filter(({ kind }) => kind === 'working' || kind === 'failure').length;
}

function getLatestLogTime(group: SessionEntry[]): number {
  const times = group.flatMap(({ rows }) =>
    rows.map(({ loggedSet }) =>
      loggedSet ? Date.parse(loggedSet.loggedAt) : 0
    )
  );
  return Math.max(0, ...times);
}

/** Returns the set that is counting down, else the next one after the exercise that was logged last. */
export function findNextRow(session: LiveSession) {
  if (session.timer?.rowId) return findRow(session, session.timer.rowId);
  const groups = groupEntries(session.entries);
  const logTimes = groups.map(getLatestLogTime);
  const startIndex = Math.max(0, logTimes.indexOf(Math.max(...logTimes)));
  for (const group of [...groups.slice(startIndex), ...groups]) {
    const rounds = group.map(getOpenRound);
    const entry = group[rounds.indexOf(Math.min(...rounds))];
    const row = entry && findOpenRow(entry);
    if (entry && row) return { entry, row };
  }
  return undefined;
}

/** Returns the rest after the logged row: none before a drop set or within a superset's round. */
export function getRestAfterRow(session: LiveSession, rowId: string): number {
  const found = findRow(session, rowId);
  if (!found) return 0;
  const { entry, row } = found;
  const group = groupEntries(session.entries).find((members) =>
    members.includes(entry)
  );
  const isRoundOpen = group?.some(
    (member) =>
      member !== entry && getOpenRound(member) <= getSetNumber(entry, row)
  );
  const isDropSetNext = findOpenRow(entry)?.kind === 'drop';
  return isRoundOpen || isDropSetNext ? 0 : getRestSec(entry, row);
}

/** Counts working sets. A skipped exercise contributes only those that were logged. */
export function countSets(session: LiveSession) {
  const rows = session.entries.flatMap((entry) =>
    entry.rows.filter(
      (row) => row.kind !== 'warm_up' && (row.loggedSet || !entry.isSkipped)
    )
  );
  return {
    loggedCount: rows.filter((row) => row.loggedSet).length,
    totalCount: rows.length,
  };
}
