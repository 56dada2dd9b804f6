import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { useAuthStore } from '../../src/store/authStore';
import type { FakeDevice } from '../fakes/fakeDevice';
import {
  createClient,
  createCoach,
  createLifter,
  createTestApi,
  type TestAccount,
} from '../support/accounts';
import { STRONG_EXPORT } from '../support/importFiles';
import { enterText, launchApp, pressControl } from '../support/launchApp';
import { signUp } from '../support/signInSteps';

async function openProfile(account: TestAccount) {
  const app = await launchApp({ account });
  await pressControl('Profile', 'tab');
  return app;
}

async function pickImportFile(device: FakeDevice, content: string) {
  device.files.pickDocument.mockResolvedValue(
    device.files.addFile('strong.csv', 'text/csv', content)
  );
  await pressControl(/Import history/);
  await pressControl('Choose a file');
}

async function confirmImportInPounds() {
  await pressControl('lb', 'radio');
  await pressControl('Import 2 workouts');
  await screen.findByText('Imported 2 workouts.');
}

async function countWorkouts(token: string, userId: string): Promise<number> {
  const { items } = await createTestApi(token).get('/users/{userId}/sessions', {
    path: { userId },
  });
  return items.length;
}

async function confirmDeletion() {
  await pressControl(/Delete account/);
  await pressControl(/^I understand that my data/, 'checkbox');
  await pressControl('Delete my account');
}

async function signOut() {
  await pressControl(/Sign out/);
  await pressControl('Yes, sign out');
  await screen.findByText('Send code');
}

async function listStorageKeysOf(userId: string) {
  return (await AsyncStorage.getAllKeys()).filter((key) =>
    key.includes(userId)
  );
}

test('acceptance check 12, account deletion: a lifter’s data is removed and sign-in starts an empty app', async () => {
  const account = await createLifter();
  const { device } = await openProfile(account);
  await pickImportFile(device, STRONG_EXPORT);
  await confirmImportInPounds();
  await pressControl('Back');

  await confirmDeletion();

  await screen.findByText('Your account has been deleted.');
  await expect(account.api.get('/me')).rejects.toThrow('401');
  expect(await listStorageKeysOf(account.user.id)).toEqual([]);
  await pressControl(/^I lift/, 'radio');
  await signUp(String(account.user.email), 'Priya Nair');
  expect(await screen.findByText('What’s your main goal?')).toBeOnTheScreen();
  const { token = '', userId = '' } = useAuthStore.getState().account ?? {};
  expect(await countWorkouts(token, userId)).toBe(0);
});

test('a failed deletion keeps the account and says so', async () => {
  const account = await createLifter();
  const app = await openProfile(account);
  await app.setOnline(false);

  await confirmDeletion();

  expect(
    await screen.findByText('We couldn’t confirm the deletion')
  ).toBeOnTheScreen();
  expect(await app.device.secureStorage.getItem('credentials')).toContain(
    account.token
  );
});

test('a signed-in app opens offline from its cache', async () => {
  const account = await createLifter({ displayName: 'Priya Nair' });
  const app = await openProfile(account);
  await waitFor(async () =>
    expect(
      await AsyncStorage.getItem(`account.${account.user.id}.queries`)
    ).toContain('Priya Nair')
  );
  await app.setOnline(false);

  await app.relaunch();

  await pressControl('Profile', 'tab');
  expect(await screen.findByText('Priya Nair')).toBeOnTheScreen();
});

test('signing out revokes the token', async () => {
  const account = await createLifter();
  await openProfile(account);

  await signOut();

  await waitFor(() => expect(account.api.get('/me')).rejects.toThrow('401'));
});

test('signing out clears the cache', async () => {
  const account = await createLifter();
  const listCacheKeys = () => listStorageKeysOf(`account.${account.user.id}`);
  await openProfile(account);
  await waitFor(async () => expect(await listCacheKeys()).not.toEqual([]));

  await signOut();

  await waitFor(async () => expect(await listCacheKeys()).toEqual([]));
});

test('a corrected exercise match reaches the exported log', async () => {
  const { device } = await openProfile(await createLifter());
  await pickImportFile(device, STRONG_EXPORT);
  await pressControl(/Akhada Special/);
  await enterText('Search exercises', 'goblet squat');
  await pressControl('Goblet squat');
  await confirmImportInPounds();
  await pressControl('Back');

  await pressControl(/Export/);
  await pressControl(/Workout log/);

  await waitFor(() => expect(device.sharing.shareFile).toHaveBeenCalled());
  const sharedTexts = device.sharing.shareFile.mock.calls.map(([file]) =>
    device.files.readFile(file).toString()
  );
  expect(sharedTexts).toEqual([expect.stringMatching(/goblet squat/i)]);
});

test('undoing an import removes its workouts', async () => {
  const account = await createLifter();
  const { device } = await openProfile(account);
  await pickImportFile(device, STRONG_EXPORT);
  await confirmImportInPounds();
  expect(await countWorkouts(account.token, account.user.id)).toBe(2);

  await pressControl('Undo import of strong.csv');
  await pressControl('Remove workouts');

  await screen.findByText('The import was removed.');
  expect(await countWorkouts(account.token, account.user.id)).toBe(0);
});

test('a file with ambiguous dates is read in the order that the user chooses', async () => {
  const { device } = await openProfile(await createLifter());
  await pickImportFile(
    device,
    STRONG_EXPORT.replaceAll('2026-03-02', '02/03/2026').replaceAll(
      '2026-03-05',
      '05/03/2026'
    )
  );

  await pressControl('Day first');

  expect(await screen.findByText('2 Mar 2026 to 5 Mar 2026')).toBeOnTheScreen();
});

test('disconnecting makes a client a lifter', async () => {
  const client = await createClient(await createCoach());
  await openProfile(client);

  await pressControl(/Your coach/);
  await pressControl('Disconnect');
  await pressControl('Yes, disconnect');

  await screen.findByText('You’re training on your own now.');
  expect((await client.api.get('/me')).role).toBe('lifter');
});

test('a lifter who becomes a coach gets the trainer tabs', async () => {
  await openProfile(await createLifter());

  await pressControl(/Become a coach/);
  await pressControl('Start coaching');

  expect(await screen.findByRole('tab', { name: 'Clients' })).toBeOnTheScreen();
});

test('an account that another phone deletes closes on this phone without a tap', async () => {
  const lifter = await createLifter();
  await launchApp({ account: lifter });
  await screen.findByText('Time for a check-in');

  await lifter.api.delete('/me');

  expect(await screen.findByText('Send code')).toBeOnTheScreen();
});
