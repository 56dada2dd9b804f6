import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { QueryState, Screen, StackHeader } from '../../components/layout';
import { Banner, EmptyState, SkeletonBlock } from '../../components/ui';
import { useExerciseLibrary } from '../../hooks/queries/exercises';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { RootScreenProps } from '../../navigation/types';
import { ExerciseTrendCard } from '../progress/ExerciseTrendCard';
import { CustomExerciseMenu } from './overview/CustomExerciseMenu';
import { ExerciseGuide } from './overview/ExerciseGuide';
import { OneRepMaxSection } from './overview/OneRepMaxSection';

export function ExerciseOverviewScreen({
  route,
  navigation,
}: RootScreenProps<'ExerciseOverview'>) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const currentUserId = useCurrentUser().id;
  const { exerciseId, userId = currentUserId } = route.params;
  const libraryQuery = useExerciseLibrary();
  const exercise = libraryQuery.data?.byId.get(exerciseId);
  const isOwned = exercise?.ownerId === currentUserId;

  return (
    <Screen
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
      header={
        <StackHeader
          onBack={navigation.goBack}
          title={exercise?.name ?? t('library.overview.title')}
          subtitle={
            exercise?.movementPattern
              ? t(`enums.movementPattern.${exercise.movementPattern}`)
              : undefined
          }
          trailing={
            exercise &&
            isOwned && (
              <CustomExerciseMenu
                exercise={exercise}
                onDeleted={navigation.goBack}
              />
            )
          }
        />
      }
    >
      <QueryState
        query={libraryQuery}
        skeleton={
          <>
            <SkeletonBlock height={208} />
            <SkeletonBlock height={180} />
          </>
        }
      >
        {() =>
          exercise ? (
            <>
              {isOwned && !exercise.isSelectable && (
                <Banner tone="neutral" title={t('library.overview.deleted')} />
              )}
              <ExerciseGuide exercise={exercise} />
              {exercise.loadType === 'weight' && (
                <OneRepMaxSection userId={userId} exerciseId={exerciseId} />
              )}
              <ExerciseTrendCard userId={userId} exerciseId={exerciseId} />
            </>
          ) : (
            <EmptyState
              title={t('library.overview.missingTitle')}
              message={t('library.overview.missingMessage')}
              action={{
                label: t('common.retry'),
                onPress: () => void libraryQuery.refetch(),
                isLoading: libraryQuery.isFetching,
              }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
