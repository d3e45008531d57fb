import { SECOND_MS } from '@portal/contract/durations';
import { Counter, Gauge, Registry } from '@prometheus-io/client';
import type { Clock } from '../ports/clock.ts';
import type { MailSender } from '../ports/mail-sender.ts';
import type { PushSender } from '../ports/push-sender.ts';

/** Counts the events of this process. `startMetricsServer` adds the sampled values to `registry`. */
export class ServerMetrics {
  readonly registry = new Registry();
  readonly #clock: Clock;

  readonly #mailAttempts = new Counter({
    name: 'portal_mail_attempts_total',
    help: 'Attempts to send an email',
    labelNames: ['outcome'],
    registers: [this.registry],
  });

  readonly #pushAttempts = new Counter({
    name: 'portal_push_attempts_total',
    help: 'Attempts to send a push notification',
    labelNames: ['platform', 'outcome'],
    registers: [this.registry],
  });

  readonly #lastImportTime = new Gauge({
    name: 'portal_last_import_timestamp_seconds',
    help: 'Time of the last import that this process accepted',
    labelNames: ['route'],
    registers: [this.registry],
  });

  constructor(clock: Clock) {
    this.#clock = clock;
    // Prometheus sees no increase in a series that starts at 1.
    this.#mailAttempts.inc({ outcome: 'sent' }, 0);
    this.#mailAttempts.inc({ outcome: 'failed' }, 0);
  }

  instrumentMailSender(mailSender: MailSender): MailSender {
    return {
      sendMail: async (message) => {
        try {
          await mailSender.sendMail(message);
          this.#mailAttempts.inc({ outcome: 'sent' });
        } catch (error) {
          this.#mailAttempts.inc({ outcome: 'failed' });
          throw error;
        }
      },
    };
  }

  instrumentPushSender(pushSender: PushSender): PushSender {
    return {
      sendPush: async (device, message) => {
        try {
          const outcome = await pushSender.sendPush(device, message);
          this.#pushAttempts.inc({ platform: device.platform, outcome });
          return outcome;
        } catch (error) {
          this.#pushAttempts.inc({ platform: device.platform, outcome: 'failed' });
          throw error;
        }
      },
    };
  }

  recordImport(routePath: string): void {
    this.#lastImportTime.set({ route: routePath }, this.#clock.now().getTime() / SECOND_MS);
  }
}
