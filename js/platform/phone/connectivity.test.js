import NetInfo from '@react-native-community/netinfo';
import {createConnectivity} from './connectivity';

jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));

test('reachability polling is disabled', () => {
  createConnectivity();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected %s is reported as isOnline %s', (isConnected, expected) => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);
  NetInfo.addEventListener.mock.lastCall[0]({isConnected});
  expect(listener).toHaveBeenCalledWith(expected);
});
