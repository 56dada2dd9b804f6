import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';

import { api } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';

export type ClientNote = Schemas['ClientNoteResponse'];

export type NoteDraft = { noteId: string; text: string; isNew: boolean };

export function useClientNotes(clientId: string) {
  return useInfiniteQuery({
    queryKey: ['clientNotes', clientId],
    queryFn: ({ pageParam, signal }) =>
      api.get('/clients/{clientId}/notes', {
        path: { clientId },
        query: { cursor: pageParam },
        signal,
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

function useNoteMutation<Variables = void>(
  clientId: string,
  mutationFn: (variables: Variables) => Promise<unknown>
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: ['clientNotes', clientId] }),
  });
}

export function useSaveClientNote(clientId: string) {
  return useNoteMutation(clientId, ({ noteId, text, isNew }: NoteDraft) =>
    isNew
      ? api.post('/clients/{clientId}/notes', {
          path: { clientId },
          body: { id: noteId, text },
        })
      : api.put('/clients/{clientId}/notes/{noteId}', {
          path: { clientId, noteId },
          body: { text },
        })
  );
}

export function useDeleteClientNote(clientId: string, noteId: string) {
  return useNoteMutation(clientId, () =>
    api.delete('/clients/{clientId}/notes/{noteId}', {
      path: { clientId, noteId },
    })
  );
}
