import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

import { network } from './network';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
  getNetworkStateAsync: jest.fn(() => Promise.resolve({ isConnected: false })),
}));

test('reports that the phone started offline', async () => {
  const listener = jest.fn();

  network.subscribe(listener);
  await getNetworkStateAsync();

  expect(listener.mock.calls).toEqual([[false]]);
});

test('ignores an initial state that arrives after a change', async () => {
  const listener = jest.fn();
  network.subscribe(listener);

  jest.mocked(addNetworkStateListener).mock.lastCall?.[0]({ isConnected: true });
  await getNetworkStateAsync();

  expect(listener.mock.calls).toEqual([[true]]);
});

test('reads the state again when the app returns to the foreground', async () => {
  const addAppStateListener = jest.spyOn(AppState, 'addEventListener');
  const listener = jest.fn();
  network.subscribe(listener);
  jest.mocked(addNetworkStateListener).mock.lastCall?.[0]({ isConnected: false });
  jest.mocked(getNetworkStateAsync).mockResolvedValueOnce({ isConnected: true });

  addAppStateListener.mock.lastCall?.[1]('active');
  await getNetworkStateAsync();

  expect(listener).toHaveBeenLastCalledWith(true);
});
