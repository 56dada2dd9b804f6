import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useSyncExternalStore } from 'react';

import { subscribeToLiveUpdates } from '../services/liveUpdates';
import { CURRENT_USER_QUERY_KEY } from '../services/queryCache';
import { useAuthStore } from '../store/authStore';
import { invalidateTopics } from './queries/topics';
import { useIsOnline } from './useIsOnline';

/** Refetches what the server reports as changed, while the app is online and in front. */
export function useLiveUpdates(): void {
  const queryClient = useQueryClient();
  const token = useAuthStore((state) => state.account?.token);
  const isOnline = useIsOnline();
  const isFocused = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused()
  );
  const hasSubscribed = useRef(false);

  useEffect(() => {
    if (!token || !isOnline || !isFocused) {
      return undefined;
    }
    const refetchAll = () =>
      void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
    if (hasSubscribed.current) {
      refetchAll();
    }
    hasSubscribed.current = true;

    return subscribeToLiveUpdates(token, {
      onReconnect: refetchAll,
      // The 401 of this request closes the account.
      onTokenRefused: () =>
        void queryClient.invalidateQueries({
          queryKey: CURRENT_USER_QUERY_KEY,
        }),
      onChange: (topics) => void invalidateTopics(queryClient, topics),
    });
  }, [token, isOnline, isFocused, queryClient]);
}
