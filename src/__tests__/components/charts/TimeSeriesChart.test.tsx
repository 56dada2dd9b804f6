import { fireEvent, render, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import { type ChartDatum, TimeSeriesChart } from '../../../components/charts';
import {
  getExtent,
  getTime,
  projectSeries,
} from '../../../components/charts/chartGeometry';
import {
  calculateTimeTicks,
  calculateValueTicks,
} from '../../../components/charts/chartTicks';
import { formatIsoDate } from '../../../utils/dates';

function buildDailySeries(count: number): ChartDatum[] {
  return Array.from({ length: count }, (_, index) => ({
    date: formatIsoDate(addDays(new Date(2024, 3, 1), index)),
    value: 100 + (index % 17),
  }));
}

async function renderChart(series: ChartDatum[]) {
  const onSelect = jest.fn();
  await render(
    <TimeSeriesChart
      series={series}
      summary="Back squat"
      emptyMessage="Nothing in this period"
      formatTick={String}
      selectedIndex={null}
      onSelect={onSelect}
    />
  );
  await fireEvent(screen.getByRole('img'), 'layout', {
    nativeEvent: { layout: { width: 348 } },
  });
  return onSelect;
}

test.each([
  [98, 117, [90, 100, 110, 120]],
  [63.2, 63.2, [61, 62, 63, 64, 65]],
  [20, 260, [0, 100, 200, 300]],
  [0, 0, [0, 0.5, 1, 1.5]],
])('value ticks are round and enclose %d to %d', (low, high, expected) => {
  expect(calculateValueTicks([low, high])).toEqual(expected);
});

test.each([
  ['2027-01-11', '2027-01-11', ['11 Jan']],
  ['2026-12-20', '2027-01-11', ['21 Dec', '28 Dec', '4 Jan', '11 Jan']],
  ['2026-10-12', '2027-01-11', ['Nov', 'Dec', 'Jan']],
  [
    '2026-01-12',
    '2027-01-11',
    ['Apr 2026', 'Jul 2026', 'Oct 2026', 'Jan 2027'],
  ],
  ['2024-01-12', '2027-01-11', ['2025', '2026', '2027']],
])('time ticks suit the span from %s to %s', (start, end, expected) => {
  const times = [start, end].map((date) => getTime({ date, value: 0 }));

  const ticks = calculateTimeTicks(getExtent(times));

  expect(ticks.map(({ label }) => label)).toEqual(expected);
});

test('points are spaced by date', () => {
  const series = ['2027-01-01', '2027-01-02', '2027-01-11'].map((date) => ({
    date,
    value: 5,
  }));
  const bounds = { left: 0, right: 100, top: 0, bottom: 10 };

  const positions = projectSeries(series, [0, 10], bounds);

  expect(positions.map(({ x }) => x)).toEqual([0, 10, 100]);
});

test('an empty series shows its message', async () => {
  await renderChart([]);

  expect(screen.getByText('Nothing in this period')).toBeOnTheScreen();
});

test.each([1, 2, 1000])('%d points give finite coordinates', async (count) => {
  await renderChart(buildDailySeries(count));

  expect(screen.getByTestId('chart-plot')).toBeOnTheScreen();
  expect(JSON.stringify(screen.toJSON())).not.toMatch(/NaN|Infinity/);
});

test('a touch selects the nearest point', async () => {
  const onSelect = await renderChart(buildDailySeries(4));

  await fireEvent(screen.getByTestId('chart-plot'), 'responderGrant', {
    nativeEvent: { locationX: 190 },
  });

  expect(onSelect).toHaveBeenCalledWith(2);
});
