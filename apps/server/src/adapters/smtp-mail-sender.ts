import { MINUTE_MS } from '@portal/contract/durations';
import { createTransport } from 'nodemailer';
import type { Configuration } from '../configuration.ts';
import type { MailSender } from '../ports/mail-sender.ts';

// RFC 5321, section 4.5.3.2. The longest timeout is for the reply to the end of the message, which
// the relay has probably delivered by then. Nodemailer has one timeout for all replies.
const GREETING_TIMEOUT_MS = 5 * MINUTE_MS;
const REPLY_TIMEOUT_MS = 10 * MINUTE_MS;

export function createSmtpMailSender(
  configuration: Pick<Configuration, 'SMTP_URL' | 'MAIL_FROM'>,
): MailSender {
  const transport = createTransport({
    url: configuration.SMTP_URL,
    // connectionTimeout also limits the wait for the greeting.
    connectionTimeout: GREETING_TIMEOUT_MS,
    greetingTimeout: GREETING_TIMEOUT_MS,
    socketTimeout: REPLY_TIMEOUT_MS,
  });

  return {
    sendMail: async (message) => {
      await transport.sendMail({ from: configuration.MAIL_FROM, ...message });
    },
  };
}
