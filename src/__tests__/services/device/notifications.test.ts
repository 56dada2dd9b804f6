import * as Notifications from 'expo-notifications';

import { notificationTaps } from '../../../services/device/native/notificationTaps';
import { push } from '../../../services/device/native/push';
import { restAlerts } from '../../../services/device/native/restAlerts';
import { mockResolvedResult } from './libraryMocks';

// Importing the library subscribes to push tokens, which needs a phone.
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: {},
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

afterEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
});

const REST_ALERT = {
  id: 'rest',
  at: new Date(Date.now() + 3_600_000),
  title: 'Rest is over',
  body: 'Squat',
};

test('a cancel waits for a schedule that is held by the permission prompt', async () => {
  mockResolvedResult(Notifications.getPermissionsAsync, {
    granted: false,
    canAskAgain: true,
  });
  mockResolvedResult(Notifications.requestPermissionsAsync, { granted: true });

  await Promise.all([
    restAlerts.schedule(REST_ALERT),
    restAlerts.cancel('rest'),
  ]);

  const [scheduleOrder = NaN] = jest.mocked(
    Notifications.scheduleNotificationAsync
  ).mock.invocationCallOrder;
  const [cancelOrder = NaN] = jest.mocked(
    Notifications.cancelScheduledNotificationAsync
  ).mock.invocationCallOrder;
  expect(scheduleOrder).toBeLessThan(cancelOrder);
});

test('no alert is scheduled after permission was denied', async () => {
  mockResolvedResult(Notifications.getPermissionsAsync, {
    granted: false,
    canAskAgain: false,
  });

  await restAlerts.schedule(REST_ALERT);

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('a build without push credentials has no token', async () => {
  mockResolvedResult(Notifications.getPermissionsAsync, { granted: true });
  const error = new Error('no Firebase');
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  jest.mocked(Notifications.getDevicePushTokenAsync).mockRejectedValue(error);

  expect(await push.getToken()).toBeNull();
  expect(warn).toHaveBeenCalledWith(expect.any(String), error);
});

test('a cancel removes an alert that has been delivered', async () => {
  await restAlerts.cancel('rest');

  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('rest');
});

describe('a tap', () => {
  function buildResponse(content: object = {}) {
    return {
      notification: { request: { content } },
    } as Notifications.NotificationResponse;
  }

  test('on a rest alert reports its id', async () => {
    mockResolvedResult(Notifications.getPermissionsAsync, { granted: true });
    await restAlerts.schedule(REST_ALERT);
    const [request] =
      jest.mocked(Notifications.scheduleNotificationAsync).mock.lastCall ?? [];
    const listener = jest.fn();
    notificationTaps.subscribe(listener);

    jest
      .mocked(Notifications.addNotificationResponseReceivedListener)
      .mock.lastCall?.[0](buildResponse(request?.content));

    expect(listener.mock.calls).toEqual([[{ kind: 'restAlert', id: 'rest' }]]);
  });

  test('that launched the app reaches only the first subscriber', () => {
    const getLastResponse = jest.mocked(
      Notifications.getLastNotificationResponse
    );
    getLastResponse.mockReturnValue(buildResponse());
    jest
      .mocked(Notifications.clearLastNotificationResponse)
      .mockImplementation(() => void getLastResponse.mockReturnValue(null));
    const listener = jest.fn();

    notificationTaps.subscribe(listener);
    notificationTaps.subscribe(listener);

    expect(listener.mock.calls).toEqual([[{ kind: 'push' }]]);
  });
});
