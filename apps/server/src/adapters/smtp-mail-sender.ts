import { SECOND_MS } from '@portal/contract/durations';
import { createTransport } from 'nodemailer';
import type { Configuration } from '../configuration.ts';
import type { MailSender } from '../ports/mail-sender.ts';

const SMTP_TIMEOUT_MS = 10 * SECOND_MS;

export function createSmtpMailSender(
  configuration: Pick<Configuration, 'SMTP_URL' | 'MAIL_FROM'>,
): MailSender {
  const transport = createTransport({
    url: configuration.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    sendMail: async (message) => {
      await transport.sendMail({ from: configuration.MAIL_FROM, ...message });
    },
  };
}
