import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { Screen, StackHeader } from '../../components/layout';
import {
  ConfirmationSheet,
  EmptyState,
  SkeletonRows,
  useSnackbar,
} from '../../components/ui';
import {
  useDeleteSession,
  useFinishSession,
} from '../../hooks/queries/sessionLifecycle';
import { useDevice } from '../../hooks/useDevice';
import { getErrorMessage } from '../../i18n/errorMessages';
import type { RootScreenProps } from '../../navigation/types';
import {
  selectSession,
  useLiveSessionStore,
} from '../../store/liveSessionStore';
import { formatSessionTitle } from '../../utils/session/sessionText';
import { LiveSessionContent } from './live/LiveSessionContent';
import { useSessionStarter } from './useSessionStarter';

function useScreenAwake() {
  const { keepAwake } = useDevice();
  useEffect(() => {
    const reportFailure = (error: unknown) =>
      console.warn('The keep-awake state could not be changed', error);
    keepAwake.activate().catch(reportFailure);
    return () => void keepAwake.deactivate().catch(reportFailure);
  }, [keepAwake]);
}

export function LiveSessionScreen({
  navigation,
  route,
}: RootScreenProps<'LiveSession'>) {
  const { sessionId, blockedStart } = route.params;
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const finishSession = useFinishSession();
  const deleteSession = useDeleteSession();
  const { startSession, isStarting } = useSessionStarter();
  const hasRequestedEnd = useRef(false);
  const session = useLiveSessionStore(
    useShallow((state) => {
      const found = selectSession(state, sessionId);
      return (
        found && {
          athleteId: found.userId,
          isFinished: found.status === 'finished',
          title: found.title,
        }
      );
    })
  );
  useScreenAwake();

  function reportFailure(error: unknown, retry: () => void) {
    hasRequestedEnd.current = false;
    showSnackbar(getErrorMessage(error), {
      action: { label: t('common.retry'), onPress: retry },
    });
  }

  function requestFinish() {
    if (hasRequestedEnd.current) return;
    hasRequestedEnd.current = true;
    finishSession.mutate(sessionId, {
      onSuccess: ({ streak }) =>
        navigation.replace('SessionSummary', { sessionId, streak }),
      onError: (error) => reportFailure(error, requestFinish),
    });
  }

  function discardSession() {
    deleteSession.mutate(sessionId, {
      onSuccess: () => navigation.goBack(),
      onError: (error) => reportFailure(error, discardSession),
    });
  }

  const isEnding = [finishSession, deleteSession].some(
    ({ isPending, isSuccess }) => isPending || isSuccess
  );

  if (!session) {
    return (
      <Screen header={<StackHeader onBack={navigation.goBack} />}>
        {isEnding || isStarting ? (
          <SkeletonRows />
        ) : (
          <EmptyState
            icon="flag"
            title={t('session.live.endedTitle')}
            message={t('session.live.endedMessage')}
            action={{
              label: t('session.today.viewWorkout'),
              onPress: () => navigation.replace('SessionDetail', { sessionId }),
            }}
          />
        )}
      </Screen>
    );
  }

  const title = formatSessionTitle(session.title);
  return (
    <>
      <LiveSessionContent
        key={sessionId}
        sessionId={sessionId}
        athleteId={session.athleteId}
        isFinished={session.isFinished}
        isEnding={isEnding}
        canOpenPicker={!blockedStart}
        onFinish={requestFinish}
        onDiscard={discardSession}
      />
      <ConfirmationSheet
        isVisible={Boolean(blockedStart)}
        onClose={() => navigation.setParams({ blockedStart: undefined })}
        icon="time"
        title={t('session.live.replaceTitle', { title })}
        message={t('session.live.replaceMessage')}
        confirmLabel={t('session.live.replaceConfirm')}
        cancelLabel={t('session.live.resumeLabel', { title })}
        isLoading={isStarting}
        onConfirm={() =>
          startSession({ ...blockedStart, replaceOpenSession: true })
        }
      />
    </>
  );
}
