import {
  buildPrescribedExercise,
  buildPrescribedSet,
} from '../../dev/stand-in-server/sampleWorkout';
import {
  createClient,
  createCoach,
  createLifter,
  getSampleAccount,
} from '../support/accounts';
import {
  listOpenSessionSets,
  logPastSession,
  publishWorkout,
} from '../support/workouts';
import {
  expect,
  failRequests,
  holdRequests,
  setOffline,
  takeScreenshot,
  test,
} from './support/app';
import { clickButtons, getButton } from './support/controls';

const BENCH_SET = buildPrescribedSet({
  tempo: '3-1-1-0',
  note: 'Pause on the chest, and keep your feet flat.',
});
const BENCH = buildPrescribedExercise('bench-press', BENCH_SET);
const PUSH_DAY = [
  {
    ...BENCH,
    sets: [
      buildPrescribedSet({ kind: 'warm_up', loadKg: 40, restSec: 60 }),
      ...BENCH.sets,
    ],
  },
  {
    ...buildPrescribedExercise(
      'overhead-press',
      buildPrescribedSet({ loadKg: 35 }),
      2
    ),
    isSupersetWithNext: true,
  },
  buildPrescribedExercise(
    'assisted-pull-up',
    buildPrescribedSet({ loadKg: 20 }),
    2
  ),
  buildPrescribedExercise(
    'plank',
    buildPrescribedSet({ type: 'timed', repRange: null, seconds: 45 }),
    1
  ),
];
const LAST_SETS = [
  {
    exerciseId: 'bench-press',
    weightKg: 40,
    reps: 8,
    kind: 'warm_up' as const,
  },
  ...Array.from({ length: 3 }, () => ({
    exerciseId: 'bench-press',
    weightKg: 60,
    reps: 10,
    rpe: 8,
  })),
  ...[9, 8].map((reps) => ({
    exerciseId: 'overhead-press',
    weightKg: 35,
    reps,
    exercisePosition: 1,
  })),
];

test('a client trains through a loss of signal, and the coach replies', async ({
  openApp,
}) => {
  const coach = await createCoach();
  const client = await createClient(coach, { displayName: 'Kabir Singh' });
  await logPastSession(client, LAST_SETS);
  await publishWorkout(coach, PUSH_DAY, { clientId: client.clientId });
  const page = await openApp(client);

  await expect(getButton(page, 'Start session')).toBeVisible();
  await takeScreenshot(page, 'session-today');
  await clickButtons(
    page,
    'Start session',
    'Log Bench press, Warm-up set',
    'Log Bench press, Set 1'
  );
  await expect(page.getByText('20 + 1.25 each side')).toBeVisible();
  await takeScreenshot(page, 'session-live');

  await setOffline(page, true);
  await clickButtons(page, 'RPE, Bench press, Set 2');
  await page.getByRole('radio', { name: 'RPE 8', exact: true }).click();
  await takeScreenshot(page, 'session-set-sheet');
  await clickButtons(page, 'Log set');
  await expect(getButton(page, 'Finish')).toBeDisabled();
  await takeScreenshot(page, 'session-live-offline');
  await clickButtons(page, 'Log Bench press, Set 3');
  await expect(getButton(page, 'Log Overhead press, Set 1')).toBeInViewport();
  await takeScreenshot(page, 'session-superset');
  await clickButtons(page, 'Log Overhead press, Set 1', 'Minimize');
  await takeScreenshot(page, 'session-today-minimized');

  await setOffline(page, false);
  await expect.poll(() => listOpenSessionSets(client)).toHaveLength(5);
  await clickButtons(page, 'Resume Push A');
  await expect(getButton(page, 'Log Assisted pull-up, Set 1')).toBeInViewport();
  await clickButtons(page, 'Options for Assisted pull-up');
  await takeScreenshot(page, 'session-exercise-options');
  await clickButtons(page, 'Skip exercise', 'Start Plank, Set 1');
  await takeScreenshot(page, 'session-countdown');
  await clickButtons(page, 'Stop and log the set', 'Finish');
  await takeScreenshot(page, 'session-finish-confirmation');
  await clickButtons(page, 'Finish workout');
  await expect(page.getByText('Heaviest: 62.5 kg × 8')).toBeVisible();
  await takeScreenshot(page, 'session-summary');
  await page
    .getByLabel('Note', { exact: true })
    .fill('Shoulder felt fine today.');
  await clickButtons(page, 'Done');
  await expect(page.getByText('Done for today')).toBeVisible();

  const coachPage = await openApp(coach);
  await coachPage
    .getByRole('button', { name: /Shoulder felt fine today/ })
    .click();
  await clickButtons(coachPage, /Reply to Kabir/);
  await coachPage
    .getByRole('textbox', { name: 'Reply' })
    .fill('Great pressing. Go up next week.');
  await clickButtons(coachPage, 'Save');
  await expect(getButton(coachPage, 'Edit reply')).toBeVisible();
  await takeScreenshot(coachPage, 'session-detail');
  await expect(
    page.getByText('“Great pressing. Go up next week.”')
  ).toBeVisible();
  await takeScreenshot(page, 'session-today-done');
});

