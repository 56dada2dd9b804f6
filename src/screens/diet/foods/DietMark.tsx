import { View } from 'react-native';
import Svg, { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import type { Schemas } from '../../../services/api/types';
import { colors } from '../../../theme';

const MARK_SIZE = 22;
const MARKS = {
  veg: { color: colors.success, shape: <Circle cx={11} cy={11} r={5} /> },
  egg: {
    color: colors.warning,
    shape: <Ellipse cx={11} cy={11} rx={4} ry={5.5} />,
  },
  nonveg: { color: colors.danger, shape: <Path d="M11 5.5 16.5 15.5H5.5Z" /> },
};

/** The square mark of Indian food labels: a circle for veg, a triangle for non-veg. Decorative: a food's details name its diets. */
export function DietMark({ dietTags }: { dietTags: Schemas['DietType'][] }) {
  const dietType =
    (['veg', 'egg'] as const).find((tag) => dietTags.includes(tag)) ?? 'nonveg';
  const { color, shape } = MARKS[dietType];

  return (
    <View aria-hidden>
      <Svg width={MARK_SIZE} height={MARK_SIZE} fill={color}>
        <Rect
          x={1}
          y={1}
          width={20}
          height={20}
          rx={5}
          fill="none"
          stroke={color}
          strokeWidth={1.5}
        />
        {shape}
      </Svg>
    </View>
  );
}
