import type { AccessLog } from './access/log/access-log.ts';
import type { SessionLoader } from './access/session-loader.ts';
import type { SessionTokens } from './access/session-tokens.ts';
import type { Configuration } from './configuration.ts';
import type { Database } from './database/database.ts';
import type { DatabaseListener } from './events/database-listener.ts';
import type { JobQueue } from './jobs/job-queue.ts';
import type { Logger } from './logger.ts';
import type { ServerMetrics } from './metrics/server-metrics.ts';
import type { Clock } from './ports/clock.ts';
import type { FileStorage } from './ports/file-storage.ts';
import type { IdentityProvider } from './ports/identity-provider.ts';
import type { MailSender } from './ports/mail-sender.ts';
import type { MediaRelay } from './ports/media-relay.ts';
import type { PaymentGateway } from './ports/payment-gateway.ts';
import type { PushSender } from './ports/push-sender.ts';

/** What an entry point provides. */
export interface EntryPointDependencies {
  configuration: Configuration;
  logger: Logger;
  clock: Clock;
  mailSender: MailSender;
  fileStorage: FileStorage;
  /** Null when `PAYMENT_URL` is not configured. */
  paymentGateway: PaymentGateway | null;
  pushSender: PushSender;
  /** Null when `TURN_URL` is not configured. */
  mediaRelay: MediaRelay | null;
  /** Null when `OIDC_ISSUER` is not configured. */
  identityProvider: IdentityProvider | null;
}

export interface ServerDependencies extends EntryPointDependencies {
  database: Database;
  /** A separate pool for the long transactions of exports. */
  exportDatabase: Database;
  /** A separate pool for HL7 messages and small imports. */
  importDatabase: Database;
  databaseListener: DatabaseListener;
  jobQueue: JobQueue;
  sessionLoader: SessionLoader;
  sessionTokens: SessionTokens;
  accessLog: AccessLog;
  metrics: ServerMetrics;
}
