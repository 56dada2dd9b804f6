import type { Page } from '@playwright/test';

import {
  createClient,
  createCoach,
  createLifter,
  getSampleAccount,
} from '../support/accounts';
import { saveTestedMax } from '../support/programs';
import {
  expect,
  failRequests,
  holdRequests,
  setOffline,
  takeScreenshot,
  test,
} from './support/app';

const MAX_BUILD_TAP_COUNT = 80;
const MAX_ASSIGN_TAP_COUNT = 6;

const EXERCISES_BY_DAY = {
  'Upper A': {
    Chest: 'Bench press',
    Back: 'Lat pulldown',
    Shoulders: 'Overhead press',
    Biceps: 'Dumbbell curl',
    Triceps: 'Triceps pushdown',
  },
  'Lower A': {
    Quads: 'Back squat',
    Hamstrings: 'Romanian deadlift',
    Glutes: 'Barbell hip thrust',
    Calves: 'Standing calf raise',
    Abs: 'Plank',
  },
  'Upper B': {
    Chest: 'Incline dumbbell press',
    Back: 'Seated cable row',
    Shoulders: 'Lateral raise',
    Biceps: 'Hammer curl',
    Triceps: 'Rope pushdown',
  },
  'Lower B': {
    Glutes: 'Deadlift',
    Quads: 'Leg press',
    Hamstrings: 'Lying leg curl',
    Calves: 'Seated calf raise',
    Abs: 'Cable crunch',
  },
};

/** Every interaction of a flow goes through `tap`, and none types. */
function createTapCounter(page: Page) {
  const counter = {
    count: 0,
    async tap(
      name: string | RegExp,
      role: 'button' | 'tab' | 'radio' = 'button'
    ) {
      await page.getByRole(role, { name, exact: true }).first().click();
      counter.count += 1;
    },
  };
  return counter;
}

function reportTapCount(description: string, count: number) {
  process.stdout.write(`${description}: ${count} taps\n`);
}

test('a coach builds and publishes 4 days for 8 weeks in at most 80 taps', async ({
  openApp,
}) => {
  const coach = await createCoach();
  const client = await createClient(coach);
  await saveTestedMax(client, 'bench-press', 60);
  await saveTestedMax(client, 'lat-pulldown', 55);
  const page = await openApp(coach);
  const counter = createTapCounter(page);
  const { tap } = counter;
  test.slow();

  await tap('New plan');
  await takeScreenshot(page, 'programs-choose-client');
  await tap('Priya Nair');
  for (let count = 0; count < 4; count += 1) await tap('Increase Weeks');
  await tap('Increase Days a week');
  await takeScreenshot(page, 'programs-new');
  await tap('Start building');
  await expect(page.getByText('Day 4 · Workout D')).toBeVisible();
  await takeScreenshot(page, 'programs-builder-blank');
  for (const [index, [title, exercises]] of Object.entries(
    EXERCISES_BY_DAY
  ).entries()) {
    await tap(`Options for Workout ${'ABCD'[index]}`);
    await tap('Rename day');
    if (index === 1) await takeScreenshot(page, 'programs-rename-day');
    await tap(title);
    await tap(`Add exercise to ${title}`);
    for (const [muscle, name] of Object.entries(exercises)) {
      await tap(muscle, 'tab');
      await tap(name);
    }
    await tap('Add 5 exercises');
  }
  await tap(/^Bench press, set 1/);
  await takeScreenshot(page, 'programs-set-editor');
  await tap('All weeks', 'radio');
  await tap('Increase Load added each week');
  await takeScreenshot(page, 'programs-set-editor-all-weeks');
  await tap('Apply');
  await takeScreenshot(page, 'programs-builder');
  await tap('Publish');
  await takeScreenshot(page, 'programs-publish');
  await tap('Publish plan');
  await expect(page.getByText('Published for Priya Nair')).toBeVisible();
  await takeScreenshot(page, 'programs-viewer-coach');

  const { items } = await client.api.get('/programs');
  const { days } = await client.api.get('/programs/{programId}', {
    path: { programId: String(items[0]?.id) },
  });
  expect(days.map((day) => day.exercises.length)).toEqual(Array(32).fill(5));
  expect(days[28]?.exercises[0]?.sets[0]).toMatchObject({
    pct1RM: 0.77,
    loadKg: 45,
  });
  reportTapCount('Building and publishing', counter.count);
  expect(counter.count).toBeLessThanOrEqual(MAX_BUILD_TAP_COUNT);
});

