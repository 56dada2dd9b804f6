import { focusManager, onlineManager } from '@tanstack/react-query';

import { api } from '../services/api/client';
import type { QueuedSet, SetUploadResult } from '../types/liveSession';
import { mapShared } from '../utils/immutableArrays';
import { mergeCurrentSession } from '../utils/session/sessionMerge';
import { applyUploadResults, selectBatch } from '../utils/session/setQueue';
import { useAuthStore } from './authStore';
import { findRemoteSession } from './liveSessionRefresh';
import { useLiveSessionStore } from './liveSessionStore';
import { useSetQueueStore } from './setQueueStore';
import { commitWorkoutLog } from './workoutLogStorage';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

let activeFlush: Promise<void> | null = null;

/** Returns the next batch with its owner's credentials, unless another user is signed in. */
function getNextUpload() {
  const { account } = useAuthStore.getState();
  const batch = selectBatch(useSetQueueStore.getState().queue);
  const isOwner = account?.userId === useLiveSessionStore.getState().ownerId;
  return account && isOwner && batch.length > 0 ? { account, batch } : null;
}

/**
 * Fetches the open sessions in which a set was a duplicate. The stored revision
 * may be another phone's, with other values.
 */
function fetchSessionsWithDuplicates(
  batch: QueuedSet[],
  results: SetUploadResult[],
  token: string
) {
  const duplicates = batch.filter(({ set }) =>
    results.some(({ id, status }) => id === set.id && status === 'duplicate')
  );
  return Promise.all(
    useLiveSessionStore
      .getState()
      .sessions.filter(({ id }) =>
        duplicates.some(({ set }) => set.sessionId === id)
      )
      .map(({ id }) => findRemoteSession(id, { token }))
  );
}

async function uploadBatches(): Promise<void> {
  for (let upload = getNextUpload(); upload; upload = getNextUpload()) {
    const { account, batch } = upload;
    const sets = batch.map(({ set, isDeleted }) => ({ ...set, isDeleted }));
    const { results } = await api.post('/sets/batch', {
      body: { sets },
      token: account.token,
    });
    if (!results.some((result) => sets.some(({ id }) => id === result.id))) {
      throw new Error(
        `The response names none of the ${sets.length} sets sent`
      );
    }
    // If this fails, the batch stays queued, and its retry fetches them again.
    const remoteSessions = await fetchSessionsWithDuplicates(
      batch,
      results,
      account.token
    );
    await commitWorkoutLog(account.userId, (log) => {
      const queue = applyUploadResults(log.queue, batch, results);
      const sessions = mapShared(log.sessions, (local) => {
        const remote = remoteSessions.find((item) => item?.id === local.id);
        return remote ? mergeCurrentSession(local, remote, queue) : local;
      });
      return { sessions, queue };
    });
  }
}

/** Uploads the queue one batch at a time. Concurrent callers share one upload. */
export function flushSetQueue(): Promise<void> {
  activeFlush ??= uploadBatches().finally(() => {
    activeFlush = null;
  });
  return activeFlush;
}

/**
 * Uploads whenever sets are queued and the device is online, and retries a
 * failure without limit. Returns the function that stops it.
 */
export function startSetQueueUpload(): () => void {
  let isStopped = false;
  let isUploading = false;
  let failureCount = 0;
  let retryTimeout: ReturnType<typeof setTimeout> | undefined;

  function scheduleRetry() {
    const delayMs = FIRST_RETRY_DELAY_MS * 2 ** failureCount;
    failureCount += 1;
    retryTimeout = setTimeout(retryNow, Math.min(delayMs, MAX_RETRY_DELAY_MS));
  }

  function finishUpload(hasUploadFailed: boolean) {
    isUploading = false;
    if (isStopped) return;
    useSetQueueStore.setState({ hasUploadFailed });
    uploadIfDue();
  }

  function uploadIfDue() {
    const isBlocked = isStopped || isUploading || retryTimeout !== undefined;
    if (isBlocked || !onlineManager.isOnline() || !getNextUpload()) return;
    isUploading = true;
    flushSetQueue().then(
      () => {
        failureCount = 0;
        finishUpload(false);
      },
      () => {
        if (!isStopped) scheduleRetry();
        finishUpload(true);
      }
    );
  }

  function retryNow() {
    clearTimeout(retryTimeout);
    retryTimeout = undefined;
    uploadIfDue();
  }

  const subscriptions = [
    useSetQueueStore.subscribe(uploadIfDue),
    onlineManager.subscribe(retryNow),
    focusManager.subscribe(retryNow),
  ];
  uploadIfDue();
  return () => {
    isStopped = true;
    clearTimeout(retryTimeout);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
