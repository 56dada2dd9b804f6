import { useTranslation } from 'react-i18next';

import { LargeHeader, QueryState, Screen } from '../../components/layout';
import { Banner, Column, SkeletonBlock, Tag } from '../../components/ui';
import { useExerciseLibrary } from '../../hooks/queries/exercises';
import { useLastValues } from '../../hooks/queries/lastValues';
import { useToday } from '../../hooks/queries/today';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { Schemas } from '../../services/api/types';
import {
  selectSessionsInProgress,
  useLiveSessionStore,
} from '../../store/liveSessionStore';
import { radii, sizes } from '../../theme';
import { getFirstName } from '../../utils/clientNames';
import { formatLongDate, getTodayIsoDate } from '../../utils/dates';
import { listMissedDates } from '../../utils/session/missedDates';
import { MedicalDisclaimerGate } from '../intake/MedicalDisclaimerGate';
import { MissedWorkoutRow } from './MissedWorkoutRow';
import { OpenSessionCard } from './OpenSessionCard';
import { RejectedSetsBanner } from './RejectedSetsBanner';
import { StartOptions } from './StartOptions';
import { TodayCard } from './TodayCard';
import { TodayLinks } from './TodayLinks';
import { WeekCard } from './WeekCard';

function WorkoutSection({
  today,
  currentDate,
}: {
  today: Schemas['TodayResponse'];
  currentDate: string;
}) {
  const userId = useCurrentUser().id;
  const openSession = useLiveSessionStore((state) =>
    selectSessionsInProgress(state).find((session) => session.userId === userId)
  );
  if (openSession) return <OpenSessionCard session={openSession} />;

  const missedDates = listMissedDates(today.weekDays, currentDate);
  const content = (
    <>
      <TodayCard today={today} currentDate={currentDate} />
      {missedDates.length > 0 && <MissedWorkoutRow missedDates={missedDates} />}
      <StartOptions today={today} />
    </>
  );
  return today.program ? (
    <MedicalDisclaimerGate>{content}</MedicalDisclaimerGate>
  ) : (
    content
  );
}

/** The athlete's first tab, and the trainer's My log. */
export function TodayScreen() {
  const { t } = useTranslation();
  const { id: userId, displayName, role } = useCurrentUser();
  const isOnline = useIsOnline();
  const query = useToday(userId);
  // Cached now, so that exercises can be added when the signal drops mid-session.
  useLastValues(userId);
  useExerciseLibrary();
  // A cached response can date from an earlier day.
  const cachedDate = query.data?.localDate ?? '';
  const currentDate =
    cachedDate > getTodayIsoDate() ? cachedDate : getTodayIsoDate();
  const weekCount = query.data?.streak.weekCount ?? 0;

  return (
    <Screen
      onRefresh={query.refetch}
      hasOfflineBanner={false}
      header={
        <>
          <LargeHeader
            overline={formatLongDate(currentDate)}
            title={
              role === 'trainer'
                ? t('common.tabs.MyLog')
                : t('session.today.greeting', {
                    name: getFirstName(displayName),
                  })
            }
            trailing={
              weekCount > 0 && (
                <Tag
                  label={t('session.today.streak', { count: weekCount })}
                  icon="flame"
                  tone="warning"
                  isLarge
                />
              )
            }
          />
          {!isOnline && (
            <Banner icon="cloud-offline" title={t('session.offlineNote')} />
          )}
        </>
      }
    >
      <RejectedSetsBanner />
      <QueryState
        query={query}
        skeleton={
          <Column>
            <SkeletonBlock height={245} radius={radii.featured} />
            <SkeletonBlock height={sizes.button} radius={radii.pill} />
            <SkeletonBlock height={124} />
          </Column>
        }
      >
        {(today) => (
          <>
            <WorkoutSection today={today} currentDate={currentDate} />
            <WeekCard today={today} currentDate={currentDate} />
            <TodayLinks today={today} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
