import { View } from 'react-native';
import Svg from 'react-native-svg';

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
