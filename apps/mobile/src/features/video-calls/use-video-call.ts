import { INITIAL_CALL_STATE } from '@portal/video-call/call-state';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../ports/portal-dependencies';
import type { CameraFacing, VideoCall, VideoCallState } from '../../ports/video-calls';
import { useAsyncAction, type AsyncAction } from '../../react/use-async-action';
import { useSession } from '../../session/session-context';
import { useSignallingServer } from './video-call-queries';

export interface ActiveCall extends VideoCallState {
  isMuted: boolean;
  isCameraOff: boolean;
  cameraFacing: CameraFacing;
  toggleMuted: () => void;
  toggleCamera: () => void;
  cameraSwitch: AsyncAction<void>;
  rejoinCall: () => void;
}

/** Joins `callRoomId` while the component is mounted. */
export function useVideoCall(profileId: string, callRoomId: string): ActiveCall {
  const { t } = useTranslation();
  const { videoCalls } = useDependencies();
  const { lockExemptions } = useSession();
  const server = useSignallingServer(profileId);

  const callRef = useRef<VideoCall>(null);
  const [attemptNumber, setAttemptNumber] = useState(1);
  const [state, setState] = useState<VideoCallState>(INITIAL_CALL_STATE);
  const [isMuted, setIsMuted] = useState(false);
  const [isCameraOff, setIsCameraOff] = useState(false);
  const [cameraFacing, setCameraFacing] = useState<CameraFacing>('front');

  const createCall = useEffectEvent(() => {
    const notification = { title: t('videoCalls.title'), body: t('videoCalls.notificationBody') };
    const call = videoCalls.createCall({ server, notification, onStateChange: setState });

    // Rejoining must not turn on a microphone or camera that the user has turned off.
    call.setMuted(isMuted);
    call.setCameraOff(isCameraOff);
    return call;
  });

  useEffect(() => {
    const call = createCall();
    callRef.current = call;
    void call.join(callRoomId);

    return call.leave;
  }, [videoCalls, server, callRoomId, attemptNumber]);

  useEffect(() => {
    if (!state.failure) return lockExemptions.beginExemption();
  }, [lockExemptions, state.failure]);

  const cameraSwitch = useAsyncAction(async () => {
    if (callRef.current) setCameraFacing(await callRef.current.switchCamera());
  });

  return {
    ...state,
    isMuted,
    isCameraOff,
    cameraFacing,
    cameraSwitch,
    toggleMuted: () => {
      callRef.current?.setMuted(!isMuted);
      setIsMuted(!isMuted);
    },
    toggleCamera: () => {
      callRef.current?.setCameraOff(!isCameraOff);
      setIsCameraOff(!isCameraOff);
    },
    rejoinCall: () => {
      setState(INITIAL_CALL_STATE);
      setCameraFacing('front');
      setAttemptNumber(attemptNumber + 1);
    },
  };
}
