import { routes } from '@portal/contract/route-table';
import { publishFacilityDocument } from '@portal/test-support/documents';
import { buildObservation } from '@portal/test-support/lab-results';
import { listInboxItems, registerDevice } from '@portal/test-support/notifications';
import { createSession } from '@portal/test-support/users';
import { beforeEach, expect, test } from 'vitest';
import { createLabUser } from '../features/lab-results/lab-fixtures.ts';
import { getTestServer } from '../support/test-server.ts';

const TODAY = '2027-01-11';

const server = await getTestServer();

let user;
let device;
beforeEach(async () => {
  user = await createLabUser(server);
  device = await registerDevice(user);
});

async function publishDocument(date: string) {
  await publishFacilityDocument(server, user, { date });
  await server.runDueJobs();
}

async function publishLabResult(date: string, elements = {}) {
  await user.publishResources(buildObservation({ effectiveDateTime: date, ...elements }));
  await server.runDueJobs();
}

test.each([
  { date: '2017-03-01', expectedCount: 0 },
  { date: '2026-12-11', expectedCount: 0 },
  { date: '2026-12-12', expectedCount: 2 },
])(
  'a document and a lab result of $date create $expectedCount items',
  async ({ date, expectedCount }) => {
    await publishDocument(date);
    await publishLabResult(date);

    expect(await listInboxItems(user)).toHaveLength(expectedCount);
  },
);

test('results that arrive together send one push', async () => {
  await Promise.all([publishDocument(TODAY), publishDocument(TODAY), publishLabResult(TODAY)]);

  expect(server.pushSender.listMessages(device)).toHaveLength(1);
});

test('results that arrive together send one push to each phone', async () => {
  const secondDevice = await registerDevice(await createSession(server, user));

  await publishDocument(TODAY);
  await publishLabResult(TODAY);

  expect(server.pushSender.listMessages(device)).toHaveLength(1);
  expect(server.pushSender.listMessages(secondDevice)).toHaveLength(1);
});

test('a result that arrives 6 minutes later has its own push', async () => {
  await publishDocument(TODAY);
  await server.clock.advanceTime({ minutes: 6 });

  await publishLabResult(TODAY);

  expect(server.pushSender.listMessages(device)).toHaveLength(2);
});

test('a critical result has its own push directly after another result', async () => {
  await publishDocument(TODAY);

  await publishLabResult(TODAY, { interpretation: [{ coding: [{ code: 'HH' }] }] });

  expect(server.pushSender.listMessages(device)).toHaveLength(2);
});

test('a result that arrives after the previous one was read has its own push', async () => {
  await publishDocument(TODAY);
  await user.api.callRoute(routes.markNotificationsRead, { body: {} });

  await publishLabResult(TODAY);

  expect(server.pushSender.listMessages(device)).toHaveLength(2);
});
