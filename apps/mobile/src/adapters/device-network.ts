import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { Network } from '../ports/network';

export const deviceNetwork: Network = {
  fetch: (url, init) => fetch(url, init),

  openWebSocket: (url) => new WebSocket(url),

  subscribeToConnectivity: (listener) => {
    function reportState({ isConnected = true }: NetworkState): void {
      listener(isConnected);
    }

    void getNetworkStateAsync().then(reportState);
    const subscription = addNetworkStateListener(reportState);
    return () => subscription.remove();
  },
};
