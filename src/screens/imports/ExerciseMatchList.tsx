import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenList } from '../../components/layout';
import {
  ActionSheet,
  ExerciseThumbnail,
  ListRow,
  RowGroupItem,
} from '../../components/ui';
import type { Exercise } from '../../hooks/queries/exercises';
import type { ImportPreview } from '../../hooks/queries/imports';
import { ExercisePicker } from '../library/ExercisePicker';

/** The user's choice for a name in the file. Null keeps the name as a new exercise. */
export type MatchCorrections = ReadonlyMap<string, Exercise | null>;

type ExerciseMatch = ImportPreview['exercises'][number];

function applyCorrection(
  match: ExerciseMatch,
  exercise: Exercise | null | undefined
): ExerciseMatch {
  if (exercise === undefined) {
    return match;
  }
  return exercise
    ? {
        ...match,
        exerciseId: exercise.id,
        exerciseName: exercise.name,
        primaryMuscle: exercise.primaryMuscle,
      }
    : { ...match, exerciseId: null };
}

type ExerciseMatchListProps = {
  header: ReactElement;
  matches: ExerciseMatch[];
  corrections: MatchCorrections;
  onCorrect: (name: string, exercise: Exercise | null) => void;
};

export function ExerciseMatchList({
  header,
  matches,
  corrections,
  onCorrect,
}: ExerciseMatchListProps) {
  const { t } = useTranslation();
  const [selectedName, setSelectedName] = useState('');
  const [overlay, setOverlay] = useState<'actions' | 'picker' | null>(null);

  function selectMatch({ name, exerciseId }: ExerciseMatch) {
    setSelectedName(name);
    setOverlay(exerciseId ? 'actions' : 'picker');
  }

  return (
    <>
      <ScreenList
        header={header}
        data={matches.map((match) =>
          applyCorrection(match, corrections.get(match.name))
        )}
        renderItem={({ item, index }) => (
          <RowGroupItem index={index} count={matches.length}>
            <ListRow
              leading={<ExerciseThumbnail muscle={item.primaryMuscle} />}
              title={item.name}
              subtitle={
                item.exerciseId
                  ? t('imports.preview.matched', { name: item.exerciseName })
                  : t('imports.preview.created')
              }
              subtitleTone={item.exerciseId ? 'secondary' : 'accent'}
              value={t('imports.preview.setCount', { count: item.setCount })}
              onPress={() => selectMatch(item)}
            />
          </RowGroupItem>
        )}
      />
      <ActionSheet
        isVisible={overlay === 'actions'}
        onClose={() => setOverlay(null)}
        title={selectedName}
        actions={[
          {
            icon: 'search-outline',
            label: t('imports.preview.chooseExercise'),
            onPress: () => setOverlay('picker'),
          },
          {
            icon: 'add-circle-outline',
            label: t('imports.preview.createExercise'),
            onPress: () => onCorrect(selectedName, null),
          },
        ]}
      />
      <ExercisePicker
        isVisible={overlay === 'picker'}
        mode="single"
        onClose={() => setOverlay(null)}
        onSelect={([exercise = null]) => {
          onCorrect(selectedName, exercise);
          setOverlay(null);
        }}
      />
    </>
  );
}
