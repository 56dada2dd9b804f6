import { api } from '../services/api/client';
import type { TransportOptions } from '../services/api/types';
import { convertNotFoundToNull } from '../utils/apiError';
import { closeLiveSession, openLiveSession } from './liveSessionActions';
import {
  selectSessionsInProgress,
  useLiveSessionStore,
} from './liveSessionStore';

export function findRemoteSession(
  sessionId: string,
  options: TransportOptions
) {
  return api
    .get('/sessions/{sessionId}', { path: { sessionId }, ...options })
    .catch(convertNotFoundToNull);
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
    const remote = await findRemoteSession(id, { signal });
    await (remote?.status === 'in_progress'
      ? openLiveSession(ownerId, remote)
      : closeLiveSession(ownerId, id));
  }
}
