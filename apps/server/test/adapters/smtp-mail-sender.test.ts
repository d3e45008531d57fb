import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { createSmtpMailSender } from '../../src/adapters/smtp-mail-sender.ts';

// Fake timers do not control the inactivity timeout of a socket, so this latency is real.
const RELAY_LATENCY_MS = 10_500;

test('waits for a relay that takes over 10 seconds to accept a message', async () => {
  const relay = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, _session, acceptMessage) => {
      stream.resume().on('end', () => setTimeout(acceptMessage, RELAY_LATENCY_MS));
    },
  });
  const listener = relay.listen(0, '127.0.0.1');
  onTestFinished(() => relay.close());
  await once(listener, 'listening');
  const mailSender = createSmtpMailSender({
    SMTP_URL: `smtp://127.0.0.1:${listener.address().port}`,
    MAIL_FROM: 'portal@hospital.example',
  });

  const delivery = mailSender.sendMail({
    to: 'patient@hospital.example',
    subject: 'Code',
    text: '123456',
  });

  await expect(delivery).resolves.toBeUndefined();
}, 30_000);
