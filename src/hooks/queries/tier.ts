import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import {
  type BillingPlan,
  device,
  type StoreTier,
} from '../../services/device';
import { invalidateTopics } from './topics';

export type TierDetails = Schemas['TierResponse'];

/** A tier decides the client limit and which clients are read-only. */
const AFFECTED_TOPICS = [
  'me',
  'tier',
  'clients',
  'schedule',
  'programs',
  'diet',
];

export function useTier() {
  return useQuery({
    queryKey: ['tier', 'server'],
    queryFn: ({ signal }) => api.get('/me/tier', { signal }),
    staleTime: 0,
  });
}

/** What the store account on this phone has bought, which the server may not know yet. */
export function useStoreTier() {
  return useQuery({
    queryKey: ['tier', 'store'],
    queryFn: () => device.billing.getTier(),
  });
}

/** Resolves to false when the store reports no paid tier. */
function useReceiptMutation<Variables>(
  requestStoreTier: (variables: Variables) => Promise<StoreTier>
) {
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(variables: Variables) {
      const storeTier = await requestStoreTier(variables);
      if (storeTier.tier === 'free') {
        return false;
      }
      await api.post('/me/tier/receipts', {
        body: { receipt: storeTier.receipt },
      });
      return true;
    },
    // After a failed upload, the refetched store tier offers to restore the purchase.
    onSettled() {
      void invalidateTopics(queryClient, AFFECTED_TOPICS);
    },
  });
}

export function usePurchaseTier() {
  return useReceiptMutation((plan: BillingPlan) =>
    device.billing.purchase(plan)
  );
}

export function useRestoreTier() {
  return useReceiptMutation<undefined>(() => device.billing.restore());
}
