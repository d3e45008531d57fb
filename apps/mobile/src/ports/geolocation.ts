import type { Coordinates } from './external-apps';

/** `requestable`: the system can still show its prompt. `denied`: only system settings can grant it. */
export type LocationPermission = 'granted' | 'requestable' | 'denied';

export interface Geolocation {
  /** Never shows a prompt. */
  getPermission: () => Promise<LocationPermission>;
  /** Shows the system prompt, and resolves to true when the user grants access. */
  requestPermission: () => Promise<boolean>;
  /** Never shows a prompt. Resolves to null when location services are off or find no position. */
  findPosition: () => Promise<Coordinates | null>;
}
