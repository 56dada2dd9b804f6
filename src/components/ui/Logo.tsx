import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { colors } from '../../theme';

const MACE_HEAD_COLOR = '#FFD9C4';

/** The mark of assets/logo.svg. */
export function Logo({ size = 40 }: { size?: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={17} fill={colors.accent} />
      <G stroke={colors.white} strokeLinecap="round" fill="none">
        <Path d="M21 15v34" strokeWidth={8} />
        <Path d="M25 32l18 16" strokeWidth={7} />
        <Path d="M25 32l13-11" strokeWidth={5} />
      </G>
      <Circle cx={42} cy={18.5} r={8} fill={MACE_HEAD_COLOR} />
    </Svg>
  );
}
