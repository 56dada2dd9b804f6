import { useRef } from 'react';

import { useIsOnline } from '../../../hooks/useIsOnline';
import { useSetQueueStore } from '../../../store/setQueueStore';
import type { SessionEntry, SetRow } from '../../../types/liveSession';
import { getRowValues } from '../../../utils/session/prefill';
import {
  completeCountdown,
  completeRow,
  reopenRow,
  startCountdown,
} from '../../../utils/session/setCompletion';
import { useSessionControls, useSessionValue } from './liveSessionContext';

/** The button both logs and undoes, so the second tap of a double tap is ignored. */
export const DOUBLE_TAP_INTERVAL_MS = 600;

export type SetStatus =
  'open' | 'timed' | 'running' | 'logged' | 'queued' | 'rejected';

/** Returns the state of a row's button, and what pressing it does. */
export function useSetAction(entry: SessionEntry, row: SetRow) {
  const { isFinished, editSession, logSet, openOverlay } = useSessionControls();
  const isOnline = useIsOnline();
  const lastPressMs = useRef(0);
  const { weightKg, seconds } = getRowValues(entry, row);
  const isRunning = useSessionValue(({ timer }) => timer?.rowId === row.id);

  // A set that uploads at once is never shown as queued, which would only flicker.
  const status = useSetQueueStore(({ queue, hasUploadFailed }): SetStatus => {
    if (isRunning) return 'running';
    if (!row.loggedSet)
      return seconds !== null && !isFinished ? 'timed' : 'open';
    const queuedSet = queue.find(({ set }) => set.id === row.loggedSet?.id);
    if (queuedSet?.rejectionCode) return 'rejected';
    return queuedSet && (hasUploadFailed || !isOnline) ? 'queued' : 'logged';
  });

  function runAction() {
    if (Math.abs(Date.now() - lastPressMs.current) < DOUBLE_TAP_INTERVAL_MS)
      return;
    lastPressMs.current = Date.now();
    if (status === 'rejected' || weightKg === null) {
      openOverlay({ type: 'set', entry, row, focusedField: 'weight' });
    } else if (row.loggedSet) {
      editSession((session) => reopenRow(session, row.id));
    } else if (status === 'running') {
      logSet(completeCountdown);
    } else if (status === 'timed') {
      editSession((session) => startCountdown(session, row.id, Date.now()));
    } else {
      logSet((session, setId, nowMs) =>
        completeRow(session, row.id, setId, nowMs)
      );
    }
  }

  return { status, runAction };
}
