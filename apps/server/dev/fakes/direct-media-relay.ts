import type { MediaRelay } from '../../src/ports/media-relay.ts';

/** Lets participants on one machine or local network connect without a TURN server. */
export const directMediaRelay: MediaRelay = {
  createIceConfiguration: () => ({ iceServers: [], iceTransportPolicy: 'all' }),
};
