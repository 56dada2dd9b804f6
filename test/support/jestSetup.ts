import 'react-native-gesture-handler/jestSetup';
import '../../src/i18n';

import { timeoutManager } from '@tanstack/react-query';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock'
  )
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

jest.mock('expo-crypto', () => ({
  randomUUID: jest.requireActual('node:crypto').randomUUID,
}));

// The registry lets a test discard every store's memory, as ending the app does.
jest.mock(
  'zustand',
  () => jest.requireActual('./storeRegistry').zustandWithRegistry
);

// The query persister's 1 s write throttle cannot be cancelled, and would keep
// a worker alive for longer than the 500 ms that Jest gives it to exit.
timeoutManager.setTimeoutProvider({
  setTimeout(callback, delayMs) {
    return setTimeout(callback, delayMs).unref();
  },
  clearTimeout: (timeout) => clearTimeout(timeout),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: (interval) => clearInterval(interval),
});