test('a coach assigns a template in at most 6 taps, then shares it', async ({
  openApp,
}) => {
  const coach = await createCoach();
  const client = await createClient(coach, {
    displayName: 'Venkatanarasimha Subramanian Rajagopalan',
  });
  await saveTestedMax(client, 'back-squat', 100);
  await saveTestedMax(client, 'bench-press', 80);
  await coach.api.post('/starter-plans/{planId}/copy', {
    path: { planId: 'upper-lower-muscle' },
    body: { isTemplate: true },
  });
  const page = await openApp(coach);
  const counter = createTapCounter(page);
  const { tap } = counter;

  await tap('Library', 'tab');
  await takeScreenshot(page, 'programs-templates');
  await tap('Assign Upper and lower');
  await takeScreenshot(page, 'programs-assign');
  await tap(client.user.displayName);
  await tap('Publish');
  await tap('Publish plan');
  await expect(page.getByText(/^Published for/)).toBeVisible();
  reportTapCount('Assigning and publishing a template', counter.count);
  expect(counter.count).toBeLessThanOrEqual(MAX_ASSIGN_TAP_COUNT);

  await tap('Share');
  await takeScreenshot(page, 'programs-share');
  const dialogPromise = page.waitForEvent('dialog');
  await tap('Week 1 on WhatsApp');
  const dialog = await dialogPromise;
  expect(dialog.message()).toContain('1. Back squat: 4 × 6–8 @ 70 kg');
  await dialog.dismiss();

  await tap('Edit');
  await tap('Options for Bench press');
  await takeScreenshot(page, 'programs-exercise-menu');
  await tap('Add warm-up set');
  await expect(
    page.getByRole('button', { name: /Warm-up: 35 kg × 8/ })
  ).toBeVisible();
  await tap('Week options');
  await takeScreenshot(page, 'programs-week-menu');
  await tap('Duplicate week');
  await page.getByRole('button', { name: 'Add day' }).scrollIntoViewIfNeeded();
  await page
    .getByText(/^A helping muscle/)
    .last()
    .scrollIntoViewIfNeeded();
  await takeScreenshot(page, 'programs-builder-end');
  await tap(/Not saved yet/);
  await takeScreenshot(page, 'programs-details');
  await tap('Done');
  await tap('Back');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await tap('Back');
  await tap('Clients', 'tab');
  await tap(/^Venkatanarasimha/);
  await expect(page.getByText('Draft changes')).toBeVisible();
  await takeScreenshot(page, 'programs-client-tab');

  const clientPage = await openApp(client);
  await clientPage.getByRole('tab', { name: 'Plans' }).click();
  await expect(clientPage.getByText('Week 1 of 8').last()).toBeVisible();
  await takeScreenshot(clientPage, 'programs-plans-client');
});

test('a lifter starts a starter plan and reads it offline', async ({
  openApp,
}) => {
  const page = await openApp(await createLifter());
  const { tap } = createTapCounter(page);
  const endFailure = await failRequests(page, /^\/(programs|starter-plans)$/);

  await tap('Plans', 'tab');
  await expect(page.getByText('Couldn’t load this')).toBeVisible();
  await takeScreenshot(page, 'programs-plans-error');
  await endFailure();
  const releaseRequests = await holdRequests(page, /^\/starter-plans$/);
  await tap('Retry');
  await takeScreenshot(page, 'programs-plans-loading');
  releaseRequests();
  await expect(page.getByText('Barbell strength')).toBeVisible();
  await takeScreenshot(page, 'programs-plans-empty');
  await tap(/^Akhara bodyweight/);
  await tap(/^Day 3/);
  await takeScreenshot(page, 'programs-starter');
  await tap('Start this plan');
  await tap('Make it my plan');
  await expect(page.getByText('Your plan is ready')).toBeVisible();
  await tap('Back');
  await takeScreenshot(page, 'programs-plans-lifter');
  await setOffline(page, true);
  await tap('View plan');
  await tap('Week 4', 'tab');

  await expect(
    page.getByLabel(/^Baithak, \d sets, Working: 15–30 reps$/)
  ).toBeVisible();
  await takeScreenshot(page, 'programs-viewer-offline');
});

test('a coach reads a plan in progress', async ({ openApp }) => {
  const page = await openApp(await getSampleAccount('coach'));
  const { tap } = createTapCounter(page);

  await tap('Clients', 'tab');
  await tap(/^Sana Sheikh/);
  await expect(page.getByText(/estimated 1RM/)).toBeVisible();
  await takeScreenshot(page, 'programs-client-in-progress');
  await tap(/Published/);
  await tap('Week 1', 'tab');

  await expect(page.getByText('Done').first()).toBeVisible();
  await takeScreenshot(page, 'programs-viewer-in-progress');
});
