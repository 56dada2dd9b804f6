import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { QueryState, ScreenList } from '../../../components/layout';
import {
  Banner,
  EmptyState,
  SectionHeading,
  SkeletonRows,
} from '../../../components/ui';
import {
  type Exercise,
  useExerciseLog,
} from '../../../hooks/queries/exercises';
import { ExerciseTrendCard } from '../../progress/ExerciseTrendCard';
import { ExerciseGuide } from './ExerciseGuide';
import { ExerciseLogCard } from './ExerciseLogCard';
import { OneRepMaxSection } from './OneRepMaxSection';

type ExerciseOverviewListProps = {
  exercise: Exercise;
  userId: string;
  isDeleted: boolean;
};

export function ExerciseOverviewList({
  exercise,
  userId,
  isDeleted,
}: ExerciseOverviewListProps) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const logQuery = useExerciseLog(userId, exercise.id);

  return (
    <ScreenList
      hasItemGap
      data={logQuery.data}
      keyExtractor={({ sessionId }) => sessionId}
      renderItem={({ item }) => (
        <ExerciseLogCard entry={item} loadType={exercise.loadType} />
      )}
      onRefresh={() =>
        queryClient.refetchQueries({
          type: 'active',
          predicate: ({ queryKey }) => queryKey.includes(userId),
        })
      }
      onEndReached={() => {
        if (logQuery.hasNextPage && !logQuery.isFetching) {
          void logQuery.fetchNextPage();
        }
      }}
      ListFooterComponent={
        logQuery.isFetchingNextPage ? <SkeletonRows count={1} /> : undefined
      }
      header={
        <>
          {isDeleted && (
            <Banner tone="neutral" title={t('library.overview.deleted')} />
          )}
          <ExerciseGuide exercise={exercise} />
          {exercise.loadType === 'weight' && (
            <OneRepMaxSection userId={userId} exerciseId={exercise.id} />
          )}
          <SectionHeading title={t('library.overview.history')} />
          <QueryState
            isCompact
            query={logQuery}
            isEmpty={(entries) => entries.length === 0}
            empty={
              <EmptyState
                isCompact
                icon="time"
                title={t('library.overview.noHistoryTitle')}
                message={t('library.overview.noHistoryMessage')}
              />
            }
          >
            {() => (
              <ExerciseTrendCard userId={userId} exerciseId={exercise.id} />
            )}
          </QueryState>
        </>
      }
    />
  );
}
