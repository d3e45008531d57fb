// Runs in Chromium. It is the patient's side of a call, with the browser's WebRTC in place of the phone's.
import { createApiClient } from '@portal/contract/api-client';
import { videoCallRoutes } from '@portal/contract/video-calls';
import { browserPlatform } from '@portal/video-call/browser-platform';
import { CallSession } from '@portal/video-call/call-session';

window.joinAsPatient = ({ token, profileId, callRoomId }) => {
  const baseUrl = location.origin;
  const api = createApiClient({ baseUrl, token });

  // Chromium decodes audio only while an element plays it.
  const video = document.body.appendChild(document.createElement('video'));
  video.autoplay = true;

  window.callSession = new CallSession({
    role: 'patient',
    platform: browserPlatform,
    server: {
      baseUrl,
      openWebSocket: (url) => (window.signallingSocket = new WebSocket(url)),
      requestCredentials: () =>
        api.callRoute(videoCallRoutes.createPatientRoomToken, {
          params: { profileId, callRoomId },
        }),
    },
    onStateChange: (state) => {
      window.callStatus = state.status;
      if (video.srcObject !== state.remoteStream) video.srcObject = state.remoteStream;
    },
  });
  return window.callSession.join(callRoomId);
};
