import {
  type QueryClient,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { api } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';

export type Exercise = Schemas['ExerciseResponse'];
type ExerciseList = Schemas['ExerciseListResponse'];

export type ExerciseLibrary = {
  /** The exercises that the user can pick. */
  exercises: Exercise[];
  /** Also holds deleted exercises and clients' own, which history refers to. */
  byId: ReadonlyMap<string, Exercise>;
};

const LIBRARY_QUERY_KEY = ['exercises'];
const LIBRARY_STALE_TIME_MS = 5 * 60 * 1000;

// `select` runs once for each observer, and a screen can have dozens.
const libraryByResponse = new WeakMap<ExerciseList, ExerciseLibrary>();

function indexLibrary(response: ExerciseList): ExerciseLibrary {
  const library = libraryByResponse.get(response) ?? {
    exercises: response.items.filter((exercise) => exercise.isSelectable),
    byId: new Map(response.items.map((exercise) => [exercise.id, exercise])),
  };
  libraryByResponse.set(response, library);
  return library;
}

function updateLibrary(
  queryClient: QueryClient,
  updateItems: (items: Exercise[]) => Exercise[]
) {
  queryClient.setQueryData<ExerciseList>(
    LIBRARY_QUERY_KEY,
    (response) => response && { items: updateItems(response.items) }
  );
}

export function useExerciseLibrary() {
  return useQuery({
    queryKey: LIBRARY_QUERY_KEY,
    queryFn: ({ signal }) => api.get('/exercises', { signal }),
    select: indexLibrary,
    staleTime: LIBRARY_STALE_TIME_MS,
    meta: { isPersisted: true },
  });
}

export function useRecentExercises(userId: string, isPersisted: boolean) {
  return useQuery({
    queryKey: ['recentExercises', userId],
    queryFn: ({ signal }) =>
      api.get('/users/{userId}/recent-exercises', { path: { userId }, signal }),
    meta: { isPersisted },
  });
}

export function useExerciseLog(userId: string, exerciseId: string) {
  return useInfiniteQuery({
    queryKey: ['sessions', userId, 'exerciseLog', exerciseId],
    queryFn: ({ pageParam, signal }) =>
      api.get('/users/{userId}/exercises/{exerciseId}/log', {
        path: { userId, exerciseId },
        query: { cursor: pageParam },
        signal,
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor ?? undefined,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

type SaveExerciseVariables = {
  id: string;
  isNew: boolean;
  body: Schemas['CustomExerciseRequest'];
};

export function useSaveExercise() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id, isNew, body }: SaveExerciseVariables) =>
      isNew
        ? api.post('/exercises', { body: { ...body, id } })
        : api.put('/exercises/{exerciseId}', {
            path: { exerciseId: id },
            body,
          }),
    onSuccess: (saved) =>
      updateLibrary(queryClient, (items) => [
        saved,
        ...items.filter(({ id }) => id !== saved.id),
      ]),
  });
}

export function useDeleteExercise() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (exerciseId: string) =>
      api.delete('/exercises/{exerciseId}', { path: { exerciseId } }),
    onSuccess: (_response, exerciseId) =>
      updateLibrary(queryClient, (items) =>
        items.map((item) =>
          item.id === exerciseId ? { ...item, isSelectable: false } : item
        )
      ),
  });
}
