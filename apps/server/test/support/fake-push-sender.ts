import type { DeviceToken } from '@portal/contract/notifications';
import type { PushMessage } from '../../src/ports/push-sender.ts';

export class FakePushSender {
  /** Tokens that the push service no longer knows. */
  readonly invalidTokens = new Set<string>();
  /** Tokens for which the request fails. */
  readonly failingTokens = new Set<string>();
  readonly #messagesByToken = new Map<string, PushMessage[]>();

  listMessages({ token }: DeviceToken) {
    return this.#messagesByToken.get(token) ?? [];
  }

  async sendPush(device: DeviceToken, message: PushMessage) {
    if (this.failingTokens.has(device.token)) throw new Error('token is in failingTokens');
    if (this.invalidTokens.has(device.token)) return 'invalidToken' as const;

    this.#messagesByToken.set(device.token, [...this.listMessages(device), message]);
    return 'sent' as const;
  }
}
