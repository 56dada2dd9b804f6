import { useQuery } from '@tanstack/react-query';

import { api } from '../../services/api/client';
import { useCurrentUser } from '../useCurrentUser';

/** The last sets of each exercise that `userId` has done. Only the user's own are persisted. */
export function useLastValues(userId: string) {
  const isOwnLog = useCurrentUser().id === userId;
  return useQuery({
    queryKey: ['lastValues', userId],
    queryFn: ({ signal }) =>
      api.get('/users/{userId}/last-values', { path: { userId }, signal }),
    meta: { isPersisted: isOwnLog },
  });
}
