import {
  createClient,
  createCoach,
  createLifter,
  getApiUrl,
  getSampleAccount,
} from '../support/accounts';
import {
  expect,
  failRequests,
  holdRequests,
  pickDateTime,
  setOffline,
  takeScreenshot,
  test,
} from './support/app';
import {
  clickButtons,
  findText,
  openClient,
  openTab,
} from './support/controls';

const LONG_NAME = 'Venkatanarasimha Rajuvaripeta Subramanya';

test('a coach finds who needs attention and why', async ({ openApp }) => {
  const page = await openApp(await getSampleAccount('coach'));
  await expect(findText(page, 'Missed 2 sessions')).toBeVisible();
  await takeScreenshot(page, 'home');
  await page
    .getByRole('heading', { name: 'Activity' })
    .evaluate((heading) => heading.scrollIntoView());
  await takeScreenshot(page, 'home-activity');

  await openTab(page, 'Clients');
  await expect(findText(page, 'Invited · 1')).toBeVisible();
  await takeScreenshot(page, 'roster');
  await page.getByRole('searchbox').fill('zzz');
  await expect(findText(page, 'No client matches “zzz”')).toBeVisible();
  await takeScreenshot(page, 'roster-no-match');

  await page.getByRole('searchbox').fill('rohan');
  await expect(findText(page, 'No client matches “zzz”')).toBeHidden();
  await openClient(page, 'Rohan Mehta');
  await expect(findText(page, /sets logged in 14 days/)).toBeVisible();
  await takeScreenshot(page, 'client-attention');
  await clickButtons(page, 'Back');

  await page.getByRole('searchbox').fill('priya');
  await openClient(page, 'Priya Nair');
  await expect(findText(page, 'Health screen clear')).toBeVisible();
  await takeScreenshot(page, 'client');
  await openTab(page, 'Notes');
  await expect(findText(page, /box squats/)).toBeVisible();
  await takeScreenshot(page, 'client-notes');
});

test('a new coach invites a client, replaces the code and sees them join', async ({
  openApp,
}) => {
  const coach = await createCoach();
  const page = await openApp(coach);
  await expect(findText(page, /0 of 3 done/)).toBeVisible();
  await takeScreenshot(page, 'home-getting-started');

  await clickButtons(page, 'Add client');
  await clickButtons(page, 'Create invite');
  await expect(findText(page, /Enter a name/)).toBeVisible();
  await takeScreenshot(page, 'add-client-errors');
  await page.getByLabel('Name', { exact: true }).fill('Neha Kulkarni');
  await page.getByRole('radio', { name: 'Fat loss' }).click();
  await clickButtons(page, 'Back');
  await clickButtons(page, 'Keep editing');
  await takeScreenshot(page, 'add-client');
  await clickButtons(page, 'Create invite');
  await expect(findText(page, '1 of 3 free clients used')).toBeVisible();
  await takeScreenshot(page, 'invite');

  await clickButtons(page, 'Invite options');
  await clickButtons(page, 'Cancel the invite');
  await clickButtons(page, 'Cancel invite');
  await expect(findText(page, 'No code is active')).toBeVisible();
  await takeScreenshot(page, 'invite-cancelled');
  await clickButtons(page, 'Create a new code');
  await expect(findText(page, /Valid until/)).toBeVisible();

  const { items } = await coach.api.get('/clients');
  const code = String(
    items.find(({ status }) => status === 'invited')?.inviteCode
  );
  const lifter = await createLifter({ displayName: 'Neha Kulkarni' });
  await lifter.api.post('/invites/redeem', { body: { code } });
  await expect(findText(page, 'Neha has joined')).toBeVisible();
  await takeScreenshot(page, 'invite-joined');

  await page.goto(`${getApiUrl()}/invite/${code}`);
  await expect(
    page.getByRole('link', { name: 'Open in Kasrat' })
  ).toHaveAttribute('href', `kasrat://invite/${code}`);
  await takeScreenshot(page, 'invite-web-page');
});

