import { screen, waitFor } from '@testing-library/react-native';

import { createFakeDevice } from '../fakes/fakeDevice';
import {
  createCoach,
  createLifter,
  createUniqueEmail,
  getSignInCode,
  type TestAccount,
} from '../support/accounts';
import { enterText, launchApp, pressControl } from '../support/launchApp';
import { enterSignInCode, signUp } from '../support/signInSteps';

async function createInvite() {
  const coach = await createCoach('Arjun Rao');
  const client = await coach.api.post('/clients', {
    body: { name: 'Neha Kulkarni', goal: 'Fat loss' },
  });
  return { coach, clientId: client.id, code: String(client.inviteCode) };
}

function getClient(coach: TestAccount, clientId: string) {
  return coach.api.get('/clients/{clientId}', { path: { clientId } });
}

test('acceptance check 2, invite redemption: a new install that opens an invite link is linked without typing the code', async () => {
  const { coach, clientId, code } = await createInvite();
  const device = createFakeDevice();
  device.links.getInitialUrl.mockResolvedValueOnce(
    `https://kasrat.example.com/invite/${code}`
  );
  const app = await launchApp({ device });
  await screen.findByText(`Invite ${code} is saved`);
  await app.relaunch();
  await screen.findByText(`Invite ${code} is saved`);

  await signUp(createUniqueEmail(), 'Neha Kulkarni');

  expect(
    await screen.findByText('You’re connected to Arjun Rao.')
  ).toBeOnTheScreen();
  expect(await getClient(coach, clientId)).toMatchObject({
    status: 'active',
    userId: expect.any(String),
  });
});

test('the install referrer supplies the invite once', async () => {
  const device = createFakeDevice();
  device.links.getInstallReferrer.mockResolvedValue('invite=K7QM3X');
  const app = await launchApp({ device });
  await pressControl('Remove invite');

  await app.relaunch();

  expect(
    await screen.findByText('I have a code from my coach')
  ).toBeOnTheScreen();
  expect(device.links.getInstallReferrer).toHaveBeenCalledTimes(1);
});

test('an invalid pasted invite does not fail sign-up', async () => {
  const { device } = await launchApp();
  device.clipboard.readText.mockResolvedValue(
    'Join me: https://kasrat.example.com/invite/K7QM3X'
  );
  await pressControl('I have a code from my coach');
  await pressControl('Paste code or link');
  await pressControl('Save code');

  await signUp(createUniqueEmail(), 'Neha Kulkarni');

  expect(
    await screen.findByText(
      'Code no longer valid – ask your coach for a new one'
    )
  ).toBeOnTheScreen();
  await pressControl('Not now');
  expect(await screen.findByText('What’s your main goal?')).toBeOnTheScreen();
});

test('an account with history is linked only after it confirms', async () => {
  const { coach, clientId, code } = await createInvite();
  const { device } = await launchApp({ account: await createLifter() });
  await screen.findByRole('tab', { name: 'Today' });

  device.links.receiveUrl(`kasrat://invite/${code}`);
  await screen.findByText('Connect with Arjun Rao?');
  expect((await getClient(coach, clientId)).status).toBe('invited');
  await pressControl('Connect');

  await screen.findByText('You’re connected to Arjun Rao.');
  expect((await getClient(coach, clientId)).status).toBe('active');
});

test('no code is sent until the user confirms that they are 18', async () => {
  const email = createUniqueEmail();
  await launchApp();
  await pressControl(/^I lift/, 'radio');
  await enterText('Phone number or e-mail', email);

  await pressControl('Send code');

  expect(await screen.findByText(/^Kasrat is for adults/)).toBeOnTheScreen();
  await expect(getSignInCode(email)).rejects.toThrow('404');
});

test('a returning user keeps their role and is not asked for a name', async () => {
  const coach = await createCoach();
  await launchApp();
  await pressControl(/^I lift/, 'radio');

  await enterSignInCode(String(coach.user.email));

  expect(await screen.findByRole('tab', { name: 'Clients' })).toBeOnTheScreen();
});

test('a revoked token returns the app to the welcome screen', async () => {
  const account = await createLifter();
  await account.api.post('/auth/sign-out');

  const { device } = await launchApp({ account });

  expect(await screen.findByText('Send code')).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await device.secureStorage.getItem('credentials')).toBeNull()
  );
});
