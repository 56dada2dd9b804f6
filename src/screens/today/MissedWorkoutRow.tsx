import { getISODay } from 'date-fns/getISODay';
import { useTranslation } from 'react-i18next';

import { IconBadge, ListRow, RowGroup } from '../../components/ui';
import { usePlannedWorkouts } from '../../hooks/queries/today';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatWeekday, parseDate } from '../../utils/dates';
import { useSessionStarter } from '../session/useSessionStarter';

/** Starts the latest unfinished workout that was due on one of `missedDates`. */
export function MissedWorkoutRow({ missedDates }: { missedDates: string[] }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { startSession, isStarting } = useSessionStarter();
  const workout = usePlannedWorkouts(useCurrentUser().id).data?.items.findLast(
    ({ dueDate, isFinished }) => !isFinished && missedDates.includes(dueDate)
  );
  if (!workout) return null;

  return (
    <RowGroup>
      <ListRow
        title={t('session.today.makeUp', { title: workout.title })}
        subtitle={t('session.today.missedOn', {
          day: formatWeekday(getISODay(parseDate(workout.dueDate)), 'long'),
        })}
        leading={<IconBadge icon="play" tone="warning" />}
        isDisabled={!isOnline || isStarting}
        onPress={() => startSession({ programDayRef: workout.id })}
      />
    </RowGroup>
  );
}