test('a coach keeps notes and a renewal date, then archives and unarchives', async ({
  openApp,
}) => {
  const coach = await createCoach();
  await createClient(coach, {
    displayName: LONG_NAME,
    intake: {
      injuryAreas: ['knee', 'lower_back'],
      allergens: ['peanut', 'tree_nut'],
    },
  });
  const page = await openApp(coach);
  await openClient(page, LONG_NAME);
  await takeScreenshot(page, 'client-long-name');

  await openTab(page, 'Notes');
  await clickButtons(page, 'Add a note');
  await page.getByLabel('Note', { exact: true }).fill('Travels on Fridays');
  await takeScreenshot(page, 'client-note-sheet');
  await clickButtons(page, 'Save');
  await clickButtons(page, /Travels on Fridays/);
  await clickButtons(page, 'Delete note');
  await clickButtons(page, 'Delete');
  await expect(findText(page, 'No notes yet')).toBeVisible();

  await openTab(page, 'Renewal');
  await pickDateTime(page, 'Renewal date', '2020-01-01');
  await expect(findText(page, /days overdue/)).toBeVisible();
  await clickButtons(page, '1 month');
  await expect(findText(page, /Renews in (28|29|30|31) days/)).toBeVisible();
  await takeScreenshot(page, 'client-renewal');

  await clickButtons(page, 'Client options');
  await takeScreenshot(page, 'client-menu');
  await clickButtons(page, 'Archive');
  await expect(findText(page, /keeps all history/)).toBeVisible();
  await clickButtons(page, 'Archive');
  await expect(findText(page, 'Archived today')).toBeVisible();
  await takeScreenshot(page, 'client-archived');
  await clickButtons(page, 'Client options');
  await clickButtons(page, 'Unarchive');
  await expect(findText(page, 'Health screen clear')).toBeVisible();
});

test('a coach trains a client without the app', async ({ openApp }) => {
  const coach = await createCoach();
  await coach.api.post('/clients', {
    body: { name: 'सुनीता देशपांडे', goal: 'Stay fit' },
  });
  const page = await openApp(coach);
  await openClient(page, 'सुनीता देशपांडे');
  await takeScreenshot(page, 'client-invited');

  await clickButtons(page, /Waiting for सुनीता to join/);
  await clickButtons(page, /Coach सुनीता without the app/);
  await expect(
    page.getByRole('button', { name: 'Continue to the intake' })
  ).toBeDisabled();
  await page.getByRole('checkbox', { name: /18 or older/ }).click();
  await page.getByRole('checkbox', { name: /agrees/ }).click();
  await takeScreenshot(page, 'client-attestation');
  await clickButtons(page, 'Continue to the intake');
  await expect(findText(page, /^1 of \d+$/)).toBeVisible();
  await clickButtons(page, 'Later');

  await expect(findText(page, 'Fill in सुनीता’s intake')).toBeVisible();
  await takeScreenshot(page, 'client-managed');
});

test('deleting the demo client leaves an empty roster', async ({ openApp }) => {
  const page = await openApp(await createCoach());
  await openTab(page, 'Clients');
  await clickButtons(page, /Demo/);
  await expect(findText(page, 'A sample client to practise on')).toBeVisible();
  await takeScreenshot(page, 'client-demo');

  await clickButtons(page, 'Client options');
  await clickButtons(page, 'Delete demo client');
  await clickButtons(page, 'Delete');

  await expect(findText(page, 'No clients yet')).toBeVisible();
  await takeScreenshot(page, 'roster-empty');
});

test('Home and the roster recover from a slow, failed or lost connection', async ({
  openApp,
}) => {
  let releaseRequests = () => {};
  let endFailure = async () => {};
  const page = await openApp(await getSampleAccount('coach'), {
    async prepare(newPage) {
      endFailure = await failRequests(newPage, /^\/clients$/);
      releaseRequests = await holdRequests(newPage, /^\/clients$/);
    },
  });
  await expect(page.getByRole('heading', { name: /, Arjun$/ })).toBeVisible();
  await takeScreenshot(page, 'home-loading');

  releaseRequests();
  await expect(findText(page, 'Couldn’t load this')).toBeVisible();
  await takeScreenshot(page, 'home-error');
  await endFailure();
  await clickButtons(page, 'Retry');
  await expect(findText(page, 'Missed 2 sessions')).toBeVisible();

  await setOffline(page, true);
  await openTab(page, 'Clients');
  await expect(findText(page, /No connection/)).toBeVisible();
  await takeScreenshot(page, 'roster-offline');
  await clickButtons(page, /Rohan Mehta/);
  await expect(findText(page, 'You’re offline')).toBeVisible();
  await setOffline(page, false);
  await expect(findText(page, 'Health screen clear')).toBeVisible();
});
