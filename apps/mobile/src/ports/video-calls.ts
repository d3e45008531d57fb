import type { CallState } from '@portal/video-call/call-state';
import type { SignallingServer } from '@portal/video-call/signalling-channel';
import type { ComponentType } from 'react';

export type CameraFacing = 'front' | 'back';

export interface VideoStream {
  /** Identifies the stream to the native view. */
  toURL: () => string;
}

export type VideoCallState = CallState<VideoStream>;

/** The patient's side of one call. The settings can be changed before `join`. */
export interface VideoCall {
  /** Call it once. It never rejects: a failure is reported through `onStateChange`. */
  join: (callRoomId: string) => Promise<void>;
  leave: () => void;
  setMuted: (isMuted: boolean) => void;
  setCameraOff: (isCameraOff: boolean) => void;
  /** Resolves to the camera that is in use afterwards. */
  switchCamera: () => Promise<CameraFacing>;
}

/** The text of the notification that Android shows for the length of a call. */
export interface CallNotification {
  title: string;
  body: string;
}

export interface VideoCallOptions {
  server: SignallingServer;
  notification: CallNotification;
  onStateChange: (state: VideoCallState) => void;
}

export interface VideoCalls {
  /** Never shows a prompt. */
  hasPermissions: () => Promise<boolean>;
  /** Resolves to true when both the camera and the microphone are granted. */
  requestPermissions: () => Promise<boolean>;
  createCall: (options: VideoCallOptions) => VideoCall;
  /** Both views fill their parent. The local one is drawn above the remote one. */
  LocalVideo: ComponentType<{ stream: VideoStream; facing: CameraFacing }>;
  RemoteVideo: ComponentType<{ stream: VideoStream }>;
}
