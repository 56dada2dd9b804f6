import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { invalidateTopics } from './topics';

export type Client = Schemas['ClientResponse'];
export type ClientDetail = Schemas['ClientDetailResponse'];

const ROSTER_KEY = ['clients', 'roster'];
const CLIENT_TOPICS = [
  'clients',
  'activity',
  'programs',
  'diet',
  'schedule',
  'tier',
];

function getClientKey(clientId: string) {
  return ['clients', 'detail', clientId];
}

export function useClients() {
  return useQuery({
    queryKey: ROSTER_KEY,
    queryFn: ({ signal }) => api.get('/clients', { signal }),
  });
}

export function useClient(clientId: string) {
  return useQuery({
    queryKey: getClientKey(clientId),
    queryFn: ({ signal }) =>
      api.get('/clients/{clientId}', { path: { clientId }, signal }),
  });
}

export function useGettingStarted() {
  return useQuery({
    queryKey: ['clients', 'gettingStarted'],
    queryFn: ({ signal }) => api.get('/getting-started', { signal }),
  });
}

/** Stores the returned client, and refetches the lists that show it. */
function useClientMutation<Variables = void>(
  mutationFn: (variables: Variables) => Promise<ClientDetail>
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess(client) {
      void invalidateTopics(queryClient, CLIENT_TOPICS);
      queryClient.setQueryData(getClientKey(client.id), client);
    },
  });
}

export function useAddClient() {
  return useClientMutation((body: Schemas['ClientCreateRequest']) =>
    api.post('/clients', { body })
  );
}

export function useUpdateClient(clientId: string) {
  return useClientMutation((body: Schemas['ClientUpdateRequest']) =>
    api.put('/clients/{clientId}', { path: { clientId }, body })
  );
}

export function useSetRenewalDate(clientId: string) {
  return useClientMutation((renewalDate: string | null) =>
    api.put('/clients/{clientId}/renewal', {
      path: { clientId },
      body: { renewalDate },
    })
  );
}

export function useArchiveClient(clientId: string) {
  return useClientMutation(() =>
    api.post('/clients/{clientId}/archive', { path: { clientId } })
  );
}

export function useUnarchiveClient(clientId: string) {
  return useClientMutation(() =>
    api.post('/clients/{clientId}/unarchive', { path: { clientId } })
  );
}

export function useManageClient(clientId: string) {
  return useClientMutation(() =>
    api.post('/clients/{clientId}/manage', {
      path: { clientId },
      body: { adultConfirmed: true, consentConfirmed: true },
    })
  );
}

export function useResendInvite(clientId: string) {
  return useClientMutation(() =>
    api.post('/clients/{clientId}/invite/resend', { path: { clientId } })
  );
}

export function useReissueInvite(clientId: string) {
  return useClientMutation(() =>
    api.post('/clients/{clientId}/invite', { path: { clientId } })
  );
}

export function useRevokeInvite(clientId: string) {
  return useClientMutation(() =>
    api.delete('/clients/{clientId}/invite', { path: { clientId } })
  );
}

export function useDeleteDemoClient(clientId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.delete('/clients/{clientId}', { path: { clientId } }),
    async onSuccess() {
      // The client's page is still mounted, and refetching its queries would get 404.
      await queryClient.invalidateQueries({ refetchType: 'none' });
      for (const queryKey of [ROSTER_KEY, ['activity'], ['schedule']]) {
        void queryClient.refetchQueries({ queryKey, type: 'active' });
      }
    },
  });
}
