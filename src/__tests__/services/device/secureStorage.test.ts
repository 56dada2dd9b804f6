import * as SecureStore from 'expo-secure-store';

import { secureStorage } from '../../../services/device/native/secureStorage';

jest.mock('expo-secure-store');

test('secrets are stored for this device only', async () => {
  await secureStorage.setItem('credentials', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    'credentials',
    'secret',
    { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }
  );
});
