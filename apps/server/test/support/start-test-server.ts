import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createTestClient } from '@portal/test-support/test-backend';
import type { FastifyInstance } from 'fastify';
import { directMediaRelay } from '../../dev/fakes/direct-media-relay.ts';
import { FakePaymentGateway } from '../../dev/fakes/fake-payment-gateway.ts';
import { LOCAL_ENVIRONMENT } from '../../dev/local-environment.ts';
import { createDiskFileStorage } from '../../src/adapters/disk-file-storage.ts';
import { createOidcIdentityProvider } from '../../src/adapters/oidc-identity-provider.ts';
import { createTurnMediaRelay } from '../../src/adapters/turn-media-relay.ts';
import { loadConfiguration } from '../../src/configuration.ts';
import { deletionCodeMailJob } from '../../src/features/account-deletion/account-deletion-jobs.ts';
import { contactChangeMailJob } from '../../src/features/contact-changes/contact-change-jobs.ts';
import { consentMailJob } from '../../src/features/family/family-jobs.ts';
import { recordsCodeMailJob } from '../../src/features/patients/patient-jobs.ts';
import { signInMailJob } from '../../src/features/sign-in/sign-in-jobs.ts';
import type { JobDefinition } from '../../src/jobs/job-queue.ts';
import { createLogger } from '../../src/logger.ts';
import type { EntryPointDependencies } from '../../src/server-dependencies.ts';
import { startServer } from '../../src/start-server.ts';
import { FakeClock } from './fake-clock.ts';
import { FakeMailSender } from './fake-mail-sender.ts';
import { FakePushSender } from './fake-push-sender.ts';
import { registerUser } from './register-user.ts';
import { runDueJobs } from './run-due-jobs.ts';

const MAIL_JOBS = [
  signInMailJob,
  consentMailJob,
  recordsCodeMailJob,
  contactChangeMailJob,
  deletionCodeMailJob,
];

export interface TestServerOptions {
  databaseUrl: string;
  environment?: NodeJS.ProcessEnv;
  /** Replaces fakes, as in `{ paymentGateway: null }`. */
  overrides?: Partial<EntryPointDependencies>;
  extendServer?: (server: FastifyInstance) => Promise<void> | void;
}

/** Starts the server in this process, on a loopback port, with fake ports. */
export async function startTestServer({
  databaseUrl,
  environment,
  overrides,
  extendServer,
}: TestServerOptions) {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'portal-files-'));
  const configuration = loadConfiguration({
    ...LOCAL_ENVIRONMENT,
    DATABASE_URL: databaseUrl,
    SMTP_URL: 'smtp://127.0.0.1',
    PUBLIC_URL: 'http://127.0.0.1',
    PORT: '0',
    STORAGE_DIRECTORY: temporaryDirectory,
    RATE_LIMIT_PER_MINUTE: '1000000',
    ...environment,
  });

  const logLines: string[] = [];
  const fakes = {
    clock: new FakeClock(),
    mailSender: new FakeMailSender(),
    paymentGateway: new FakePaymentGateway(),
    pushSender: new FakePushSender(),
    mediaRelay: createTurnMediaRelay(configuration) ?? directMediaRelay,
    identityProvider: await createOidcIdentityProvider(configuration),
    ...overrides,
  };

  const { url, dependencies, stop } = await startServer(
    {
      configuration,
      logger: createLogger('info', { write: (line) => logLines.push(line) }),
      fileStorage: await createDiskFileStorage(configuration.STORAGE_DIRECTORY),
      ...fakes,
    },
    { jobClock: fakes.clock.jobClock, extendServer },
  );
  // The port is known only after the server listens.
  configuration.PUBLIC_URL = url;

  const { database, jobQueue } = dependencies;
  return {
    ...fakes,
    url,
    configuration,
    dependencies,
    database,
    logLines,
    publicApi: createTestClient(url),
    backOffice: createTestClient(url, configuration.BACK_OFFICE_API_KEY),

    registerUser: (contact) => registerUser(dependencies, contact),

    runDueJobs: () => runDueJobs(dependencies),

    /** Runs a scheduled job now, then the jobs that it enqueues. */
    runJob: async (job: JobDefinition) => {
      await jobQueue.enqueueJob(database, job, {});
      await runDueJobs(dependencies);
    },

    listMail: async (address: string) => {
      await runDueJobs(dependencies, MAIL_JOBS);
      return fakes.mailSender.messages.filter((message) => message.to === address);
    },

    stop: async () => {
      await stop();
      await rm(temporaryDirectory, { recursive: true, force: true });
    },
  };
}
