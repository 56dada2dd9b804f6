import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  ExerciseThumbnail,
  getMuscleIntensities,
  ListRow,
  MuscleMap,
  RowGroup,
  SectionLabel,
} from '../../../components/ui';
import { useUnits } from '../../../hooks/useCurrentUser';
import { spacing } from '../../../theme';
import type { WorkoutSession } from '../../../types/liveSession';
import { formatSetRuns } from '../../../utils/session/sessionText';
import { listTrainedExercises } from '../../../utils/session/trainedExercises';

const MAP_HEIGHT = 168;

export function TrainedExercises({ session }: { session: WorkoutSession }) {
  const { t } = useTranslation();
  const unit = useUnits();
  const items = listTrainedExercises(session);
  if (items.length === 0) return null;
  const intensities = getMuscleIntensities(
    items.map(({ exercise }) => exercise.primaryMuscle),
    items.flatMap(({ exercise }) => exercise.secondaryMuscles)
  );

  return (
    <>
      <SectionLabel title={t('session.summary.trained')} />
      <RowGroup>
        <View style={styles.map}>
          <MuscleMap intensities={intensities} height={MAP_HEIGHT} />
        </View>
        {items.map(({ exercise, sets }) => (
          <ListRow
            key={exercise.id}
            leading={<ExerciseThumbnail muscle={exercise.primaryMuscle} />}
            title={exercise.name}
            subtitle={formatSetRuns(sets, exercise.loadType, unit)}
            subtitleLineCount={0}
          />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({ map: { paddingVertical: spacing.md } });
