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

type UserChanges = Schemas['UserUpdateRequest'];

function useUserMutation<Variables = void>(
  getChanges: (variables: Variables) => UserChanges
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables: Variables) =>
      api.patch('/me', { body: getChanges(variables) }),
    onSuccess(user, variables) {
      const { units, timeZone, role } = getChanges(variables);
      // The server computes loads in the user's units and dates in their time zone.
      if (units || timeZone || role) {
        void queryClient.invalidateQueries();
      }
      queryClient.setQueryData(CURRENT_USER_QUERY_KEY, user);
    },
  });
}

export function useUpdateCurrentUser() {
  return useUserMutation((changes: UserChanges) => changes);
}

export function useBecomeTrainer() {
  return useUserMutation(() => ({ role: 'trainer' }));
}
