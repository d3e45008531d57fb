import { SECOND_MS } from '@portal/contract/durations';
import { ApiError } from '@portal/contract/errors';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import {
  createConnectedSession,
  createNegotiatingSession,
  createPatientSession,
} from './session-fixtures.ts';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function advanceSeconds(seconds: number) {
  return vi.advanceTimersByTimeAsync(seconds * SECOND_MS);
}

describe('joining', () => {
  test.each([
    { code: 'network_unavailable', failure: 'offline' },
    { code: 'call_unavailable', failure: 'serviceUnavailable' },
    { code: 'call_not_open', failure: 'notOpen' },
    { code: 'not_found', failure: 'refused' },
  ])('reports $failure when the token request fails with $code', async ({ code, failure }) => {
    const call = createPatientSession();
    call.server.requestCredentials.mockRejectedValue(new ApiError(code, code));

    await call.session.join('room');

    expect(call.getState()).toMatchObject({ status: 'joining', failure });
  });

  test('fails when the socket is not ready within 10 seconds', async () => {
    const call = createPatientSession();
    await call.session.join('room');

    await advanceSeconds(10);

    expect(call.getState().failure).toBe('serviceUnavailable');
  });

  test('fails when the camera cannot be opened', async () => {
    const call = createPatientSession();
    call.platform.openLocalStream.mockRejectedValue(new Error('NotReadableError'));

    await call.session.join('room');

    expect(call.getState().failure).toBe('deviceUnavailable');
  });

  test('releases a camera that opens after the user has left', async () => {
    const call = createPatientSession();
    const joining = call.session.join('room');

    call.session.leave();
    await joining;

    expect(call.platform.closeLocalStream).toHaveBeenCalledOnce();
  });

  test('opens no socket when the user leaves during the token request', async () => {
    const call = createPatientSession();
    call.server.requestCredentials.mockImplementation(async () => {
      call.session.leave();
      return { roomToken: 'token' };
    });

    await call.session.join('room');

    expect(call.sockets).toEqual([]);
  });

  test('disables the audio track of a session that was muted before joining', async () => {
    const call = createPatientSession();
    call.session.setMuted(true);

    await call.session.join('room');

    expect(call.tracks).toEqual([
      { kind: 'audio', enabled: false },
      { kind: 'video', enabled: true },
    ]);
  });
});

describe('negotiating', () => {
  test('ignores the answer to an offer that was replaced', async () => {
    const { connectionId, ...call } = await createNegotiatingSession();
    await call.receiveMessage({ type: 'offerRequest', connectionId });

    await call.receiveMessage({ type: 'answer', connectionId, offerNumber: 1, sdp: 'answer' });

    expect(call.peerConnections[0].remoteDescription).toBeNull();
  });

  test('replaces the connection when the clinician has reloaded the page', async () => {
    const call = await createConnectedSession();

    await call.receiveMessage({ type: 'offerRequest', connectionId: null });

    expect(call.peerConnections.map(({ connectionState }) => connectionState)).toEqual([
      'closed',
      'new',
    ]);
  });

  test('fails to start when media has not connected within 30 seconds', async () => {
    const call = await createNegotiatingSession();

    await advanceSeconds(30);

    expect(call.getState()).toMatchObject({ failure: 'mediaFailed', hasBeenConnected: false });
  });

  test('releases the camera after a failure', async () => {
    const call = await createNegotiatingSession();

    await advanceSeconds(30);

    expect(call.platform.closeLocalStream).toHaveBeenCalledOnce();
  });
});

describe('after a media interruption', () => {
  async function createInterruptedSession() {
    const call = await createConnectedSession();
    call.peerConnections[0].setConnectionState('disconnected');
    await advanceSeconds(1);
    await call.receiveMessage({ type: 'ready' });
    return call;
  }

  test('reports that it is reconnecting', async () => {
    const call = await createInterruptedSession();

    expect(call.getState().status).toBe('reconnecting');
  });

  test('restarts ICE when the clinician requests an offer', async () => {
    const { connectionId, ...call } = await createInterruptedSession();

    await call.receiveMessage({ type: 'offerRequest', connectionId });

    expect(call.getLastOffer()).toMatchObject({ connectionId, sdp: 'restart offer' });
  });

  test('stays connected once media has recovered', async () => {
    const call = await createInterruptedSession();

    call.peerConnections[0].setConnectionState('connected');
    await advanceSeconds(120);

    expect(call.getState()).toMatchObject({ status: 'connected', failure: null });
  });

  test('returns to waiting when the clinician sends nothing for 30 seconds', async () => {
    const call = await createInterruptedSession();

    await advanceSeconds(30);

    expect(call.getState()).toMatchObject({ status: 'waiting', failure: null });
  });
});

describe('while the signalling server is unreachable', () => {
  async function createSessionWithoutServer() {
    const call = await createConnectedSession();
    call.server.requestCredentials.mockRejectedValue(
      new ApiError('network_unavailable', 'No response'),
    );
    call.sockets[0].onclose({ code: 1006 });
    return call;
  }

  test('keeps the media connected for 59 seconds', async () => {
    const call = await createSessionWithoutServer();

    await advanceSeconds(59);

    expect(call.getState()).toMatchObject({ status: 'connected', failure: null });
  });

  test('fails after 60 seconds', async () => {
    const call = await createSessionWithoutServer();

    await advanceSeconds(60);

    expect(call.getState()).toMatchObject({ failure: 'offline', hasBeenConnected: true });
  });
});
