import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { MailMessage } from '../src/ports/mail-sender.ts';

export interface SmtpListener {
  url: string;
  stop: () => Promise<void>;
}

/** Accepts all mail on a loopback port and passes each message to `onMail`. */
export async function startSmtpListener(
  onMail: (message: MailMessage) => void,
  port = 0,
): Promise<SmtpListener> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, { envelope }, callback) => {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of envelope.rcptTo) onMail({ to: address, subject, text });
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error: Error) => console.warn(`SMTP listener error: ${error.message}`));

  const netServer = smtpServer.listen(port, '127.0.0.1');
  await once(netServer, 'listening');

  return {
    url: `smtp://127.0.0.1:${(netServer.address() as AddressInfo).port}`,
    stop: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}
