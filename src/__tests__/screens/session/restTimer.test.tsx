import { screen, waitFor } from '@testing-library/react-native';

import { pressControl } from '../../../../test/support/launchApp';
import { serveStandInForEachTest } from '../../../../test/support/standInServer';
import { freezeClock, logBenchSet, openLiveSession } from './sessionSteps';

serveStandInForEachTest();
afterEach(() => jest.spyOn(Date, 'now').mockRestore());

test('after 60 s in the background, a 90 s rest has 0:30 left', async () => {
  await openLiveSession();
  const startMs = Date.now();
  freezeClock(startMs);
  await logBenchSet(1);

  freezeClock(startMs + 60_000);

  expect(await screen.findByRole('timer', { name: /0:30/ })).toBeOnTheScreen();
});

test('a 90 s rest schedules one alert at its end', async () => {
  const { device } = await openLiveSession();
  const startMs = Date.now();
  freezeClock(startMs);

  await logBenchSet(1);

  expect(device.restAlerts.schedule.mock.calls).toMatchObject([
    [{ at: new Date(startMs + 90_000) }],
  ]);
});

test('+15 moves the alert', async () => {
  const { device } = await openLiveSession();
  const startMs = Date.now();
  freezeClock(startMs);
  await logBenchSet(1);

  await pressControl('15 seconds more');

  await screen.findByRole('timer', { name: /1:45/ });
  expect(device.restAlerts.schedule.mock.lastCall).toMatchObject([
    { at: new Date(startMs + 105_000) },
  ]);
});

test('Skip cancels the alert', async () => {
  const { device } = await openLiveSession();
  await logBenchSet(1);

  await pressControl('Skip rest');

  await waitFor(() =>
    expect(device.restAlerts.cancel).toHaveBeenCalledTimes(1)
  );
});
