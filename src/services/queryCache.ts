import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type Query, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

import { hasErrorCode } from '../utils/apiError';
import { getAccountStorageKey } from './accountStorage';

declare module '@tanstack/react-query' {
  interface Register {
    /** `isPersisted` keeps a query on the device. Android allows about 2 MB for all of them. */
    queryMeta: { isPersisted?: boolean };
  }
}

/** Raise it when the shape of a persisted response changes. */
const CACHE_VERSION = '1';
const PERSISTED_MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;
const STALE_TIME_MS = 30_000;

export const CURRENT_USER_QUERY_KEY = ['me'] as const;

export type QueryCache = { queryClient: QueryClient; close: () => void };

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // Collecting a query would also remove it from the device.
        gcTime: Infinity,
        retry: (failureCount, error) =>
          failureCount === 0 && hasErrorCode(error, 'network'),
      },
      // An offline write fails at once instead of running unseen later.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

function shouldPersistQuery({ meta, state }: Query): boolean {
  return (
    meta?.isPersisted === true &&
    state.data !== undefined &&
    Date.now() - state.dataUpdatedAt < PERSISTED_MAX_AGE_MS
  );
}

/** Restores the persisted queries of `userId`, and stores each change until `close`. */
export async function openQueryCache(userId: string): Promise<QueryCache> {
  let isOpen = true;
  const queryClient = createQueryClient();
  const persister = createAsyncStoragePersister({
    key: getAccountStorageKey(userId, 'queries'),
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // A throttled write can arrive after sign-out has cleared the key.
      setItem: async (key, value) => isOpen && AsyncStorage.setItem(key, value),
    },
  });
  const options = { queryClient, persister, buster: CACHE_VERSION };

  await persistQueryClientRestore({
    ...options,
    maxAge: PERSISTED_MAX_AGE_MS,
  }).catch((error: unknown) =>
    console.warn(
      'The persisted queries were unreadable and were discarded',
      error
    )
  );
  // Live updates were missed while the app was closed, however briefly.
  await queryClient.invalidateQueries({ refetchType: 'none' });
  const unsubscribe = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      shouldDehydrateQuery: shouldPersistQuery,
      shouldDehydrateMutation: () => false,
    },
  });

  return {
    queryClient,
    close() {
      isOpen = false;
      unsubscribe();
      queryClient.clear();
    },
  };
}
