import {
  type NavigationAction,
  usePreventRemove,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState, Screen } from '../../components/layout';
import { Button, ConfirmationSheet, Row, TextField } from '../../components/ui';
import {
  useSaveSessionText,
  useWorkoutSession,
} from '../../hooks/queries/sessions';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { getErrorMessage } from '../../i18n/errorMessages';
import type { RootScreenProps } from '../../navigation/types';
import { MAX_NOTE_LENGTH } from '../../schemas/limits';
import type { WorkoutSession } from '../../types/liveSession';
import { getFirstName } from '../../utils/clientNames';
import { SessionFigures } from './review/SessionFigures';
import { SessionRecords } from './review/SessionRecords';
import { StreakProgressRow } from './review/StreakProgressRow';
import { SummaryHeading } from './review/SummaryHeading';
import { TrainedExercises } from './review/TrainedExercises';
import { useShareSession } from './review/useShareSession';

export function SessionSummaryScreen({
  navigation,
  route,
}: RootScreenProps<'SessionSummary'>) {
  const { sessionId, streak } = route.params;
  const { t } = useTranslation();
  const query = useWorkoutSession(sessionId);
  const isOwnSession = useCurrentUser().id === query.data?.userId;
  const saveText = useSaveSessionText(
    sessionId,
    isOwnSession ? 'note' : 'reply'
  );
  const shareSession = useShareSession();
  const [text, setText] = useState('');
  const [blockedExit, setBlockedExit] = useState<NavigationAction | null>(null);

  // Done and Android Back both save the note on the way out.
  usePreventRemove(text.trim() !== '', ({ data: { action } }) =>
    saveText.mutate(text, {
      onSuccess: () => navigation.dispatch(action),
      onError: () => setBlockedExit(action),
    })
  );

  function getPlaceholder({ athleteName, coachName }: WorkoutSession) {
    if (!isOwnSession)
      return t('session.summary.replyPlaceholder', {
        name: getFirstName(athleteName),
      });
    return coachName
      ? t('session.summary.coachedNotePlaceholder', {
          coach: getFirstName(coachName),
        })
      : t('session.summary.notePlaceholder');
  }

  return (
    <Screen
      footer={
        <Row>
          <Button
            label={t('common.share')}
            icon="share-outline"
            variant="secondary"
            isDisabled={!query.data}
            onPress={() => query.data && shareSession(query.data)}
          />
          <Button
            label={t('common.done')}
            isFlexible
            isLoading={saveText.isPending}
            onPress={navigation.goBack}
          />
        </Row>
      }
    >
      <QueryState query={query}>
        {(session) => (
          <>
            <SummaryHeading session={session} isOwnSession={isOwnSession} />
            <SessionFigures session={session} />
            <SessionRecords session={session} />
            <StreakProgressRow streak={streak} />
            <TextField
              label={t('session.detail.note')}
              isLabelHidden
              icon="chatbubble-outline"
              multiline
              maxLength={MAX_NOTE_LENGTH}
              placeholder={getPlaceholder(session)}
              value={text}
              onChangeText={setText}
            />
            <TrainedExercises session={session} />
          </>
        )}
      </QueryState>
      <ConfirmationSheet
        isVisible={blockedExit !== null}
        onClose={() => setBlockedExit(null)}
        isDestructive
        title={t('session.summary.unsavedTitle')}
        message={getErrorMessage(saveText.error)}
        confirmLabel={t('session.summary.leave')}
        cancelLabel={t('session.summary.stay')}
        onConfirm={() => blockedExit && navigation.dispatch(blockedExit)}
      />
    </Screen>
  );
}
