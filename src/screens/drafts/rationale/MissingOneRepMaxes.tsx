import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, IconBadge, ListRow, RowGroup } from '../../../components/ui';
import { useExerciseLibrary } from '../../../hooks/queries/exercises';
import { OneRepMaxSheet } from '../../library/OneRepMaxSheet';
import { getExerciseName } from './rationaleFacts';

type MissingOneRepMaxesProps = {
  exerciseIds: string[];
  /** The athlete, when the coach may enter their 1RMs. */
  userId: string | null;
};

export function MissingOneRepMaxes({
  exerciseIds,
  userId,
}: MissingOneRepMaxesProps) {
  const { t } = useTranslation();
  const library = useExerciseLibrary().data;
  const [isExpanded, setIsExpanded] = useState(false);
  const [sheet, setSheet] = useState<{
    exerciseId: string;
    isVisible: boolean;
  } | null>(null);
  const count = exerciseIds.length;

  return (
    <>
      {count > 0 && (
        <ListRow
          isFlush
          leading={<IconBadge icon="barbell" tone="warning" />}
          title={t('drafts.rationale.noOneRepMaxTitle', { count })}
          subtitle={t('drafts.rationale.noOneRepMax', { count })}
          trailing={
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              size={17}
              tone="muted"
            />
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {isExpanded && (
        <RowGroup isInset>
          {exerciseIds.map((exerciseId) => (
            <ListRow
              key={exerciseId}
              title={getExerciseName(exerciseId, library)}
              value={userId ? t('drafts.rationale.addOneRepMax') : undefined}
              onPress={
                userId
                  ? () => setSheet({ exerciseId, isVisible: true })
                  : undefined
              }
            />
          ))}
        </RowGroup>
      )}
      {userId && sheet && (
        <OneRepMaxSheet
          userId={userId}
          {...sheet}
          onClose={() => setSheet({ ...sheet, isVisible: false })}
        />
      )}
    </>
  );
}
