import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, Row } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { Schemas } from '../../services/api/types';
import { useSessionStarter } from '../session/useSessionStarter';
import { WorkoutChooser } from '../session/WorkoutChooser';

/** The workouts that can be started besides the one on the featured card. */
export function StartOptions({ today }: { today: Schemas['TodayResponse'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const userId = useCurrentUser().id;
  const isOnline = useIsOnline();
  const { startSession, isStarting } = useSessionStarter();
  const [isChoosing, setIsChoosing] = useState(false);
  const buttonProps = { variant: 'secondary', isFlexible: true } as const;
  const isCardEmptyWorkout =
    today.upcomingWorkouts.length === 0 && !today.finishedSession;

  return (
    <Row>
      {today.program ? (
        <Button
          {...buttonProps}
          label={t('session.today.anotherDay')}
          isDisabled={!isOnline || isStarting}
          onPress={() => setIsChoosing(true)}
        />
      ) : (
        <Button
          {...buttonProps}
          label={t('session.today.choosePlan')}
          onPress={() => navigation.navigate('Plans')}
        />
      )}
      {!isCardEmptyWorkout && (
        <Button
          {...buttonProps}
          label={t('session.today.emptyWorkout')}
          isDisabled={!isOnline || isStarting}
          onPress={() => startSession({})}
        />
      )}
      <BottomSheet
        isVisible={isChoosing}
        onClose={() => setIsChoosing(false)}
        title={t('session.chooser.title')}
        subtitle={today.program?.title}
        isScrollable={false}
      >
        <WorkoutChooser
          userId={userId}
          onChoose={(workout) => {
            setIsChoosing(false);
            startSession({ programDayRef: workout?.id });
          }}
        />
      </BottomSheet>
    </Row>
  );
}
