import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';

export type OneRepMax = Schemas['OneRepMaxResponse'];

function getListQueryKey(userId: string) {
  return ['oneRepMaxes', userId, 'list'];
}

export function useOneRepMaxes(userId: string) {
  return useQuery({
    queryKey: getListQueryKey(userId),
    queryFn: ({ signal }) =>
      api.get('/users/{userId}/one-rep-maxes', { path: { userId }, signal }),
  });
}

/** Saves the entered 1RM, or removes it when the variable is null. */
export function useSetOneRepMax(userId: string, exerciseId: string) {
  const queryClient = useQueryClient();
  const path = { userId, exerciseId };
  return useMutation({
    mutationFn: (body: Schemas['OneRepMaxRequest'] | null) =>
      body
        ? api.put('/users/{userId}/one-rep-maxes/{exerciseId}', { path, body })
        : api.delete('/users/{userId}/one-rep-maxes/{exerciseId}', { path }),
    onSuccess(response) {
      queryClient.setQueryData(getListQueryKey(userId), response);
      void queryClient.invalidateQueries({ queryKey: ['oneRepMaxes'] });
      void queryClient.invalidateQueries({ queryKey: ['programs'] });
    },
  });
}
