import type { Page } from '@playwright/test';

import {
  createClient,
  createCoach,
  createLifter,
  DEFAULT_INTAKE,
} from '../support/accounts';
import {
  expect,
  failRequests,
  holdRequests,
  setOffline,
  takeScreenshot,
  test,
} from './support/app';
import { clickButtons } from './support/controls';

const INTAKE = {
  ...DEFAULT_INTAKE,
  goal: 'fat_loss',
  daysPerWeek: 4,
  allergens: ['peanut'],
  confirmedFoodIds: [
    'besan-chilla',
    'curd',
    'roti',
    'toor-dal',
    'palak-paneer',
  ],
} satisfies typeof DEFAULT_INTAKE;

async function openBuilder(page: Page) {
  await page.getByRole('tab', { name: 'Clients' }).click();
  await clickButtons(page, /Priya Nair/);
  await clickButtons(page, /^Diet plan/);
}

test('a coach generates, edits and signs a diet plan, and the client reads it', async ({
  openApp,
}) => {
  const coach = await createCoach();
  const client = await createClient(coach, { intake: INTAKE });
  const page = await openApp(coach);
  await openBuilder(page);
  await expect(page.getByText('Plan a day of meals for Priya')).toBeVisible();
  await takeScreenshot(page, 'diet-start');

  await clickButtons(page, 'Generate draft');
  await expect(page.getByText('Besan chilla')).toBeVisible();
  await takeScreenshot(page, 'diet-builder');

  await clickButtons(page, 'How it’s worked out');
  await page.getByLabel('Energy target').fill('900');
  await clickButtons(page, 'Apply targets');
  await expect(page.getByText(/^Enter 1,3\d\d to 10,000 kcal/)).toBeVisible();
  await takeScreenshot(page, 'diet-targets');
  await page.getByLabel('Energy target').fill('1800');
  await clickButtons(page, 'Apply targets');
  await expect(page.getByText('/ 1,800 kcal')).toBeVisible();

  await clickButtons(page, 'Swap Toor dal');
  await page
    .getByRole('checkbox', { name: /^Offer/, checked: false })
    .first()
    .click();
  await takeScreenshot(page, 'diet-swaps');
  await clickButtons(page, /^Use Masoor dal/);
  await clickButtons(page, /^Change Masoor dal/);
  await clickButtons(page, 'Increase Quantity');
  await takeScreenshot(page, 'diet-serving');
  await clickButtons(page, 'Remove Masoor dal');
  await clickButtons(page, 'Undo');
  await expect(
    page.getByRole('button', { name: 'Swap Masoor dal' })
  ).toBeVisible();

  await clickButtons(page, 'Add meal');
  await page.getByLabel('Meal name').fill('Bedtime');
  await page.getByLabel('Note for this meal').fill('Warm, without sugar');
  await clickButtons(page, 'Add');
  await clickButtons(page, 'Add food to Bedtime');
  await page.getByLabel('Search foods').fill('doodh');
  await expect(page.getByText('Haldi milk')).toBeVisible();
  await takeScreenshot(page, 'diet-food-picker');
  await clickButtons(page, /^Toned milk/);
  await clickButtons(page, 'Done');
  await clickButtons(page, 'Edit Bedtime');
  await takeScreenshot(page, 'diet-meal');
  await page.getByLabel('Meal name').fill('Before bed');
  await clickButtons(page, 'Done');
  await page
    .getByLabel('Note for Priya')
    .fill('Keep oil to 3 teaspoons a day.');

  const endFailure = await failRequests(page, /diet\/draft$/);
  await clickButtons(page, 'Save');
  await expect(page.getByRole('alert').last()).toContainText(/try again/i);
  await takeScreenshot(page, 'diet-save-failed');
  await endFailure();
  await clickButtons(page, 'Sign and publish');
  await takeScreenshot(page, 'diet-sign');
  await clickButtons(page, 'Sign');
  await expect(page.getByText('Priya Nair · Signed')).toBeVisible();
  await page.getByText(/^Signed on/).scrollIntoViewIfNeeded();
  await takeScreenshot(page, 'diet-signed');
  await clickButtons(page, 'Generate again');
  await takeScreenshot(page, 'diet-generate-again');

  const clientPage = await openApp(client);
  await clientPage.getByRole('tab', { name: 'Plans' }).click();
  await clickButtons(clientPage, /Signed by Arjun Rao/);
  await expect(
    clientPage.getByText('Keep oil to 3 teaspoons a day.')
  ).toBeVisible();
  await expect(
    clientPage.getByRole('heading', { name: 'Before bed' })
  ).toBeVisible();
  await takeScreenshot(clientPage, 'diet-viewer');
});

