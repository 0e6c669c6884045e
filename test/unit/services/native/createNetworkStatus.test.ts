import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import {createNetworkStatus} from 'services/native/createNetworkStatus';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const netInfo = jest.mocked(NetInfo);

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %s is reported as isOnline %s', (isConnected, expected) => {
  const listener = jest.fn();
  createNetworkStatus().subscribe(listener);
  netInfo.addEventListener.mock.lastCall?.[0]({isConnected} as NetInfoState);
  expect(listener.mock.calls).toEqual([[expected]]);
});

test('no third-party server is polled for reachability', () => {
  createNetworkStatus();
  const configuration = netInfo.configure.mock.lastCall?.[0];
  expect(configuration?.reachabilityShouldRun?.()).toBe(false);
});
