import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  IconBadge,
  IconButton,
  ListRow,
  RowGroup,
} from '../../../components/ui';
import type { Client } from '../../../hooks/queries/clients';
import { useToday } from '../../../hooks/queries/today';
import { getFirstName } from '../../../utils/clientNames';
import { useSessionStarter } from '../../session/useSessionStarter';
import { WorkoutChooser } from '../../session/WorkoutChooser';
import { formatInlineDay } from '../clientStatus';

type ClientLoggingRowsProps = { client: Client; userId: string };

/** What a coach can record on a client's behalf. */
export function ClientLoggingRows({ client, userId }: ClientLoggingRowsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { startSession, isStarting } = useSessionStarter();
  const todayQuery = useToday(userId);
  const [isChoosing, setIsChoosing] = useState(false);
  const nextWorkout = todayQuery.data?.upcomingWorkouts[0];

  return (
    <>
      <RowGroup>
        <ListRow
          title={t('clients.detail.logWorkout', {
            name: getFirstName(client.name),
          })}
          subtitle={
            nextWorkout
              ? t('clients.detail.nextWorkout', {
                  title: nextWorkout.title,
                  day: formatInlineDay(nextWorkout.dueDate),
                })
              : t('clients.detail.logWorkoutHint')
          }
          leading={<IconBadge icon="play" />}
          action={
            client.program && (
              <IconButton
                icon="swap-horizontal"
                variant="plain"
                tone="accent"
                label={t('clients.detail.chooseWorkout')}
                onPress={() => setIsChoosing(true)}
              />
            )
          }
          isDisabled={isStarting || todayQuery.isLoading}
          onPress={() =>
            startSession({ userId, programDayRef: nextWorkout?.id })
          }
        />
        {client.isManaged && (
          <ListRow
            title={t('clients.detail.addCheckIn')}
            subtitle={t('clients.detail.addCheckInHint')}
            leading={<IconBadge icon="body" />}
            onPress={() => navigation.navigate('CheckInForm', { userId })}
          />
        )}
      </RowGroup>
      <BottomSheet
        isVisible={isChoosing}
        isScrollable={false}
        title={t('session.chooser.title')}
        subtitle={client.name}
        onClose={() => setIsChoosing(false)}
      >
        <WorkoutChooser
          userId={userId}
          onChoose={(workout) => {
            setIsChoosing(false);
            startSession({ userId, programDayRef: workout?.id });
          }}
        />
      </BottomSheet>
    </>
  );
}