test('a coach logs for two clients in person', async ({ openApp }) => {
  const coach = await createCoach();
  const clients = [
    await createClient(coach, { displayName: 'Priya Nair' }),
    await createClient(coach, {
      displayName: 'Venkatanarasimharajuvaripeta Subramaniam',
    }),
  ];
  for (const { clientId } of clients)
    await publishWorkout(coach, PUSH_DAY, { clientId });
  await coach.api.post('/sessions/start', {
    body: { userId: clients[0]?.user.id },
  });
  const page = await openApp(coach);

  await clickButtons(page, 'Resume Priya Nair');
  await page
    .getByRole('searchbox', { name: 'Search exercises' })
    .or(page.getByRole('textbox', { name: 'Search exercises' }))
    .fill('push-up');
  await clickButtons(
    page,
    'Push-up',
    'Log Push-up, Set 1',
    'Add a client',
    /Venkata/
  );
  await takeScreenshot(page, 'session-workout-chooser');
  await clickButtons(page, /Week 1/, 'Log Bench press, Warm-up set');
  await takeScreenshot(page, 'session-in-person');
  await page.getByRole('tab', { name: 'Priya Nair' }).click();
  await clickButtons(page, 'Log Push-up, Set 2');

  const countSets = () =>
    Promise.all(
      clients.map(async (client) => (await listOpenSessionSets(client)).length)
    );
  await expect.poll(countSets).toEqual([2, 1]);
});

test('a lifter logs a past workout and deletes it', async ({ openApp }) => {
  const lifter = await createLifter();
  await publishWorkout(lifter, PUSH_DAY, { isDueToday: false });
  const page = await openApp(lifter);
  await expect(page.getByText('Rest day')).toBeVisible();
  await takeScreenshot(page, 'session-today-rest-day');
  await clickButtons(page, /Workout history/);
  await expect(page.getByText('No workouts yet')).toBeVisible();
  await takeScreenshot(page, 'session-history-empty');

  await getButton(page, 'Log a past workout').last().click();
  await clickButtons(page, /^Workout,/, /Week 1/);
  await takeScreenshot(page, 'session-past-sheet');
  await clickButtons(page, 'Add the sets', 'Log Overhead press, Set 1');
  await takeScreenshot(page, 'session-correction');
  await clickButtons(
    page,
    'Done',
    /^Push A, .*1 set/,
    'Workout options',
    'Delete workout',
    'Delete'
  );

  await expect(page.getByText('No workouts yet')).toBeVisible();
});

test('a lifter replaces a forgotten session, swaps an exercise and discards', async ({
  openApp,
}) => {
  const lifter = await createLifter();
  await publishWorkout(lifter, PUSH_DAY);
  await lifter.api.post('/sessions/start', { body: {} });
  const page = await openApp(lifter, {
    prepare: (newPage) => failRequests(newPage, /\/sessions\/open$/),
  });

  await clickButtons(page, 'Start session');
  await expect(page.getByText('Workout is still open')).toBeVisible();
  await takeScreenshot(page, 'session-still-open');
  await clickButtons(
    page,
    'End it and start new',
    'Options for Bench press',
    'Swap exercise'
  );
  await takeScreenshot(page, 'session-swap');
  await clickButtons(page, 'Push-up', 'Log Push-up, Set 1');
  await expect
    .poll(() => listOpenSessionSets(lifter))
    .toMatchObject([{ exerciseId: 'push-up', entryId: BENCH.id }]);

  await clickButtons(page, 'Discard workout', 'Discard');

  await expect(getButton(page, 'Start session')).toBeVisible();
  expect((await lifter.api.get('/sessions/open')).items).toEqual([]);
});

test('Today loads, fails, recovers and leads to the history', async ({
  openApp,
}) => {
  let releaseRequests = () => {};
  let endFailure = async () => {};
  const page = await openApp(await getSampleAccount('client'), {
    async prepare(newPage) {
      endFailure = await failRequests(newPage, /\/today$/);
      releaseRequests = await holdRequests(newPage, /\/today$/);
    },
  });
  await expect(page.getByText('Hi, Kabir')).toBeVisible();
  await takeScreenshot(page, 'session-today-loading');
  releaseRequests();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await takeScreenshot(page, 'session-today-error');

  await endFailure();
  await clickButtons(page, 'Retry');
  await expect(page.getByText('This week')).toBeVisible();
  await takeScreenshot(page, 'session-today-sample');
  await clickButtons(page, /Workout history/);

  await expect(
    page.getByRole('button', { name: /\d+ sets/ }).first()
  ).toBeVisible();
  await takeScreenshot(page, 'session-history');
});
