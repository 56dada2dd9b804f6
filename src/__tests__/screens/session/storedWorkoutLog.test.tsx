import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { pressControl } from '../../../../test/support/launchApp';
import {
  serveStandInForEachTest,
  standIn,
} from '../../../../test/support/standInServer';
import {
  findButton,
  logBenchSet,
  openLiveSession,
  openToday,
} from './sessionSteps';

serveStandInForEachTest();

function waitForPersistedToday() {
  return waitFor(async () => {
    const entries = await AsyncStorage.multiGet(
      await AsyncStorage.getAllKeys()
    );
    expect(JSON.stringify(entries)).toContain('upcomingWorkouts');
  });
}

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
