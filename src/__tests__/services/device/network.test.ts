import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createNetwork } from '../../../services/device/native/network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
);

const network = createNetwork('https://kasrat.example.com');

test('the probe calls our own server and accepts its 200', async () => {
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
    network.subscribe(listener);

    jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({
      isConnected,
      isInternetReachable,
    } as NetInfoState);

    expect(listener).toHaveBeenCalledWith(expected);
  }
);

test('the state is read again when the app returns to the foreground', () => {
  network.subscribe(jest.fn());

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
