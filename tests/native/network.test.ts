import NetInfo from '@react-native-community/netinfo';
import { subscribeToNetwork } from '@/services/native/network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

it('disables the reachability probe before subscribing', () => {
  subscribeToNetwork(() => {});

  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
  expect(NetInfo.configure.mock.invocationCallOrder[0]).toBeLessThan(
    NetInfo.addEventListener.mock.invocationCallOrder[0],
  );
});

it.each([
  [{ isConnected: false }, false],
  [{ isConnected: null }, true],
  [{ isConnected: true, isInternetReachable: false }, true],
])('reports %j as connected: %s', (state, expected) => {
  const listener = jest.fn();
  subscribeToNetwork(listener);

  NetInfo.addEventListener.mock.lastCall[0](state);

  expect(listener).toHaveBeenLastCalledWith(expected);
});
