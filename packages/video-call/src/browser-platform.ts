import type { WebRtcPlatform } from './webrtc-platform.ts';

export const browserPlatform: WebRtcPlatform<MediaStream> = {
  // `mediaDevices` is undefined on an insecure origin; `async` turns that error into a rejection.
  openLocalStream: async () =>
    navigator.mediaDevices.getUserMedia({ audio: true, video: { width: 640, height: 480 } }),
  closeLocalStream: (stream) => stream.getTracks().forEach((track) => track.stop()),
  createPeerConnection: (configuration) => new RTCPeerConnection(configuration),
};
