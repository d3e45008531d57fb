import { routes } from '@portal/contract/route-table';
import { createLinkedUser, listAccessLog, listNewEntries } from '@portal/test-support/access-log';
import { listDocuments, publishFacilityDocument } from '@portal/test-support/documents';
import { createCaregiver, revokeRelative } from '@portal/test-support/family';
import { createIndicatorEntry } from '@portal/test-support/indicators';
import { createTestClient } from '@portal/test-support/test-backend';
import { listVisits } from '@portal/test-support/visits';
import { sql } from 'kysely';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { exportRecordArchive } from '../../support/record-export.ts';
import { startSecondServer } from '../../support/second-server.ts';
import { callDocumentRoute, downloadDocument } from '../../support/stored-documents.ts';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();

let patient, caregiver;
beforeEach(async () => {
  patient = await createLinkedUser(server);
  caregiver = await createCaregiver(server, patient);
});

function listFamilyEntries() {
  return listAccessLog(patient, 'family');
}

async function runWithoutLogTable(sendRequest) {
  await sql`alter table access_log_entries rename to unavailable`.execute(server.database);
  try {
    return await sendRequest();
  } finally {
    await sql`alter table unavailable rename to access_log_entries`.execute(server.database);
  }
}

test("a caregiver's read shows who read what, and when", async () => {
  await caregiver.api.callRoute(routes.updatePersonalDetails, { body: { name: 'Emre Test' } });

  await listVisits(caregiver);

  expect(await listFamilyEntries()).toEqual([
    {
      id: expect.any(String),
      occurredAt: '2027-01-11T09:00:00+03:00',
      actorKind: 'caregiver',
      actorName: 'Emre Test',
      action: 'read',
      recordKind: 'visits',
    },
  ]);
});

test("the patient's own requests are not logged", async () => {
  await publishFacilityDocument(server, patient, { date: '2027-01-11' });

  const entries = await listNewEntries(patient, async () => {
    await listVisits(patient);
    await createIndicatorEntry(server, patient, { type: 'pulse', value: 72 });
    await patient.api.callRoute(routes.listAgenda, {});
    await patient.api.callRoute(routes.listNotifications, { query: {} });
  });

  expect(entries).toEqual([]);
});

test.each([routes.listAgenda, routes.listNotifications])(
  '$path is logged for each relative that it shows',
  async (route) => {
    await publishFacilityDocument(server, patient, { date: '2027-01-11' });

    await caregiver.api.callRoute(route, { query: {} });

    expect(await listFamilyEntries()).toMatchObject([{ recordKind: route.recordKind }]);
  },
);

test('a download is logged', async () => {
  await exportRecordArchive(server, caregiver);

  expect(await listFamilyEntries()).toMatchObject([{ action: 'read', recordKind: 'export' }]);
});

test('each change has its own entry', async () => {
  await createIndicatorEntry(server, caregiver, { type: 'pulse', value: 72 });
  await createIndicatorEntry(server, caregiver, { type: 'pulse', value: 75 });

  expect(await listFamilyEntries()).toMatchObject([{ action: 'change' }, { action: 'change' }]);
});

test('a request that finds nothing is not logged', async () => {
  await callDocumentRoute(routes.getDocument, caregiver, { id: crypto.randomUUID() }).catch(
    () => {},
  );

  expect(await listFamilyEntries()).toEqual([]);
});

test('a read that cannot be logged returns no data', async () => {
  await expect(runWithoutLogTable(() => listVisits(caregiver))).rejects.toMatchObject({
    code: 'internal_error',
  });
});

describe('repeated reads', () => {
  test.each([
    { minutes: 59, expectedCount: 1 },
    { minutes: 60, expectedCount: 2 },
  ])('$minutes minutes apart give $expectedCount entries', async ({ minutes, expectedCount }) => {
    await server.clock.advanceTime({ minutes: 30 });
    await listVisits(caregiver);
    await server.clock.advanceTime({ minutes });

    await listVisits(caregiver);

    expect(await listFamilyEntries()).toHaveLength(expectedCount);
  });

  test('through several routes of one kind give one entry', async () => {
    await publishFacilityDocument(server, patient);

    await downloadDocument(caregiver, (await listDocuments(caregiver))[0]);

    expect(await listFamilyEntries()).toHaveLength(1);
  });

  test('of two kinds by two caregivers give four entries', async () => {
    for (const reader of [caregiver, await createCaregiver(server, patient)]) {
      await listVisits(reader);
      await listDocuments(reader);
    }

    expect(await listFamilyEntries()).toHaveLength(4);
  });

  test('at the same time give one entry', async () => {
    await Promise.all(Array.from({ length: 12 }, () => listVisits(caregiver)));

    expect(await listFamilyEntries()).toHaveLength(1);
  });

  test('on another process count the hour from the stored entry', async () => {
    const secondServer = await startSecondServer(server);
    onTestFinished(secondServer.stop);
    const api = createTestClient(secondServer.url, caregiver.token);
    await server.clock.advanceTime({ minutes: 30 });
    await listVisits(caregiver);

    for (const minutes of [40, 20]) {
      await server.clock.advanceTime({ minutes });
      await listVisits({ ...caregiver, api });
    }

    expect(await listFamilyEntries()).toMatchObject([
      { occurredAt: '2027-01-11T10:30:00+03:00' },
      { occurredAt: '2027-01-11T09:30:00+03:00' },
    ]);
  });

  test('do not query the log', async () => {
    await listVisits(caregiver);

    expect(await runWithoutLogTable(() => listVisits(caregiver))).toEqual([]);
  });
});

test('an entry outlives the link', async () => {
  await listVisits(caregiver);

  await revokeRelative(caregiver);

  expect(await listFamilyEntries()).toHaveLength(1);
});

test("an entry outlives the caregiver's account, without the name", async () => {
  await listVisits(caregiver);

  await caregiver.api.callRoute(routes.deleteAccount, {});
  await server.runDueJobs();

  expect(await listFamilyEntries()).toMatchObject([{ actorName: 'Deleted account' }]);
});

test('a caregiver cannot read the log', async () => {
  await expect(listAccessLog(caregiver)).rejects.toMatchObject({ code: 'not_found' });
});

test("the patient's archive has the log", async () => {
  const files = await exportRecordArchive(server, patient);

  expect(JSON.parse(files['access-log.json'])).toEqual(await listAccessLog(patient));
});

test("a caregiver's archive does not have the log", async () => {
  expect(await exportRecordArchive(server, caregiver)).not.toHaveProperty(['access-log.json']);
});
