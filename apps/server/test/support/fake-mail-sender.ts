import type { MailMessage } from '../../src/ports/mail-sender.ts';

export class FakeMailSender {
  readonly messages: MailMessage[] = [];
  isAvailable = true;

  async sendMail(message: MailMessage) {
    if (!this.isAvailable) throw new Error('FakeMailSender.isAvailable is false');
    this.messages.push(message);
  }
}
