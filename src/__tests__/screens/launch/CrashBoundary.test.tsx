import { screen } from '@testing-library/react-native';

import { createFakeDevice } from '../../../../test/fakes/fakeDevice';
import { createLifter } from '../../../../test/support/accounts';
import { launchApp, pressControl } from '../../../../test/support/launchApp';

afterEach(() => jest.restoreAllMocks());

test('after a screen crashes, Restart reopens the signed-in app', async () => {
  const crash = new Error('the picker failed to render');
  const logError = jest.spyOn(console, 'error').mockImplementation();
  const device = createFakeDevice();
  device.DateTimePicker = () => {
    throw crash;
  };
  await launchApp({ account: await createLifter(), device });
  await pressControl('Progress', 'tab');
  await pressControl('Check-in');
  await screen.findByText('Something went wrong');

  await pressControl('Restart Kasrat');

  expect(
    await screen.findByRole('tab', { name: 'Today', selected: true })
  ).toBeOnTheScreen();
  expect(logError.mock.calls).toEqual([expect.arrayContaining([crash])]);
});
