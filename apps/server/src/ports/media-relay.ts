import type { IceConfiguration } from '@portal/contract/video-calls';

/** The server that carries the encrypted audio and video of a call. */
export interface MediaRelay {
  /** `participantId` appears in the relay's log, so it must not identify a person. */
  createIceConfiguration: (participantId: string, expiresAt: Date) => IceConfiguration;
}
