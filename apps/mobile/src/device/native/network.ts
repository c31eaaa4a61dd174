import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Network } from '../network';

export const network: Network = {
  subscribe(listener) {
    let isInitialStateObsolete = false;
    // `isInternetReachable` is ignored: the server may be on the shop's own network.
    const reportState = (state: NetworkState) => listener(state.isConnected !== false);

    const subscription = addNetworkStateListener((state) => {
      isInitialStateObsolete = true;
      reportState(state);
    });
    void getNetworkStateAsync().then((state) => {
      if (!isInitialStateObsolete) reportState(state);
    });

    return () => {
      isInitialStateObsolete = true;
      subscription.remove();
    };
  },
};
