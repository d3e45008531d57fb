import { execFileSync } from 'node:child_process';
import { rm, writeFile } from 'node:fs/promises';
import { routes } from '@portal/contract/route-table';
import { uploadDocument } from '@portal/test-support/documents';
import { createRelative } from '@portal/test-support/family';
import { createHomeCareRequest, payHomeCareRequest } from '@portal/test-support/home-care';
import { createIndicatorEntry } from '@portal/test-support/indicators';
import { createPdf } from '@portal/test-support/pdf';
import { createTestClient } from '@portal/test-support/test-backend';
import {
  createContact,
  createIncorrectCode,
  createSignedInUser,
  requestSignInCode,
} from '@portal/test-support/users';
import { waitUntil } from '@portal/test-support/wait-until';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { countOutcomes } from '../support/request-outcomes.ts';
import { startCluster } from './cluster.ts';

let cluster;
let server;

beforeEach(async () => {
  cluster = await startCluster();
  [server] = cluster.servers;
});

afterEach(() => cluster.stop());

function sendToBothProcesses(route, body, requestCount: number) {
  return countOutcomes(
    Array.from({ length: requestCount }, (_value, index) =>
      createTestClient(cluster.servers[index % 2].url).callRoute(route, { body }),
    ),
  );
}

async function signInDuringMailOutage() {
  await cluster.mailRelay.stop();
  const signIn = createSignedInUser(server);

  await waitUntil(() => cluster.readLog().includes('Job failed'));
  await cluster.mailRelay.start();
  return signIn;
}

test('a sign-in that starts during an SMTP outage completes after it', async () => {
  expect(await signInDuringMailOutage()).toHaveProperty('token');
});

test('jobs run again after the database connections were terminated', async () => {
  await cluster.terminateDatabaseConnections();
  await waitUntil(async () => (await fetch(`${server.url}/health`)).ok);

  expect(await createSignedInUser(server)).toHaveProperty('token');
});

test('a failed disk write gives storage_unavailable', async () => {
  const user = await createSignedInUser(server);
  await rm(cluster.environment.STORAGE_DIRECTORY, { recursive: true });
  await writeFile(cluster.environment.STORAGE_DIRECTORY, '');

  await expect(uploadDocument(server, user)).rejects.toMatchObject({ code: 'storage_unavailable' });
});

// Only Linux has prlimit.
test.runIf(process.platform === 'linux')(
  'a partial disk write gives storage_unavailable',
  async () => {
    const user = await createSignedInUser(server);
    execFileSync('prlimit', [`--pid=${server.child.pid}`, '--fsize=1000000']);

    const upload = uploadDocument(server, user, { content: createPdf({ sizeBytes: 3_000_000 }) });

    await expect(upload).rejects.toMatchObject({ code: 'storage_unavailable' });
  },
);

test('SIGTERM finishes the request in progress before the process exits', async () => {
  const user = await createSignedInUser(server);
  const request = await createHomeCareRequest(server, user);
  let exit;
  cluster.paymentListener.interceptNextCharge(async () => {
    exit = server.stop('SIGTERM');
    await waitUntil(() =>
      fetch(`${server.url}/health`).then(
        (response) => !response.ok,
        () => true,
      ),
    );
  });

  expect(await payHomeCareRequest(user, request)).toMatchObject({ status: 'succeeded' });
  expect(await exit).toBe(0);
});

test('the attempt limit of a code holds across processes', async () => {
  const { challengeId, verificationCode } = await requestSignInCode(server, createContact());
  const body = {
    challengeId,
    verificationCode: createIncorrectCode(verificationCode),
  };

  expect(await sendToBothProcesses(routes.createSession, body, 100)).toEqual({
    invalid_code: 5,
    too_many_attempts: 95,
  });
});

test('the hourly limit of codes holds across processes', async () => {
  expect(await sendToBothProcesses(routes.requestSignInCode, createContact(), 40)).toEqual({
    success: 5,
    too_many_codes: 35,
  });
});

test('100 people sign in from one address at the same time', async () => {
  // Their 200 public requests exceed this limit, which is that of one session.
  const limitedServer = await cluster.startServer({ RATE_LIMIT_PER_MINUTE: '60' });

  expect(
    await countOutcomes(Array.from({ length: 100 }, () => createSignedInUser(limitedServer))),
  ).toEqual({ success: 100 });
});

test('the log has no code, token, contact detail, identity number or health value', async () => {
  const user = await signInDuringMailOutage();
  const [verificationCode] = cluster.mailRelay.messages[0].text.match(/\d{6}/);
  await createIndicatorEntry(server, user, { type: 'weight', value: 81.7, note: 'After dialysis' });
  await createIndicatorEntry(server, user, { type: 'weight', value: 981.3 }).catch(() => {});
  const { id: documentId } = await uploadDocument(server, user, { facility: 'Oncology Centre' });
  const { url: downloadUrl } = await user.api.callRoute(routes.getDocumentDownloadUrl, {
    params: { profileId: user.profileId, documentId },
  });
  const { revocationUrl } = await createRelative(server, user);
  for (const url of [downloadUrl, revocationUrl]) await (await fetch(url)).bytes();
  await Promise.all(cluster.servers.map(({ stop }) => stop()));

  // A timestamp or a request id can contain any six digits.
  const log = cluster.readLog().replace(/"(time|pid|reqId)":[^,]+/g, '');
  const privateValues = [
    verificationCode,
    user.token,
    new URL(downloadUrl).searchParams.get('signature'),
    revocationUrl.split('/').at(-1),
    user.phone,
    user.email,
    user.identityNumber,
    user.name,
    '81.7',
    '981.3',
    'dialysis',
    'Oncology',
  ];

  expect(log).toContain('/indicator-entries');
  expect(privateValues.filter((value) => log.includes(value))).toEqual([]);
});
