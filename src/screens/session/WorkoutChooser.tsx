import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState, ScreenList } from '../../components/layout';
import {
  Button,
  IconBadge,
  ListRow,
  RowGroup,
  RowGroupItem,
  Tag,
} from '../../components/ui';
import { usePlannedWorkouts } from '../../hooks/queries/today';
import type { Schemas } from '../../services/api/types';
import { formatRelativeDate, getTodayIsoDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';

type PlannedWorkout = Schemas['PlannedWorkoutItem'];

type WorkoutChooserProps = {
  userId: string;
  /** Receives no workout when the user chooses an empty one. */
  onChoose: (workout?: PlannedWorkout) => void;
};

/** Returns the week before the next due workout's, so that recently missed ones are listed. */
function getFirstShownWeek(workouts: PlannedWorkout[], today: string): number {
  const current =
    workouts.find(({ dueDate }) => dueDate >= today) ?? workouts.at(-1);
  const currentWeek = current?.week ?? 1;
  const hasRecentMiss = workouts.some(
    ({ week, isFinished }) => week === currentWeek - 1 && !isFinished
  );
  return hasRecentMiss ? currentWeek - 1 : currentWeek;
}

function PlannedWorkoutList({
  workouts,
  onChoose,
}: Pick<WorkoutChooserProps, 'onChoose'> & { workouts: PlannedWorkout[] }) {
  const { t } = useTranslation();
  const today = getTodayIsoDate();
  const [firstWeek, setFirstWeek] = useState(() =>
    getFirstShownWeek(workouts, today)
  );
  const shownWorkouts = workouts.filter(({ week }) => week >= firstWeek);

  function renderStatus({ isFinished, dueDate }: PlannedWorkout) {
    if (isFinished)
      return (
        <Tag
          label={t('session.chooser.done')}
          tone="success"
          icon="checkmark"
        />
      );
    return dueDate < today ? (
      <Tag label={t('session.chooser.missed')} tone="warning" />
    ) : undefined;
  }

  return (
    <ScreenList
      data={shownWorkouts}
      header={
        firstWeek > 1 ? (
          <Button
            label={t('session.chooser.earlier')}
            variant="text"
            isCompact
            onPress={() => setFirstWeek(1)}
          />
        ) : null
      }
      renderItem={({ item, index }) => (
        <RowGroupItem index={index} count={shownWorkouts.length} isInset>
          <ListRow
            title={item.title}
            subtitle={joinDetails([
              t('session.chooser.week', { week: item.week }),
              formatRelativeDate(item.dueDate),
              t('session.setCount', { count: item.workingSetCount }),
            ])}
            trailing={renderStatus(item)}
            onPress={() => onChoose(item)}
          />
        </RowGroupItem>
      )}
    />
  );
}

/** The body of a sheet with `isScrollable={false}`: an empty workout, or any day of the plan. */
export function WorkoutChooser({ userId, onChoose }: WorkoutChooserProps) {
  const { t } = useTranslation();
  const query = usePlannedWorkouts(userId);

  return (
    <>
      <RowGroup isInset>
        <ListRow
          title={t('session.today.emptyWorkout')}
          subtitle={t('session.chooser.emptyHint')}
          leading={<IconBadge icon="add" />}
          onPress={() => onChoose()}
        />
      </RowGroup>
      <QueryState query={query} isCompact>
        {({ items }) => (
          <PlannedWorkoutList workouts={items} onChoose={onChoose} />
        )}
      </QueryState>
    </>
  );
}
