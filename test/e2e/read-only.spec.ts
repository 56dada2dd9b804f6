import { createClient } from '../support/accounts';
import { createPaidCoach, lapseTier } from '../support/lapsedTier';
import {
  BENCH_DAY,
  finishNextWorkout,
  publishWorkout,
} from '../support/workouts';
import { expect, takeScreenshot, test } from './support/app';
import {
  clickButtons,
  findText,
  getButton,
  openClient,
} from './support/controls';

/** Returns a lapsed coach whose fourth client, Priya Nair, has plans and a workout. */
async function createCoachWithReadOnlyClient() {
  const coach = await createPaidCoach();
  for (const name of ['Kabir Singh', 'Sana Sheikh', 'Rohan Mehta']) {
    await coach.api.post('/clients', { body: { name, goal: 'Strength' } });
  }
  const client = await createClient(coach);
  const { clientId } = client;
  await publishWorkout(coach, BENCH_DAY, { clientId });
  await finishNextWorkout(client);
  await coach.api.post('/diet/generate', { body: { clientId } });
  await lapseTier(coach);
  return coach;
}

test('a read-only client’s program can be read but not edited', async ({
  openApp,
}) => {
  const page = await openApp(await createCoachWithReadOnlyClient());
  await openClient(page, 'Priya Nair');
  await expect(findText(page, 'Read-only on the free plan')).toBeVisible();
  await takeScreenshot(page, 'read-only-client');

  await clickButtons(page, /^Strength base/);

  await expect(findText(page, /the plan can’t be changed/)).toBeVisible();
  await expect(getButton(page, 'Edit')).toBeHidden();
  await takeScreenshot(page, 'read-only-program');
});

test('a read-only client’s workout takes no reply', async ({ openApp }) => {
  const page = await openApp(await createCoachWithReadOnlyClient());

  await clickButtons(page, /^Priya finished Push A/);

  await expect(findText(page, /but not change it/)).toBeVisible();
  await expect(getButton(page, /^Reply/)).toBeHidden();
  await takeScreenshot(page, 'read-only-session');
});

test('a read-only client’s diet draft cannot be signed', async ({
  openApp,
}) => {
  const page = await openApp(await createCoachWithReadOnlyClient());
  await openClient(page, 'Priya Nair');

  await clickButtons(page, /^Diet plan .+/);

  await expect(findText(page, 'This plan is read-only.')).toBeVisible();
  await expect(getButton(page, 'Sign and publish')).toBeHidden();
  await takeScreenshot(page, 'read-only-diet');
});
