import * as Network from 'expo-network';

import { createExpoConnectivity } from '@/src/services/connectivity/expoConnectivity';

jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(),
  addNetworkStateListener: jest.fn(),
}));

const addNetworkStateListener = jest.mocked(Network.addNetworkStateListener);

test.each([
  [{ isConnected: false }, false],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{}, true],
])('for the network state %p, isOnline is %p', async (networkState, expectedIsOnline) => {
  jest.mocked(Network.getNetworkStateAsync).mockResolvedValue(networkState);

  expect(await createExpoConnectivity().isOnline()).toBe(expectedIsOnline);
});

test('a network change reaches the listener', () => {
  const listener = jest.fn();
  createExpoConnectivity().subscribe(listener);
  const [emitNetworkState] = addNetworkStateListener.mock.lastCall!;

  emitNetworkState({ isConnected: false });

  expect(listener).toHaveBeenCalledWith(false);
});

test('unsubscribing removes the native listener', () => {
  const remove = jest.fn();
  addNetworkStateListener.mockReturnValue({ remove });
  const unsubscribe = createExpoConnectivity().subscribe(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalled();
});
