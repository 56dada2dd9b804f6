import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { api } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';

export type ActivityEvent = Schemas['ActivityEventResponse'];

export function useUnansweredNotes() {
  return useQuery({
    queryKey: ['activity', 'unansweredNotes'],
    queryFn: ({ signal }) => api.get('/unanswered-notes', { signal }),
  });
}

export function useActivityFeed() {
  return useInfiniteQuery({
    queryKey: ['activity'],
    queryFn: ({ pageParam, signal }) =>
      api.get('/activity', { query: { cursor: pageParam }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}
