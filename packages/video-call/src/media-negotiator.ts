import { SECOND_MS } from '@portal/contract/durations';
import type { CallRole, CallRoomMessage, IceConfiguration } from '@portal/contract/video-calls';
import type { CallStatus } from './call-state.ts';
import { MediaConnection } from './media-connection.ts';
import type { SignallingChannel } from './signalling-channel.ts';
import type { CallStream, WebRtcPlatform } from './webrtc-platform.ts';

const MEDIA_TIMEOUT_MS = 30 * SECOND_MS;

interface MediaNegotiatorOptions<Stream> {
  role: CallRole;
  platform: WebRtcPlatform<Stream>;
  localStream: Stream;
  channel: SignallingChannel;
  /** `status` or `remoteStream` may have changed. */
  onChange: () => void;
  onFailure: () => void;
}

/**
 * Keeps a media connection to the other participant. Only the patient makes offers, so two offers
 * never collide. The clinician requests one whenever either side enters the room, and names the
 * connection that it holds: the patient restarts ICE on that connection, or starts a new one.
 */
export class MediaNegotiator<Stream extends CallStream> {
  readonly #options: MediaNegotiatorOptions<Stream>;
  #connection: MediaConnection<Stream> | null = null;
  #remoteStream: Stream | null = null;
  #messageQueue = Promise.resolve();
  #mediaTimer: ReturnType<typeof setTimeout> | undefined;
  /** `unknown` from a media interruption until the other participant's next message. */
  #peerPresence: 'unknown' | 'present' | 'left' = 'unknown';
  #isClosed = false;

  constructor(options: MediaNegotiatorOptions<Stream>) {
    this.#options = options;
  }

  get remoteStream(): Stream | null {
    return this.#remoteStream;
  }

  get status(): CallStatus {
    if (this.#connection?.isConnected) return 'connected';
    if (this.#connection?.hasBeenConnected || !this.#options.channel.isReady) return 'reconnecting';
    if (this.#connection) return 'connecting';
    return this.#peerPresence === 'left' ? 'peerLeft' : 'waiting';
  }

  /** Handles messages one at a time, in the order of their arrival. */
  enqueueMessage(message: CallRoomMessage, iceConfiguration: IceConfiguration): void {
    this.#messageQueue = this.#messageQueue
      .then(() => this.#handleMessage(message, iceConfiguration))
      .then(this.#options.onChange, this.#options.onFailure);
  }

  close(): void {
    this.#isClosed = true;
    this.#closeConnection();
  }

  async #handleMessage(
    message: CallRoomMessage,
    iceConfiguration: IceConfiguration,
  ): Promise<void> {
    if (this.#isClosed) return;
    if (message.type !== 'ready') this.#peerPresence = 'present';

    switch (message.type) {
      case 'ready':
      case 'peerJoined':
        return this.#requestOffer();
      case 'offerRequest': {
        const connection =
          this.#findConnection(message.connectionId) ??
          this.#openConnection(createConnectionId(), iceConfiguration);
        return connection.sendOffer();
      }
      case 'offer': {
        const connection =
          this.#findConnection(message.connectionId) ??
          this.#openConnection(message.connectionId, iceConfiguration);
        return connection.answerOffer(message);
      }
      case 'answer':
        return this.#findConnection(message.connectionId)?.acceptAnswer(message);
      case 'candidate':
        return this.#findConnection(message.connectionId)?.addCandidate(message.candidate);
      case 'hangUp':
        this.#peerPresence = 'left';
        return this.#closeConnection();
    }
  }

  #requestOffer(): void {
    const { role, channel } = this.#options;
    if (role !== 'clinician') return;

    channel.sendSignal({ type: 'offerRequest', connectionId: this.#connection?.id ?? null });
  }

  #findConnection(connectionId: string | null): MediaConnection<Stream> | null {
    return this.#connection?.id === connectionId ? this.#connection : null;
  }

  #openConnection(id: string, iceConfiguration: IceConfiguration): MediaConnection<Stream> {
    const { platform, localStream, channel, onChange } = this.#options;
    this.#closeConnection();
    this.#startMediaTimer();

    this.#connection = new MediaConnection({
      id,
      peerConnection: platform.createPeerConnection(iceConfiguration),
      localStream,
      sendSignal: (signal) => channel.sendSignal(signal),
      onRemoteStream: (stream) => {
        this.#remoteStream = stream;
        onChange();
      },
      onConnected: () => {
        this.#stopMediaTimer();
        onChange();
      },
      onInterruption: () => this.#recoverMedia(),
    });
    return this.#connection;
  }

  /** Entering the room again causes an offer request, and so an ICE restart. */
  #recoverMedia(): void {
    this.#peerPresence = 'unknown';
    this.#startMediaTimer();
    this.#options.channel.reconnect();
    this.#options.onChange();
  }

  #startMediaTimer(): void {
    this.#mediaTimer ??= setTimeout(() => {
      if (this.#peerPresence === 'present') return this.#options.onFailure();

      // The other participant has lost the network or closed the app, and may still return.
      this.#closeConnection();
      this.#options.onChange();
    }, MEDIA_TIMEOUT_MS);
  }

  #stopMediaTimer(): void {
    clearTimeout(this.#mediaTimer);
    this.#mediaTimer = undefined;
  }

  #closeConnection(): void {
    this.#stopMediaTimer();
    this.#connection?.close();
    this.#connection = null;
    this.#remoteStream = null;
  }
}

/** The id only has to differ from earlier ones in the same room; it is not a secret. */
function createConnectionId(): string {
  return Math.random().toString(36).slice(2);
}
