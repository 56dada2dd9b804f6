import { useQuery } from '@tanstack/react-query';

import { api } from '../../services/api/client';

export function useToday(userId: string) {
  return useQuery({
    queryKey: ['today', userId],
    queryFn: ({ signal }) =>
      api.get('/users/{userId}/today', { path: { userId }, signal }),
    meta: { isPersisted: true },
  });
}

export function usePlannedWorkouts(userId: string) {
  return useQuery({
    queryKey: ['today', userId, 'plannedWorkouts'],
    queryFn: ({ signal }) =>
      api.get('/users/{userId}/planned-workouts', { path: { userId }, signal }),
  });
}
