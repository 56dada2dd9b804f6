import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Column,
  FeaturedCard,
  getMuscleIntensities,
  MUSCLE_REGIONS,
  MuscleMap,
  Row,
} from '../../components/ui';
import type { SessionExercise } from '../../types/liveSession';

const MAP_HEIGHT = 140;
const MAP_WIDTH = 104;
const LOWER_BODY_MUSCLES = [
  'glutes',
  'quads',
  'hamstrings',
  'adductors',
  'calves',
];

/** Shows the half and the side of the body that most of `exercises` work. */
function WorkoutMuscleMap({ exercises }: { exercises: SessionExercise[] }) {
  const muscles = exercises.map(({ primaryMuscle }) => primaryMuscle);
  const isMajority = (count: number) => count * 2 > muscles.length;
  const isBack = isMajority(
    muscles.filter((muscle) => MUSCLE_REGIONS[muscle].side === 'back').length
  );
  const lowerCount = muscles.filter((muscle) =>
    LOWER_BODY_MUSCLES.includes(muscle)
  ).length;
  const crop =
    lowerCount === 0 ? 'upper' : isMajority(lowerCount) ? 'lower' : 'full';

  return (
    <View style={styles.map}>
      <MuscleMap
        intensities={getMuscleIntensities(
          muscles,
          exercises.flatMap(({ secondaryMuscles }) => secondaryMuscles)
        )}
        height={MAP_HEIGHT}
        side={isBack ? 'back' : 'front'}
        crop={crop}
      />
    </View>
  );
}

type TodayCardLayoutProps = {
  overline?: string;
  title: string;
  /** Their muscles are drawn beside the text. */
  exercises?: SessionExercise[];
  action: ReactNode;
  children: ReactNode;
};

export function TodayCardLayout({
  overline,
  title,
  exercises = [],
  action,
  children,
}: TodayCardLayoutProps) {
  return (
    <FeaturedCard>
      <Row gap="xs" align="flex-start">
        <Column gap="xs" isFlexible>
          {overline ? (
            <AppText variant="label" tone="secondary" style={styles.overline}>
              {overline}
            </AppText>
          ) : null}
          <AppText
            role="heading"
            variant="title"
            numberOfLines={3}
            maxFontSizeMultiplier={1.2}
          >
            {title}
          </AppText>
          {children}
        </Column>
        {exercises.length > 0 && <WorkoutMuscleMap exercises={exercises} />}
      </Row>
      {action}
    </FeaturedCard>
  );
}

const styles = StyleSheet.create({
  overline: { color: '#FFD9C9' },
  map: { width: MAP_WIDTH, overflow: 'hidden' },
});
