import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { format } from 'date-fns/format';

import { roundHalfUp } from '../../utils/numbers';
import type { Interval } from './chartGeometry';

const MAX_VALUE_INTERVAL_COUNT = 3;
// Keeps a change of a few grams from filling the chart's height.
const MIN_VALUE_SPAN = 3;
const MAX_TIME_TICK_COUNT = 4;
const MAX_DAY_TICK_SPAN_DAYS = 62;
const DAY_STEPS = [1, 2, 4, 7, 14, 21];
const MONTH_STEPS = [1, 2, 3, 6, 12, 24, 60, 120, 600];

export type TimeTick = { time: number; label: string };

/** Returns multiples of 1, 2 or 5 times a power of ten that enclose the extent. */
export function calculateValueTicks([minValue, maxValue]: Interval): number[] {
  const padding = Math.max(0, MIN_VALUE_SPAN - (maxValue - minValue)) / 2;
  const low = Math.max(0, minValue - padding);
  const high = maxValue + padding;
  const minStep = roundHalfUp((high - low) / MAX_VALUE_INTERVAL_COUNT, 6);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const factor = [1, 2, 5].find((item) => item * magnitude >= minStep) ?? 10;
  const step = factor * magnitude;
  const firstIndex = Math.floor(low / step);
  return Array.from(
    { length: Math.ceil(high / step) - firstIndex + 1 },
    (_, index) => (firstIndex + index) * step
  );
}

function selectEvenly(
  steps: readonly number[],
  selectDates: (step: number) => Date[]
): Date[] {
  return (
    steps
      .map(selectDates)
      .find((dates) => dates.length <= MAX_TIME_TICK_COUNT) ?? []
  );
}

/** Returns days for a short extent, else the starts of months or of years. */
export function calculateTimeTicks([start, end]: Interval): TimeTick[] {
  if (differenceInCalendarDays(end, start) <= MAX_DAY_TICK_SPAN_DAYS) {
    const days = eachDayOfInterval({ start, end });
    return selectEvenly(DAY_STEPS, (step) =>
      days.filter((_, index) => (days.length - 1 - index) % step === 0)
    ).map((day) => ({ time: day.getTime(), label: format(day, 'd MMM') }));
  }
  const months = eachMonthOfInterval({ start, end }).filter(
    (month) => month.getTime() >= start
  );
  const ticks = selectEvenly(MONTH_STEPS, (step) =>
    months.filter(
      (month) => (month.getFullYear() * 12 + month.getMonth()) % step === 0
    )
  );
  const yearPattern = ticks.every((month) => month.getMonth() === 0)
    ? 'yyyy'
    : 'MMM yyyy';
  const pattern = months.length > 6 ? yearPattern : 'MMM';
  return ticks.map((month) => ({
    time: month.getTime(),
    label: format(month, pattern),
  }));
}
