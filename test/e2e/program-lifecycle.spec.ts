import { addDays } from 'date-fns/addDays';

import { createClient, createCoach } from '../support/accounts';
import { createProgramDraft, saveTestedMax } from '../support/programs';
import { BENCH_DAY, publishWorkout } from '../support/workouts';
import { expect, pickDateTime, takeScreenshot, test } from './support/app';
import {
  clickButtons,
  findText,
  getButton,
  openClient,
  openTab,
} from './support/controls';

async function createClientWithPlan() {
  const coach = await createCoach();
  const client = await createClient(coach);
  await publishWorkout(coach, BENCH_DAY, { clientId: client.clientId });
  return { coach, client };
}

test('a client keeps their plan while the next one waits to start', async ({
  openApp,
}) => {
  const { coach, client } = await createClientWithPlan();
  await createProgramDraft(coach, { clientId: client.clientId });
  const page = await openApp(coach);
  await openClient(page, 'Priya Nair');
  await clickButtons(page, /Only you can see this/, 'Publish');
  await pickDateTime(
    page,
    'Start date',
    addDays(new Date(), 10).toISOString().slice(0, 10)
  );
  await expect(findText(page, /^That plan carries on until/)).toBeVisible();
  await takeScreenshot(page, 'programs-publish-later');
  await clickButtons(page, 'Publish plan');
  await expect(findText(page, 'Published for Priya Nair')).toBeVisible();

  const clientPage = await openApp(client);
  await expect(findText(clientPage, 'Today · Week 1 of 4')).toBeVisible();
  await openTab(clientPage, 'Plans');

  await expect(getButton(clientPage, /Starts .* Up next$/)).toBeVisible();
  await takeScreenshot(clientPage, 'programs-up-next');
});

test('publishing warns of a barbell load below the empty bar', async ({
  openApp,
}) => {
  const coach = await createCoach();
  const client = await createClient(coach);
  await saveTestedMax(client, 'back-squat', 25);
  await createProgramDraft(coach, { clientId: client.clientId });
  const page = await openApp(coach);
  await openClient(page, 'Priya Nair');

  await clickButtons(page, /Only you can see this/, 'Publish');

  await expect(
    page.getByRole('dialog').getByText('Lighter than an empty bar')
  ).toBeVisible();
});

test('a coach archives a plan after a confirmation', async ({ openApp }) => {
  const page = await openApp((await createClientWithPlan()).coach);
  await openClient(page, 'Priya Nair');
  await clickButtons(page, /^Strength base/, 'Plan options', 'Archive plan');
  await expect(findText(page, 'Archive this plan?')).toBeVisible();
  await takeScreenshot(page, 'programs-archive');

  await clickButtons(page, 'Archive plan');
  await expect(findText(page, 'Priya Nair · Archived')).toBeVisible();
  await clickButtons(page, 'Back');

  await expect(findText(page, 'Past plans')).toBeVisible();
  await takeScreenshot(page, 'programs-past');
});

test('a coach deletes a draft after a confirmation', async ({ openApp }) => {
  const coach = await createCoach();
  const { clientId } = await createClient(coach);
  await createProgramDraft(coach, { clientId });
  const page = await openApp(coach);
  await openClient(page, 'Priya Nair');
  await clickButtons(
    page,
    /Only you can see this/,
    'Plan options',
    'Delete draft'
  );
  await expect(findText(page, 'Delete this draft?')).toBeVisible();
  await takeScreenshot(page, 'programs-delete-draft');

  await clickButtons(page, 'Delete draft');

  await expect(findText(page, 'No workout plan')).toBeVisible();
});
