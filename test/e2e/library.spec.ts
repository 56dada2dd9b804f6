import type { Page } from '@playwright/test';

import {
  createCoach,
  createLifter,
  getSampleAccount,
} from '../support/accounts';
import { logPastSession } from '../support/workouts';
import {
  expect,
  failRequests,
  holdRequests,
  setOffline,
  takeScreenshot,
  test,
} from './support/app';
import { getButton } from './support/controls';

const LIBRARY_PATH = /^\/exercises$/;

async function openExercises(page: Page) {
  await page.getByRole('tab', { name: 'Library' }).click();
  await page.getByRole('tab', { name: 'Exercises' }).click();
}

test('a coach searches and filters the library, also offline', async ({
  openApp,
}) => {
  const page = await openApp(await getSampleAccount('coach'));
  await openExercises(page);
  await expect(page.getByText('Recent', { exact: true })).toBeVisible();
  await takeScreenshot(page, 'library-exercises');

  await getButton(page, 'Filter by equipment').click();
  await page.getByRole('checkbox', { name: 'Kettlebell' }).click();
  await takeScreenshot(page, 'library-equipment-filter');
  await getButton(page, /^Show \d+ exercises$/).click();
  await page.getByRole('searchbox').fill('db bench');
  await expect(page.getByText('No exercise found')).toBeVisible();
  await takeScreenshot(page, 'library-no-results');

  await setOffline(page, true);
  await getButton(page, 'Clear filters').click();
  await expect(getButton(page, 'Dumbbell bench press')).toBeVisible();
  await takeScreenshot(page, 'library-search-offline');

  await page.getByRole('searchbox').fill('gada');
  await getButton(page, 'Gada swing').click();
  await expect(page.getByText('Start with a light gada')).toBeVisible();
  await takeScreenshot(page, 'exercise-offline');
});

test('the library shows its loading and error states', async ({ openApp }) => {
  let endFailure = async () => {};
  let release = () => {};
  const page = await openApp(await createCoach(), {
    async prepare(newPage) {
      endFailure = await failRequests(newPage, LIBRARY_PATH);
      release = await holdRequests(newPage, LIBRARY_PATH);
    },
  });
  await openExercises(page);
  await takeScreenshot(page, 'library-loading');

  release();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await takeScreenshot(page, 'library-error');

  await endFailure();
  await getButton(page, 'Retry').click();
  await expect(getButton(page, 'Back squat')).toBeVisible();
});

test('a coach creates, renames and deletes an exercise', async ({
  openApp,
}) => {
  const page = await openApp(await createCoach());
  await openExercises(page);
  await page.getByRole('searchbox').fill('Matka carry');
  await getButton(page, 'Add my own exercise').click();
  await getButton(page, 'Save exercise').click();
  await expect(page.getByText('Choose the main muscle.')).toBeVisible();
  await takeScreenshot(page, 'exercise-form');

  await page.getByRole('radio', { name: 'Forearms' }).click();
  await getButton(page, /^Equipment,/).click();
  await page.getByRole('radio', { name: 'Kettlebell' }).click();
  await page.getByLabel('Cues (optional)').fill('Hug it high\nWalk slowly');
  await page.getByLabel('Video link (optional)').fill('https://example.com/v');
  await takeScreenshot(page, 'exercise-form-end');
  await getButton(page, 'Save exercise').click();
  await expect(page.getByLabel('Equipment, Kettlebell')).toBeHidden();
  await expect(getButton(page, 'Watch the video')).toBeVisible();
  await expect(page.getByText('Kettlebell', { exact: true })).toBeVisible();
  await takeScreenshot(page, 'exercise-custom');

  await getButton(page, 'Exercise options').click();
  await getButton(page, 'Edit').click();
  await page
    .getByLabel('Name', { exact: true })
    .fill('Matka carry on the head, मटका लेकर चलना');
  await getButton(page, 'Save exercise').click();
  await expect(
    page.getByRole('heading', { name: /on the head/ })
  ).toBeVisible();

  await getButton(page, 'Exercise options').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText(/It leaves your library/)).toBeVisible();
  await takeScreenshot(page, 'exercise-delete');
  await getButton(page, 'Delete').click();
  await expect(page.getByText('No exercise found')).toBeVisible();
});

test('a lifter enters a 1RM, removes it and undoes that', async ({
  openApp,
}) => {
  const page = await openApp(await createLifter());
  await page.getByRole('tab', { name: 'Profile' }).click();
  await getButton(page, /^One-rep maxes/).click();
  await takeScreenshot(page, 'one-rep-max-empty');
  await getButton(page, 'Add a 1RM').click();
  await page.getByRole('searchbox').fill('rdl');
  await takeScreenshot(page, 'picker-single');
  await getButton(page, 'About Romanian deadlift').click();
  await takeScreenshot(page, 'picker-details');
  await page.keyboard.press('Escape');
  await getButton(page, 'Romanian deadlift').click();
  await page.getByLabel('1RM', { exact: true }).fill('82,5');
  await takeScreenshot(page, 'one-rep-max-sheet');
  await getButton(page, 'Save 1RM').click();

  const row = getButton(page, /^Romanian deadlift.*82.5 kg/);
  await row.click();
  await getButton(page, 'Remove the entered 1RM').click();
  await expect(page.getByText('No 1RMs yet')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await getButton(page, 'Undo').click();
  await expect(row).toBeVisible();
  await takeScreenshot(page, 'one-rep-max-list');
});

test('the exercise page shows the 1RM and the logged sets', async ({
  openApp,
}) => {
  const coach = await createCoach();
  for (const [daysAgo, weightKg] of [
    [15, 90],
    [8, 95],
    [1, 100],
  ] as const) {
    const sets = [7, 8, null].map((rpe) => ({
      exerciseId: 'back-squat',
      weightKg,
      reps: 6,
      rpe,
    }));
    await logPastSession(coach, sets, daysAgo);
  }
  const page = await openApp(coach);
  await openExercises(page);
  await getButton(page, 'Back squat').click();

  await expect(getButton(page, /^One-rep max.*120 kg/)).toBeVisible();
  await takeScreenshot(page, 'exercise-overview');
  await page.getByText('90 kg × 6 · RPE 8').scrollIntoViewIfNeeded();
  await expect(page.getByText('Record', { exact: true })).toHaveCount(2);
  await takeScreenshot(page, 'exercise-history');
});

test('the picker adds several exercises in the order tapped', async ({
  openApp,
}) => {
  const page = await openApp(await createLifter());
  await page.getByRole('tab', { name: 'Plans' }).click();
  await getButton(page, 'Build my own').click();
  await getButton(page, 'Start building').click();
  await getButton(page, /^Add exercise/)
    .first()
    .click();
  await getButton(page, 'Bench press').click();
  await getButton(page, 'Back squat').click();
  await takeScreenshot(page, 'picker-multiple');

  await getButton(page, 'New exercise').click();
  await page.getByLabel('Name', { exact: true }).fill('Matka carry');
  await page.getByRole('radio', { name: 'Forearms' }).click();
  await getButton(page, 'Save exercise').click();
  await getButton(page, 'Add 3 exercises').click();

  await expect(
    page.getByText(/^(Bench press|Back squat|Matka carry)$/)
  ).toHaveText(['Bench press', 'Back squat', 'Matka carry']);
});
