import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { CURRENT_USER_QUERY_KEY } from '../../services/queryCache';

export function useCurrentUserQuery() {
  return useQuery({
    queryKey: CURRENT_USER_QUERY_KEY,
    queryFn: ({ signal }) => api.get('/me', { signal }),
    meta: { isPersisted: true },
  });
}

export function useUpdateCurrentUser() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schemas['UserUpdateRequest']) =>
      api.patch('/me', { body }),
    onSuccess(user, { units, timeZone, role }) {
      queryClient.setQueryData(CURRENT_USER_QUERY_KEY, user);
      // The server computes loads in the user's units and dates in their time zone.
      if (units || timeZone || role) {
        void queryClient.invalidateQueries();
      }
    },
  });
}
