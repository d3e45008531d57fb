import { SECOND_MS } from '@portal/contract/durations';
import { UNAUTHENTICATED_CLOSE_CODE, type LiveMessage } from '@portal/contract/live-events';
import { routes } from '@portal/contract/route-table';
import type { PortalDependencies } from '../ports/portal-dependencies';

const MIN_RECONNECT_DELAY_MS = SECOND_MS;
const MAX_RECONNECT_DELAY_MS = 30 * SECOND_MS;

interface LiveEventListener {
  onMessage: (message: LiveMessage) => void;
  onTokenRefused: () => void;
}

/** Keeps the live event socket open, with exponential backoff, until the returned function is called. */
export function connectToLiveEvents(
  { apiBaseUrl, network }: Pick<PortalDependencies, 'apiBaseUrl' | 'network'>,
  token: string,
  listener: LiveEventListener,
): () => void {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;

  function openSocket(): void {
    socket = network.openWebSocket(
      apiBaseUrl.replace(/^http/, 'ws') + routes.streamLiveEvents.path,
    );

    socket.onopen = () => socket.send(JSON.stringify({ token }));

    socket.onmessage = (event: MessageEvent<string>) => {
      reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
      listener.onMessage(JSON.parse(event.data) as LiveMessage);
    };

    socket.onclose = ({ code }) => {
      if (code === UNAUTHENTICATED_CLOSE_CODE) listener.onTokenRefused();

      // The random factor spreads the reconnections of all phones after a server restart.
      reconnectTimer = setTimeout(openSocket, reconnectDelayMs * (0.5 + Math.random()));
      reconnectDelayMs = Math.min(2 * reconnectDelayMs, MAX_RECONNECT_DELAY_MS);
    };
  }

  openSocket();

  return () => {
    clearTimeout(reconnectTimer);
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
