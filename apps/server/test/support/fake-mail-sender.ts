import type { MailMessage } from '../../src/ports/mail-sender.ts';

export class FakeMailSender {
  readonly messages: MailMessage[] = [];
  isAvailable = true;
  #nextReply: (() => Promise<unknown>) | undefined;

  /** The next message is delivered, and its `sendMail` call then settles as `reply` does. */
  interceptNextReply(reply: () => Promise<unknown>) {
    this.#nextReply = reply;
  }

  async sendMail(message: MailMessage) {
    if (!this.isAvailable) throw new Error('FakeMailSender.isAvailable is false');
    this.messages.push(message);

    const reply = this.#nextReply;
    this.#nextReply = undefined;
    await reply?.();
  }
}
