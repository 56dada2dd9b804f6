import {
  CLEAR_HEALTH_ANSWERS,
  createClient,
  createCoach,
  DEFAULT_INTAKE,
  type LifterOptions,
} from '../support/accounts';
import { expect, holdRequests, takeScreenshot, test } from './support/app';
import { getButton, openClient } from './support/controls';

const DRAFT_PATH = /^\/programs\/draft$/;
const FAILURE_TEXT = 'Draft failed – try again or build manually';
const FLAGGED_ANSWERS = { ...CLEAR_HEALTH_ANSWERS, chest_pain: true };

async function createCoachAndClient(options?: LifterOptions) {
  const coach = await createCoach();
  return { coach, client: await createClient(coach, options) };
}

test('a coach leaves the wait, then reviews the draft and its rationale', async ({
  openApp,
}) => {
  const { coach } = await createCoachAndClient({
    intake: { goal: 'fat_loss', daysPerWeek: 4, injuryAreas: ['knee'] },
  });
  const page = await openApp(coach);
  await openClient(page, 'Priya Nair');
  await getButton(page, 'Draft with AI').click();
  await page.getByLabel('Instructions (optional)').fill('Focus on glutes.');
  await takeScreenshot(page, 'draft-form');

  const release = await holdRequests(page, DRAFT_PATH);
  await getButton(page, 'Create draft').click();
  await expect(page.getByText('0:01')).toBeVisible();
  await takeScreenshot(page, 'draft-progress');
  await getButton(page, 'Continue in the background').click();
  await expect(page.getByText('Drafting a plan…')).toBeVisible();
  await takeScreenshot(page, 'draft-pending');

  release();
  await getButton(page, /^Your AI draft is ready/).click();
  await expect(page.getByText('Upper and lower, 4 days a week')).toBeVisible();
  await takeScreenshot(page, 'draft-builder');
  await getButton(page, /^Why this draft/).click();
  await expect(page.getByText(/development stand-in/)).toBeVisible();
  await takeScreenshot(page, 'draft-rationale');

  await getButton(page, /lifts have no 1RM/).click();
  await getButton(page, /^Barbell hip thrust.*Add 1RM/).click();
  await page.getByLabel('1RM', { exact: true }).fill('84');
  await getButton(page, 'Save 1RM').click();
  await expect(getButton(page, /^Barbell hip thrust.*Add 1RM/)).toBeHidden();
  await page.getByText('Priya can’t see this yet').scrollIntoViewIfNeeded();
  await takeScreenshot(page, 'draft-rationale-end');
  await getButton(page, 'Back to the draft').click();
  await expect(page.getByText('50 × 10–12').first()).toBeVisible();
});

test('a retry after a lost request keeps the input and makes one draft', async ({
  openApp,
}) => {
  const { coach, client } = await createCoachAndClient();
  const page = await openApp(coach);
  await page.route('**/programs/draft', (route) => route.abort(), { times: 1 });
  await openClient(page, 'Priya Nair');
  await getButton(page, 'Draft with AI').click();
  await page.getByLabel('Instructions (optional)').fill('No deadlifts.');
  await getButton(page, 'Create draft').click();
  await expect(page.getByRole('alert')).toContainText(FAILURE_TEXT);
  await takeScreenshot(page, 'draft-failed');

  await getButton(page, 'Back').click();
  await takeScreenshot(page, 'draft-failed-notice');
  await getButton(page, FAILURE_TEXT).click();
  await expect(page.getByLabel('Instructions (optional)')).toHaveValue(
    'No deadlifts.'
  );
  await getButton(page, 'Try again').click();

  await expect(getButton(page, /^Why this draft/)).toBeVisible();
  const { items } = await coach.api.get('/programs', {
    query: { clientId: client.clientId },
  });
  expect(items).toHaveLength(1);
});

test('a draft whose response was lost opens without a second request', async ({
  openApp,
}) => {
  const { coach } = await createCoachAndClient();
  const page = await openApp(coach);
  await page.route('**/programs/draft', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await openClient(page, 'Priya Nair');
  await getButton(page, 'Draft with AI').click();
  await getButton(page, 'Create draft').click();

  await expect(getButton(page, /^Why this draft/)).toBeVisible();
});

for (const { state, intake, title } of [
  { state: 'no-intake', intake: null, title: 'No intake yet' },
  {
    state: 'no-consent',
    intake: { aiConsent: false },
    title: 'AI drafting isn’t allowed',
  },
]) {
  test(`the refusal "${title}" offers the manual builder`, async ({
    openApp,
  }) => {
    const page = await openApp((await createCoachAndClient({ intake })).coach);
    await openClient(page, 'Priya Nair');
    await getButton(page, 'Draft with AI').click();

    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await expect(getButton(page, 'Build manually')).toBeVisible();
    await takeScreenshot(page, `draft-${state}`);
  });
}

for (const { refusal, title } of [
  { refusal: 'draft_quota_reached', title: 'No drafts left today' },
  { refusal: 'draft_model_unconfigured', title: 'AI drafting isn’t set up' },
]) {
  test(`the status ${refusal} is explained`, async ({ openApp }) => {
    const page = await openApp((await createCoachAndClient()).coach);
    await page.route('**/draft-status', async (route) => {
      const response = await route.fetch();
      await route.fulfill({
        response,
        json: { ...(await response.json()), refusal },
      });
    });
    await openClient(page, 'Priya Nair');
    await getButton(page, 'Draft with AI').click();

    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await takeScreenshot(page, refusal.replaceAll('_', '-'));
  });
}

test('a changed health answer blocks drafts until the coach acknowledges it', async ({
  openApp,
}) => {
  const { coach, client } = await createCoachAndClient();
  const { clientId } = client;
  const program = await coach.api.post('/programs/draft', {
    body: { clientId },
  });
  await coach.api.post('/programs/{programId}/publish', {
    path: { programId: program.id },
    body: {},
  });
  for (const healthAnswers of [FLAGGED_ANSWERS, CLEAR_HEALTH_ANSWERS]) {
    await client.api.put('/users/{userId}/intake', {
      path: { userId: client.user.id },
      body: { ...DEFAULT_INTAKE, healthAnswers, injuryAreas: ['knee'] },
    });
  }
  const page = await openApp(coach);
  await openClient(page, 'Priya Nair');
  await getButton(page, 'Draft with AI').click();
  await expect(page.getByText('Priya should see a doctor first')).toBeVisible();
  await takeScreenshot(page, 'draft-referral');
  await getButton(page, 'Not now').click();
  await takeScreenshot(page, 'health-change-card');

  await getButton(page, /^Priya changed the intake/).click();
  await expect(page.getByText('Loads the knee').first()).toBeVisible();
  await takeScreenshot(page, 'health-change-sheet');
  await getButton(page, 'Acknowledge').click();
  await expect(page.getByText('Priya changed the intake')).toHaveCount(0);

  await getButton(page, 'Draft with AI').click();
  await expect(getButton(page, 'Create draft')).toBeVisible();
});
