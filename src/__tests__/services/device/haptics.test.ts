import { notificationAsync } from 'expo-haptics';

import { haptics } from '../../../services/device/native/haptics';

jest.mock('expo-haptics');

test.each([
  ['playSuccess', 'success'],
  ['playWarning', 'warning'],
] as const)('%s plays the system’s %s feedback', (method, expectedType) => {
  haptics[method]();

  expect(notificationAsync).toHaveBeenLastCalledWith(expectedType);
});
