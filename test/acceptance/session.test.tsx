import { screen, waitFor } from '@testing-library/react-native';

import {
  buildPrescribedExercise,
  buildPrescribedSet,
} from '../../dev/stand-in-server/sampleWorkout';
import {
  createClient,
  createCoach,
  createLifter,
  type TestAccount,
} from '../support/accounts';
import { enterText, launchApp, pressControl } from '../support/launchApp';
import {
  listOpenSessionSets,
  logPastSession,
  publishWorkout,
} from '../support/workouts';

const BENCH_SET = { exerciseId: 'bench-press', weightKg: 60, reps: 10, rpe: 8 };

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

async function startPlannedSession(account: TestAccount) {
  const set = buildPrescribedSet({
    repRange: [8, 10],
    loadKg: 60,
    restSec: 90,
  });
  await publishWorkout(account, [buildPrescribedExercise('bench-press', set)]);
  const app = await launchApp({ account });
  await pressControl('Start session');
  await screen.findByRole('button', { name: 'Log Bench press, Set 1' });
  return app;
}

test('acceptance check 6, progression suggestion: 3 x 10 at 60 kg and RPE 8 reads "+2.5 kg, drop to 8"', async () => {
  const account = await createLifter();
  await logPastSession(account, [BENCH_SET, BENCH_SET, BENCH_SET]);

  await startPlannedSession(account);

  expect(screen.getByText('+2.5 kg, drop to 8')).toBeOnTheScreen();
});

test('acceptance check 7, offline logging: 3 sets appear locally and upload once, and Finish is disabled meanwhile', async () => {
  const account = await createLifter();
  const { setOnline } = await startPlannedSession(account);

  await setOnline(false);
  for (const number of [1, 2, 3])
    await pressControl(`Log Bench press, Set ${number}`);

  await screen.findByText('3 sets saved on this phone');
  expect(
    screen.getAllByRole('button', { name: /^Undo Bench press/ })
  ).toHaveLength(3);
  expect(screen.getByRole('button', { name: 'Finish' })).toBeDisabled();
  expect(screen.getByText('Connect to start/finish')).toBeOnTheScreen();
  expect(await listOpenSessionSets(account)).toEqual([]);

  for (const isOnline of [true, false, true]) await setOnline(isOnline);

  await waitFor(async () =>
    expect(await listOpenSessionSets(account)).toHaveLength(3)
  );
  await pressControl('Finish');
  expect(await screen.findByText('3 / 3')).toBeOnTheScreen();
});

test('acceptance check 10, rest timer: a set with 90 s of prescribed rest starts the timer at 1:30', async () => {
  await startPlannedSession(await createLifter());
  jest.spyOn(Date, 'now').mockReturnValue(Date.now());

  await pressControl('Log Bench press, Set 1');

  expect(await screen.findByRole('timer')).toHaveTextContent('Rest1:30');
});

test('a first unplanned set of a known exercise takes 3 taps from launch', async () => {
  const account = await createLifter();
  await logPastSession(account, [BENCH_SET]);
  await launchApp({ account });

  for (const name of [
    'Start session',
    /^Bench press/,
    'Log Bench press, Set 1',
  ])
    await pressControl(name);

  await waitFor(async () =>
    expect(await listOpenSessionSets(account)).toMatchObject([{ weightKg: 60 }])
  );
});

test('a first unplanned set of a new exercise takes 4 taps and its weight', async () => {
  const account = await createLifter();
  await launchApp({ account });

  for (const name of [
    'Start session',
    /^Bench press/,
    'Log Bench press, Set 1',
  ])
    await pressControl(name);
  await enterText('Weight (kg)', '40');
  await pressControl('Log set');

  await waitFor(async () =>
    expect(await listOpenSessionSets(account)).toMatchObject([{ weightKg: 40 }])
  );
});

test('repeating a past workout opens its exercises with their last weights', async () => {
  const account = await createLifter();
  await logPastSession(account, [BENCH_SET]);
  await launchApp({ account });

  for (const name of [
    /Workout history/,
    /1 set/,
    'Repeat this workout',
    'Log Bench press, Set 1',
  ])
    await pressControl(name);

  await waitFor(async () =>
    expect(await listOpenSessionSets(account)).toMatchObject([
      { exerciseId: 'bench-press', weightKg: 60 },
    ])
  );
});

test('a client who put off the intake returns to it from Today', async () => {
  const account = await createClient(await createCoach(), { intake: null });
  await launchApp({ account });
  await pressControl('Later');

  await pressControl(/Answer your coach’s questions/);

  expect(await screen.findByText('What’s your main goal?')).toBeOnTheScreen();
});

test('135 lb stays 135 lb after ten unit changes', async () => {
  const account = await createLifter();
  await logPastSession(account, [{ ...BENCH_SET, weightKg: 61.235, reps: 8 }]);
  await account.api.patch('/me', { body: { units: 'lb' } });
  for (let count = 0; count < 10; count++) {
    await account.api.patch('/me', {
      body: { units: count % 2 === 0 ? 'kg' : 'lb' },
    });
  }

  await startPlannedSession(account);

  expect(screen.getByText('135 × 8')).toBeOnTheScreen();
});

test('repeating 135 lb is no record', async () => {
  const account = await createLifter();
  await logPastSession(account, [{ ...BENCH_SET, weightKg: 61.235, reps: 8 }]);
  await account.api.patch('/me', { body: { units: 'lb' } });
  await startPlannedSession(account);

  await pressControl('Weight (lb), Bench press, Set 1');
  await enterText('Weight (lb)', '135');
  for (const name of ['Log set', 'Finish', 'Finish workout'])
    await pressControl(name);

  expect(await screen.findByText('Workout complete')).toBeOnTheScreen();
});

test('correcting 375 kg to 37.5 kg removes the false record', async () => {
  const account = await createLifter();
  await logPastSession(account, [BENCH_SET], 5);
  await logPastSession(account, [{ ...BENCH_SET, weightKg: 375 }], 2);
  await launchApp({ account });
  for (const name of [/Workout history/, /1 record/]) await pressControl(name);
  await screen.findByText('Heaviest: 375 kg × 10');

  for (const name of [
    'Workout options',
    'Edit sets',
    'Weight (kg), Bench press, Set 1',
  ])
    await pressControl(name);
  await enterText('Weight (kg)', '37.5');
  for (const name of ['Save', 'Done']) await pressControl(name);

  await screen.findByText('37.5 kg × 10');
  await waitFor(() => expect(screen.queryByText(/^Heaviest/)).toBeNull());
});
