import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { api } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import type { LocalFile } from '../../services/device';

export type ImportPreview = Schemas['ImportPreviewResponse'];
export type HistoryImport = Schemas['HistoryImportResponse'];

export type ImportOptions = {
  file: LocalFile;
  unit?: Schemas['WeightUnit'];
  dateOrder?: Schemas['DateOrder'];
  /** From a name in the file to an exercise id, or to null for a new exercise. */
  exerciseMatches?: Record<string, string | null>;
};

export function useHistoryImports() {
  return useQuery({
    queryKey: ['imports'],
    queryFn: ({ signal }) => api.get('/imports', { signal }),
  });
}

/** Imported sets feed records, charts, one-rep maxes, last values and the library. */
function useInvalidateAllQueries(): () => void {
  const queryClient = useQueryClient();
  return () => void queryClient.invalidateQueries();
}

function useLogUpload(
  path: '/imports' | '/imports/preview',
  onSuccess?: () => void
) {
  const [uploadedFraction, setUploadedFraction] = useState(0);
  const mutation = useMutation({
    mutationFn({ exerciseMatches, ...options }: ImportOptions) {
      setUploadedFraction(0);
      const form = {
        ...options,
        exerciseMatches: exerciseMatches && JSON.stringify(exerciseMatches),
      };
      return api.post(path, { form, onUploadProgress: setUploadedFraction });
    },
    onSuccess,
  });
  return { ...mutation, uploadedFraction };
}

export function usePreviewImport() {
  return useLogUpload('/imports/preview');
}

export function useConfirmImport() {
  return useLogUpload('/imports', useInvalidateAllQueries());
}

export function useUndoImport(importId: string) {
  return useMutation({
    mutationFn: () => api.delete('/imports/{importId}', { path: { importId } }),
    onSuccess: useInvalidateAllQueries(),
  });
}
