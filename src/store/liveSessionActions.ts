import type { LiveSession, WorkoutSession } from '../types/liveSession';
import { mapShared } from '../utils/immutableArrays';
import { mergeSession } from '../utils/session/sessionMerge';
import { collectSetChanges } from '../utils/session/setChanges';
import { enqueueSets } from '../utils/session/setQueue';
import { commitWorkoutLog, getSignedInUserId } from './workoutLogStorage';

/** Applies `edit` to a session, and queues each logged set that it changed. */
export function editLiveSession(
  sessionId: string,
  edit: (session: LiveSession) => LiveSession
): Promise<void> {
  return commitWorkoutLog(getSignedInUserId(), (log) => {
    const current = log.sessions.find(({ id }) => id === sessionId);
    const edited = current && edit(current);
    if (!current || !edited || edited === current) return log;
    const { session, changes } = collectSetChanges(current, edited);
    return {
      sessions: log.sessions.map((item) => (item === current ? session : item)),
      queue: enqueueSets(log.queue, changes),
    };
  });
}

/** Opens the server's session on this device, or merges it into the open copy. */
export function openLiveSession(
  ownerId: string,
  remote: WorkoutSession
): Promise<void> {
  return commitWorkoutLog(ownerId, ({ sessions, queue }) => ({
    queue,
    sessions: sessions.some(({ id }) => id === remote.id)
      ? mapShared(sessions, (local) =>
          local.id === remote.id ? mergeSession(local, remote, queue) : local
        )
      : [...sessions, mergeSession(undefined, remote, queue)],
  }));
}

/** The session's queued sets stay, because the server counts late sets. */
export function closeLiveSession(
  ownerId: string,
  sessionId: string
): Promise<void> {
  return commitWorkoutLog(ownerId, ({ sessions, queue }) => ({
    queue,
    sessions: sessions.filter(({ id }) => id !== sessionId),
  }));
}

/** Removes a session that the user deleted, with its queued sets. */
export function discardLiveSession(
  ownerId: string,
  sessionId: string
): Promise<void> {
  return commitWorkoutLog(ownerId, ({ sessions, queue }) => ({
    queue: queue.filter(({ set }) => set.sessionId !== sessionId),
    sessions: sessions.filter(({ id }) => id !== sessionId),
  }));
}

/** Queues the rejected sets of a session again, after their cause may have gone. */
export function retryRejectedSets(sessionId: string): Promise<void> {
  return commitWorkoutLog(getSignedInUserId(), ({ sessions, queue }) => ({
    sessions,
    queue: queue.map((item) =>
      item.set.sessionId === sessionId ? { ...item, rejectionCode: null } : item
    ),
  }));
}

export function removeRejectedSets(sessionId: string): Promise<void> {
  return commitWorkoutLog(getSignedInUserId(), ({ sessions, queue }) => ({
    sessions,
    queue: queue.filter(
      ({ set, rejectionCode }) => set.sessionId !== sessionId || !rejectionCode
    ),
  }));
}
