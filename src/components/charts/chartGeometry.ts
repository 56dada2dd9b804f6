import { parseDate } from '../../utils/dates';

/** `date` is an API date or timestamp. Series are sorted oldest first. */
export type ChartDatum = { date: string; value: number };
export type ChartPosition = { x: number; y: number };
export type ChartBounds = {
  left: number;
  right: number;
  top: number;
  bottom: number;
};
export type Interval = readonly [start: number, end: number];

export function getTime(datum: ChartDatum): number {
  return parseDate(datum.date).getTime();
}

export function getExtent(values: readonly number[]): Interval {
  return [Math.min(...values), Math.max(...values)];
}

/** Maps `value` linearly. A domain of zero length maps to the range's middle. */
export function scaleLinear(
  value: number,
  [domainStart, domainEnd]: Interval,
  [rangeStart, rangeEnd]: Interval
): number {
  const fraction =
    domainEnd === domainStart
      ? 0.5
      : (value - domainStart) / (domainEnd - domainStart);
  return rangeStart + fraction * (rangeEnd - rangeStart);
}

export function projectSeries(
  series: readonly ChartDatum[],
  valueDomain: Interval,
  bounds: ChartBounds
): ChartPosition[] {
  const timeDomain = getExtent(series.map(getTime));
  return series.map((datum) => ({
    x: scaleLinear(getTime(datum), timeDomain, [bounds.left, bounds.right]),
    y: scaleLinear(datum.value, valueDomain, [bounds.bottom, bounds.top]),
  }));
}

export function buildLinePath(positions: readonly ChartPosition[]): string {
  return positions
    .map(
      ({ x, y }, index) =>
        `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`
    )
    .join('');
}

export function findNearestIndex(
  positions: readonly ChartPosition[],
  targetX: number
): number {
  const distances = positions.map(({ x }) => Math.abs(x - targetX));
  return distances.indexOf(Math.min(...distances));
}
