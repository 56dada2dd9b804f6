import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { invalidateTopics } from './topics';

export type HealthReview = Schemas['HealthReviewResponse'];

const DEPENDENT_TOPICS = ['clients', 'intake', 'drafts', 'diet'];

export function useHealthReview(clientId: string) {
  return useQuery({
    queryKey: ['clients', 'healthReview', clientId],
    staleTime: 0,
    queryFn: ({ signal }) =>
      api.get('/clients/{clientId}/health-review', {
        path: { clientId },
        signal,
      }),
  });
}

export function useAcknowledgeHealthChanges(clientId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (intakeUpdatedAt: string) =>
      api.post('/clients/{clientId}/health-review/acknowledge', {
        path: { clientId },
        body: { intakeUpdatedAt },
      }),
    // A refusal means that the answers changed again, so it needs a refetch too.
    onSettled() {
      void invalidateTopics(queryClient, DEPENDENT_TOPICS);
    },
  });
}
