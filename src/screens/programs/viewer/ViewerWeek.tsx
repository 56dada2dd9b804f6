import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, EmptyState } from '../../../components/ui';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { spacing } from '../../../theme';
import type { Program, ProgramWorkout } from '../../../types/programs';
import { getTodayIsoDate } from '../../../utils/dates';
import { listTrainingDays } from '../../../utils/programs/programText';
import type { PrescriptionLookup } from '../../../utils/programs/setLoads';
import { useSessionStarter } from '../../session/useSessionStarter';
import { ReadOnlyDayCard } from '../prescription/ReadOnlyDayCard';
import { WeeklySetsCard } from '../prescription/WeeklySetsCard';
import { WorkoutTag } from './WorkoutTag';

type ViewerWeekProps = {
  program: Program;
  weekIndex: number;
  initialDayId?: string;
  workouts: ProgramWorkout[];
  lookup: PrescriptionLookup;
};

export function ViewerWeek({
  program,
  weekIndex,
  initialDayId,
  workouts,
  lookup,
}: ViewerWeekProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { startSession, isStarting } = useSessionStarter();
  const isAthlete = useCurrentUser().id === program.athleteId;
  // A former or read-only coach cannot log for the athlete.
  const userId =
    isAthlete || program.canEdit ? (program.athleteId ?? undefined) : undefined;
  const week = weekIndex + 1;
  const today = getTodayIsoDate();
  const days = listTrainingDays(program, week);
  const weekWorkouts = workouts.filter((workout) => workout.week === week);
  const nextWorkout = weekWorkouts.find(
    ({ finishedSessionId, dueDate }) => !finishedSessionId && dueDate >= today
  );

  const expandedDayId = initialDayId ?? nextWorkout?.dayId ?? days[0]?.id;

  function renderAction({ id, finishedSessionId }: ProgramWorkout) {
    if (finishedSessionId) {
      return (
        <Button
          isCompact
          variant="secondary"
          label={t('programs.viewer.openSession')}
          onPress={() =>
            navigation.navigate('SessionDetail', {
              sessionId: finishedSessionId,
            })
          }
          style={styles.action}
        />
      );
    }
    return (
      userId &&
      program.status === 'published' && (
        <Button
          isCompact
          variant="secondary"
          icon="play"
          label={t(isOnline ? 'programs.viewer.start' : 'session.offlineNote')}
          isDisabled={!isOnline}
          isLoading={isStarting}
          onPress={() => startSession({ programDayRef: id, userId })}
          style={styles.action}
        />
      )
    );
  }

  if (days.length === 0) {
    return (
      <EmptyState
        icon="bed"
        title={t('programs.week.rest')}
        message={t('programs.viewer.restMessage')}
      />
    );
  }
  return (
    <>
      {days.map((day, dayIndex) => {
        const workout = weekWorkouts.find(({ dayId }) => dayId === day.id);
        return (
          <ReadOnlyDayCard
            key={day.id}
            day={day}
            dayIndex={dayIndex}
            lookup={lookup}
            isInitiallyExpanded={day.id === expandedDayId}
            onOpenExercise={(exerciseId) =>
              navigation.navigate('ExerciseOverview', { exerciseId, userId })
            }
            badge={workout && <WorkoutTag workout={workout} />}
            footer={workout && renderAction(workout)}
          />
        );
      })}
      <WeeklySetsCard days={days} lookup={lookup} />
    </>
  );
}

const styles = StyleSheet.create({ action: { marginBottom: spacing.md } });
