import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState } from '../../components/layout';
import {
  Button,
  Column,
  EmptyState,
  ExerciseThumbnail,
  RowGroup,
  SectionHeading,
} from '../../components/ui';
import { useExerciseLibrary } from '../../hooks/queries/exercises';
import { useOneRepMaxes } from '../../hooks/queries/oneRepMaxes';
import { ExercisePicker } from './ExercisePicker';
import { OneRepMaxRow } from './OneRepMaxRow';
import { OneRepMaxSheet } from './OneRepMaxSheet';

const COLLAPSED_ROW_COUNT = 6;

type OneRepMaxListProps = { userId: string; isReadOnly: boolean };

export function OneRepMaxList({ userId, isReadOnly }: OneRepMaxListProps) {
  const { t } = useTranslation();
  const query = useOneRepMaxes(userId);
  const libraryQuery = useExerciseLibrary();
  const [overlay, setOverlay] = useState<'picker' | 'sheet' | null>(null);
  const [exerciseId, setExerciseId] = useState<string | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);

  const library = libraryQuery.data;
  const rows =
    library &&
    query.data?.items.flatMap((oneRepMax) => {
      const exercise = library.byId.get(oneRepMax.exerciseId);
      return exercise ? [{ exercise, oneRepMax }] : [];
    });

  function openSheet(id: string) {
    setExerciseId(id);
    setOverlay('sheet');
  }

  return (
    <Column>
      <SectionHeading
        title={t('library.oneRepMax.title')}
        action={
          isReadOnly
            ? undefined
            : {
                label: t('library.oneRepMax.add'),
                onPress: () => setOverlay('picker'),
              }
        }
      />
      <QueryState
        isCompact
        query={{ ...(library ? query : libraryQuery), data: rows }}
        isEmpty={(items) => items.length === 0}
        empty={
          <EmptyState
            isCompact
            title={t('library.oneRepMax.emptyTitle')}
            message={t('library.oneRepMax.emptyMessage')}
          />
        }
      >
        {(items) => (
          <>
            <RowGroup>
              {items
                .slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT)
                .map(({ exercise, oneRepMax }) => (
                  <OneRepMaxRow
                    key={exercise.id}
                    title={exercise.name}
                    leading={
                      <ExerciseThumbnail muscle={exercise.primaryMuscle} />
                    }
                    oneRepMax={oneRepMax}
                    onPress={
                      isReadOnly ? undefined : () => openSheet(exercise.id)
                    }
                  />
                ))}
            </RowGroup>
            {!isExpanded && items.length > COLLAPSED_ROW_COUNT && (
              <Button
                isCompact
                variant="text"
                label={t('library.oneRepMax.showAll', { count: items.length })}
                onPress={() => setIsExpanded(true)}
              />
            )}
          </>
        )}
      </QueryState>
      <ExercisePicker
        isVisible={overlay === 'picker'}
        mode="single"
        loadType="weight"
        userId={userId}
        onSelect={([exercise]) => exercise && openSheet(exercise.id)}
        onClose={() => setOverlay(null)}
      />
      {exerciseId && (
        <OneRepMaxSheet
          userId={userId}
          exerciseId={exerciseId}
          isVisible={overlay === 'sheet'}
          onClose={() => setOverlay(null)}
        />
      )}
    </Column>
  );
}
