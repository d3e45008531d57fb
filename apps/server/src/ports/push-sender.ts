import type { DeviceToken } from '@portal/contract/notifications';

export interface PushMessage {
  /** A repeated message with the same `id` replaces the first on the device. */
  id: string;
  title: string;
  body: string;
  link: string;
  /** The push service discards the message when it cannot deliver it by this time. */
  expiresAt: Date;
}

/** `unavailable`: the credentials for the device's platform are not configured. */
type PushOutcome = 'sent' | 'invalidToken' | 'unavailable';

/** An error response from APNs or FCM. The log records `code` and omits `message`. */
export class PushServiceError extends Error {
  readonly code: string;
  /** The delay that the service requires before a retry, or null when the error is permanent. */
  readonly retryAfterMs: number | null;

  constructor(code: string, retryAfterMs: number | null) {
    super(`The push service responded with code=${code}, retryAfterMs=${retryAfterMs}`);
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}

export interface PushSender {
  /** Rejects with `PushServiceError`, or with another error when no response arrives. */
  sendPush: (device: DeviceToken, message: PushMessage) => Promise<PushOutcome>;
}
