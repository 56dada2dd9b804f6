import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { api } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { invalidateTopics } from './topics';

export type SeriesSource =
  { exerciseId: string } | { metric: Schemas['BodyMetric'] };

export function useStrengthTrends(userId: string) {
  return useQuery({
    queryKey: ['progress', userId, 'strength'],
    queryFn: ({ signal }) =>
      api.get('/users/{userId}/progress/strength', {
        path: { userId },
        signal,
      }),
  });
}

export function useBodyTrends(userId: string) {
  return useQuery({
    queryKey: ['progress', userId, 'body'],
    queryFn: ({ signal }) =>
      api.get('/users/{userId}/progress/body', { path: { userId }, signal }),
  });
}

export function useProgressSeries(
  userId: string,
  source: SeriesSource,
  range: Schemas['ChartRange']
) {
  return useQuery({
    queryKey: ['progress', userId, 'series', source, range],
    queryFn: ({ signal }) =>
      'exerciseId' in source
        ? api.get('/users/{userId}/progress/strength/series', {
            path: { userId },
            query: { ...source, range },
            signal,
          })
        : api.get('/users/{userId}/progress/body/series', {
            path: { userId },
            query: { ...source, range },
            signal,
          }),
  });
}

export function useExerciseRecords(userId: string) {
  return useQuery({
    queryKey: ['progress', userId, 'records'],
    queryFn: ({ signal }) =>
      api.get('/users/{userId}/progress/records', { path: { userId }, signal }),
  });
}

/** `month` is a date in the month; without it, the athlete's current month. */
export function useTrainingCalendar(userId: string, month?: string) {
  return useQuery({
    queryKey: ['progress', userId, 'calendar', month],
    queryFn: ({ signal }) =>
      api.get('/users/{userId}/progress/calendar', {
        path: { userId },
        query: { month },
        signal,
      }),
    placeholderData: keepPreviousData,
  });
}

export function useWeeklySummaries(userId: string) {
  return useInfiniteQuery({
    queryKey: ['progress', userId, 'summaries'],
    queryFn: ({ pageParam, signal }) =>
      api.get('/users/{userId}/weekly-summaries', {
        path: { userId },
        query: { cursor: pageParam },
        signal,
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

/** Returns a function that refetches everything the progress views show. */
export function useRefreshProgress(): () => Promise<unknown> {
  const queryClient = useQueryClient();
  return () =>
    invalidateTopics(queryClient, ['progress', 'checkIns', 'sessions']);
}
