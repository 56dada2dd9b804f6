import { screen } from '@testing-library/react-native';

import { serveStandInForEachTest } from '../../../../test/support/standInServer';
import {
  freezeClock,
  logBenchSet,
  openLiveSession,
  waitForServerSets,
} from './sessionSteps';

serveStandInForEachTest();
afterEach(() => jest.spyOn(Date, 'now').mockRestore());

/** A text's style is a new array on each render, so its identity reveals a re-render. */
const getRenderMarker = (name: string) =>
  screen.getByRole('heading', { name }).props.style;

test('logging a set re-renders only its exercise', async () => {
  await openLiveSession();
  const [bench, press] = ['Bench press', 'Overhead press'].map(getRenderMarker);

  await logBenchSet(1);
  await waitForServerSets([{}]);

  expect(getRenderMarker('Bench press')).not.toBe(bench);
  expect(getRenderMarker('Overhead press')).toBe(press);
});

test('a timer tick re-renders neither an exercise nor the header', async () => {
  await openLiveSession();
  const startMs = Date.now();
  freezeClock(startMs);
  await logBenchSet(1);
  const names = ['Push A', 'Bench press', 'Overhead press'];
  const markers = names.map(getRenderMarker);

  freezeClock(startMs + 1000);
  await screen.findByRole('timer', { name: /1:29/ });

  expect(
    names.filter((name, index) => getRenderMarker(name) !== markers[index])
  ).toEqual([]);
});
