import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { CURRENT_USER_QUERY_KEY } from '../../services/queryCache';
import { markInviteRedeemed } from '../../store/pendingInviteStore';

export type InvitePreview = Schemas['InvitePreviewResponse'];

const COACH_QUERY_KEY = ['coach'];

export function useCoach() {
  return useQuery({
    queryKey: COACH_QUERY_KEY,
    queryFn: ({ signal }) => api.get('/me/coach', { signal }),
    meta: { isPersisted: true },
  });
}

/** A mutation, because each wrong code counts toward the hourly limit. */
export function usePreviewInvite() {
  return useMutation({
    mutationFn: (code: string) =>
      api.post('/invites/preview', { body: { code } }),
  });
}

function useCoachLinkMutation<Variables = void>(
  mutationFn: (
    variables: Variables
  ) => Promise<Schemas['CoachLinkChangeResponse']>
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess({ coach, user }) {
      // A link can bring in the history that a coach logged, so any query may be stale.
      void queryClient.invalidateQueries();
      queryClient.setQueryData(COACH_QUERY_KEY, { coach });
      queryClient.setQueryData(CURRENT_USER_QUERY_KEY, user);
    },
  });
}

export function useRedeemInvite() {
  return useCoachLinkMutation(async (code: string) => {
    const response = await api.post('/invites/redeem', { body: { code } });
    markInviteRedeemed(code);
    return response;
  });
}

export function useDisconnectCoach() {
  return useCoachLinkMutation(() => api.delete('/me/coach'));
}
