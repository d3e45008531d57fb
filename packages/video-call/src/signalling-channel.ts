import { buildRoutePath, REQUEST_TIMEOUT_MS } from '@portal/contract/api-client';
import { SECOND_MS } from '@portal/contract/durations';
import { hasErrorCode, isRetryableError } from '@portal/contract/errors';
import { UNAUTHENTICATED_CLOSE_CODE } from '@portal/contract/live-events';
import {
  REPLACED_CLOSE_CODE,
  videoCallRoutes,
  type CallRoomMessage,
  type CallSignal,
  type IceConfiguration,
  type RoomCredentials,
} from '@portal/contract/video-calls';
import type { CallFailure } from './call-state.ts';

const RETRY_DELAY_MS = SECOND_MS;
const RECONNECTION_TIMEOUT_MS = 60 * SECOND_MS;

export interface SignallingServer {
  baseUrl: string;
  /** Called before every connection, because a room token expires within a minute. */
  requestCredentials: (callRoomId: string) => Promise<RoomCredentials>;
  openWebSocket: (url: string) => WebSocket;
}

interface SignallingListener {
  /** `ready` arrives after every connection, with the configuration that was issued for it. */
  onMessage: (message: CallRoomMessage, iceConfiguration: IceConfiguration) => void;
  onInterruption: () => void;
  /** The channel is closed and does not reconnect. */
  onFailure: (failure: CallFailure) => void;
}

function classifyRequestError(error: unknown): CallFailure {
  if (hasErrorCode(error, 'network_unavailable')) return 'offline';
  if (isRetryableError(error)) return 'serviceUnavailable';
  return hasErrorCode(error, 'call_not_open') ? 'notOpen' : 'refused';
}

function classifySocketClose({ code, reason }: { code?: number; reason?: string }): CallFailure {
  if (code === REPLACED_CLOSE_CODE) return 'replaced';
  if (code !== UNAUTHENTICATED_CLOSE_CODE) return 'serviceUnavailable';
  return reason === 'call_not_open' ? 'notOpen' : 'refused';
}

/** One participant's socket to a call room. Once it has been ready, it reconnects by itself. */
export class SignallingChannel {
  readonly #server: SignallingServer;
  readonly #callRoomId: string;
  readonly #listener: SignallingListener;
  #socket: WebSocket | null = null;
  #isReady = false;
  #hasBeenReady = false;
  /** Changes on every disconnection, which discards the credentials request in progress. */
  #attemptNumber = 0;
  #attemptTimer: ReturnType<typeof setTimeout> | undefined;
  #reconnectionTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(server: SignallingServer, callRoomId: string, listener: SignallingListener) {
    this.#server = server;
    this.#callRoomId = callRoomId;
    this.#listener = listener;
  }

  get isReady(): boolean {
    return this.#isReady;
  }

  async connect(): Promise<void> {
    const attemptNumber = this.#attemptNumber;

    try {
      const credentials = await this.#server.requestCredentials(this.#callRoomId);
      if (attemptNumber === this.#attemptNumber) this.#openSocket(credentials);
    } catch (error) {
      if (attemptNumber === this.#attemptNumber) this.#handleFailure(classifyRequestError(error));
    }
  }

  /** Replaces a socket that may be dead: a change of network causes no close event. */
  reconnect(): void {
    if (this.#isReady) this.#handleFailure('offline');
  }

  /** Drops `signal` while the channel is not ready. Every reconnection negotiates again. */
  sendSignal(signal: CallSignal): void {
    if (this.#isReady) this.#socket?.send(JSON.stringify(signal));
  }

  close(): void {
    clearTimeout(this.#reconnectionTimer);
    this.#disconnect();
  }

  #openSocket({ roomToken, iceConfiguration }: RoomCredentials): void {
    const params = { callRoomId: this.#callRoomId };
    const socket = this.#server.openWebSocket(
      this.#server.baseUrl.replace(/^http/, 'ws') +
        buildRoutePath(videoCallRoutes.streamCallSignals, { params }),
    );
    this.#socket = socket;
    this.#attemptTimer = setTimeout(
      () => this.#handleFailure('serviceUnavailable'),
      REQUEST_TIMEOUT_MS,
    );

    socket.onopen = () => socket.send(JSON.stringify({ token: roomToken }));
    socket.onclose = (event) => this.#handleFailure(classifySocketClose(event));
    socket.onmessage = (event: MessageEvent<string>) => {
      const message = JSON.parse(event.data) as CallRoomMessage;
      if (message.type === 'ready') this.#markReady();
      this.#listener.onMessage(message, iceConfiguration);
    };
  }

  #markReady(): void {
    clearTimeout(this.#attemptTimer);
    clearTimeout(this.#reconnectionTimer);
    this.#isReady = true;
    this.#hasBeenReady = true;
  }

  #handleFailure(failure: CallFailure): void {
    const isTransient = failure === 'offline' || failure === 'serviceUnavailable';
    if (!isTransient || !this.#hasBeenReady) return this.#closeWithFailure(failure);

    const wasReady = this.#isReady;
    this.#disconnect();
    this.#attemptTimer = setTimeout(() => void this.connect(), RETRY_DELAY_MS);
    if (!wasReady) return;

    this.#reconnectionTimer = setTimeout(
      () => this.#closeWithFailure('offline'),
      RECONNECTION_TIMEOUT_MS,
    );
    this.#listener.onInterruption();
  }

  #closeWithFailure(failure: CallFailure): void {
    this.close();
    this.#listener.onFailure(failure);
  }

  #disconnect(): void {
    clearTimeout(this.#attemptTimer);
    this.#attemptNumber += 1;
    this.#isReady = false;
    if (!this.#socket) return;

    this.#socket.onopen = null;
    this.#socket.onmessage = null;
    this.#socket.onclose = null;
    this.#socket.close();
    this.#socket = null;
  }
}
