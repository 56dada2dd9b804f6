import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';

import {
  useDismissDraftNotice,
  useLatestDraftAttempt,
  useRequestDraft,
} from '../../../hooks/queries/drafts';
import { createId } from '../../../services/ids';
import { useDraftActivity } from '../useDraftActivity';

export type DraftFormValues = { weeks: number; instructions: string };

const DEFAULT_VALUES: DraftFormValues = { weeks: 8, instructions: '' };

/** Runs the form and its request, and calls `onDrafted` when a draft that it awaited exists. */
export function useDraftRequest(
  clientId: string,
  onDrafted: (programId: string) => void
) {
  const activity = useDraftActivity(clientId);
  const attempt = useLatestDraftAttempt(clientId);
  const request = useRequestDraft(clientId);
  const dismissal = useDismissDraftNotice(clientId);

  // Reusing an unfinished attempt's id makes the server return its draft, if it was saved after all.
  const [{ id, ...defaultValues }] = useState(() =>
    attempt && attempt.status !== 'success'
      ? attempt.parameters
      : { id: createId(), ...DEFAULT_VALUES }
  );
  const form = useForm<DraftFormValues>({ defaultValues });

  const [hasWaited, setHasWaited] = useState(false);
  if (activity.status === 'pending' && !hasWaited) {
    setHasWaited(true);
  }
  const awaitedProgramId =
    hasWaited && activity.status === 'completed'
      ? activity.programId
      : undefined;
  const programId =
    attempt?.status === 'success' && attempt.parameters.id === id
      ? id
      : awaitedProgramId;

  const openDraft = useEffectEvent((draftedProgramId: string) => {
    dismissal.mutate();
    onDrafted(draftedProgramId);
  });
  useEffect(() => {
    if (programId) {
      openDraft(programId);
    }
  }, [programId]);

  return {
    activity,
    form,
    error: request.error,
    submit: () =>
      void form.handleSubmit((values) => request.mutate({ id, ...values }))(),
  };
}
