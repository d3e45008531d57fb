import { CallSession } from '@portal/video-call/call-session';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { StyleSheet } from 'react-native';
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

const KEEP_AWAKE_TAG = 'video-call';

// Enough for a consultation, at a bit rate that a weak mobile connection can carry.
const VIDEO_FORMAT = { width: 640, height: 480, frameRate: 30 };

function getCameraFacing(videoTrack: MediaStreamTrack | undefined): CameraFacing {
  return videoTrack?.getSettings().facingMode === 'environment' ? 'back' : 'front';
}

function createCall(options: VideoCallOptions): VideoCall {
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
    return stream;
  }

  function closeLocalStream(stream: MediaStream): void {
    // `track.stop()` only disables a track. `release()` frees the camera and the microphone.
    stream.release();
    videoTrack = undefined;

    InCallManager.stop();
    void deactivateKeepAwake(KEEP_AWAKE_TAG);
  }

  const session = new CallSession<MediaStream>({
    ...options,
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
    const cameraStatus = await permissions.query({ name: 'camera' });
    const microphoneStatus = await permissions.query({ name: 'microphone' });
    return cameraStatus === 'granted' && microphoneStatus === 'granted';
  },

  requestPermissions: async () => {
    const isCameraGranted = await permissions.request({ name: 'camera' });
    const isMicrophoneGranted = await permissions.request({ name: 'microphone' });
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
