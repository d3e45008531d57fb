import {
  getReconnectDelayMs,
  UNAUTHENTICATED_CLOSE_CODE,
  type LiveMessage,
} from '@portal/contract/live-events';
import { routes } from '@portal/contract/route-table';
import type { PortalDependencies } from '../ports/portal-dependencies';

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
  let failureCount = 0;

  function openSocket(): void {
    socket = network.openWebSocket(
      apiBaseUrl.replace(/^http/, 'ws') + routes.streamLiveEvents.path,
    );

    socket.onopen = () => socket.send(JSON.stringify({ token }));

    socket.onmessage = (event: MessageEvent<string>) => {
      failureCount = 0;
      listener.onMessage(JSON.parse(event.data) as LiveMessage);
    };

    socket.onclose = ({ code }) => {
      if (code === UNAUTHENTICATED_CLOSE_CODE) listener.onTokenRefused();

      reconnectTimer = setTimeout(openSocket, getReconnectDelayMs(failureCount, code));
      failureCount += 1;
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
