import type { Locator, Page } from '@playwright/test';

import {
  createClient,
  createCoach,
  createLifter,
  getSampleAccount,
} from '../support/accounts';
import { ONE_PIXEL_PNG } from '../support/images';
import {
  expect,
  failRequests,
  holdRequests,
  setOffline,
  takeScreenshot,
  test,
} from './support/app';
import { getButton, openTab } from './support/controls';

const PICKED_FILE = {
  name: 'photo.png',
  mimeType: 'image/png',
  buffer: ONE_PIXEL_PNG,
};

function scrollToTop(locator: Locator): Promise<void> {
  return locator.evaluate((element) => element.scrollIntoView());
}

async function pickFile(page: Page, buttonName: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles(PICKED_FILE);
}

test('a client reads strength, records, body and history', async ({
  openApp,
}) => {
  const page = await openApp(await getSampleAccount('client'));
  await openTab(page, 'Progress');
  const chart = page.getByRole('img', { name: /estimated 1RM: from/ });
  await expect(chart).toBeVisible();
  await takeScreenshot(page, 'progress-strength');

  await chart.click({ position: { x: 120, y: 60 } });
  await expect(
    page.getByText(/^\w{3}, \d+ \w{3}/).filter({ visible: true })
  ).toBeVisible();
  await takeScreenshot(page, 'progress-strength-touched');

  await getButton(page, /^Bench press/).click();
  await expect(page.getByRole('img', { name: /^Bench press/ })).toBeVisible();
  await takeScreenshot(page, 'progress-lift-sheet');
  await page.keyboard.press('Escape');

  await openTab(page, 'Records');
  await page
    .getByRole('img', { name: /Chest/ })
    .locator('#chest')
    .first()
    .click();
  await expect(getButton(page, /^Bench press.*kg ×/)).toBeVisible();
  await takeScreenshot(page, 'progress-records');

  await openTab(page, 'Body');
  await expect(getButton(page, /^Body fat trend/)).toBeVisible();
  await takeScreenshot(page, 'progress-body');
  await scrollToTop(getButton(page, 'Compare'));
  await takeScreenshot(page, 'progress-body-photos');
  await getButton(page, 'Compare').click();
  await expect(page.getByRole('radio', { name: /^Photo from/ })).toHaveCount(2);
  await takeScreenshot(page, 'progress-photo-comparison');
  await getButton(page, 'Back').click();
  await getButton(page, 'See all').click();
  await expect(getButton(page, /kg · Waist/).nth(9)).toBeAttached();
  await takeScreenshot(page, 'progress-check-in-history');
  await getButton(page, 'Back').click();

  await openTab(page, 'History');
  await getButton(page, 'Previous month').click();
  await expect(getButton(page, 'Next month')).toBeEnabled();
  await takeScreenshot(page, 'progress-history');
  await getButton(page, 'See all').last().click();
  await expect(page.getByLabel(/\d+ logged, \d+ planned$/)).toHaveCount(6);
  await takeScreenshot(page, 'progress-weekly-summaries');
});

test('a lifter adds, edits and deletes a check-in', async ({ openApp }) => {
  const page = await openApp(await createLifter());
  await openTab(page, 'Progress');
  await expect(page.getByText('No lifts to chart yet')).toBeVisible();
  await takeScreenshot(page, 'progress-empty');

  await getButton(page, 'Go to today’s workout').click();
  await expect(
    page.getByRole('tab', { name: 'Today', selected: true })
  ).toBeVisible();

  await openTab(page, 'Progress');
  await openTab(page, 'Body');
  await getButton(page, 'Add a check-in').click();
  await getButton(page, 'Save check-in').click();
  await expect(page.getByText('Enter 20 to 400 kg')).toBeVisible();
  await takeScreenshot(page, 'check-in-invalid');

  const values = {
    Weight: '63,2',
    Waist: '76',
    Neck: '33',
    Hip: '100',
    Note: 'Slept well',
  };
  for (const [name, text] of Object.entries(values)) {
    await page.getByRole('textbox', { name }).fill(text);
  }
  await getButton(page, 'Add photo').click();
  await pickFile(page, 'Choose from gallery');
  await expect(page.getByText('1 of 6')).toBeVisible();
  await takeScreenshot(page, 'check-in-form');
  await getButton(page, 'Save check-in').click();
  await expect(getButton(page, /^Body fat trend/)).toBeVisible();
  await takeScreenshot(page, 'progress-body-one-point');

  await getButton(page, /^Today.*1 photo/).click();
  await getButton(page, 'Edit').click();
  await page.getByRole('textbox', { name: 'Weight' }).fill('62.8');
  await getButton(page, 'Save check-in').click();
  await expect(
    page.getByText('62.8 kg').filter({ visible: true })
  ).toBeVisible();
  await takeScreenshot(page, 'check-in-detail');

  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete check-in').click();
  await expect(page.getByText('No check-ins yet')).toBeVisible();
});

test('progress has loading, error and offline states', async ({ openApp }) => {
  const page = await openApp(await getSampleAccount('lifter'));
  const releaseRequests = await holdRequests(page, /progress\/strength$/);
  await openTab(page, 'Progress');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await takeScreenshot(page, 'progress-loading');
  releaseRequests();

  const endFailure = await failRequests(page, /progress\/records$/);
  await openTab(page, 'Records');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await takeScreenshot(page, 'progress-error');
  await endFailure();
  await getButton(page, 'Retry').click();
  await expect(page.getByText('This month')).toBeVisible();

  await setOffline(page, true);
  await getButton(page, 'Check-in').click();
  await page.getByRole('textbox', { name: 'Weight' }).fill('62');
  await getButton(page, 'Save check-in').click();
  await expect(page.getByText('You need a connection for this.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Weight' })).toHaveValue('62');
  await takeScreenshot(page, 'check-in-offline');
});

test('a coach sees the same views in the Reports tab', async ({ openApp }) => {
  const page = await openApp(await getSampleAccount('coach'));
  await openTab(page, 'Clients');
  await getButton(page, /^Priya Nair/).click();

  await openTab(page, 'Reports');

  await expect(
    page.getByRole('img', { name: /estimated 1RM: from/ })
  ).toBeVisible();
  await scrollToTop(page.getByRole('tab', { name: 'Reports' }));
  await takeScreenshot(page, 'client-reports');
});

test('a coach brands a report and shares it', async ({ openApp }) => {
  const coach = await createCoach();
  await createClient(coach, { displayName: 'प्रिया श्रीवास्तव' });
  const page = await openApp(coach);
  await openTab(page, 'Clients');
  await getButton(page, /^प्रिया/).click();
  await getButton(page, 'Generate PDF').click();

  await getButton(page, 'Edit branding').click();
  await page
    .getByRole('textbox', { name: 'Business name' })
    .fill('Iron Temple Fitness');
  await page.getByRole('radio', { name: 'Blue' }).click();
  await pickFile(page, 'Add logo');
  await expect(getButton(page, 'Change logo')).toBeVisible();
  await takeScreenshot(page, 'report-branding');
  await getButton(page, 'Save').click();

  await page.getByRole('radio', { name: 'Custom' }).click();
  await page
    .getByRole('textbox', { name: 'Your comment' })
    .fill('A strong start. Keep it up!');
  await expect(page.getByText('Iron Temple Fitness')).toBeVisible();
  await takeScreenshot(page, 'report');
  const download = page.waitForEvent('download', { timeout: 30_000 });
  await getButton(page, 'Share PDF').click();

  expect((await download).suggestedFilename()).toMatch(/progress .*\.pdf$/);
});
