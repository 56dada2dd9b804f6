import {
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { api } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { hasErrorCode } from '../../utils/apiError';

export type DraftRationale = Schemas['DraftRationaleResponse'];
export type DraftParameters = {
  id: string;
  weeks: number;
  instructions: string;
};

export const DRAFT_TIMEOUT_MS = 45_000;
const PENDING_POLL_INTERVAL_MS = 3000;

function getStatusKey(clientId: string) {
  return ['drafts', clientId];
}

export function useDraftStatus(clientId: string) {
  return useQuery({
    queryKey: getStatusKey(clientId),
    queryFn: ({ signal }) =>
      api.get('/clients/{clientId}/draft-status', {
        path: { clientId },
        signal,
      }),
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.notice?.status === 'pending'
        ? PENDING_POLL_INTERVAL_MS
        : false,
  });
}

/** The request continues when its screen closes. */
export function useRequestDraft(clientId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: getStatusKey(clientId),
    mutationFn: (parameters: DraftParameters) =>
      api.post('/programs/draft', {
        body: { clientId, ...parameters },
        timeoutMs: DRAFT_TIMEOUT_MS,
      }),
    // `useLatestDraftAttempt` reads the mutation after its screen has closed.
    gcTime: Infinity,
    onSettled() {
      void queryClient.invalidateQueries({ queryKey: ['programs', 'list'] });
      void queryClient.invalidateQueries({ queryKey: getStatusKey(clientId) });
    },
  });
}

/** Returns the client's latest request since launch, whichever screen sent it. */
export function useLatestDraftAttempt(clientId: string) {
  return useMutationState({
    filters: { mutationKey: getStatusKey(clientId) },
    select: ({ state: { status, submittedAt, variables, error } }) => ({
      status,
      submittedAt,
      parameters: variables as DraftParameters,
      isDuplicate: hasErrorCode(error, 'draft_in_progress'),
    }),
  }).at(-1);
}

export function useDismissDraftNotice(clientId: string) {
  const queryClient = useQueryClient();
  const queryKey = getStatusKey(clientId);
  return useMutation({
    mutationFn: () =>
      api.delete('/clients/{clientId}/draft-notice', { path: { clientId } }),
    onSuccess() {
      // Forgetting the attempt gives the next draft a new id and an empty form.
      const mutationCache = queryClient.getMutationCache();
      for (const mutation of mutationCache.findAll({ mutationKey: queryKey })) {
        mutationCache.remove(mutation);
      }
      return queryClient.invalidateQueries({ queryKey });
    },
  });
}

export function useDraftRationale(programId: string) {
  return useQuery({
    queryKey: ['programs', 'rationale', programId],
    queryFn: ({ signal }) =>
      api.get('/programs/{programId}/rationale', {
        path: { programId },
        signal,
      }),
  });
}
