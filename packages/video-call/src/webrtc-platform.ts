import type { IceCandidate, IceConfiguration } from '@portal/contract/video-calls';

// The parts of the standard WebRTC API that a browser and react-native-webrtc both implement.

interface MediaTrack {
  readonly kind: string;
  enabled: boolean;
}

export interface CallStream {
  getTracks(): MediaTrack[];
}

interface SessionDescription {
  type: 'offer' | 'answer';
  sdp: string;
}

export interface PeerConnection<Stream> {
  readonly connectionState: string;
  addTrack(track: MediaTrack, stream: Stream): unknown;
  createOffer(options: { iceRestart: boolean }): Promise<{ sdp?: string }>;
  createAnswer(): Promise<{ sdp?: string }>;
  setLocalDescription(description: SessionDescription): Promise<void>;
  setRemoteDescription(description: SessionDescription): Promise<void>;
  addIceCandidate(candidate: IceCandidate): Promise<void>;
  addEventListener(type: 'connectionstatechange', listener: () => void): void;
  addEventListener(
    type: 'icecandidate',
    listener: (event: { candidate: IceCandidate | null }) => void,
  ): void;
  addEventListener(type: 'track', listener: (event: { streams: readonly Stream[] }) => void): void;
  close(): void;
}

export interface WebRtcPlatform<Stream> {
  /** Opens the camera and the microphone. */
  openLocalStream: () => Promise<Stream>;
  closeLocalStream: (stream: Stream) => void;
  createPeerConnection: (configuration: IceConfiguration) => PeerConnection<Stream>;
}
