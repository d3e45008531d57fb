export type CallStatus =
  /** Opening the camera and entering the room. */
  | 'joining'
  /** In the room, without the other participant. */
  | 'waiting'
  | 'connecting'
  | 'connected'
  | 'reconnecting'
  /** The other participant hung up, and can still return. */
  | 'peerLeft';

export type CallFailure =
  /** The camera or microphone is missing, busy or denied. */
  | 'deviceUnavailable'
  | 'offline'
  /** The server failed, or has no relay configured. */
  | 'serviceUnavailable'
  /** Outside the call window, or the appointment is not booked. */
  | 'notOpen'
  | 'refused'
  /** The same participant joined on another connection. */
  | 'replaced'
  /** Both participants are in the room, but no media connection could be made. */
  | 'mediaFailed';

export interface MediaSettings {
  isMuted: boolean;
  isCameraOff: boolean;
}

export interface CallState<Stream> {
  status: CallStatus;
  /** Once set, the call has ended and `status` keeps the last value that it had. */
  failure: CallFailure | null;
  /** Stays true after the first media connection. A failure before it is a failure to start. */
  hasBeenConnected: boolean;
  localStream: Stream | null;
  remoteStream: Stream | null;
  remoteSettings: MediaSettings;
}

export const DEFAULT_MEDIA_SETTINGS: MediaSettings = { isMuted: false, isCameraOff: false };

export const INITIAL_CALL_STATE: CallState<never> = {
  status: 'joining',
  failure: null,
  hasBeenConnected: false,
  localStream: null,
  remoteStream: null,
  remoteSettings: DEFAULT_MEDIA_SETTINGS,
};
