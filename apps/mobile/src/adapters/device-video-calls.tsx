import { CallSession } from '@portal/video-call/call-session';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { PermissionsAndroid, Platform, StyleSheet } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import {
  mediaDevices,
  permissions,
  RTCPeerConnection,
  RTCView,
  type MediaStream,
  type MediaStreamTrack,
} from 'react-native-webrtc';
import type { CameraFacing, VideoCall, VideoCallOptions, VideoCalls } from '../ports/video-calls';
import { runCallForegroundService } from './call-foreground-service';

const KEEP_AWAKE_TAG = 'video-call';
const ANDROID_12_API_LEVEL = 31;

// Enough for a consultation, at a bit rate that a weak mobile connection can carry.
const VIDEO_FORMAT = { width: 640, height: 480, frameRate: 30 };

function getCameraFacing(videoTrack: MediaStreamTrack | undefined): CameraFacing {
  return videoTrack?.getSettings().facingMode === 'environment' ? 'back' : 'front';
}

/** `InCallManager.start` ignores a Bluetooth headset without this permission. */
async function requestBluetoothPermission(): Promise<void> {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_12_API_LEVEL) return;

  await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT);
}

function createCall({ server, notification, onStateChange }: VideoCallOptions): VideoCall {
  const serviceController = new AbortController();
  let videoTrack: MediaStreamTrack | undefined;

  async function openLocalStream(): Promise<MediaStream> {
    const stream = await mediaDevices.getUserMedia({
      audio: true,
      video: { ...VIDEO_FORMAT, facingMode: 'user' },
    });
    [videoTrack] = stream.getVideoTracks();

    // Video mode routes the sound to the speaker, unless a headset is connected.
    InCallManager.start({ media: 'video' });
    void activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    if (Platform.OS === 'android') {
      void runCallForegroundService(notification, serviceController.signal);
    }
    return stream;
  }

  function closeLocalStream(stream: MediaStream): void {
    // `track.stop()` only disables a track. `release()` frees the camera and the microphone.
    stream.release();
    videoTrack = undefined;

    InCallManager.stop();
    void deactivateKeepAwake(KEEP_AWAKE_TAG);
    serviceController.abort();
  }

  const session = new CallSession<MediaStream>({
    server,
    onStateChange,
    role: 'patient',
    platform: {
      openLocalStream,
      closeLocalStream,
      createPeerConnection: (configuration) => new RTCPeerConnection(configuration),
    },
  });

  return {
    join: (callRoomId) => session.join(callRoomId),
    leave: () => session.leave(),
    setMuted: (isMuted) => session.setMuted(isMuted),
    setCameraOff: (isCameraOff) => session.setCameraOff(isCameraOff),
    switchCamera: async () => {
      const facingMode = getCameraFacing(videoTrack) === 'front' ? 'environment' : 'user';
      await videoTrack?.applyConstraints({ ...VIDEO_FORMAT, facingMode });
      return getCameraFacing(videoTrack);
    },
  };
}

export const deviceVideoCalls: VideoCalls = {
  hasPermissions: async () => {
    const cameraStatus: unknown = await permissions.query({ name: 'camera' });
    const microphoneStatus: unknown = await permissions.query({ name: 'microphone' });
    return cameraStatus === 'granted' && microphoneStatus === 'granted';
  },

  requestPermissions: async () => {
    const isCameraGranted: unknown = await permissions.request({ name: 'camera' });
    const isMicrophoneGranted: unknown = await permissions.request({ name: 'microphone' });
    await requestBluetoothPermission();

    return Boolean(isCameraGranted && isMicrophoneGranted);
  },

  createCall,

  LocalVideo: ({ stream, facing }) => (
    <RTCView
      streamURL={stream.toURL()}
      mirror={facing === 'front'}
      objectFit="cover"
      zOrder={1}
      style={StyleSheet.absoluteFill}
    />
  ),

  RemoteVideo: ({ stream }) => (
    <RTCView streamURL={stream.toURL()} objectFit="contain" style={StyleSheet.absoluteFill} />
  ),
};
