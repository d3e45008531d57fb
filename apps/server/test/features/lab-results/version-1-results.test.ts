import {
  buildCodedConcept,
  buildQuantity,
  listLabReports,
  publishLabResources,
} from '@portal/test-support/lab-results';
import { listInboxItems } from '@portal/test-support/notifications';
import { linkPatient, publishPatient } from '@portal/test-support/patients';
import { createSignedInUser } from '@portal/test-support/users';
import { beforeEach, expect, test } from 'vitest';
import { getTestServer } from '../../support/test-server.ts';
import { VERSION_1_PATIENT_ID, VERSION_1_RESOURCES } from './version-1-bundle.ts';
import version1Rows from './version-1-rows.json' with { type: 'json' };

const server = await getTestServer();
const { database } = server;

const { patientNumber } = await publishPatient(server);
await database.updateTable('patients').set({ id: VERSION_1_PATIENT_ID }).execute();

let user;
beforeEach(async () => {
  user = await createSignedInUser(server);
  await linkPatient(server, user, await publishPatient(server, { ...user, patientNumber }));

  for (const table of ['documents', 'labAttachments', ...Object.keys(version1Rows).toReversed()]) {
    await database.deleteFrom(table).execute();
  }
  for (const [table, rows] of Object.entries(version1Rows)) {
    await database.insertInto(table).values(rows).execute();
  }
});

function getResource(id: string) {
  return VERSION_1_RESOURCES.find((resource) => resource.id === id);
}

function publishResources(...resources) {
  return publishLabResources(server, patientNumber, resources);
}

async function getPanelReport() {
  return (await listLabReports(user)).find(({ name }) => name === 'Basic metabolic panel');
}

test('a stored report opens with its values', async () => {
  expect(await getPanelReport()).toMatchObject({
    conclusion: 'Repeat fasting',
    isIncomplete: false,
    values: [{ value: 130 }, { value: 59 }, { value: 1.02, unit: null }, { note: 'R' }],
  });
});

test('sending the bundle again notifies nobody', async () => {
  await publishResources(...VERSION_1_RESOURCES);

  expect(await listInboxItems(user)).toEqual([]);
});

test('sending the bundle again counts each stored resource as unchanged', async () => {
  expect(await publishResources(...VERSION_1_RESOURCES)).toMatchObject({
    reports: { imported: 1, unchanged: 2 },
    observations: { imported: 0, unchanged: 6 },
  });
});

test('sending the bundle again adds what version 1 did not read', async () => {
  await publishResources(...VERSION_1_RESOURCES);

  expect(await getPanelReport()).toMatchObject({
    values: [{ flag: 'high' }, { flag: 'low' }, { note: null }, { valueText: 'Resistant' }],
    attachments: [{ mimeType: 'application/pdf' }, { mimeType: 'application/rtf' }],
  });
});

test.each([
  ['glucose', { valueQuantity: buildQuantity(310) }],
  ['glucose', { interpretation: [buildCodedConcept('HH')] }],
  ['panel', { conclusion: 'Repeat fasting today' }],
])('a change to the stored %s notifies: %j', async (id, elements) => {
  await publishResources({ ...getResource(id), ...elements });

  expect(await listInboxItems(user)).toHaveLength(1);
});

test('a repeated Observation of a retracted report stays hidden', async () => {
  await publishResources({ ...getResource('panel'), status: 'entered-in-error' });

  await publishResources(getResource('glucose'));

  const names = (await listLabReports(user)).map(({ name }) => name);
  expect(names.toSorted()).toEqual(['chloride', 'sodium']);
});
