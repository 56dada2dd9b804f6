import {
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { api } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import type { LocalFile } from '../../services/device';
import { convertNotFoundToNull } from '../../utils/apiError';
import { invalidateTopics } from './topics';

export type PhotoSize = 'full' | 'thumbnail';

/** A photo of the check-in form. It has a `file` until it is uploaded. */
export type DraftPhoto = { id: string; file?: LocalFile };

type CheckInDraft = {
  body: Schemas['CheckInCreateRequest'] & { id: string };
  isNew: boolean;
  photos: readonly DraftPhoto[];
};

export function useCheckIns(userId: string) {
  return useInfiniteQuery({
    queryKey: ['checkIns', 'list', userId],
    queryFn: ({ pageParam, signal }) =>
      api.get('/users/{userId}/checkins', {
        path: { userId },
        query: { cursor: pageParam },
        signal,
      }),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

export function useCheckIn(checkInId: string | undefined) {
  return useQuery({
    queryKey: ['checkIns', 'detail', checkInId],
    queryFn: checkInId
      ? ({ signal }) =>
          api.get('/checkins/{checkInId}', { path: { checkInId }, signal })
      : skipToken,
  });
}

export function useCheckInPhotos(userId: string) {
  return useQuery({
    queryKey: ['checkIns', 'photos', userId],
    queryFn: ({ signal }) =>
      api.get('/users/{userId}/photos', { path: { userId }, signal }),
  });
}

export function usePhotoFile(
  checkInId: string,
  photoId: string,
  size: PhotoSize
) {
  return useQuery({
    queryKey: ['photoFiles', photoId, size],
    queryFn: ({ signal }) =>
      api.download('/checkins/{checkInId}/photos/{photoId}', {
        path: { checkInId, photoId },
        query: { size },
        saveAs: { name: `${photoId}-${size}.jpg`, mimeType: 'image/jpeg' },
        signal,
      }),
    // A photo never changes, and only 'static' is exempt from invalidating every query.
    staleTime: ({ state }) => (state.data ? 'static' : 0),
  });
}

function useInvalidateCheckIns() {
  const queryClient = useQueryClient();
  return () => {
    void invalidateTopics(queryClient, [
      'checkIns',
      'progress',
      'clients',
      'activity',
    ]);
  };
}

/**
 * Makes the stored photos equal to `photos`, one call at a time and removals
 * first. Returns the error of each call that failed.
 */
async function syncPhotos(
  { id: checkInId, photoIds }: Schemas['CheckInResponse'],
  photos: readonly DraftPhoto[]
): Promise<unknown[]> {
  const errors: unknown[] = [];
  for (const photoId of photoIds) {
    if (!photos.some(({ id }) => id === photoId)) {
      await api
        .delete('/checkins/{checkInId}/photos/{photoId}', {
          path: { checkInId, photoId },
        })
        .catch((error: unknown) => errors.push(error));
    }
  }
  for (const { id, file } of photos) {
    if (file && !photoIds.includes(id)) {
      await api
        .post('/checkins/{checkInId}/photos', {
          path: { checkInId },
          form: { id, file },
        })
        .catch((error: unknown) => errors.push(error));
    }
  }
  return errors;
}

/** Saves the check-in before its photos, so a failed upload never loses it. */
export function useSaveCheckIn() {
  return useMutation({
    async mutationFn({ body, isNew, photos }: CheckInDraft) {
      const { id, userId, ...values } = body;
      const checkIn = isNew
        ? await api.post('/checkins', { body })
        : await api.put('/checkins/{checkInId}', {
            path: { checkInId: id },
            body: values,
          });
      return { photoErrors: await syncPhotos(checkIn, photos) };
    },
    onSuccess: useInvalidateCheckIns(),
  });
}

export function useDeleteCheckIn() {
  return useMutation({
    mutationFn: (checkInId: string) =>
      // A retry after a lost response finds the check-in already deleted.
      api
        .delete('/checkins/{checkInId}', { path: { checkInId } })
        .catch(convertNotFoundToNull),
    onSuccess: useInvalidateCheckIns(),
  });
}
