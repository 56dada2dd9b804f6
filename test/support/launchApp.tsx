import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  cleanup,
  configure,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import {
  Animated,
  FlatList,
  Modal,
  ScrollView,
  SectionList,
  TextInput,
} from 'react-native';

import { App } from '../../App';
import { initializeApp } from '../../src/initializeApp';
import type { Schemas } from '../../src/services/api/types';
import {
  type Credentials,
  CREDENTIALS_KEY,
  useAuthStore,
} from '../../src/store/authStore';
import { createFakeDevice, type FakeDevice } from '../fakes/fakeDevice';
import { getApiUrl } from './accounts';
import { resetStores } from './storeRegistry';

configure({ asyncUtilTimeout: 30_000 });

// React Native loads these on first use. With a cold cache that would outlast a query's timeout.
void [Animated.View, FlatList, Modal, ScrollView, SectionList, TextInput];

/** Ends the app as the system would: memory is lost, and storage is kept. */
async function terminateApp(): Promise<void> {
  await cleanup();
  useAuthStore.getState().account?.cache.close();
  await resetStores();
}

// A real server answers at any time, so its updates cannot be wrapped in act().
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

afterEach(async () => {
  await terminateApp();
  await AsyncStorage.clear();
  await resetStores();
});

type LaunchOptions = {
  /** Starts signed in. */
  account?: Schemas['SignInResponse'];
  device?: FakeDevice;
  apiBaseUrl?: string;
};

/** Renders the whole app on a fake phone, ending any instance that is running. */
export async function launchApp({
  account,
  device = createFakeDevice(),
  apiBaseUrl = getApiUrl(),
}: LaunchOptions = {}) {
  await terminateApp();
  if (account) {
    const credentials: Credentials = {
      userId: account.user.id,
      token: account.token,
    };
    await device.secureStorage.setItem(
      CREDENTIALS_KEY,
      JSON.stringify(credentials)
    );
  }
  initializeApp({ device, apiBaseUrl });
  await render(<App />);

  return {
    device,
    setOnline: (isOnline: boolean) =>
      act(async () => device.network.setOnline(isOnline)),
    terminate: terminateApp,
    relaunch: () => launchApp({ device, apiBaseUrl }),
  };
}

type Element = typeof screen.container;

function isMounted(element: Element): boolean {
  return element.parent
    ? isMounted(element.parent)
    : element === screen.container;
}

/** Waits for an enabled control, then presses it. */
export async function pressControl(
  name: string | RegExp,
  role: 'button' | 'tab' | 'radio' | 'checkbox' | 'link' = 'button'
): Promise<void> {
  const control = await screen.findByRole(role, { name, disabled: false });
  // A snackbar remounts when a sheet closes, and a press on its old element is ignored.
  await (isMounted(control)
    ? fireEvent.press(control)
    : pressControl(name, role));
}

export async function enterText(
  label: string | RegExp,
  text: string
): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Opens a `DateTimeField` and picks "2027-01-11" or "07:00". */
export async function pickDateTime(
  label: string,
  value: string
): Promise<void> {
  await pressControl(new RegExp(`^${label},`));
  await enterText('Picker value', value);
}
