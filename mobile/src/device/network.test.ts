import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { nativeNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %s with unknown reachability reports online %s', (isConnected, expected) => {
  const listener = jest.fn();
  nativeNetwork.subscribe(listener);
  const handleState = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];

  handleState?.({ isConnected, isInternetReachable: null } as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expected);
});

test('the reachability check, which contacts a third party, is disabled', () => {
  nativeNetwork.subscribe(jest.fn());

  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

test('the state is read again when the app returns to the foreground', () => {
  nativeNetwork.subscribe(jest.fn());
  const handleAppState = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];

  handleAppState?.('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
