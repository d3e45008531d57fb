import { startTestServer } from './start-test-server.ts';

/** Starts another server on the database of `server`. Either one may run a job, so they share fakes. */
export function startSecondServer({
  configuration,
  clock,
  mailSender,
  paymentGateway,
  pushSender,
}) {
  return startTestServer({
    databaseUrl: configuration.DATABASE_URL,
    environment: { STORAGE_DIRECTORY: configuration.STORAGE_DIRECTORY },
    overrides: { clock, mailSender, paymentGateway, pushSender },
  });
}
