import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';

import { api } from '../../services/api/client';
import type { paths } from '../../services/api/schema';
import type { Schemas } from '../../services/api/types';

export type LibraryFood = Schemas['FoodResponse'];
export type FoodFilters = Omit<
  NonNullable<paths['/foods']['get']['parameters']['query']>,
  'cursor'
>;

const FOODS_QUERY_KEY = ['foods'] as const;
const SEARCH_RETENTION_MS = 5 * 60 * 1000;

/** Keeps the previous results on screen while the next search loads. */
export function useFoods(filters: FoodFilters, isEnabled = true) {
  return useInfiniteQuery({
    queryKey: [...FOODS_QUERY_KEY, filters],
    queryFn: ({ pageParam, signal }) =>
      api.get('/foods', { query: { ...filters, cursor: pageParam }, signal }),
    initialPageParam: '0',
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    placeholderData: keepPreviousData,
    gcTime: SEARCH_RETENTION_MS,
    enabled: isEnabled,
  });
}

function useInvalidateFoods() {
  const queryClient = useQueryClient();
  return () =>
    void queryClient.invalidateQueries({ queryKey: FOODS_QUERY_KEY });
}

type FoodSave = {
  id: string;
  isNew: boolean;
  body: Schemas['FoodUpdateRequest'];
};

export function useSaveCustomFood() {
  return useMutation({
    mutationFn: ({ id, isNew, body }: FoodSave) =>
      isNew
        ? api.post('/foods', { body: { ...body, id } })
        : api.put('/foods/{foodId}', { path: { foodId: id }, body }),
    onSuccess: useInvalidateFoods(),
  });
}

export function useDeleteCustomFood() {
  return useMutation({
    mutationFn: (foodId: string) =>
      api.delete('/foods/{foodId}', { path: { foodId } }),
    onSuccess: useInvalidateFoods(),
  });
}
