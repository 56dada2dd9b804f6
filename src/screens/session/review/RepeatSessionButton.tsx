import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useIsOnline } from '../../../hooks/useIsOnline';
import {
  selectSessionsInProgress,
  useLiveSessionStore,
} from '../../../store/liveSessionStore';
import type { WorkoutSession } from '../../../types/liveSession';
import { hasLoggedSets } from '../../../utils/session/entryEdits';
import { mergeSession } from '../../../utils/session/sessionMerge';
import { useEntryBuilder } from '../useEntryBuilder';
import { useSessionStarter } from '../useSessionStarter';

/** Starts an unplanned session with the exercises that the user did in `session`. */
export function RepeatSessionButton({ session }: { session: WorkoutSession }) {
  const { t } = useTranslation();
  const userId = useCurrentUser().id;
  const isOnline = useIsOnline();
  const buildEntry = useEntryBuilder(userId);
  const { startSession, isStarting } = useSessionStarter();
  const hasOpenSession = useLiveSessionStore((state) =>
    selectSessionsInProgress(state).some((open) => open.userId === userId)
  );
  if (
    session.userId !== userId ||
    session.sets.length === 0 ||
    hasOpenSession
  ) {
    return null;
  }

  function repeatSession() {
    const { entries } = mergeSession(undefined, session, []);
    startSession(
      {},
      entries.filter(hasLoggedSets).map(({ exercise }) => buildEntry(exercise))
    );
  }

  return (
    <Button
      label={t('session.detail.repeat')}
      icon="repeat"
      variant="secondary"
      isDisabled={!isOnline}
      isLoading={isStarting}
      onPress={repeatSession}
    />
  );
}
