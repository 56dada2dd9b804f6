import { createClient, createCoach, createLifter } from '../support/accounts';
import { STRONG_EXPORT } from '../support/importFiles';
import {
  expect,
  failRequests,
  holdRequests,
  setOffline,
  takeScreenshot,
  test,
} from './support/app';
import { chooseFile, clickButtons } from './support/controls';

const LONG_NAME = 'Lakshminarayanan Venkatasubramaniam Iyer';

test('a lifter changes their settings and edits their intake', async ({
  openApp,
}) => {
  const lifter = await createLifter();
  const page = await openApp(lifter);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText('AI drafting')).toBeVisible();
  await takeScreenshot(page, 'profile');

  await page.getByRole('radio', { name: 'lb' }).click();
  await clickButtons(page, 'Edit name');
  await page.getByRole('textbox', { name: 'Your name' }).fill(LONG_NAME);
  await takeScreenshot(page, 'profile-name');
  await clickButtons(page, 'Save');
  await clickButtons(page, /^Default rest/);
  await clickButtons(page, /^Increase/);
  await takeScreenshot(page, 'profile-rest');
  await clickButtons(page, 'Save');
  await clickButtons(page, /^Time zone/);
  await page.getByRole('radio', { name: 'Dubai' }).click();
  await takeScreenshot(page, 'profile-time-zone');
  await clickButtons(page, 'Save');
  await expect(page.getByText('Your phone is on Kolkata time')).toBeVisible();
  await takeScreenshot(page, 'profile-long-name');

  await clickButtons(page, /^Intake/);
  await expect(page.getByText(/138\.9 lb/)).toBeVisible();
  await takeScreenshot(page, 'intake-summary');
  await clickButtons(page, /^Goal/);
  await page.getByRole('radio', { name: /^Muscle gain/ }).click();
  await clickButtons(page, 'Save');
  await expect(
    page.getByRole('button', { name: /^Goal Muscle gain/ })
  ).toBeVisible();
  await clickButtons(page, 'Back');

  await clickButtons(page, 'One-rep maxes');
  await takeScreenshot(page, 'profile-one-rep-maxes');
  await clickButtons(page, 'Back');
  await clickButtons(page, 'Data credits');
  await takeScreenshot(page, 'profile-credits');
  await clickButtons(page, 'Done');
  await clickButtons(page, 'Sign out');
  await takeScreenshot(page, 'profile-sign-out');
  expect(await lifter.api.get('/me')).toMatchObject({
    displayName: LONG_NAME,
    units: 'lb',
    defaultRestSec: 105,
    timeZone: 'Asia/Dubai',
  });
});

test('a client switches coach', async ({ openApp }) => {
  const client = await createClient(await createCoach('Arjun Rao'));
  const nextCoach = await createCoach('Meera Pillai');
  const { inviteCode } = await nextCoach.api.post('/clients', {
    body: { name: 'Priya', goal: 'Strength' },
  });
  const page = await openApp(client);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await clickButtons(page, /^Your coach/);

  await page.getByLabel('Invite code').fill('ZZZZZZ');
  await clickButtons(page, 'Continue');
  await expect(page.getByText(/^Code no longer valid/)).toBeVisible();
  await takeScreenshot(page, 'coach-invalid-code');
  await page.getByLabel('Invite code').fill(String(inviteCode));
  await clickButtons(page, 'Continue');
  await expect(
    page.getByText('This disconnects you from Arjun Rao')
  ).toBeVisible();
  await takeScreenshot(page, 'coach-confirmation');
  await clickButtons(page, 'Connect');

  await expect(
    page.getByRole('button', { name: /^Your coach Meera Pillai/ })
  ).toBeVisible();
});

test('a lifter imports a log, exports it and deletes the account', async ({
  openApp,
}) => {
  const page = await openApp(await createLifter());
  await page.getByRole('tab', { name: 'Profile' }).click();
  const endFailure = await failRequests(page, /^\/imports$/);
  await clickButtons(page, /^Import history/);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await takeScreenshot(page, 'import-list-error');
  await endFailure();
  await clickButtons(page, 'Retry');

  await chooseFile(
    page,
    'Choose a file',
    'expenses.csv',
    'Item,Cost\nRent,9000'
  );
  await expect(page.getByText(/These columns are missing/)).toBeVisible();
  await takeScreenshot(page, 'import-unreadable');
  await chooseFile(page, 'Choose another file', 'strong.csv', STRONG_EXPORT);
  await expect(page.getByText('New custom exercise')).toBeVisible();
  await takeScreenshot(page, 'import-preview');
  await clickButtons(page, /1 row will be skipped/);
  await expect(page.getByText('Line 6')).toBeVisible();
  await takeScreenshot(page, 'import-skipped-rows');
  await clickButtons(page, 'Done');
  await page.getByRole('radio', { name: 'lb' }).click();
  const releaseImport = await holdRequests(page, /^\/imports$/);
  await clickButtons(page, 'Import 2 workouts');
  await takeScreenshot(page, 'import-progress');
  releaseImport();
  await expect(page.getByText('Imported 2 workouts.')).toBeVisible();
  await takeScreenshot(page, 'import-done');
  await chooseFile(page, 'Choose a file', 'strong.csv', STRONG_EXPORT);
  await expect(page.getByText('Nothing new to import')).toBeVisible();
  await takeScreenshot(page, 'import-nothing-new');
  await clickButtons(page, 'Back');
  await clickButtons(page, 'Back');

  await clickButtons(page, 'Delete account');
  await clickButtons(page, /^Export/);
  await takeScreenshot(page, 'export');
  const download = page.waitForEvent('download');
  await clickButtons(page, /^All your data/);
  expect((await download).suggestedFilename()).toMatch(
    /^kasrat-account-.*\.json$/
  );
  await page.getByRole('checkbox', { name: /^I understand/ }).click();
  await setOffline(page, true);
  await clickButtons(page, 'Delete my account');
  await takeScreenshot(page, 'delete-account-offline');
  await setOffline(page, false);
  await clickButtons(page, 'Delete my account');

  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
});
