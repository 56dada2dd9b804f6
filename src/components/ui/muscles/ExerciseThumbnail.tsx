import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../../theme';
import { BODY_VIEW_BOX_HEIGHT, BodyDrawing } from './BodyDrawing';
import { type Muscle, MUSCLE_REGIONS } from './muscleRegions';

type ExerciseThumbnailProps = {
  /** An empty tile is drawn while the exercise is unknown. */
  muscle: Muscle | undefined;
  size?: number;
};

function CroppedBody({ muscle, size }: { muscle: Muscle; size: number }) {
  const { side, crop } = MUSCLE_REGIONS[muscle];
  const scale = size / crop.size;
  const height = BODY_VIEW_BOX_HEIGHT * scale;
  const offset = {
    top: size / 2 - crop.centerY * scale,
    left: size / 2 - height / 4,
  };

  return (
    <View style={[styles.body, offset]}>
      <BodyDrawing
        side={side}
        height={height}
        intensities={{ [muscle]: 3 }}
        visibleSlugs={crop.visibleSlugs}
      />
    </View>
  );
}

/** Memoized, and draws only the parts inside the crop, for use in long lists. */
export const ExerciseThumbnail = memo(function ExerciseThumbnail({
  muscle,
  size = 44,
}: ExerciseThumbnailProps) {
  return (
    <View style={[styles.tile, { width: size, height: size }]}>
      {muscle && <CroppedBody muscle={muscle} size={size} />}
    </View>
  );
});

const styles = StyleSheet.create({
  tile: {
    borderRadius: radii.control,
    backgroundColor: colors.field,
    overflow: 'hidden',
  },
  body: { position: 'absolute' },
});
