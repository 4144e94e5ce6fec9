import { DeviceEventEmitter } from 'react-native';

import { createDeviceConnectivity } from './connectivity';

// Only the native module is replaced, so NetInfo's own reachability check runs. Like iOS, it reports no reachability.
jest.mock('@react-native-community/netinfo/src/internal/nativeModule', () => ({
  __esModule: true,
  default: {
    configure() {},
    addListener() {},
    removeListeners() {},
    getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
  },
}));

test('it reports each state, an unknown one as connected, and makes no request of its own', async () => {
  jest.useFakeTimers();
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 });
  const states = [];

  const unsubscribe = createDeviceConnectivity().subscribe((isConnected) => states.push(isConnected));
  await jest.advanceTimersByTimeAsync(120_000);
  expect(states.at(-1)).toBe(true);
  for (const isConnected of [false, null]) {
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'unknown', isConnected });
  }
  unsubscribe();

  expect(states.slice(-2)).toEqual([false, true]);
  expect(fetchSpy).not.toHaveBeenCalled();
});
