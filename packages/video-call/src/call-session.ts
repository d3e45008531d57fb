import type { CallRole, CallRoomMessage } from '@portal/contract/video-calls';
import {
  DEFAULT_MEDIA_SETTINGS,
  INITIAL_CALL_STATE,
  type CallFailure,
  type CallState,
  type MediaSettings,
} from './call-state.ts';
import { MediaNegotiator } from './media-negotiator.ts';
import { SignallingChannel, type SignallingServer } from './signalling-channel.ts';
import type { CallStream, WebRtcPlatform } from './webrtc-platform.ts';

interface CallSessionOptions<Stream> {
  role: CallRole;
  server: SignallingServer;
  platform: WebRtcPlatform<Stream>;
  /** Not called after `leave` or after a state with a failure. */
  onStateChange: (state: CallState<Stream>) => void;
}

/** One participant's side of a call. It joins once; create another session to join again. */
export class CallSession<Stream extends CallStream> {
  readonly #options: CallSessionOptions<Stream>;
  #state: CallState<Stream> = INITIAL_CALL_STATE;
  #settings = DEFAULT_MEDIA_SETTINGS;
  #localStream: Stream | undefined;
  #channel: SignallingChannel | undefined;
  #negotiator: MediaNegotiator<Stream> | undefined;
  #hasEnded = false;

  constructor(options: CallSessionOptions<Stream>) {
    this.#options = options;
  }

  /** Never rejects: a failure is reported through `onStateChange`. */
  async join(callRoomId: string): Promise<void> {
    const { platform } = this.#options;

    const localStream = await platform.openLocalStream().catch(() => undefined);
    if (!localStream) return this.#endWithFailure('deviceUnavailable');
    if (this.#hasEnded) return platform.closeLocalStream(localStream);

    this.#localStream = localStream;
    this.#applySettings(this.#settings);
    this.#updateState({ localStream });
    await this.#enterRoom(callRoomId, localStream);
  }

  leave(): void {
    this.#channel?.sendSignal({ type: 'hangUp' });
    this.#releaseResources();
  }

  setMuted(isMuted: boolean): void {
    this.#applySettings({ ...this.#settings, isMuted });
  }

  setCameraOff(isCameraOff: boolean): void {
    this.#applySettings({ ...this.#settings, isCameraOff });
  }

  #enterRoom(callRoomId: string, localStream: Stream): Promise<void> {
    const { role, server, platform } = this.#options;

    this.#channel = new SignallingChannel(server, callRoomId, {
      onMessage: (message, iceConfiguration) => {
        this.#exchangeSettings(message);
        this.#negotiator?.enqueueMessage(message, iceConfiguration);
      },
      onInterruption: () => this.#reportStatus(),
      onFailure: (failure) => this.#endWithFailure(failure),
    });
    this.#negotiator = new MediaNegotiator({
      role,
      platform,
      localStream,
      channel: this.#channel,
      onChange: () => this.#reportStatus(),
      onFailure: () => this.#endWithFailure('mediaFailed'),
    });

    return this.#channel.connect();
  }

  #applySettings(settings: MediaSettings): void {
    this.#settings = settings;

    for (const track of this.#localStream?.getTracks() ?? []) {
      track.enabled = track.kind === 'audio' ? !settings.isMuted : !settings.isCameraOff;
    }
    this.#sendSettings();
  }

  #sendSettings(): void {
    this.#channel?.sendSignal({ type: 'mediaSettings', ...this.#settings });
  }

  /** Every negotiation repeats the settings, because the other side may have missed a change. */
  #exchangeSettings(message: CallRoomMessage): void {
    if (message.type === 'offer' || message.type === 'answer') this.#sendSettings();

    if (message.type === 'mediaSettings') {
      const { isMuted, isCameraOff } = message;
      this.#updateState({ remoteSettings: { isMuted, isCameraOff } });
    }
  }

  #reportStatus(): void {
    if (!this.#negotiator) return;

    const { status, remoteStream } = this.#negotiator;
    const hasBeenConnected = this.#state.hasBeenConnected || status === 'connected';
    this.#updateState({ status, remoteStream, hasBeenConnected });
  }

  #updateState(changes: Partial<CallState<Stream>>): void {
    if (this.#hasEnded) return;

    this.#state = { ...this.#state, ...changes };
    this.#options.onStateChange(this.#state);
  }

  #endWithFailure(failure: CallFailure): void {
    this.#updateState({ failure, localStream: null, remoteStream: null });
    this.#releaseResources();
  }

  #releaseResources(): void {
    if (this.#hasEnded) return;
    this.#hasEnded = true;

    this.#channel?.close();
    this.#negotiator?.close();
    if (this.#localStream) this.#options.platform.closeLocalStream(this.#localStream);
  }
}
