import { useId } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { colors } from '../../theme';
import { buildLinePath, type ChartPosition } from './chartGeometry';

type SeriesShapeProps = {
  positions: readonly ChartPosition[];
  baselineY: number;
  strokeWidth: number;
  /** The position that carries the white marker. */
  markedPosition: ChartPosition | undefined;
};

/** A series inside an `Svg`: its fading area, its line and one marker. */
export function SeriesShape({
  positions,
  baselineY,
  strokeWidth,
  markedPosition,
}: SeriesShapeProps) {
  const gradientId = useId().replace(/\W/g, '');
  const [first] = positions;
  const last = positions.at(-1);
  const linePath = buildLinePath(positions);

  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.accentText} stopOpacity={0.3} />
          <Stop offset="1" stopColor={colors.accentText} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      {first && last && first !== last && (
        <>
          <Path
            d={`${linePath}L${last.x} ${baselineY}L${first.x} ${baselineY}Z`}
            fill={`url(#${gradientId})`}
          />
          <Path
            d={linePath}
            fill="none"
            stroke={colors.accentText}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </>
      )}
      {markedPosition && (
        <Circle
          cx={markedPosition.x}
          cy={markedPosition.y}
          r={strokeWidth + 2}
          fill={colors.white}
        />
      )}
    </>
  );
}
