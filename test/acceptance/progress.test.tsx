import { screen, waitFor } from '@testing-library/react-native';

import { useAuthStore } from '../../src/store/authStore';
import { createFakeDevice } from '../fakes/fakeDevice';
import {
  createClient,
  createCoach,
  createLifter,
  type TestAccount,
} from '../support/accounts';
import { ONE_PIXEL_PNG } from '../support/images';
import {
  enterText,
  launchApp,
  pickDateTime,
  pressControl,
} from '../support/launchApp';

async function openCheckInForm(
  account: TestAccount,
  device = createFakeDevice()
) {
  const app = await launchApp({ account, device });
  await pressControl('Progress', 'tab');
  await pressControl('Check-in');
  return app;
}

async function listCheckIns({ api, user }: TestAccount) {
  const { items } = await api.get('/users/{userId}/checkins', {
    path: { userId: user.id },
  });
  return items;
}

async function saveCheckIn() {
  await pressControl('Save check-in');
  await screen.findByText('Check-in saved');
}

test('a check-in typed in pounds and inches is stored in kg and cm, on its date', async () => {
  const lifter = await createLifter();
  await lifter.api.patch('/me', { body: { units: 'lb' } });
  const { device } = await openCheckInForm(lifter);

  await enterText('Weight', '135');
  await enterText('Waist', '30,5');
  await pickDateTime('Date', '2026-01-11');
  await saveCheckIn();

  expect(await listCheckIns(lifter)).toMatchObject([
    { date: '2026-01-11', weightKg: 61.235, waistCm: 77.47 },
  ]);
  expect(device.photos.pick).not.toHaveBeenCalled();
});

test('a denied camera permission skips the photo and the check-in still saves', async () => {
  const lifter = await createLifter();
  const device = createFakeDevice();
  device.photos.pick.mockResolvedValue({ status: 'denied' });
  await openCheckInForm(lifter, device);
  await enterText('Weight', '63.2');

  await pressControl('Add photo');
  await pressControl('Take a photo');
  await screen.findByText('No access to the camera or gallery');
  await saveCheckIn();

  expect(await listCheckIns(lifter)).toMatchObject([
    { weightKg: 63.2, photoIds: [] },
  ]);
});

test('a refused upload keeps the check-in and its other photo, also after a retry', async () => {
  const lifter = await createLifter();
  const device = createFakeDevice();
  const files = [
    device.files.addFile('notes.jpg', 'image/jpeg', 'not a picture'),
    device.files.addFile('front.png', 'image/png', ONE_PIXEL_PNG),
  ];
  device.photos.pick.mockResolvedValue({ status: 'picked', files });
  await openCheckInForm(lifter, device);
  await enterText('Weight', '63.2');
  await pressControl('Add photo');
  await pressControl('Choose from gallery');
  await screen.findByText('2 of 6');

  await pressControl('Save check-in');
  await screen.findByText(/isn’t a picture we can read/);
  await pressControl('Remove photo 1');
  await saveCheckIn();

  expect(await listCheckIns(lifter)).toMatchObject([
    { photoIds: [expect.any(String)] },
  ]);
});

test('a photo is not downloaded again after a reconnection', async () => {
  const device = createFakeDevice();
  const files = [device.files.addFile('front.png', 'image/png', ONE_PIXEL_PNG)];
  device.photos.pick.mockResolvedValue({ status: 'picked', files });
  const writeToCache = jest.spyOn(device.files, 'writeToCache');
  const lifter = await createLifter();
  const { setOnline } = await openCheckInForm(lifter, device);
  await enterText('Weight', '63.2');
  await pressControl('Add photo');
  await pressControl('Choose from gallery');
  await screen.findByText('1 of 6');
  await saveCheckIn();
  await pressControl('Body', 'tab');
  await pressControl(/1 photo/);
  await screen.findByRole('button', { name: 'Open photo 1' });
  await waitFor(() => expect(screen.queryByLabelText(/^Loading/)).toBeNull());
  const downloadCount = writeToCache.mock.calls.length;

  await setOnline(false);
  await setOnline(true);
  await waitFor(() =>
    expect(
      useAuthStore.getState().account?.cache.queryClient.isFetching()
    ).toBe(0)
  );

  expect(downloadCount).toBeGreaterThan(0);
  expect(writeToCache).toHaveBeenCalledTimes(downloadCount);
});

test.each([
  ['Share PDF', 'shareFile'],
  ['Print', 'printFile'],
] as const)('%s hands the report to the phone', async (label, method) => {
  const coach = await createCoach();
  await createClient(coach);
  const { device } = await launchApp({ account: coach });
  await pressControl('Clients', 'tab');
  await pressControl(/Priya Nair/);
  await pressControl('Generate PDF');

  await pressControl(label);

  await waitFor(() => expect(device.sharing[method]).toHaveBeenCalled(), {
    timeout: 30_000,
  });
  const signatures = device.sharing[method].mock.calls.map(([file]) =>
    device.files.readFile(file).toString('ascii', 0, 5)
  );
  expect(signatures).toEqual(['%PDF-']);
});
