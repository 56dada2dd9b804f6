import type { Page } from '@playwright/test';

import { createUniqueEmail, getSignInCode } from '../support/accounts';
import {
  expect,
  pickDateTime,
  setOffline,
  takeScreenshot,
  test,
} from './support/app';
import {
  clickButtons,
  continueToStep,
  findText,
  openTab,
} from './support/controls';

const TODAY_WEEKDAY = new Intl.DateTimeFormat('en-IN', {
  weekday: 'long',
  timeZone: 'Asia/Kolkata',
}).format();

function chooseOption(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name, exact: true }).click();
}

async function signUp(page: Page, name: string) {
  const email = createUniqueEmail();
  await page.getByLabel('Phone number or e-mail').fill(email);
  await page.getByRole('checkbox', { name: /^I am 18/ }).click();
  await clickButtons(page, 'Send code');
  await expect(page.getByLabel('Sign-in code')).toBeVisible();
  await page.getByLabel('Sign-in code').fill(await getSignInCode(email));
  await page.getByLabel('Your name').fill(name);
  await clickButtons(page, 'Create account');
}

/** Returns the link in the message. The preview shows shared text in a dialog. */
async function shareInvite(page: Page): Promise<string> {
  const dialogEvent = page.waitForEvent('dialog');
  const click = clickButtons(page, 'Share on WhatsApp');
  const dialog = await dialogEvent;
  await dialog.dismiss();
  await click;
  return String(/https?:\/\/\S+/.exec(dialog.message()));
}

async function completeIntake(page: Page) {
  await chooseOption(page, /^Strength/);
  await continueToStep(page, 'Tell us about you');
  await pickDateTime(page, 'Date of birth', '1996-07-01');
  await chooseOption(page, 'Female');
  await page.getByRole('textbox', { name: 'Height' }).fill('163');
  await page.getByRole('textbox', { name: 'Weight' }).fill('62.5');
  await continueToStep(page, 'How long have you lifted?');
  await chooseOption(page, /^Beginner/);
  await continueToStep(page, 'How often can you train?');
  await continueToStep(page, 'What can you train with?');
  await page.getByRole('checkbox', { name: 'Barbell' }).click();
  await continueToStep(page, 'Any injuries or pain?');
  await continueToStep(page, 'How do you eat?');
  await chooseOption(page, 'Veg');
  await continueToStep(page, 'What do you already eat?');
  await continueToStep(page, 'A quick health check');
  const negativeAnswers = page.getByRole('radio', { name: 'No', exact: true });
  await expect(negativeAnswers).toHaveCount(8);
  for (const answer of await negativeAnswers.all()) {
    await answer.click();
  }
  await continueToStep(page, 'May your coach use AI?');
  await chooseOption(page, /^No, by hand/);
  await clickButtons(page, 'Finish');
}

test('a coach invites and publishes, a client logs, and the coach sees it', async ({
  openApp,
}) => {
  test.slow();
  const coach = await openApp();

  const inviteUrl =
    await test.step('the coach signs up and shares an invite', async () => {
      await chooseOption(coach, /^I coach clients/);
      await signUp(coach, 'Arjun Rao');
      await clickButtons(coach, 'Add client');
      await coach.getByLabel('Name', { exact: true }).fill('Neha Kulkarni');
      await chooseOption(coach, 'Strength');
      await clickButtons(coach, 'Create invite');
      return shareInvite(coach);
    });

  const client = await openApp(undefined, { link: inviteUrl });

  await test.step('the client joins without typing the code', async () => {
    await expect(findText(client, /^Invite \w{6} is saved$/)).toBeVisible();
    await signUp(client, 'Neha Kulkarni');
    await completeIntake(client);
    await expect(findText(client, /^Your plan from Arjun/)).toBeVisible();
    await expect(findText(coach, 'Neha has joined')).toBeVisible();
  });

  await test.step('the coach builds a draft, which the client cannot see', async () => {
    await clickButtons(coach, 'Open Neha’s page', 'Build manually');
    await clickButtons(
      coach,
      'Decrease Days a week',
      'Decrease Days a week',
      'Start building'
    );
    await clickButtons(coach, 'Add exercise to Workout A');
    await openTab(coach, 'Chest');
    await clickButtons(coach, 'Bench press', 'Add 1 exercise', 'Save draft');
    await expect(findText(coach, /Saved/)).toBeVisible();

    await client.reload();
    await expect(findText(client, /^Your plan from Arjun/)).toBeVisible();
  });

  await test.step('the coach publishes, and the client accepts the disclaimer', async () => {
    await clickButtons(coach, 'Publish');
    await coach.getByRole('checkbox', { checked: true, name: /day$/ }).click();
    await coach.getByRole('checkbox', { name: TODAY_WEEKDAY }).click();
    await clickButtons(coach, 'Publish plan');
    await expect(findText(coach, 'Published for Neha Kulkarni')).toBeVisible();

    await clickButtons(client, 'I understand');
    await expect(findText(client, 'Workout A')).toBeVisible();
  });

  await test.step('the client logs the workout through a loss of signal', async () => {
    await clickButtons(client, 'Start session');
    await clickButtons(client, 'Weight (kg), Bench press, Set 1');
    await client.getByRole('textbox', { name: 'Weight (kg)' }).fill('30');
    await clickButtons(client, 'Log set');
    await expect(client.getByRole('timer')).toBeVisible();

    await setOffline(client, true);
    await clickButtons(
      client,
      'Log Bench press, Set 2',
      'Log Bench press, Set 3'
    );
    await expect(client.getByRole('button', { name: 'Finish' })).toBeDisabled();
    await expect(findText(client, 'Connect to start/finish')).toBeVisible();

    await setOffline(client, false);
    await clickButtons(client, 'Finish');
    await expect(findText(client, 'Workout complete')).toBeVisible();
  });

  await test.step('the coach sees the ring and the workout', async () => {
    await clickButtons(coach, 'Back');
    await expect(
      coach.getByRole('heading', { name: 'Neha Kulkarni' })
    ).toBeVisible();
    await clickButtons(coach, 'Back');
    await expect(findText(coach, 'Neha finished Workout A')).toBeVisible();
    await expect(findText(coach, '3 of 3 sets')).toBeVisible();
    await takeScreenshot(coach, 'main-job-home');

    await openTab(coach, 'Clients');
    await expect(
      coach.getByRole('button', {
        name: /^Neha Kulkarni .*100% of planned sets/,
      })
    ).toBeVisible();
    await takeScreenshot(coach, 'main-job-roster');
  });
});
