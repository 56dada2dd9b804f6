import { useTranslation } from 'react-i18next';

import {
  QueryState,
  Screen,
  ScreenList,
  StackHeader,
} from '../../components/layout';
import { Banner, Button, Column, SkeletonBlock } from '../../components/ui';
import { useWorkoutSession } from '../../hooks/queries/sessions';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { getErrorMessage } from '../../i18n/errorMessages';
import type { RootScreenProps } from '../../navigation/types';
import { useSetQueueStore } from '../../store/setQueueStore';
import type { SessionEntry, WorkoutSession } from '../../types/liveSession';
import { formatRelativeDate, formatTime } from '../../utils/dates';
import { mergeSession } from '../../utils/session/sessionMerge';
import { formatSessionTitle } from '../../utils/session/sessionText';
import { joinDetails } from '../../utils/text';
import { EntryComparison } from './review/EntryComparison';
import { RepeatSessionButton } from './review/RepeatSessionButton';
import { SessionActions } from './review/SessionActions';
import { SessionConversation } from './review/SessionConversation';
import { SessionFigures } from './review/SessionFigures';
import { SessionRecords } from './review/SessionRecords';
import { useSessionOpener } from './useSessionOpener';

function findReplacedName(
  { prescription, exercises }: WorkoutSession,
  entry: SessionEntry
) {
  const prescribedId = prescription.find(
    ({ id }) => id === entry.id
  )?.exerciseId;
  return prescribedId === entry.exercise.id
    ? undefined
    : exercises.find(({ id }) => id === prescribedId)?.name;
}

type SessionReviewProps = {
  session: WorkoutSession;
  onRefresh: () => Promise<unknown>;
};

function SessionReview({ session, onRefresh }: SessionReviewProps) {
  const { t } = useTranslation();
  // A correction shows at once, while it is still queued.
  const { entries } = mergeSession(
    undefined,
    session,
    useSetQueueStore(({ queue }) => queue)
  );

  return (
    <ScreenList
      data={entries}
      hasItemGap
      onRefresh={onRefresh}
      header={
        <>
          {!session.canEdit && (
            <Banner
              tone="neutral"
              icon="lock-closed"
              title={t('session.detail.readOnly')}
            />
          )}
          {session.isLoggedByCoach && (
            <Banner
              tone="neutral"
              icon="person"
              title={t('session.detail.loggedByCoach')}
            />
          )}
          <SessionFigures session={session} />
          <SessionConversation session={session} />
          <SessionRecords session={session} />
          {session.status === 'finished' && (
            <RepeatSessionButton session={session} />
          )}
        </>
      }
      renderItem={({ item }) => (
        <EntryComparison
          entry={item}
          replacedName={findReplacedName(session, item)}
        />
      )}
    />
  );
}

export function SessionDetailScreen({
  navigation,
  route,
}: RootScreenProps<'SessionDetail'>) {
  const { sessionId } = route.params;
  const { t } = useTranslation();
  const userId = useCurrentUser().id;
  const query = useWorkoutSession(sessionId);
  const { openSession, isOpening } = useSessionOpener();
  const session = query.data;
  const subtitle = session && [
    session.userId !== userId && session.athleteName,
    formatRelativeDate(session.localDate),
    formatTime(session.startedAt),
  ];

  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader
          onBack={navigation.goBack}
          title={formatSessionTitle(session?.title ?? null)}
          subtitle={subtitle && joinDetails(subtitle)}
          trailing={
            session?.status === 'finished' && (
              <SessionActions session={session} />
            )
          }
        />
      }
      footer={
        session?.status === 'in_progress' &&
        session.canEdit && (
          <Button
            label={t('session.today.resume')}
            isLoading={isOpening}
            onPress={() => openSession(sessionId)}
          />
        )
      }
    >
      <QueryState
        query={query}
        errorMessage={getErrorMessage(query.error)}
        skeleton={
          <Column>
            <SkeletonBlock height={76} />
            <SkeletonBlock height={180} />
            <SkeletonBlock height={180} />
          </Column>
        }
      >
        {(data) => <SessionReview session={data} onRefresh={query.refetch} />}
      </QueryState>
    </Screen>
  );
}
