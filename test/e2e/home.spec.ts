import { createClient, createCoach } from '../support/accounts';
import {
  BENCH_DAY,
  finishNextWorkout,
  publishWorkout,
} from '../support/workouts';
import { expect, takeScreenshot, test } from './support/app';
import { clickButtons, findText, getButton, openTab } from './support/controls';

async function createCoachedClient() {
  const coach = await createCoach('Meenakshi Venkataraghavan');
  const client = await createClient(coach);
  await publishWorkout(coach, BENCH_DAY, { clientId: client.clientId });
  return { coach, client };
}

test('a client’s note stays in the to-do list until the coach replies', async ({
  openApp,
}) => {
  const { coach, client } = await createCoachedClient();
  await finishNextWorkout(client, 'My shoulder clicked. Is that okay?');
  const page = await openApp(coach);
  await expect(getButton(page, /^Reply to Priya “My shoulder/)).toBeVisible();
  await takeScreenshot(page, 'home-unanswered-note');

  await clickButtons(page, /^Reply to Priya “/, 'Reply to Priya');
  await page.getByRole('textbox', { name: 'Reply' }).fill('Go lighter.');
  await clickButtons(page, 'Save');
  await expect(getButton(page, 'Edit reply')).toBeVisible();
  await clickButtons(page, 'Back');

  await expect(findText(page, 'Priya finished Push A')).toBeVisible();
  await expect(getButton(page, /^Reply to Priya/)).toBeHidden();
});

test('a session whose workout the client finished is completed in one tap', async ({
  openApp,
}) => {
  const { coach, client } = await createCoachedClient();
  const { id: appointmentId } = await coach.api.post('/appointments', {
    body: {
      clientId: client.clientId,
      at: new Date(Date.now() - 60_000).toISOString(),
    },
  });
  await finishNextWorkout(client);
  const page = await openApp(coach);
  await expect(findText(page, /^Finished Push A/)).toBeVisible();
  await takeScreenshot(page, 'home-finished-workout');

  await clickButtons(page, 'Mark as completed');

  await expect
    .poll(() =>
      coach.api.get('/appointments/{appointmentId}', {
        path: { appointmentId },
      })
    )
    .toMatchObject({ outcome: 'completed' });
});

test('a coach has a log and a profile of their own', async ({ openApp }) => {
  const page = await openApp(await createCoach());
  await openTab(page, 'My log');
  await expect(getButton(page, 'Start session')).toBeVisible();
  await takeScreenshot(page, 'trainer-log');

  await openTab(page, 'Home');
  await clickButtons(page, 'Profile and settings');

  await expect(getButton(page, /^Report branding/)).toBeVisible();
  await takeScreenshot(page, 'trainer-profile');
});
