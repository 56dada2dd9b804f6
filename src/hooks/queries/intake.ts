import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { convertNotFoundToNull } from '../../utils/apiError';
import { useCurrentUser } from '../useCurrentUser';
import { invalidateTopics } from './topics';

export type Intake = Schemas['IntakeResponse'];

const DEPENDENT_TOPICS = [
  'me',
  'clients',
  'diet',
  'today',
  'progress',
  'drafts',
];

function getIntakeKey(userId: string) {
  return ['intake', userId];
}

/** The data is null until the intake has been completed. */
export function useIntake(userId: string) {
  const isOwnIntake = useCurrentUser().id === userId;
  return useQuery({
    meta: { isPersisted: isOwnIntake },
    queryKey: getIntakeKey(userId),
    queryFn: ({ signal }) =>
      api
        .get('/users/{userId}/intake', { path: { userId }, signal })
        .catch(convertNotFoundToNull),
  });
}

export function useHealthQuestions() {
  return useQuery({
    queryKey: ['healthQuestions'],
    queryFn: ({ signal }) => api.get('/health-questions', { signal }),
    staleTime: Infinity,
  });
}

function useIntakeMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<Intake>
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess(intake) {
      queryClient.setQueryData(getIntakeKey(intake.userId), intake);
      void invalidateTopics(queryClient, DEPENDENT_TOPICS);
    },
  });
}

export function useSaveIntake(userId: string) {
  return useIntakeMutation((body: Schemas['IntakeRequest']) =>
    api.put('/users/{userId}/intake', { path: { userId }, body })
  );
}

export function useSetAiConsent(userId: string) {
  return useIntakeMutation((aiConsent: boolean) =>
    api.put('/users/{userId}/intake/ai-consent', {
      path: { userId },
      body: { aiConsent },
    })
  );
}
