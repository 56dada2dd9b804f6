import AsyncStorage from '@react-native-async-storage/async-storage';

import type { LiveSession, QueuedSet } from '../types/liveSession';
import { useAuthStore } from './authStore';
import { useLiveSessionStore } from './liveSessionStore';
import { useSetQueueStore } from './setQueueStore';

type StoredLog = { sessions: LiveSession[]; queue: QueuedSet[] };

let lastTransaction: Promise<unknown> = Promise.resolve();

/** Each transaction reads the result of the one before, also after a failure. */
function runTransaction(transaction: () => Promise<void> | void) {
  const result = lastTransaction.then(transaction, transaction);
  lastTransaction = result;
  return result;
}

/** One key holds both lists, because `multiSet` is not atomic on iOS. */
function getStorageKey(ownerId: string): string {
  return `workoutLog.v1.${ownerId}`;
}

async function readWorkoutLog(ownerId: string): Promise<void> {
  const text = await AsyncStorage.getItem(getStorageKey(ownerId));
  const { sessions, queue }: StoredLog = text
    ? JSON.parse(text)
    : { sessions: [], queue: [] };
  useLiveSessionStore.setState({
    ownerId,
    // A finished session is open only while its correction screen is.
    sessions: sessions.filter(({ status }) => status === 'in_progress'),
  });
  useSetQueueStore.setState({ queue, hasUploadFailed: false });
}

export function getSignedInUserId(): string | undefined {
  return useAuthStore.getState().account?.userId;
}

export function loadWorkoutLog(ownerId: string): Promise<void> {
  return runTransaction(() => readWorkoutLog(ownerId));
}

/** Clears memory only. Storage keeps the log for its owner's next sign-in. */
export function unloadWorkoutLog(): Promise<void> {
  return runTransaction(() => {
    useLiveSessionStore.setState({ ownerId: null, sessions: [] });
    useSetQueueStore.setState({ queue: [], hasUploadFailed: false });
  });
}

/**
 * Stores the result of `update` on the device and only then shows it, so a set
 * that appears logged survives a crash. Does nothing once `ownerId` has signed out.
 */
export function commitWorkoutLog(
  ownerId: string | undefined,
  update: (log: StoredLog) => StoredLog
): Promise<void> {
  return runTransaction(async () => {
    if (!ownerId) return;
    if (useLiveSessionStore.getState().ownerId !== ownerId) {
      if (getSignedInUserId() !== ownerId) return;
      await readWorkoutLog(ownerId);
    }
    const log = {
      queue: useSetQueueStore.getState().queue,
      sessions: useLiveSessionStore.getState().sessions,
    };
    const nextLog = update(log);
    if (nextLog.queue === log.queue && nextLog.sessions === log.sessions)
      return;
    await AsyncStorage.setItem(getStorageKey(ownerId), JSON.stringify(nextLog));
    useLiveSessionStore.setState({ sessions: nextLog.sessions });
    useSetQueueStore.setState({ queue: nextLog.queue });
  });
}
