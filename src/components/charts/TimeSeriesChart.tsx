import { useMemo, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { colors } from '../../theme';
import { AppText } from '../ui';
import { ChartAxes } from './ChartAxes';
import {
  type ChartDatum,
  findNearestIndex,
  getExtent,
  getTime,
  projectSeries,
} from './chartGeometry';
import { calculateValueTicks } from './chartTicks';
import { SeriesShape } from './SeriesShape';

export const CHART_HEIGHT = 164;
const MARKER_INSET = 8;
const VALUE_AXIS_WIDTH = 40;
const TIME_AXIS_HEIGHT = 24;
const DENSE_POINT_COUNT = 60;

type TimeSeriesChartProps = {
  series: readonly ChartDatum[];
  /** The chart in words, for screen readers. */
  summary: string;
  emptyMessage: string;
  formatTick: (value: number) => string;
  /** The point that the user touched, or null to mark the latest. */
  selectedIndex: number | null;
  onSelect: (index: number) => void;
};

export function TimeSeriesChart(props: TimeSeriesChartProps) {
  const [width, setWidth] = useState(0);

  return (
    <View
      accessible
      role="img"
      aria-label={props.series.length > 0 ? props.summary : props.emptyMessage}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.chart}
    >
      {props.series.length === 0 ? (
        <AppText variant="small" tone="muted" align="center">
          {props.emptyMessage}
        </AppText>
      ) : (
        width > 0 && <Plot {...props} width={width} />
      )}
    </View>
  );
}

function Plot({
  series,
  formatTick,
  selectedIndex,
  onSelect,
  width,
}: TimeSeriesChartProps & { width: number }) {
  const { positions, ...axes } = useMemo(() => {
    const bounds = {
      left: MARKER_INSET,
      right: width - VALUE_AXIS_WIDTH,
      top: MARKER_INSET,
      bottom: CHART_HEIGHT - TIME_AXIS_HEIGHT,
    };
    const valueTicks = calculateValueTicks(
      getExtent(series.map(({ value }) => value))
    );
    const valueDomain = getExtent(valueTicks);
    return {
      bounds,
      valueTicks,
      valueDomain,
      timeDomain: getExtent(series.map(getTime)),
      positions: projectSeries(series, valueDomain, bounds),
    };
  }, [series, width]);
  const markedPosition = positions.at(selectedIndex ?? -1);

  function selectNearestPoint({ nativeEvent }: GestureResponderEvent) {
    onSelect(findNearestIndex(positions, nativeEvent.locationX));
  }

  return (
    <View
      testID="chart-plot"
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectNearestPoint}
      onResponderMove={selectNearestPoint}
      style={styles.plot}
    >
      <Svg width={width} height={CHART_HEIGHT}>
        <ChartAxes {...axes} width={width} formatTick={formatTick} />
        {selectedIndex !== null && markedPosition && (
          <Line
            x1={markedPosition.x}
            x2={markedPosition.x}
            y1={axes.bounds.top}
            y2={axes.bounds.bottom}
            stroke={colors.textMuted}
            strokeDasharray="3 3"
          />
        )}
        <SeriesShape
          positions={positions}
          baselineY={axes.bounds.bottom}
          strokeWidth={positions.length > DENSE_POINT_COUNT ? 1.75 : 2.5}
          markedPosition={markedPosition}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, justifyContent: 'center' },
  // Keeps `locationX` relative to the plot instead of to a touched SVG shape.
  plot: { pointerEvents: 'box-only' },
});