test('a new allergy marks foods in the signed plan', async ({ openApp }) => {
  const coach = await createCoach();
  const client = await createClient(coach, { intake: INTAKE });
  const { id, version } = await coach.api.post('/diet/generate', {
    body: { clientId: client.clientId },
  });
  await coach.api.post('/diet-plans/{dietPlanId}/sign', {
    path: { dietPlanId: id },
    body: { version },
  });
  await client.api.put('/users/{userId}/intake', {
    path: { userId: client.user.id },
    body: { ...INTAKE, allergens: ['peanut', 'milk'] },
  });

  const clientPage = await openApp(client);
  await clientPage.getByRole('tab', { name: 'Plans' }).click();
  await clickButtons(clientPage, /Signed by Arjun Rao/);
  await setOffline(clientPage, true);
  await expect(
    clientPage.getByText('Do not eat: has milk').first()
  ).toBeVisible();
  await takeScreenshot(clientPage, 'diet-viewer-offline-conflict');

  const page = await openApp(coach);
  await openBuilder(page);
  await expect(page.getByText(/foods no longer suit Priya/)).toBeVisible();
  await takeScreenshot(page, 'diet-builder-conflict');
});

test('an underweight fat-loss client gets a referral and the manual builder', async ({
  openApp,
}) => {
  const coach = await createCoach();
  await createClient(coach, { intake: { ...INTAKE, weightKg: 44 } });
  const page = await openApp(coach);
  await openBuilder(page);

  await clickButtons(page, 'Generate draft');
  await expect(page.getByText('Please refer Priya first')).toBeVisible();
  await takeScreenshot(page, 'diet-referral');
  await clickButtons(page, 'Build by hand');

  await expect(page.getByText('Below the floor of 1,200 kcal')).toBeVisible();
  await takeScreenshot(page, 'diet-blank');
});

test('a coach searches the food library and adds a food', async ({
  openApp,
}) => {
  const page = await openApp(await createCoach());
  await page.getByRole('tab', { name: 'Library' }).click();
  const releaseRequests = await holdRequests(page, /^\/foods$/);
  await page.getByText('Foods', { exact: true }).click();
  await takeScreenshot(page, 'foods-loading');
  releaseRequests();
  await expect(page.getByText('Toor dal')).toBeVisible();
  await takeScreenshot(page, 'foods');

  await page.getByLabel('Search foods').fill('दही');
  await clickButtons(page, /^Cucumber raita|^Curd rice/);
  await takeScreenshot(page, 'food-detail');
  await page.keyboard.press('Escape');
  await page.getByLabel('Search foods').fill('Protein bar');
  await expect(page.getByText('No food found')).toBeVisible();
  await takeScreenshot(page, 'foods-empty');

  await clickButtons(page, 'Add your own food');
  await page.getByLabel('Energy').fill('120');
  await page.getByLabel('Protein', { exact: true }).fill('30');
  await page.getByLabel('Carbs').fill('40,5');
  await page.getByLabel('Fat', { exact: true }).fill('12');
  await page.getByRole('checkbox', { name: 'Piece' }).click();
  await page.getByLabel('Weight of 1 piece').fill('60');
  await takeScreenshot(page, 'food-form');
  await page.getByRole('radio', { name: 'Veg', exact: true }).click();
  await page.getByRole('checkbox', { name: 'Milk' }).click();
  await clickButtons(page, 'Save food');
  await expect(page.getByText(/energy doesn’t match/)).toBeVisible();
  await takeScreenshot(page, 'food-form-error');
  await page.getByLabel('Energy').fill('390');
  await clickButtons(page, 'Save food');

  await clickButtons(page, /^Protein bar.*1 piece · 234 kcal · 18 g protein/);
  await clickButtons(page, 'Edit');
  await page.getByLabel('Food name').fill('Gym bar');
  await clickButtons(page, 'Save food');
  await expect(page.getByRole('heading', { name: 'Gym bar' })).toBeVisible();
  await takeScreenshot(page, 'food-detail-custom');
  await clickButtons(page, 'Delete');
  await clickButtons(page, 'Delete food');
  await expect(page.getByRole('heading', { name: /Gym bar/ })).toHaveCount(0);
});

test('a client marks usual and excluded foods in the intake', async ({
  openApp,
}) => {
  const lifter = await createLifter({ intake: { dietType: 'jain' } });
  const page = await openApp(lifter);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await clickButtons(page, /^Intake/);
  await clickButtons(page, /^Foods/);

  await page.getByRole('tab', { name: 'West' }).click();
  await page.getByRole('checkbox', { name: 'Methi thepla' }).click();
  await page.getByRole('checkbox', { name: 'Poha (Jain)' }).click();
  await takeScreenshot(page, 'intake-foods');
  await page.getByText('Never eat (0)').click();
  await page.getByRole('checkbox', { name: 'Poha (Jain)' }).click();
  await page.getByLabel('Search foods').fill('karela');
  await page.getByRole('checkbox', { name: 'Karela sabzi (Jain)' }).click();
  await expect(page.getByText('Also on this list')).toBeVisible();
  await takeScreenshot(page, 'intake-foods-search');
  await clickButtons(page, 'Save');

  await expect
    .poll(() =>
      lifter.api.get('/users/{userId}/intake', {
        path: { userId: lifter.user.id },
      })
    )
    .toMatchObject({
      confirmedFoodIds: ['methi-thepla'],
      excludedFoodIds: ['poha-jain', 'karela-sabzi-jain'],
    });
});
