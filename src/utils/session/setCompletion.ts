import type { LiveSession } from '../../types/liveSession';
import { getRowValues } from './prefill';
import { findRow, logRow, undoRow, updateRow } from './rowEdits';
import { getRestAfterRow } from './setOrder';
import { createTimer, getRemainingSec } from './timer';

/** Replacing such a timer would lose the timed set that is in progress. */
function isTimingAnotherRow({ timer }: LiveSession, rowId: string): boolean {
  return Boolean(timer?.rowId) && timer?.rowId !== rowId;
}

/** Logs the row as `setId` and starts its rest. A finished session has no timer. */
export function completeRow(
  session: LiveSession,
  rowId: string,
  setId: string,
  nowMs: number
): LiveSession {
  const isFinished = session.status === 'finished';
  const loggedAt = isFinished
    ? session.startedAt
    : new Date(nowMs).toISOString();
  const logged = logRow(session, rowId, { id: setId, loggedAt });
  if (logged === session || isFinished || isTimingAnotherRow(session, rowId)) {
    return logged;
  }
  const restSec = getRestAfterRow(logged, rowId);
  return { ...logged, timer: restSec > 0 ? createTimer(restSec, nowMs) : null };
}

/** Undoes the logged row and ends the rest. */
export function reopenRow(session: LiveSession, rowId: string): LiveSession {
  const timer = isTimingAnotherRow(session, rowId) ? session.timer : null;
  return { ...undoRow(session, rowId), timer };
}

export function startCountdown(
  session: LiveSession,
  rowId: string,
  nowMs: number
): LiveSession {
  const found = findRow(session, rowId);
  const seconds = found && getRowValues(found.entry, found.row).seconds;
  if (!seconds || session.timer?.rowId === rowId) return session;
  return { ...session, timer: createTimer(seconds, nowMs, rowId) };
}

/** Logs the timed set with the seconds that have elapsed, up to its full length. */
export function completeCountdown(
  session: LiveSession,
  setId: string,
  nowMs: number
): LiveSession {
  const { timer } = session;
  if (!timer?.rowId) return session;
  const seconds = Math.max(
    1,
    timer.durationSec - getRemainingSec(timer, nowMs)
  );
  const timed = updateRow({ ...session, timer: null }, timer.rowId, (row) => ({
    ...row,
    overrides: { ...row.overrides, seconds },
  }));
  return completeRow(
    timed,
    timer.rowId,
    setId,
    Math.min(nowMs, timer.endsAtMs)
  );
}
