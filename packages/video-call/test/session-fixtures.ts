import { vi } from 'vitest';
import { CallSession } from '../src/call-session.ts';

class FakePeerConnection extends EventTarget {
  connectionState = 'new';
  remoteDescription = null;

  addTrack() {}
  createOffer = async ({ iceRestart }) => ({ sdp: iceRestart ? 'restart offer' : 'first offer' });
  createAnswer = async () => ({ sdp: 'answer' });
  setLocalDescription = async () => {};
  addIceCandidate = async () => {};

  async setRemoteDescription(description) {
    this.remoteDescription = description;
  }

  setConnectionState(connectionState: string) {
    this.connectionState = connectionState;
    this.dispatchEvent(new Event('connectionstatechange'));
  }

  close() {
    this.connectionState = 'closed';
  }
}

/** A patient's session on a fake socket and a fake peer connection. It needs fake timers. */
export function createPatientSession() {
  const sockets = [];
  const peerConnections: FakePeerConnection[] = [];
  const sentMessages = [];
  const tracks = [
    { kind: 'audio', enabled: true },
    { kind: 'video', enabled: true },
  ];

  const onStateChange = vi.fn();
  const server = {
    baseUrl: 'http://127.0.0.1',
    requestCredentials: vi.fn(async () => ({ roomToken: 'token', iceConfiguration: {} })),
    openWebSocket: () => {
      sockets.push({ send: (text) => sentMessages.push(JSON.parse(text)), close: () => {} });
      return sockets.at(-1);
    },
  };
  const platform = {
    openLocalStream: vi.fn(async () => ({ getTracks: () => tracks })),
    closeLocalStream: vi.fn(),
    createPeerConnection: () => {
      peerConnections.push(new FakePeerConnection());
      return peerConnections.at(-1);
    },
  };

  return {
    session: new CallSession({ role: 'patient', server, platform, onStateChange }),
    server,
    platform,
    sockets,
    peerConnections,
    tracks,
    getState: () => onStateChange.mock.lastCall[0],
    getLastOffer: () => sentMessages.findLast((message) => message.type === 'offer'),
    receiveMessage: async (message) => {
      sockets.at(-1).onmessage({ data: JSON.stringify(message) });
      await vi.advanceTimersByTimeAsync(0);
    },
  };
}

export async function createNegotiatingSession() {
  const call = createPatientSession();
  await call.session.join('room');
  await call.receiveMessage({ type: 'ready' });
  await call.receiveMessage({ type: 'offerRequest', connectionId: null });

  return { ...call, connectionId: call.getLastOffer().connectionId };
}

export async function createConnectedSession() {
  const call = await createNegotiatingSession();
  call.peerConnections[0].setConnectionState('connected');
  return call;
}
