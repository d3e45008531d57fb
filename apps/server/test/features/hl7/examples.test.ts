import { listDocuments } from '@portal/test-support/documents';
import { listAppointments } from '@portal/test-support/hospital-appointments';
import { listLabReports } from '@portal/test-support/lab-results';
import { createSignedInUser } from '@portal/test-support/users';
import { expect, test } from 'vitest';
import { applyMessages } from '../../support/hl7-requests.ts';
import { importExampleCsv, readExampleFile } from '../../support/import-requests.ts';
import { getTestServer } from '../../support/test-server.ts';

const EXAMPLE_NAMES = ['adt-a04', 'adt-a40', 'siu-s12', 'oru-r01', 'mdm-t02'];

const server = await getTestServer();

test('the example messages give the example patient an appointment, a report and a document', async () => {
  for (const collection of ['hospitals', 'units', 'doctors', 'patients'])
    await importExampleCsv(server, collection);

  await applyMessages(
    server,
    await Promise.all(EXAMPLE_NAMES.map((name) => readExampleFile(`${name}.hl7`))),
  );

  const user = await createSignedInUser(server, {
    email: 'leyla@hospital.example',
    birthDate: '1961-08-24',
    identityNumber: '20000000001',
  });
  expect(await listAppointments(user)).toMatchObject([{ startsAt: '2035-01-29T14:00:00+03:00' }]);
  expect(await listLabReports(user)).toMatchObject([
    { status: 'final', valueCount: 3, flaggedCount: 1 },
  ]);
  expect(await listDocuments(user)).toMatchObject([{ title: 'Discharge summary' }]);
});
