import {
  type QueryClient,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { api } from '../../services/api/client';
import type { WorkoutSession } from '../../types/liveSession';

const UNAFFECTED_TOPICS: unknown[] = ['me', 'exercises', 'foods'];

export const OPEN_SESSIONS_QUERY_KEY = ['sessions', 'open'] as const;

/** A finished session feeds Today, history, records, 1RMs, compliance and the feed. */
export function invalidateTrainingData(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({
    predicate: ({ queryKey }) => !UNAFFECTED_TOPICS.includes(queryKey[0]),
  });
}

function getSessionQueryKey(sessionId: string) {
  return ['sessions', 'detail', sessionId];
}

export function cacheSession(
  queryClient: QueryClient,
  session: WorkoutSession
) {
  queryClient.setQueryData(getSessionQueryKey(session.id), session);
}

export function useWorkoutSession(sessionId: string) {
  return useQuery({
    queryKey: getSessionQueryKey(sessionId),
    queryFn: ({ signal }) =>
      api.get('/sessions/{sessionId}', { path: { sessionId }, signal }),
  });
}

export function useSessionHistory(userId: string, limit?: number) {
  return useInfiniteQuery({
    queryKey: ['sessions', 'history', userId, limit],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get('/users/{userId}/sessions', {
        path: { userId },
        query: { cursor, limit },
        signal,
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });
}

/** Saves the athlete's note or the coach's reply. */
export function useSaveSessionText(sessionId: string, kind: 'note' | 'reply') {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (text: string) =>
      api.put(`/sessions/{sessionId}/${kind}`, {
        path: { sessionId },
        body: { text },
      }),
    onSuccess(session) {
      cacheSession(queryClient, session);
      invalidateTrainingData(queryClient);
    },
  });
}
