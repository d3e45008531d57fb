import { videoCallRoutes } from '@portal/contract/video-calls';
import { browserPlatform } from '@portal/video-call/browser-platform';
import { CallSession } from '@portal/video-call/call-session';
import {
  DEFAULT_MEDIA_SETTINGS,
  INITIAL_CALL_STATE,
  type CallState,
  type MediaSettings,
} from '@portal/video-call/call-state';
import { useEffect, useRef, useState } from 'react';
import type { CallLink } from './call-link.ts';

export interface ClinicianCall {
  /** Null before joining and after leaving. */
  state: CallState<MediaStream> | null;
  settings: MediaSettings;
  joinCall: () => void;
  leaveCall: () => void;
  applySettings: (settings: MediaSettings) => void;
}

export function useClinicianCall({ baseUrl, callRoomId, api }: CallLink): ClinicianCall {
  const sessionRef = useRef<CallSession<MediaStream>>(null);
  const [state, setState] = useState<ClinicianCall['state']>(null);
  const [settings, setSettings] = useState(DEFAULT_MEDIA_SETTINGS);

  function applySettings(newSettings: MediaSettings): void {
    sessionRef.current?.setMuted(newSettings.isMuted);
    sessionRef.current?.setCameraOff(newSettings.isCameraOff);
    setSettings(newSettings);
  }

  function joinCall(): void {
    sessionRef.current = new CallSession({
      role: 'clinician',
      platform: browserPlatform,
      server: {
        baseUrl,
        openWebSocket: (url) => new WebSocket(url),
        requestCredentials: () =>
          api.callRoute(videoCallRoutes.createClinicianRoomToken, { params: { callRoomId } }),
      },
      onStateChange: setState,
    });

    applySettings(settings);
    setState(INITIAL_CALL_STATE);
    void sessionRef.current.join(callRoomId);
  }

  function leaveCall(): void {
    sessionRef.current?.leave();
    setState(null);
  }

  useEffect(() => {
    window.addEventListener('pagehide', leaveCall);
    return () => window.removeEventListener('pagehide', leaveCall);
  }, []);

  return { state, settings, joinCall, leaveCall, applySettings };
}
