export interface Network {
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  openWebSocket: (url: string) => WebSocket;
  /** Reports the current state, then every change. Returns the function that unsubscribes. */
  subscribeToConnectivity: (listener: (isConnected: boolean) => void) => () => void;
}
