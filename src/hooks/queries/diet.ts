import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api } from '../../services/api/client';
import type { paths } from '../../services/api/schema';
import type { Schemas } from '../../services/api/types';
import { isTransientError } from '../../utils/apiError';

export type ClientDiet = Schemas['ClientDietResponse'];
export type DietProfile = Schemas['DietProfileResponse'];
type SwapQuery =
  paths['/clients/{clientId}/diet/swaps']['get']['parameters']['query'];

function getClientDietKey(clientId: string) {
  return ['diet', 'client', clientId] as const;
}

export function useClientDiet(clientId: string) {
  return useQuery({
    queryKey: getClientDietKey(clientId),
    queryFn: ({ signal }) =>
      api.get('/clients/{clientId}/diet', { path: { clientId }, signal }),
    // The intake, tier and archiving all change the answer from other screens.
    staleTime: 0,
  });
}

export function useSignedDietPlans(userId: string) {
  return useQuery({
    queryKey: ['diet', 'signed', userId],
    queryFn: ({ signal }) =>
      api.get('/users/{userId}/diet-plans', { path: { userId }, signal }),
    select: ({ items }) => items,
    meta: { isPersisted: true },
  });
}

export function useDietSwaps(clientId: string, query: SwapQuery) {
  return useQuery({
    queryKey: ['diet', 'swaps', clientId, query],
    queryFn: ({ signal }) =>
      api.get('/clients/{clientId}/diet/swaps', {
        path: { clientId },
        query,
        signal,
      }),
    select: ({ items }) => items,
    gcTime: 0,
  });
}

/** Stores what a write returns. After a refusal it refetches, to show what changed. */
function useClientDietMutation<Variables, Result>(
  clientId: string,
  mutationFn: (variables: Variables) => Promise<Result>,
  getChanges: (result: Result) => Partial<ClientDiet>
) {
  const queryClient = useQueryClient();
  const queryKey = getClientDietKey(clientId);
  return useMutation({
    mutationFn,
    async onSuccess(result) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<ClientDiet>(
        queryKey,
        (diet) => diet && { ...diet, ...getChanges(result) }
      );
    },
    // The error shows once the refetch has ended, so that a retry sends the current version.
    onError: (error) =>
      isTransientError(error)
        ? undefined
        : queryClient.invalidateQueries({ queryKey }),
  });
}

export function useGenerateDietDraft(clientId: string) {
  return useClientDietMutation(
    clientId,
    (options: Omit<Schemas['DietGenerateRequest'], 'clientId'>) =>
      api.post('/diet/generate', { body: { ...options, clientId } }),
    (draft) => ({ draft })
  );
}

export function useSaveDietDraft(clientId: string) {
  return useClientDietMutation(
    clientId,
    (body: Schemas['DietDraftRequest']) =>
      api.put('/clients/{clientId}/diet/draft', { path: { clientId }, body }),
    (draft) => ({ draft })
  );
}

export function useDiscardDietDraft(clientId: string) {
  return useClientDietMutation<undefined, unknown>(
    clientId,
    () => api.delete('/clients/{clientId}/diet/draft', { path: { clientId } }),
    () => ({ draft: null })
  );
}

export function useSignDietPlan(clientId: string) {
  return useClientDietMutation(
    clientId,
    ({ id, version }: Schemas['DietPlanResponse']) =>
      api.post('/diet-plans/{dietPlanId}/sign', {
        path: { dietPlanId: id },
        body: { version },
      }),
    (signed) => ({ signed, draft: null })
  );
}
