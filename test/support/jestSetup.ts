import 'react-native-gesture-handler/jestSetup';
import '../../src/i18n';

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
