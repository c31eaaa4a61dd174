import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import type { Network } from '../network';

export const network: Network = {
  subscribe(listener) {
    let isPendingReadObsolete = false;
    // `isInternetReachable` is ignored: the server may be on the shop's own network.
    const reportState = (state: NetworkState) => listener(state.isConnected !== false);

    function readState() {
      isPendingReadObsolete = false;
      void getNetworkStateAsync().then((state) => {
        if (!isPendingReadObsolete) reportState(state);
      });
    }

    const networkSubscription = addNetworkStateListener((state) => {
      isPendingReadObsolete = true;
      reportState(state);
    });
    // Android can block a background app's network, and the library sends no event when that ends.
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') readState();
    });
    readState();

    return () => {
      isPendingReadObsolete = true;
      networkSubscription.remove();
      appStateSubscription.remove();
    };
  },
};
