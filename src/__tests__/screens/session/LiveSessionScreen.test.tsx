import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  enterText,
  launchApp,
  pressControl,
} from '../../../../test/support/launchApp';
import {
  listServerSets,
  serveStandInForEachTest,
  standIn,
} from '../../../../test/support/standInServer';

const WEIGHT_FIELD = 'Weight (kg)';

serveStandInForEachTest();
afterEach(() => jest.spyOn(Date, 'now').mockRestore());

function openToday() {
  return launchApp({
    account: standIn.signIn('kabir@example.com'),
    apiBaseUrl: standIn.url,
  });
}

async function openLiveSession() {
  const app = await openToday();
  await pressControl('Start session');
  await findButton('Log Bench press, Set 1');
  return app;
}

const findButton = (name: string | RegExp) =>
  screen.findByRole('button', { name });

async function logBenchSet(number: number) {
  await pressControl(`Log Bench press, Set ${number}`);
  await findButton(new RegExp(`^(Undo|Fix) Bench press, Set ${number}`));
}

async function pressTwice(name: string) {
  const button = await findButton(name);
  await fireEvent.press(button);
  await fireEvent.press(button);
}

/** Sets the clock without running timers, as when the app is suspended. */
function freezeClock(nowMs: number) {
  jest.spyOn(Date, 'now').mockReturnValue(nowMs);
}

function waitForPersistedToday() {
  return waitFor(async () => {
    const entries = await AsyncStorage.multiGet(
      await AsyncStorage.getAllKeys()
    );
    expect(JSON.stringify(entries)).toContain('upcomingWorkouts');
  });
}

const waitForServerSets = (expected: object[]) =>
  waitFor(() => expect(listServerSets()).toMatchObject(expected));

/** A text's style is a new array on each render, so its identity reveals a re-render. */
const getRenderMarker = (name: string) =>
  screen.getByRole('heading', { name }).props.style;

describe('logging', () => {
  test('a planned set is logged by one tap while the server stalls', async () => {
    await openLiveSession();
    standIn.injectFault(/batch/, { type: 'stall' });

    await pressControl('Log Bench press, Set 1');

    expect(await findButton('Undo Bench press, Set 1')).toBeOnTheScreen();
  });

  test('a logged set plays one haptic', async () => {
    const { device } = await openLiveSession();

    await logBenchSet(1);

    expect(device.haptics.playSuccess).toHaveBeenCalledTimes(1);
  });

  test.each([
    [['62,5'], 62.5],
    [['62.5'], 62.5],
    [['', '6', '65'], 65],
  ])('typing %j logs %d kg', async (texts, weightKg) => {
    await openLiveSession();
    await pressControl('Weight (kg), Bench press, Set 1');

    for (const text of texts) await enterText(WEIGHT_FIELD, text);
    await pressControl('Log set');

    await waitForServerSets([{ weightKg }]);
  });

  test('an implausible weight is logged only after confirmation', async () => {
    await openLiveSession();
    await pressControl('Weight (kg), Bench press, Set 1');
    await enterText(WEIGHT_FIELD, '375');
    await pressControl('Log set');
    await screen.findByText('Is 375 kg right?');
    expect(listServerSets()).toEqual([]);

    await pressControl('Yes, it’s right');

    await waitForServerSets([{ weightKg: 375 }]);
  });

  test('a deleted set returns with Undo', async () => {
    await openLiveSession();
    await logBenchSet(1);
    await pressControl('Edit Bench press, Set 1');
    await pressControl('Delete set');
    await waitFor(() =>
      expect([...standIn.state.sets.values()]).toMatchObject([
        { isDeleted: true },
      ])
    );

    await pressControl('Undo');

    await waitForServerSets([{ weightKg: 60, setPosition: 0 }]);
  });

  test('a timed set logs itself when its countdown ends', async () => {
    await openLiveSession();
    await pressControl('Start Plank, Set 1');
    await findButton('Stop and log the set');

    freezeClock(Date.now() + 45_000);

    await waitForServerSets([{ exerciseId: 'plank', seconds: 45 }]);
  });

  test('stopping a timed set from its row logs the elapsed time', async () => {
    await openLiveSession();
    const startMs = Date.now();
    freezeClock(startMs);
    await pressControl('Start Plank, Set 1');
    await findButton('Stop Plank, Set 1');

    freezeClock(startMs + 20_000);
    await pressControl('Stop Plank, Set 1');

    await waitForServerSets([{ exerciseId: 'plank', seconds: 20 }]);
  });

  test('an invalid set stays visible, blocks no other, and uploads once fixed', async () => {
    standIn.state.isSetRejected = ({ setPosition, weightKg }) =>
      setPosition === 0 && weightKg === 60;
    const { setOnline } = await openLiveSession();
    await setOnline(false);
    await logBenchSet(1);
    await logBenchSet(2);
    await setOnline(true);
    await waitForServerSets([{ setPosition: 1 }]);

    freezeClock(Date.now() + 1000);
    await pressControl('Fix Bench press, Set 1');
    await enterText(WEIGHT_FIELD, '55');
    await pressControl('Save');

    await waitForServerSets([{ setPosition: 1 }, { weightKg: 55 }]);
  });
});

