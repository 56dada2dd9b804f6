import { useTranslation } from 'react-i18next';

import { QueryState, Screen, StackHeader } from '../../components/layout';
import { EmptyState, SkeletonBlock } from '../../components/ui';
import { useExerciseLibrary } from '../../hooks/queries/exercises';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { RootScreenProps } from '../../navigation/types';
import { CustomExerciseMenu } from './overview/CustomExerciseMenu';
import { ExerciseOverviewList } from './overview/ExerciseOverviewList';

export function ExerciseOverviewScreen({
  route,
  navigation,
}: RootScreenProps<'ExerciseOverview'>) {
  const { t } = useTranslation();
  const currentUserId = useCurrentUser().id;
  const { exerciseId, userId = currentUserId } = route.params;
  const libraryQuery = useExerciseLibrary();
  const exercise = libraryQuery.data?.byId.get(exerciseId);
  const isOwned = exercise?.ownerId === currentUserId;

  return (
    <Screen
      isScrollable={false}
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
            <ExerciseOverviewList
              exercise={exercise}
              userId={userId}
              isDeleted={isOwned && !exercise.isSelectable}
            />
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
