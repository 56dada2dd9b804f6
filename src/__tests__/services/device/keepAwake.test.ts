import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { keepAwake } from '../../../services/device/native/keepAwake';

jest.mock('expo-keep-awake');

test('deactivation releases the tag that activation holds', async () => {
  await keepAwake.activate();

  await keepAwake.deactivate();

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('live-session');
  expect(deactivateKeepAwake).toHaveBeenCalledWith('live-session');
});
