import { StyleSheet, View } from 'react-native';
import Body, { type Slug } from 'react-native-body-highlighter';

import { muscleColors } from '../../../theme';
import {
  ALL_SLUGS,
  type BodySide,
  type Muscle,
  MUSCLE_REGIONS,
  type MuscleIntensities,
  MUSCLES,
} from './muscleRegions';

export const BODY_VIEW_BOX_HEIGHT = 1448;
const BODY_HEIGHT_AT_SCALE_ONE = 400;

type BodyDrawingProps = {
  side: BodySide;
  height: number;
  intensities: MuscleIntensities;
  visibleSlugs?: readonly Slug[];
  onMusclePress?: (muscle: Muscle) => void;
};

function findMuscle(slug: Slug | undefined): Muscle | undefined {
  return MUSCLES.find((muscle) => MUSCLE_REGIONS[muscle].slug === slug);
}

/** One side of the body. Its width is half of `height`. */
export function BodyDrawing({
  side,
  height,
  intensities,
  visibleSlugs = ALL_SLUGS,
  onMusclePress,
}: BodyDrawingProps) {
  // Every part gets a color, because the library's own colors override `defaultFill`.
  const parts = visibleSlugs.map((slug) => {
    const muscle = findMuscle(slug);
    return { slug, color: muscleColors[(muscle && intensities[muscle]) ?? 0] };
  });

  return (
    <View aria-hidden style={!onMusclePress && styles.inert}>
      <Body
        data={parts}
        side={side}
        scale={height / BODY_HEIGHT_AT_SCALE_ONE}
        border="none"
        hiddenParts={ALL_SLUGS.filter((slug) => !visibleSlugs.includes(slug))}
        onBodyPartPress={({ slug }) => {
          const muscle = findMuscle(slug);
          if (muscle) {
            onMusclePress?.(muscle);
          }
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});
