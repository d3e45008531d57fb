import { createHmac } from 'node:crypto';
import { SECOND_MS } from '@portal/contract/durations';
import type { Configuration } from '../configuration.ts';
import type { MediaRelay } from '../ports/media-relay.ts';

/** Issues the credentials that coturn accepts with `use-auth-secret`. Null without `TURN_URL`. */
export function createTurnMediaRelay({
  TURN_URL,
  TURN_SECRET,
}: Pick<Configuration, 'TURN_URL' | 'TURN_SECRET'>): MediaRelay | null {
  if (!TURN_URL || !TURN_SECRET) return null;

  const urls = TURN_URL.split(',').map((url) => url.trim());

  return {
    createIceConfiguration: (participantId, expiresAt) => {
      const username = `${Math.floor(expiresAt.getTime() / SECOND_MS)}:${participantId}`;
      const credential = createHmac('sha1', TURN_SECRET).update(username).digest('base64');

      // With relay candidates only, neither participant learns the other's IP address.
      return { iceServers: [{ urls, username, credential }], iceTransportPolicy: 'relay' };
    },
  };
}
