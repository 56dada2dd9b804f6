import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Button, Column, Row } from '../../components/ui';
import { useUnits } from '../../hooks/useCurrentUser';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { Schemas } from '../../services/api/types';
import { getFirstName } from '../../utils/clientNames';
import { formatRelativeDate } from '../../utils/dates';
import {
  formatSessionTitle,
  formatSessionTotals,
  formatSetScheme,
} from '../../utils/session/sessionText';
import { useSessionStarter } from '../session/useSessionStarter';
import { TodayCardLayout } from './TodayCardLayout';

const LISTED_EXERCISE_COUNT = 3;

type Today = Schemas['TodayResponse'];
type Workout = Schemas['UpcomingWorkoutResponse'];

function StartButton({ label, workout }: { label: string; workout?: Workout }) {
  const { startSession, isStarting } = useSessionStarter();
  const isOnline = useIsOnline();

  return (
    <Button
      label={label}
      icon="play"
      variant="white"
      isDisabled={!isOnline}
      isLoading={isStarting}
      onPress={() => startSession({ programDayRef: workout?.id })}
    />
  );
}

function getWorkoutExercises({ exercises }: Today, { prescription }: Workout) {
  return prescription.flatMap(
    ({ exerciseId }) => exercises.find(({ id }) => id === exerciseId) ?? []
  );
}

function PlannedCard({ today, workout }: { today: Today; workout: Workout }) {
  const { t } = useTranslation();
  const { prescription } = workout;

  return (
    <TodayCardLayout
      overline={t('session.today.planned', {
        week: workout.week,
        weeks: today.program?.weeks ?? workout.week,
      })}
      title={workout.title}
      exercises={getWorkoutExercises(today, workout)}
      action={
        <StartButton label={t('session.today.start')} workout={workout} />
      }
    >
      <AppText variant="small" tone="secondary">
        {t('session.today.overview', {
          count: prescription.length,
          minutes: workout.estimatedMinutes,
        })}
      </AppText>
      <Column gap="xs" style={styles.exercises}>
        {prescription
          .slice(0, LISTED_EXERCISE_COUNT)
          .map(({ id, exerciseId, sets }) => (
            <Row key={id} gap="xs">
              <AppText variant="small" numberOfLines={1} style={styles.name}>
                {
                  today.exercises.find((exercise) => exercise.id === exerciseId)
                    ?.name
                }
              </AppText>
              <AppText variant="small" tone="secondary" style={styles.scheme}>
                {formatSetScheme(sets)}
              </AppText>
            </Row>
          ))}
      </Column>
    </TodayCardLayout>
  );
}

/** Today's workout, or else the workout just done, a rest day, or an empty workout. */
export function TodayCard({
  today,
  currentDate,
}: {
  today: Today;
  currentDate: string;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unit = useUnits();
  const { program, coachName, finishedSession } = today;
  const workout = today.upcomingWorkouts.find(
    ({ dueDate }) => dueDate >= currentDate
  );
  if (workout?.dueDate === currentDate)
    return <PlannedCard today={today} workout={workout} />;

  const nextText = workout && (
    <AppText variant="small" tone="secondary">
      {t('session.today.nextWorkout', {
        title: workout.title,
        date: formatRelativeDate(workout.dueDate),
      })}
    </AppText>
  );
  if (finishedSession?.localDate === currentDate) {
    const viewWorkout = () =>
      navigation.navigate('SessionDetail', { sessionId: finishedSession.id });
    return (
      <TodayCardLayout
        overline={t('session.today.done')}
        title={formatSessionTitle(finishedSession.title)}
        action={
          <Button
            label={t('session.today.viewWorkout')}
            icon="checkmark-circle"
            variant="white"
            onPress={viewWorkout}
          />
        }
      >
        <AppText>{formatSessionTotals(finishedSession, unit)}</AppText>
        {nextText}
      </TodayCardLayout>
    );
  }
  if (workout) {
    return (
      <TodayCardLayout
        overline={program?.title}
        title={t('session.today.restDay')}
        action={
          <StartButton
            label={t('session.today.startEarly', { title: workout.title })}
            workout={workout}
          />
        }
      >
        <AppText>{t('session.today.restMessage')}</AppText>
        {nextText}
      </TodayCardLayout>
    );
  }

  const noPlanMessage = coachName
    ? t('session.today.awaitingPlan', { coach: getFirstName(coachName) })
    : t('session.today.noPlanMessage');
  return (
    <TodayCardLayout
      title={t('session.today.noPlan')}
      action={<StartButton label={t('session.today.start')} />}
    >
      <AppText>
        {program
          ? t('session.today.planComplete', { title: program.title })
          : noPlanMessage}
      </AppText>
    </TodayCardLayout>
  );
}

const styles = StyleSheet.create({
  exercises: { paddingTop: 6 },
  name: { flexShrink: 1 },
  scheme: { flexShrink: 0 },
});
