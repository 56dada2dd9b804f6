import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../components/ui';
import { useStartSession } from '../../hooks/queries/sessionLifecycle';
import { getErrorMessage } from '../../i18n/errorMessages';
import type { SessionStartOptions } from '../../navigation/types';
import { createId } from '../../services/ids';
import { hasErrorCode, isTransientError } from '../../utils/apiError';

/** Starts a session, or resumes the athlete's open one, and shows it. */
export function useSessionStarter() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const { mutateAsync, isPending } = useStartSession();
  const isInFlight = useRef(false);

  async function requestStart(options: SessionStartOptions, id: string) {
    if (isInFlight.current) return;
    isInFlight.current = true;
    try {
      const session = await mutateAsync({ ...options, id });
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
        onPress: () => void requestStart(options, id),
      };
      showSnackbar(message, {
        action: isTransientError(error) ? retryAction : undefined,
      });
    } finally {
      isInFlight.current = false;
    }
  }

  return {
    startSession: (options: SessionStartOptions): void =>
      void requestStart(options, createId()),
    isStarting: isPending,
  };
}
