import type {
  Billing,
  Clipboard,
  Device,
  LocalFile,
  NotificationTap,
  PhotoPickOptions,
  PhotoPickResult,
  PushToken,
  RestAlert,
} from '../../src/services/device';
import { billing } from '../../src/services/device/native/billing';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { createFakeFiles } from './fakeFiles';

function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: (value: Value) => listeners.forEach((listener) => listener(value)),
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

function createFakeNetwork() {
  const emitter = createEmitter<boolean>();
  let isOnline = true;
  return {
    subscribe(listener: (isOnline: boolean) => void) {
      listener(isOnline);
      return emitter.subscribe(listener);
    },
    setOnline(nextIsOnline: boolean) {
      isOnline = nextIsOnline;
      emitter.emit(isOnline);
    },
  };
}

function createFakeNotificationTaps() {
  let subscriber: ((tap: NotificationTap) => void) | null = null;
  let launchTap: NotificationTap | null = null;
  return {
    subscribe(listener: (tap: NotificationTap) => void) {
      subscriber = listener;
      if (launchTap) listener(launchTap);
      launchTap = null;
      return () => void (subscriber = null);
    },
    /** While the app is not running, the tap waits for its launch. */
    receiveTap(tap: NotificationTap) {
      if (subscriber) subscriber(tap);
      else launchTap = tap;
    },
  };
}

function createAsyncMock<Result, Arguments extends unknown[] = []>(
  result: Result
) {
  return jest.fn<Promise<Result>, Arguments>(async () => result);
}

function createActionMock<Arguments extends unknown[] = []>() {
  return createAsyncMock<undefined, Arguments>(undefined);
}

/** A phone for Jest. Its outputs are `jest.fn`s, and so are the inputs that a test sets. */
export function createFakeDevice(overrides: { billing?: Billing } = {}) {
  const secrets = new Map<string, string>();
  const linkEmitter = createEmitter<string>();

  return {
    secureStorage: {
      getItem: async (key: string) => secrets.get(key) ?? null,
      setItem: async (key: string, value: string) =>
        void secrets.set(key, value),
      removeItem: async (key: string) => void secrets.delete(key),
    },
    network: createFakeNetwork(),
    links: {
      getInitialUrl: createAsyncMock<string | null>(null),
      getInstallReferrer: createAsyncMock<string | null>(null),
      subscribe: linkEmitter.subscribe,
      receiveUrl: linkEmitter.emit,
      openUrl: createActionMock<[string]>(),
      openSettings: createActionMock(),
    },
    sharing: {
      shareText: createActionMock<[string]>(),
      shareOnWhatsApp: createActionMock<[string]>(),
      shareFile: createActionMock<[LocalFile]>(),
      printFile: createActionMock<[LocalFile]>(),
    },
    files: createFakeFiles(),
    photos: {
      pick: createAsyncMock<PhotoPickResult, [PhotoPickOptions]>({
        status: 'cancelled',
      }),
    },
    clipboard: {
      copyText: createActionMock<[string]>(),
      readText: createAsyncMock(''),
      PasteButton: null as Clipboard['PasteButton'],
    },
    restAlerts: {
      schedule: createActionMock<[RestAlert]>(),
      cancel: createActionMock<[string]>(),
      canScheduleExactly: createAsyncMock(true),
      requestExactScheduling: createAsyncMock(true),
    },
    push: { getToken: createAsyncMock<PushToken | null>(null) },
    notificationTaps: createFakeNotificationTaps(),
    haptics: { playSuccess: jest.fn(), playWarning: jest.fn() },
    keepAwake: { activate: createActionMock(), deactivate: createActionMock() },
    billing: overrides.billing ?? billing,
    DateTimePicker: FakeDateTimePicker,
  } satisfies {
    [Name in keyof Device]:
      Device[Name] | (Device[Name] & Record<string, unknown>);
  };
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
