import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BodyDrawing } from './BodyDrawing';
import {
  type BodySide,
  type Muscle,
  type MuscleIntensities,
  MUSCLES,
} from './muscleRegions';

/** The offset and the height of each crop, as fractions of the body's height. */
const VERTICAL_CROPS = {
  full: { top: 0.05, height: 0.92 },
  upper: { top: 0.05, height: 0.52 },
  lower: { top: 0.42, height: 0.55 },
} as const;

type MuscleMapProps = {
  intensities: MuscleIntensities;
  height: number;
  side?: BodySide | 'both';
  crop?: keyof typeof VERTICAL_CROPS;
  /** A shortcut for touch; the screen must offer the same choice as controls. */
  onMusclePress?: (muscle: Muscle) => void;
};

export function MuscleMap({
  intensities,
  height,
  side = 'both',
  crop = 'full',
  onMusclePress,
}: MuscleMapProps) {
  const { t } = useTranslation();
  const bodyHeight = height / VERTICAL_CROPS[crop].height;
  const sides: BodySide[] = side === 'both' ? ['front', 'back'] : [side];
  const muscleNames = MUSCLES.filter((muscle) => intensities[muscle]).map(
    (muscle) => t(`ui.muscles.${muscle}`)
  );

  return (
    <View
      accessible
      role="img"
      aria-label={[t('ui.muscleMap'), ...muscleNames].join(', ')}
      style={[styles.map, { height }]}
    >
      {sides.map((bodySide) => (
        <View
          key={bodySide}
          style={{ marginTop: -bodyHeight * VERTICAL_CROPS[crop].top }}
        >
          <BodyDrawing
            side={bodySide}
            height={bodyHeight}
            intensities={intensities}
            onMusclePress={onMusclePress}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
