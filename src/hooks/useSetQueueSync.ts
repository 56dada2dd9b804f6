import {
  type QueryClient,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { refreshLiveSessions } from '../store/liveSessionRefresh';
import { selectSession, useLiveSessionStore } from '../store/liveSessionStore';
import { useSetQueueStore } from '../store/setQueueStore';
import { startSetQueueUpload } from '../store/setQueueUpload';
import { startTimerAlerts } from '../store/timerAlerts';
import { loadWorkoutLog, unloadWorkoutLog } from '../store/workoutLogStorage';
import {
  invalidateTrainingData,
  OPEN_SESSIONS_QUERY_KEY,
} from './queries/sessions';
import { useCurrentUser } from './useCurrentUser';

/** A late or corrected set changes its finished session's totals and records. */
function invalidateAfterLateSets(queryClient: QueryClient): () => void {
  return useSetQueueStore.subscribe(({ queue }, previous) => {
    const queuedIds = new Set(queue.map(({ set }) => set.id));
    const state = useLiveSessionStore.getState();
    const hasLateSet = previous.queue.some(
      ({ set }) =>
        !queuedIds.has(set.id) &&
        selectSession(state, set.sessionId)?.status !== 'in_progress'
    );
    if (hasLateSet) invalidateTrainingData(queryClient);
  });
}

/** Loads the user's open sessions and set queue, and keeps both in step with the server. */
export function useSetQueueSync(): void {
  const ownerId = useCurrentUser().id;
  const queryClient = useQueryClient();

  useEffect(() => {
    // The next commit repeats a failed load, and reports its error to the user.
    loadWorkoutLog(ownerId).catch((error: unknown) =>
      console.warn('The workout log could not be read', error)
    );
    const subscriptions = [
      startSetQueueUpload(),
      startTimerAlerts(),
      invalidateAfterLateSets(queryClient),
    ];
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      void unloadWorkoutLog();
    };
  }, [ownerId, queryClient]);

  // The store holds the result. The query runs it on focus, reconnection and live updates.
  useQuery({
    queryKey: OPEN_SESSIONS_QUERY_KEY,
    queryFn: ({ signal }) =>
      refreshLiveSessions(ownerId, signal).then(() => null),
    staleTime: 0,
    notifyOnChangeProps: [],
  });
}
