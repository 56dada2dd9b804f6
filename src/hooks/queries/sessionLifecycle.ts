import { useMutation, useQueryClient } from '@tanstack/react-query';

import { api } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import {
  closeLiveSession,
  discardLiveSession,
  openLiveSession,
} from '../../store/liveSessionActions';
import {
  selectSessionsInProgress,
  useLiveSessionStore,
} from '../../store/liveSessionStore';
import { flushSetQueue } from '../../store/setQueueUpload';
import { convertNotFoundToNull } from '../../utils/apiError';
import { useCurrentUser } from '../useCurrentUser';
import {
  cacheSession,
  invalidateTrainingData,
  OPEN_SESSIONS_QUERY_KEY,
} from './sessions';

export function useStartSession() {
  const ownerId = useCurrentUser().id;
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(body: Schemas['StartSessionRequest']) {
      // The replaced session ends at its last set, so the server needs them all.
      if (body.replaceOpenSession) await flushSetQueue();
      const session = await api.post('/sessions/start', { body });
      await openLiveSession(ownerId, session);
      // An athlete has one session in progress, so any other has ended on the server.
      const endedSession = selectSessionsInProgress(
        useLiveSessionStore.getState()
      ).find(
        ({ id, userId }) => userId === session.userId && id !== session.id
      );
      if (endedSession) await closeLiveSession(ownerId, endedSession.id);
      return session;
    },
    onSuccess(_session, { replaceOpenSession }) {
      if (replaceOpenSession) invalidateTrainingData(queryClient);
    },
  });
}

export function useCreatePastSession(userId: string) {
  const ownerId = useCurrentUser().id;
  return useMutation({
    async mutationFn(body: Schemas['PastSessionRequest']) {
      const session = await api.post('/users/{userId}/sessions', {
        path: { userId },
        body,
      });
      await openLiveSession(ownerId, session);
      return session;
    },
  });
}

/** Fetches a session and opens it on this device, to resume or correct it. */
export function useReopenSession() {
  const ownerId = useCurrentUser().id;
  return useMutation({
    async mutationFn(sessionId: string) {
      const session = await api.get('/sessions/{sessionId}', {
        path: { sessionId },
      });
      await openLiveSession(ownerId, session);
    },
  });
}

export function useFinishSession() {
  const ownerId = useCurrentUser().id;
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(sessionId: string) {
      await flushSetQueue();
      const session = await api.post('/sessions/{sessionId}/finish', {
        path: { sessionId },
        body: {},
      });
      // A list that was requested before the finish would reopen the session.
      await queryClient.cancelQueries({ queryKey: OPEN_SESSIONS_QUERY_KEY });
      await closeLiveSession(ownerId, sessionId);
      return session;
    },
    onSuccess(session) {
      invalidateTrainingData(queryClient);
      cacheSession(queryClient, session);
    },
  });
}

/** Discards an open session or deletes a finished one. */
export function useDeleteSession() {
  const ownerId = useCurrentUser().id;
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(sessionId: string) {
      // A retry after a lost response finds the session already deleted.
      await api
        .delete('/sessions/{sessionId}', { path: { sessionId } })
        .catch(convertNotFoundToNull);
      await queryClient.cancelQueries({ queryKey: OPEN_SESSIONS_QUERY_KEY });
      await discardLiveSession(ownerId, sessionId);
    },
    onSuccess: () => invalidateTrainingData(queryClient),
  });
}
