import { screen } from '@testing-library/react-native';

import {
  createClient,
  createCoach,
  type TestAccount,
} from '../support/accounts';
import { enterText, launchApp, pressControl } from '../support/launchApp';

const UPGRADE_PROMPT_TITLE = 'Upgrade to add more clients';

async function addActiveClients(coach: TestAccount, names: string[]) {
  for (const displayName of names) {
    await createClient(coach, { displayName, intake: null });
  }
}

async function listClientNames(coach: TestAccount): Promise<string[]> {
  const { items } = await coach.api.get('/clients');
  return items.filter((client) => !client.isDemo).map((client) => client.name);
}

test('acceptance check 1, invite limit: a free coach with 3 active clients gets the upgrade prompt, and no client is created', async () => {
  const coach = await createCoach();
  await addActiveClients(coach, ['Divya', 'Kabir', 'Priya']);
  await launchApp({ account: coach });

  await pressControl('Add client');

  expect(
    await screen.findByRole('heading', { name: UPGRADE_PROMPT_TITLE })
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen();
  expect(await listClientNames(coach)).toEqual(['Divya', 'Kabir', 'Priya']);
});

test('the form shows the upgrade prompt and keeps its text when the last slot was taken meanwhile', async () => {
  const coach = await createCoach();
  await addActiveClients(coach, ['Divya', 'Kabir']);
  await launchApp({ account: coach });
  await pressControl('Add client');
  await enterText('Name', 'Neha Kulkarni');
  await pressControl('Fat loss', 'radio');
  await addActiveClients(coach, ['Priya']);

  await pressControl('Create invite');

  expect(
    await screen.findByRole('heading', { name: UPGRADE_PROMPT_TITLE })
  ).toBeOnTheScreen();
  expect(
    screen.getByDisplayValue('Neha Kulkarni', { includeHiddenElements: true })
  ).toBeOnTheScreen();
  expect(await listClientNames(coach)).toEqual(['Divya', 'Kabir', 'Priya']);
});

test('a new client’s invite goes to WhatsApp with its link and code', async () => {
  const coach = await createCoach();
  const { device } = await launchApp({ account: coach });
  await pressControl('Add client');
  await enterText('Name', 'Neha Kulkarni');
  await pressControl('Fat loss', 'radio');
  await pressControl('Create invite');

  await pressControl('Share on WhatsApp');

  const { items } = await coach.api.get('/clients');
  const invite = items.find(
    (client) => client.name === 'Neha Kulkarni'
  )?.invite;
  expect(device.sharing.shareOnWhatsApp).toHaveBeenCalledWith(
    `Hi Neha, Arjun Rao has invited you to train on Kasrat. Install the app with this link: ${invite?.url}\nYour invite code is ${invite?.code}.`
  );
});
