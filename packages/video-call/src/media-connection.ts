import type { CallSignal, IceCandidate } from '@portal/contract/video-calls';
import type { CallStream, PeerConnection } from './webrtc-platform.ts';

interface MediaConnectionOptions<Stream> {
  id: string;
  peerConnection: PeerConnection<Stream>;
  localStream: Stream;
  sendSignal: (signal: CallSignal) => void;
  onRemoteStream: (stream: Stream) => void;
  onConnected: () => void;
  onInterruption: () => void;
}

interface NumberedDescription {
  offerNumber: number;
  sdp: string;
}

/**
 * Negotiates one peer connection. A description is sent before it is applied, so that it precedes
 * its candidates. The caller must wait for each method before it calls the next.
 */
export class MediaConnection<Stream extends CallStream> {
  readonly id: string;
  readonly #peerConnection: PeerConnection<Stream>;
  readonly #sendSignal: (signal: CallSignal) => void;
  #offerCount = 0;
  #hasBeenConnected = false;
  #isClosed = false;

  constructor({
    id,
    peerConnection,
    localStream,
    sendSignal,
    ...listener
  }: MediaConnectionOptions<Stream>) {
    this.id = id;
    this.#peerConnection = peerConnection;
    this.#sendSignal = sendSignal;

    for (const track of localStream.getTracks()) peerConnection.addTrack(track, localStream);

    peerConnection.addEventListener('icecandidate', ({ candidate }) => {
      if (candidate) sendSignal({ type: 'candidate', connectionId: id, candidate });
    });

    // react-native-webrtc closes asynchronously, and delivers queued events meanwhile.
    peerConnection.addEventListener('track', ({ streams: [stream] }) => {
      if (stream && !this.#isClosed) listener.onRemoteStream(stream);
    });
    peerConnection.addEventListener('connectionstatechange', () => {
      if (this.#isClosed) return;

      if (this.isConnected) {
        this.#hasBeenConnected = true;
        listener.onConnected();
      } else if (['disconnected', 'failed'].includes(peerConnection.connectionState)) {
        listener.onInterruption();
      }
    });
  }

  get isConnected(): boolean {
    return this.#peerConnection.connectionState === 'connected';
  }

  get hasBeenConnected(): boolean {
    return this.#hasBeenConnected;
  }

  /** Every offer after the first restarts ICE. */
  async sendOffer(): Promise<void> {
    const { sdp = '' } = await this.#peerConnection.createOffer({
      iceRestart: this.#offerCount > 0,
    });
    this.#offerCount += 1;

    this.#sendSignal({ type: 'offer', connectionId: this.id, offerNumber: this.#offerCount, sdp });
    await this.#peerConnection.setLocalDescription({ type: 'offer', sdp });
  }

  async answerOffer(offer: NumberedDescription): Promise<void> {
    await this.#peerConnection.setRemoteDescription({ type: 'offer', sdp: offer.sdp });
    const { sdp = '' } = await this.#peerConnection.createAnswer();

    this.#sendSignal({
      type: 'answer',
      connectionId: this.id,
      offerNumber: offer.offerNumber,
      sdp,
    });
    await this.#peerConnection.setLocalDescription({ type: 'answer', sdp });
  }

  /** Ignores the answer to an offer that a later one has replaced. */
  async acceptAnswer({ offerNumber, sdp }: NumberedDescription): Promise<void> {
    if (offerNumber !== this.#offerCount) return;

    await this.#peerConnection.setRemoteDescription({ type: 'answer', sdp });
  }

  async addCandidate(candidate: IceCandidate): Promise<void> {
    // A candidate of a replaced description is rejected. The current description has its own.
    await this.#peerConnection.addIceCandidate(candidate).catch(() => undefined);
  }

  close(): void {
    this.#isClosed = true;
    this.#peerConnection.close();
  }
}
