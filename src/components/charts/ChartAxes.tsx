import { G, Line, Text as SvgText } from 'react-native-svg';

import { colors, fontFamilies } from '../../theme';
import { type ChartBounds, type Interval, scaleLinear } from './chartGeometry';
import { calculateTimeTicks } from './chartTicks';

const FONT_SIZE = 12;
const CHARACTER_WIDTH = 6.8;

const labelProps = {
  fill: colors.textMuted,
  fontFamily: fontFamilies.medium,
  fontSize: FONT_SIZE,
};

type ChartAxesProps = {
  width: number;
  bounds: ChartBounds;
  timeDomain: Interval;
  valueDomain: Interval;
  valueTicks: readonly number[];
  formatTick: (value: number) => string;
};

export function ChartAxes({
  width,
  bounds: { left, right, top, bottom },
  timeDomain,
  valueDomain,
  valueTicks,
  formatTick,
}: ChartAxesProps) {
  return (
    <>
      {valueTicks.map((value) => {
        const y = scaleLinear(value, valueDomain, [bottom, top]);
        return (
          <G key={value}>
            <Line x1={0} x2={right} y1={y} y2={y} stroke={colors.divider} />
            <SvgText {...labelProps} x={width} y={y + 4} textAnchor="end">
              {formatTick(value)}
            </SvgText>
          </G>
        );
      })}
      {calculateTimeTicks(timeDomain).map(({ time, label }) => {
        const x = scaleLinear(time, timeDomain, [left, right]);
        return (
          <G key={time}>
            <Line
              x1={x}
              x2={x}
              y1={bottom}
              y2={bottom + 4}
              stroke={colors.line}
            />
            <SvgText
              {...labelProps}
              x={Math.max(x, (label.length * CHARACTER_WIDTH) / 2)}
              y={bottom + FONT_SIZE + 8}
              textAnchor="middle"
            >
              {label}
            </SvgText>
          </G>
        );
      })}
    </>
  );
}