describe('rest timer', () => {
  test('after 60 s in the background, a 90 s rest has 0:30 left', async () => {
    await openLiveSession();
    const startMs = Date.now();
    freezeClock(startMs);
    await logBenchSet(1);

    freezeClock(startMs + 60_000);

    expect(
      await screen.findByRole('timer', { name: /0:30/ })
    ).toBeOnTheScreen();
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
});

describe('rendering', () => {
  test('logging a set re-renders only its exercise', async () => {
    await openLiveSession();
    const [bench, press] = ['Bench press', 'Overhead press'].map(
      getRenderMarker
    );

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
});

describe('repeated requests', () => {
  test('a double tap logs one set', async () => {
    await openLiveSession();
    freezeClock(Date.now());

    await logBenchSet(1);
    await pressControl('Undo Bench press, Set 1');
    await logBenchSet(2);

    await waitForServerSets([{ setPosition: 0 }, { setPosition: 1 }]);
  });

  test('a double tap on Start sends one request', async () => {
    await openToday();

    await pressTwice('Start session');

    await findButton('Log Bench press, Set 1');
    expect(
      standIn.requests.filter(({ path }) => path === '/sessions/start')
    ).toHaveLength(1);
  });

  test('Start with a lost response opens the same session on Retry', async () => {
    await openToday();
    standIn.injectFault(/start/, { type: 'drop_response' });
    await pressControl('Start session');

    await pressControl('Retry');

    await findButton('Log Bench press, Set 1');
    expect(standIn.state.sessions.size).toBe(1);
  });

  test('Finish with a lost response shows the summary on Retry', async () => {
    await openLiveSession();
    await logBenchSet(1);
    standIn.injectFault(/finish/, { type: 'drop_response' });
    await pressControl('Finish');
    await pressTwice('Finish workout');

    await pressControl('Retry');

    expect(await screen.findByText('Workout complete')).toBeOnTheScreen();
    expect(
      standIn.requests.filter(({ path }) => path.endsWith('/finish'))
    ).toHaveLength(2);
  });
});

describe('relaunch', () => {
  test('a rejected set stays on Today after its session has finished', async () => {
    standIn.state.isSetRejected = () => true;
    const { relaunch } = await openLiveSession();
    await logBenchSet(1);
    await pressControl('Finish');
    await pressControl('Finish workout');
    await screen.findByText('Workout complete');

    await relaunch();
    await pressControl(/1 set wasn’t uploaded/);
    await pressControl('Open workout');

    expect(await findButton('Fix Bench press, Set 1')).toBeOnTheScreen();
  });

  test('Today appears from the cache while every request stalls', async () => {
    const { relaunch } = await openToday();
    await waitForPersistedToday();
    standIn.injectFault(/./, { type: 'stall' }, Infinity);

    await relaunch();

    expect(
      await screen.findByRole('heading', { name: 'Push A' })
    ).toBeOnTheScreen();
  });

  test('three sets logged offline are still queued after the app is killed', async () => {
    const { setOnline, relaunch } = await openLiveSession();
    await waitForPersistedToday();
    await setOnline(false);
    for (const number of [1, 2, 3]) await logBenchSet(number);

    await relaunch();
    await pressControl('Resume session');

    expect(
      await screen.findByText('3 sets saved on this phone')
    ).toBeOnTheScreen();
    expect(
      screen.getAllByRole('button', { name: /^Undo Bench press/ })
    ).toHaveLength(3);
  });
});

test('signing out warns about the sets that have not uploaded', async () => {
  const { setOnline } = await openLiveSession();
  await setOnline(false);
  await logBenchSet(1);
  await logBenchSet(2);
  await pressControl('Minimize');
  await pressControl('Profile', 'tab');

  await pressControl(/Sign out/);

  expect(
    await screen.findByText(/^2 sets haven’t uploaded yet/)
  ).toBeOnTheScreen();
});

test('the screen stays awake only while the session is shown', async () => {
  const { keepAwake } = (await openLiveSession()).device;
  expect(keepAwake.activate).toHaveBeenCalledTimes(1);
  expect(keepAwake.deactivate).not.toHaveBeenCalled();

  await pressControl('Minimize');

  await waitFor(() => expect(keepAwake.deactivate).toHaveBeenCalledTimes(1));
});
