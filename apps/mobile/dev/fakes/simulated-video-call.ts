import { INITIAL_CALL_STATE } from '@portal/video-call/call-state';
import { SignallingChannel } from '@portal/video-call/signalling-channel';
import type {
  CameraFacing,
  VideoCall,
  VideoCallOptions,
  VideoCallState,
  VideoStream,
} from '../../src/ports/video-calls';

const LOCAL_STREAM: VideoStream = { toURL: () => 'simulated-local-stream' };
const REMOTE_STREAM: VideoStream = { toURL: () => 'simulated-remote-stream' };

/** Enters the server's real call room, and reports a connection once `waitForDoctor` resolves. */
export function createSimulatedVideoCall(
  { server, onStateChange }: VideoCallOptions,
  waitForDoctor: () => Promise<void>,
): VideoCall {
  let state: VideoCallState = INITIAL_CALL_STATE;
  let channel: SignallingChannel | undefined;
  let cameraFacing: CameraFacing = 'front';

  function updateState(changes: Partial<VideoCallState>): void {
    state = { ...state, ...changes };
    onStateChange(state);
  }

  async function simulateDoctor(): Promise<void> {
    updateState({ status: 'waiting', remoteStream: null });
    await waitForDoctor();
    if (!channel?.isReady) return;

    updateState({ status: 'connected', hasBeenConnected: true, remoteStream: REMOTE_STREAM });
  }

  return {
    join: (callRoomId) => {
      updateState({ localStream: LOCAL_STREAM });
      channel = new SignallingChannel(server, callRoomId, {
        onMessage: (message) => {
          if (message.type === 'ready') void simulateDoctor();
        },
        onInterruption: () => updateState({ status: 'reconnecting' }),
        onFailure: (failure) => updateState({ failure, localStream: null, remoteStream: null }),
      });
      return channel.connect();
    },
    leave: () => channel?.close(),
    setMuted: () => undefined,
    setCameraOff: () => undefined,
    switchCamera: () => {
      cameraFacing = cameraFacing === 'front' ? 'back' : 'front';
      return Promise.resolve(cameraFacing);
    },
  };
}
