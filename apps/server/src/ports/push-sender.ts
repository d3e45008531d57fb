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

export interface PushSender {
  /** Rejects for a failure after which a retry may succeed. */
  sendPush: (device: DeviceToken, message: PushMessage) => Promise<PushOutcome>;
}
