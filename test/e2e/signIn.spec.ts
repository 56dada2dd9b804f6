import { createCoach, getSignInCode } from '../support/accounts';
import {
  expect,
  failRequests,
  pickDateTime,
  setOffline,
  takeScreenshot,
  test,
} from './support/app';
import { continueToStep } from './support/controls';

test('the welcome screen explains each missing answer and a failed send', async ({
  openApp,
}) => {
  const page = await openApp();
  const sendButton = page.getByRole('button', { name: 'Send code' });
  await expect(sendButton).toBeVisible();
  await takeScreenshot(page, 'sign-in-welcome');

  await sendButton.click();
  await expect(page.getByText('Choose how you’ll use Kasrat.')).toBeVisible();
  await takeScreenshot(page, 'sign-in-welcome-invalid');

  await page.getByRole('radio', { name: /^I coach clients/ }).click();
  await page.getByLabel('Phone number or e-mail').fill('arjun@example.com');
  await page.getByRole('checkbox', { name: /^I am 18/ }).click();
  await setOffline(page, true);
  await sendButton.click();
  await expect(page.getByText('You need a connection for this.')).toBeVisible();
  await takeScreenshot(page, 'sign-in-welcome-offline');

  await setOffline(page, false);
  await page
    .getByRole('button', { name: 'I have a code from my coach' })
    .click();
  await page.getByLabel('Invite code').fill('k7q m');
  await takeScreenshot(page, 'sign-in-invite-code');
});

test('an invited client signs up by phone and completes the intake', async ({
  openApp,
}) => {
  const phone = '9876543210';
  const coach = await createCoach('Arjun Rao');
  const client = await coach.api.post('/clients', {
    body: { name: 'Neha Kulkarni', goal: 'Fat loss' },
  });
  const page = await openApp(undefined, {
    link: `kasrat://invite/${client.inviteCode}`,
  });
  await page.getByLabel('Phone number or e-mail').fill(phone);
  await page.getByRole('checkbox', { name: /^I am 18/ }).click();
  await takeScreenshot(page, 'sign-in-welcome-invited');
  await page.getByRole('button', { name: 'Send code' }).click();

  await page.getByLabel('Sign-in code').fill('8RT');
  await takeScreenshot(page, 'sign-in-verify');
  await page.getByLabel('Sign-in code').fill('000000');
  await expect(page.getByText(/^That code isn’t right/)).toBeVisible();
  await takeScreenshot(page, 'sign-in-verify-incorrect');
  await page.getByLabel('Sign-in code').fill(await getSignInCode(phone));
  await page.getByLabel('Your name').fill('Neha Kulkarni');
  await takeScreenshot(page, 'sign-in-name');
  await page.getByRole('button', { name: 'Create account' }).click();
  await expect(page.getByText('You’re connected to Arjun Rao.')).toBeVisible();

  await page.getByRole('radio', { name: /^Fat loss/ }).click();
  await takeScreenshot(page, 'intake-01-goal');
  await continueToStep(page, 'Tell us about you');
  await page.getByRole('button', { name: 'Continue' }).click();
  await takeScreenshot(page, 'intake-02-body-invalid');
  await pickDateTime(page, 'Date of birth', '1996-07-01');
  await page.getByRole('radio', { name: 'Female' }).click();
  await page.getByRole('radio', { name: 'ft, in' }).click();
  await page.getByLabel('Feet').fill('5');
  await page.getByLabel('Inches').fill('4');
  await page.getByLabel('Weight').fill('63,2');
  await takeScreenshot(page, 'intake-02-body');
  await continueToStep(page, 'How long have you lifted?');
  await page.getByRole('radio', { name: /^Beginner/ }).click();
  await takeScreenshot(page, 'intake-03-experience');
  await continueToStep(page, 'How often can you train?');
  await takeScreenshot(page, 'intake-04-schedule');
  await continueToStep(page, 'What can you train with?');
  await page.getByRole('checkbox', { name: 'Dumbbell' }).click();
  await takeScreenshot(page, 'intake-05-equipment');
  await continueToStep(page, 'Any injuries or pain?');
  await page.getByRole('checkbox', { name: 'Knee' }).click();
  await takeScreenshot(page, 'intake-06-injuries');
  await continueToStep(page, 'How do you eat?');
  await page.getByRole('radio', { name: 'Veg', exact: true }).click();
  await page.getByRole('checkbox', { name: 'Peanut' }).click();
  await takeScreenshot(page, 'intake-07-diet');
  await continueToStep(page, 'What do you already eat?');
  await takeScreenshot(page, 'intake-08-foods');
  await continueToStep(page, 'A quick health check');
  await page.getByRole('radio', { name: 'Yes' }).nth(1).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(
    page.getByText('Answer every question to continue.')
  ).toBeVisible();
  await takeScreenshot(page, 'intake-09-health');
  for (const index of [0, 2, 3, 4, 5, 6, 7]) {
    await page
      .getByRole('radio', { name: 'No', exact: true })
      .nth(index)
      .click();
  }
  await continueToStep(page, 'May your coach use AI?');
  await page.getByRole('radio', { name: /^Yes, AI may/ }).click();
  const endFailure = await failRequests(page, /\/intake$/);
  await page.getByRole('button', { name: 'Finish' }).click();
  await expect(page.getByText(/^Kasrat is busy/)).toBeVisible();
  await takeScreenshot(page, 'intake-10-consent-failed');
  await endFailure();
  await page.getByRole('button', { name: 'Finish' }).click();

  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
  const { intake } = await coach.api.get('/clients/{clientId}', {
    path: { clientId: client.id },
  });
  expect(intake).toMatchObject({ healthFlagged: true, allergens: ['peanut'] });

  const coachPage = await openApp(coach);
  await coachPage.getByRole('tab', { name: 'Clients' }).click();
  await coachPage
    .getByRole('button', { name: /^Neha Kulkarni/ })
    .last()
    .click();
  await coachPage.getByRole('tab', { name: 'Intake' }).click();
  await expect(coachPage.getByText(/^Do you get chest pain/)).toBeVisible();
  await coachPage.getByText('Experience').scrollIntoViewIfNeeded();
  await takeScreenshot(coachPage, 'intake-coach-view');
});
