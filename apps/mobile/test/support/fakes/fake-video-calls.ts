import { createSimulatedVideoCall } from '../../../dev/fakes/simulated-video-call';

/** The user grants the permissions, and the doctor is in the room, unless a test changes that. */
export function createFakeVideoCalls() {
  const videoCalls = {
    isPermissionGranted: true,
    isDoctorPresent: true,
    /** The call that has been joined and not left. */
    activeCall: null as { isMuted?: boolean; isCameraOff?: boolean } | null,

    hasPermissions: async () => videoCalls.isPermissionGranted,
    requestPermissions: async () => videoCalls.isPermissionGranted,

    createCall: (options) => {
      const settings = {};
      const call = createSimulatedVideoCall(options, async () => {
        if (!videoCalls.isDoctorPresent) await new Promise(() => {});
      });

      return {
        ...call,
        join: (callRoomId) => {
          videoCalls.activeCall = settings;
          return call.join(callRoomId);
        },
        leave: () => {
          videoCalls.activeCall = null;
          call.leave();
        },
        setMuted: (isMuted) => void Object.assign(settings, { isMuted }),
        setCameraOff: (isCameraOff) => void Object.assign(settings, { isCameraOff }),
      };
    },

    LocalVideo: jest.fn(() => null),
    RemoteVideo: () => null,
  };

  return videoCalls;
}
