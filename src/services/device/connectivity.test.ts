import { DeviceEventEmitter, NativeModules } from 'react-native';

import { createDeviceConnectivity } from './connectivity';

test('it reports each state, an unknown one as connected, and makes no request of its own', async () => {
  jest.useFakeTimers();
  // Like iOS, the native module reports no reachability, which is when NetInfo would run its own check.
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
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
