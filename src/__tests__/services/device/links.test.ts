import { getInstallReferrerAsync } from 'expo-application';
import { Linking, Platform } from 'react-native';

import { links } from '../../../services/device/native/links';

jest.mock('expo-application', () => ({ getInstallReferrerAsync: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

const INVITE_URL = 'kasrat://invite/K7QM3X';

test('the launching link is returned', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(INVITE_URL);

  expect(await links.getInitialUrl()).toBe(INVITE_URL);
});

test('a link that opens the running app reaches the listener', () => {
  const listener = jest.fn();
  links.subscribe(listener);

  jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url: INVITE_URL });

  expect(listener).toHaveBeenCalledWith(INVITE_URL);
});

test('a link that no app can open rejects', async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('no handler'));

  await expect(links.openUrl('https://example.com')).rejects.toThrow(
    'no handler'
  );
});

test('the install referrer is not requested on iOS', async () => {
  expect(await links.getInstallReferrer()).toBeNull();
  expect(getInstallReferrerAsync).not.toHaveBeenCalled();
});

test('an Android phone without Google Play has no install referrer', async () => {
  const error = new Error('unavailable');
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(getInstallReferrerAsync).mockRejectedValue(error);

  expect(await links.getInstallReferrer()).toBeNull();
  expect(warn).toHaveBeenCalledWith(expect.any(String), error);
});
