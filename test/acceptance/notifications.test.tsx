import { screen, waitFor } from '@testing-library/react-native';

import {
  buildPrescribedExercise,
  buildPrescribedSet,
} from '../../dev/stand-in-server/sampleWorkout';
import { createFakeDevice } from '../fakes/fakeDevice';
import { createClient, createCoach, createLifter } from '../support/accounts';
import { launchApp, pressControl } from '../support/launchApp';
import { publishWorkout } from '../support/workouts';

const SECOND_SET = { name: 'Log Bench press, Set 2' };

async function startRest() {
  const account = await createLifter();
  await publishWorkout(account, [
    buildPrescribedExercise('bench-press', buildPrescribedSet({ loadKg: 60 })),
  ]);
  const app = await launchApp({ account });
  await pressControl('Start session');
  await pressControl('Log Bench press, Set 1');
  await screen.findByRole('timer');
  const id = String(app.device.restAlerts.schedule.mock.lastCall?.[0].id);
  return {
    ...app,
    tapRestAlert: () =>
      app.device.notificationTaps.receiveTap({ kind: 'restAlert', id }),
  };
}

test('the device token is requested once after sign-in', async () => {
  const device = createFakeDevice();
  device.push.getToken.mockResolvedValue({ platform: 'ios', value: 'token' });

  await launchApp({ account: await createCoach(), device });

  await waitFor(() => expect(device.push.getToken).toHaveBeenCalledTimes(1));
});

test('a rest alert reopens a minimized session', async () => {
  const { tapRestAlert } = await startRest();
  await pressControl('Minimize');
  await screen.findByRole('tab', { name: 'Today' });

  tapRestAlert();

  expect(await screen.findByRole('button', SECOND_SET)).toBeOnTheScreen();
});

test('a rest alert launches the app into its session', async () => {
  const { tapRestAlert, terminate, relaunch } = await startRest();
  await terminate();

  tapRestAlert();
  await relaunch();

  expect(await screen.findByRole('button', SECOND_SET)).toBeOnTheScreen();
});

test('a push takes a coach from a client’s page to Home', async () => {
  const coach = await createCoach();
  await createClient(coach);
  const { device } = await launchApp({ account: coach });
  await pressControl('Clients', 'tab');
  await pressControl(/Priya Nair/);
  await screen.findByRole('button', { name: 'Draft with AI' });

  device.notificationTaps.receiveTap({ kind: 'push' });

  expect(
    await screen.findByRole('tab', { name: 'Home', selected: true })
  ).toBeOnTheScreen();
});

test('a push takes a client to Today', async () => {
  const { device } = await launchApp({
    account: await createClient(await createCoach()),
  });
  await pressControl('Profile', 'tab');

  device.notificationTaps.receiveTap({ kind: 'push' });

  expect(
    await screen.findByRole('tab', { name: 'Today', selected: true })
  ).toBeOnTheScreen();
});
