import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { getInstallReferrerAsync } from 'expo-application';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { openURL } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { printAsync } from 'expo-print';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { createNativeDevice } from '../../services/device/native';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('expo-application', () => ({ getInstallReferrerAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-image-picker');
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-notifications');
jest.mock('expo-print');
jest.mock('expo-secure-store');
jest.mock('expo-sharing');

const REPORT = {
  uri: 'file:///report.pdf',
  name: 'report.pdf',
  mimeType: 'application/pdf',
};

/** The libraries' results have many fields that the adapters never read. */
function resolveWith(libraryFunction: unknown, result: object) {
  (libraryFunction as jest.Mock).mockResolvedValue(result);
}

function createDevice() {
  return createNativeDevice('https://kasrat.example.com');
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(console, 'warn').mockImplementation();
});

describe('network', () => {
  test('probes our own server and accepts its 200', async () => {
    createDevice();

    const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall ?? [];
    expect(configuration?.reachabilityUrl).toBe(
      'https://kasrat.example.com/health'
    );
    expect(
      await configuration?.reachabilityTest?.({ status: 200 } as Response)
    ).toBe(true);
  });

  test.each([
    [true, true, true],
    [true, null, true],
    [true, false, false],
    [false, null, false],
  ])(
    'connected %j and reachable %j is online %j',
    (isConnected, isInternetReachable, expected) => {
      const listener = jest.fn();
      createDevice().network.subscribe(listener);

      jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({
        isConnected,
        isInternetReachable,
      } as NetInfoState);

      expect(listener).toHaveBeenCalledWith(expected);
    }
  );
});

test('secrets are stored for this device only', async () => {
  await createDevice().secureStorage.setItem('credentials', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    'credentials',
    'secret',
    { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }
  );
});

describe('install referrer', () => {
  test('is not requested on iOS', async () => {
    expect(await createDevice().links.getInstallReferrer()).toBeNull();
    expect(getInstallReferrerAsync).not.toHaveBeenCalled();
  });

  test('is null on an Android phone without Google Play', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    jest
      .mocked(getInstallReferrerAsync)
      .mockRejectedValue(new Error('unavailable'));

    const referrer = await createDevice().links.getInstallReferrer();
    platform.restore();

    expect(getInstallReferrerAsync).toHaveBeenCalled();
    expect(referrer).toBeNull();
  });
});

describe('sharing', () => {
  test('a WhatsApp message is URL-encoded', async () => {
    jest.mocked(openURL).mockResolvedValue(true);

    await createDevice().sharing.shareOnWhatsApp('Legs & core #1');

    expect(openURL).toHaveBeenCalledWith(
      'whatsapp://send?text=Legs%20%26%20core%20%231'
    );
  });

  test('the share sheet opens when WhatsApp is not installed', async () => {
    jest.mocked(openURL).mockRejectedValue(new Error('no handler'));
    const share = jest
      .spyOn(Share, 'share')
      .mockResolvedValue({ action: 'sharedAction', activityType: undefined });

    await createDevice().sharing.shareOnWhatsApp('Join me');

    expect(share).toHaveBeenCalledWith({ message: 'Join me' });
  });

  test('a file is shared with its type for both platforms', async () => {
    await createDevice().sharing.shareFile(REPORT);

    expect(shareAsync).toHaveBeenCalledWith(REPORT.uri, {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    });
  });

  test('closing the print dialog is not a failure', async () => {
    jest
      .mocked(printAsync)
      .mockRejectedValue(
        Object.assign(new Error('closed'), { code: 'ERR_PRINT_INCOMPLETE' })
      );

    await expect(
      createDevice().sharing.printFile(REPORT)
    ).resolves.toBeUndefined();
  });
});

test('a cancelled document pick yields null', async () => {
  resolveWith(getDocumentAsync, { canceled: true, assets: null });

  expect(await createDevice().files.pickDocument()).toBeNull();
});

describe('photos', () => {
  test('a denied camera permission opens no camera', async () => {
    resolveWith(ImagePicker.requestCameraPermissionsAsync, { granted: false });

    expect(
      await createDevice().photos.pick({ source: 'camera', limit: 1 })
    ).toEqual({ status: 'denied' });
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  test('a large HEIC photo becomes a JPEG of 1,600 px', async () => {
    const image = {
      saveAsync: jest.fn(async () => ({ uri: 'file:///small.jpg' })),
      release: jest.fn(),
    };
    const context = {
      resize: jest.fn(),
      renderAsync: async () => image,
      release: jest.fn(),
    };
    (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
    resolveWith(ImagePicker.launchImageLibraryAsync, {
      canceled: false,
      assets: [{ uri: 'file:///large.heic', width: 3024, height: 4032 }],
    });

    const result = await createDevice().photos.pick({
      source: 'library',
      limit: 6,
    });

    expect(context.resize).toHaveBeenCalledWith({ height: 1600 });
    expect(image.saveAsync).toHaveBeenCalledWith(
      expect.objectContaining({ format: 'jpeg' })
    );
    expect(result).toMatchObject({
      files: [{ uri: 'file:///small.jpg', mimeType: 'image/jpeg' }],
    });
  });
});

describe('notifications', () => {
  const restAlert = {
    id: 'rest',
    at: new Date(Date.now() + 3_600_000),
    title: 'Rest is over',
    body: 'Squat',
  };

  test('a cancel waits for a schedule that is held by the permission prompt', async () => {
    resolveWith(Notifications.getPermissionsAsync, {
      granted: false,
      canAskAgain: true,
    });
    resolveWith(Notifications.requestPermissionsAsync, { granted: true });
    const { restAlerts } = createDevice();

    await Promise.all([
      restAlerts.schedule(restAlert),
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
    resolveWith(Notifications.getPermissionsAsync, {
      granted: false,
      canAskAgain: false,
    });

    await createDevice().restAlerts.schedule(restAlert);

    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  test('a build without push credentials has no token', async () => {
    resolveWith(Notifications.getPermissionsAsync, { granted: true });
    jest
      .mocked(Notifications.getDevicePushTokenAsync)
      .mockRejectedValue(new Error('no Firebase'));

    expect(await createDevice().push.getToken()).toBeNull();
  });
});
