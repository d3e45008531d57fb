import { readFile } from 'node:fs/promises';
import { request } from 'node:http';
import path from 'node:path';
import { routes } from '@portal/contract/route-table';
import { findFreePort } from '@portal/test-support/free-port';
import { buildMessage, buildObr, buildObx, buildPid } from '@portal/test-support/hl7';
import { createHospitalCancellation, registerDevice } from '@portal/test-support/notifications';
import { publishPatient } from '@portal/test-support/patients';
import { createContact, createSignedInUser } from '@portal/test-support/users';
import { expect, test } from 'vitest';
import { REPOSITORY_DIRECTORY } from '../dev/database-server.ts';
import { sendMessage } from './support/hl7-requests.ts';
import { importCsv, readExampleFile } from './support/import-requests.ts';
import { createDedicatedServer } from './support/test-server.ts';

const METRICS_PORT = String(await findFreePort());
const server = await createDedicatedServer({ environment: { METRICS_PORT } });

async function scrapeMetrics() {
  return (await fetch(`http://127.0.0.1:${METRICS_PORT}/metrics`)).text();
}

/** `series` is a metric's name with its labels. Returns 0 for a missing series. */
async function readValue(series: string) {
  const line = (await scrapeMetrics()).split('\n').find((text) => text.startsWith(`${series} `));
  return Number(line?.slice(series.length) ?? 0);
}

async function hasImportedNow(route) {
  const seconds = await readValue(`portal_last_import_timestamp_seconds{route="${route.path}"}`);
  return seconds === server.clock.now().getTime() / 1000;
}

async function requestCodeDuringMailOutage(onTestFinished) {
  server.mailSender.isAvailable = false;
  onTestFinished(async () => {
    server.mailSender.isAvailable = true;
    await server.clock.advanceTime({ minutes: 2 });
    await server.runDueJobs();
  });

  await server.publicApi.callRoute(routes.requestSignInCode, { body: createContact() });
  await server.runDueJobs();
}

test('the public port has no metrics', async () => {
  expect((await fetch(`${server.url}/metrics`)).status).toBe(404);
});

test('counts a request under its route pattern and status', async () => {
  await fetch(`${server.url}/v1/profiles/${crypto.randomUUID()}/visits`);

  expect(
    await readValue(
      'portal_http_requests_total{method="GET",route="/v1/profiles/:profileId/visits",status="401"}',
    ),
  ).toBe(1);
});

test('an unknown path creates no series', async () => {
  await fetch(`${server.url}/12345678901`);

  expect(await scrapeMetrics()).not.toContain('/12345678901');
});

test('counts a request that its client abandons', async () => {
  const { path: routePath } = routes.createSession;
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const pendingRequest = request(server.url + routePath, { method: 'POST', headers });

  await new Promise((resolve) =>
    pendingRequest.on('continue', () => pendingRequest.destroy()).on('error', resolve),
  );

  await expect
    .poll(() =>
      readValue(`portal_http_requests_total{method="POST",route="${routePath}",status="aborted"}`),
    )
    .toBe(1);
});

test('counts a connection that is in use', async () => {
  const usedCount = await server.dependencies.exportDatabase
    .transaction()
    .execute(() => readValue('portal_database_pool_connections{pool="export",state="used"}'));

  expect(usedCount).toBe(1);
});

test('counts a failed email', async ({ onTestFinished }) => {
  const series = 'portal_mail_attempts_total{outcome="failed"}';
  const previousCount = await readValue(series);

  await requestCodeDuringMailOutage(onTestFinished);

  expect(await readValue(series)).toBe(previousCount + 1);
});

test("a job's age continues across its retries", async ({ onTestFinished }) => {
  const series = 'portal_oldest_job_age_seconds{queue="send-sign-in-mail"}';
  await requestCodeDuringMailOutage(onTestFinished);
  const previousSeconds = await readValue(series);

  await server.clock.advanceTime({ seconds: 90 });
  await server.runDueJobs();

  expect(await readValue(series)).toBeCloseTo(previousSeconds + 90);
});

test('an empty queue has an age of 0', async () => {
  expect(await scrapeMetrics()).toContain(
    'portal_oldest_job_age_seconds{queue="erase-account"} 0\n',
  );
});

test('counts a failed push', async () => {
  const user = await createSignedInUser(server);
  server.pushSender.failingTokens.add((await registerDevice(user)).token);

  await createHospitalCancellation(server, user);
  await server.runDueJobs();

  expect(await readValue('portal_push_attempts_total{platform="ios",outcome="failed"}')).toBe(1);
});

test.each([
  ['a dry run', false, 'hospitals?dryRun=true', await readExampleFile('hospitals.csv')],
  ['a refused file', false, 'hospitals', 'code\nH1'],
  ['an accepted file', true, 'hospitals', await readExampleFile('hospitals.csv')],
])('%s sets the time of the last import: %s', async (_kind, expected, collection, csv) => {
  // Fixtures import hospitals at the start time.
  await server.clock.advanceTime({ seconds: 1 });

  await importCsv(server, collection, csv);

  expect(await hasImportedNow(routes.importHospitals)).toBe(expected);
});

test.each([
  ['a refused', false, 'yesterday'],
  ['an accepted', true, '20270110083000'],
])('%s HL7 message sets the time of the last import: %s', async (_kind, expected, observedAt) => {
  const segments = [
    buildPid(await publishPatient(server)),
    buildObr({ 7: observedAt }),
    buildObx(),
  ];

  await sendMessage(server, buildMessage('ORU^R01', segments));

  expect(await hasImportedNow(routes.receiveHl7Messages)).toBe(expected);
});

test('the alert rules use only metrics that the server has', async () => {
  const rules = await readFile(
    path.join(REPOSITORY_DIRECTORY, 'docs/prometheus-alerts.yml'),
    'utf8',
  );
  const usedNames = rules
    .match(/\b(portal|nodejs)_\w+/g)
    .map((name) => name.replace(/_bucket$/, ''));

  const definedNames = (await scrapeMetrics()).match(/(?<=^# TYPE )\w+/gm);

  expect(definedNames).toEqual(expect.arrayContaining(usedNames));
});
