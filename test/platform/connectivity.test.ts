import { DeviceEventEmitter, NativeModules } from 'react-native';

import { createConnectivity } from '../../src/platform/connectivity';

// jest-expo replaces only the native module, so NetInfo's own reachability polling is under test.
NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });

function emitNativeState(isConnected: boolean | null, details = {}) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'wifi', isConnected, details });
}

async function subscribeToConnectivity() {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);
  return listener;
}

it('reports the current state, then each change', async () => {
  const listener = await subscribeToConnectivity();
  emitNativeState(false);
  emitNativeState(true);
  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});

it('does not report a change of signal strength', async () => {
  const listener = await subscribeToConnectivity();
  emitNativeState(true, { strength: 40 });
  expect(listener).toHaveBeenCalledTimes(1);
});

it('treats an unknown state as connected', async () => {
  const listener = await subscribeToConnectivity();
  emitNativeState(false);
  emitNativeState(null);
  expect(listener).toHaveBeenLastCalledWith(true);
});

it('sends no reachability request on a new connection', async () => {
  const fetchMock = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('No network'));
  await subscribeToConnectivity();
  emitNativeState(false);
  emitNativeState(true);
  await jest.advanceTimersByTimeAsync(120_000);
  expect(fetchMock).not.toHaveBeenCalled();
});
