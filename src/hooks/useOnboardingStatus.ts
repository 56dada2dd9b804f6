import { useEffect } from 'react';

import {
  loadIntakeDrafts,
  unloadIntakeDrafts,
  useIntakeDraftStore,
} from '../store/intakeDraftStore';
import { useCurrentUser } from './useCurrentUser';

/** Loads the account's intake drafts, and tells whether the app must open on the intake. */
export function useOnboardingStatus(): 'loading' | 'required' | 'done' {
  const { id, role, intakeCompletedAt } = useCurrentUser();
  const isLoaded = useIntakeDraftStore((state) => state.ownerId === id);
  const isDismissed = useIntakeDraftStore(
    (state) => state.isOnboardingDismissed
  );

  useEffect(() => {
    void loadIntakeDrafts(id);
    return unloadIntakeDrafts;
  }, [id]);

  if (role === 'trainer' || intakeCompletedAt || isDismissed) {
    return 'done';
  }
  return isLoaded ? 'required' : 'loading';
}
