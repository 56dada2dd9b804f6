import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { colors } from '../../theme';
import { type ChartDatum, getExtent, projectSeries } from './chartGeometry';
import { SeriesShape } from './SeriesShape';

const INSET = 5;

type SparklineProps = {
  series: readonly ChartDatum[];
  width?: number;
  height?: number;
};

/** Decorative: the surrounding row states the value and its change in text. */
export function Sparkline({ series, width = 76, height = 34 }: SparklineProps) {
  const positions = projectSeries(
    series,
    getExtent(series.map(({ value }) => value)),
    { left: INSET, right: width - INSET, top: INSET, bottom: height - INSET }
  );

  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        {positions.length === 1 && (
          <Line
            x1={INSET}
            x2={width - INSET}
            y1={height / 2}
            y2={height / 2}
            stroke={colors.line}
            strokeWidth={2}
            strokeDasharray={[2, 5]}
            strokeLinecap="round"
          />
        )}
        <SeriesShape
          positions={positions}
          baselineY={height}
          strokeWidth={2}
          markedPosition={positions.at(-1)}
        />
      </Svg>
    </View>
  );
}
