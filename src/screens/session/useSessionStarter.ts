import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../components/ui';
import { useStartSession } from '../../hooks/queries/sessionLifecycle';
import { getErrorMessage } from '../../i18n/errorMessages';
import type { SessionStartOptions } from '../../navigation/types';
import { createId } from '../../services/ids';
import { editLiveSession } from '../../store/liveSessionActions';
import type { SessionEntry } from '../../types/liveSession';
import { hasErrorCode, isTransientError } from '../../utils/apiError';
import { addEntries } from '../../utils/session/entryEdits';

/** Starts a session, or resumes the athlete's open one, and shows it. */
export function useSessionStarter() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const { mutateAsync, isPending } = useStartSession();
  const isInFlight = useRef(false);

  async function requestStart(
    options: SessionStartOptions,
    id: string,
    entries: SessionEntry[]
  ) {
    if (isInFlight.current) return;
    isInFlight.current = true;
    try {
      const session = await mutateAsync({ ...options, id });
      // An open session that the server returned instead keeps its own exercises.
      if (entries.length > 0) {
        await editLiveSession(session.id, (current) =>
          current.entries.length === 0 ? addEntries(current, entries) : current
        );
      }
      const isRequestedWorkout =
        session.programDayRef === (options.programDayRef ?? null);
      const blockedStart =
        session.id === id || isRequestedWorkout ? undefined : options;
      navigation.navigate('LiveSession', {
        sessionId: session.id,
        blockedStart,
      });
    } catch (error) {
      const message = hasErrorCode(error, 'offline')
        ? t('session.offlineNote')
        : getErrorMessage(error);
      const retryAction = {
        label: t('common.retry'),
        onPress: () => void requestStart(options, id, entries),
      };
      showSnackbar(message, {
        action: isTransientError(error) ? retryAction : undefined,
      });
    } finally {
      isInFlight.current = false;
    }
  }

  return {
    /** `entries` fill a session that starts empty. */
    startSession: (
      options: SessionStartOptions,
      entries: SessionEntry[] = []
    ): void => void requestStart(options, createId(), entries),
    isStarting: isPending,
  };
}
