import { api } from '../services/api/client';
import { hasErrorCode } from '../utils/apiError';
import { closeLiveSession, openLiveSession } from './liveSessionActions';
import {
  selectSessionsInProgress,
  useLiveSessionStore,
} from './liveSessionStore';

async function findSession(sessionId: string, signal?: AbortSignal) {
  try {
    return await api.get('/sessions/{sessionId}', {
      path: { sessionId },
      signal,
    });
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return undefined;
    throw error;
  }
}

/** Opens sessions that were started on another phone, and closes those that ended there. */
export async function refreshLiveSessions(
  ownerId: string,
  signal?: AbortSignal
): Promise<void> {
  const { items } = await api.get('/sessions/open', { signal });
  for (const remote of items) {
    await openLiveSession(ownerId, remote);
  }
  // The list can predate a start, and omits a session that a coach joined but did not start.
  const unlistedSessions = selectSessionsInProgress(
    useLiveSessionStore.getState()
  ).filter((local) => !items.some(({ id }) => id === local.id));
  for (const { id } of unlistedSessions) {
    const remote = await findSession(id, signal);
    await (remote?.status === 'in_progress'
      ? openLiveSession(ownerId, remote)
      : closeLiveSession(ownerId, id));
  }
}
