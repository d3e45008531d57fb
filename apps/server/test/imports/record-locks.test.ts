import { publishFacilityDocument } from '@portal/test-support/documents';
import { mergePatients, publishPatient } from '@portal/test-support/patients';
import { expect, test } from 'vitest';
import { importJson } from '../support/import-requests.ts';
import { runDuringBulkImports } from '../support/import-locks.ts';
import { countBlockedConnections } from '../support/row-locks.ts';
import { getTestServer } from '../support/test-server.ts';

const server = await getTestServer();

const SINGLE_RECORD_IMPORTS = [
  ['a patient', (patient) => publishPatient(server, patient)],
  [
    'a document',
    (patient) => publishFacilityDocument(server, patient, { code: patient.patientNumber }),
  ],
  ['a merge', async (patient) => mergePatients(server, await publishPatient(server), patient)],
];

test.each(SINGLE_RECORD_IMPORTS)(
  'importing %s does not wait for the imports of other patients',
  async (_name, importRecord) => {
    const patient = await publishPatient(server);

    await runDuringBulkImports(server, await publishPatient(server), async () => {
      await expect(importRecord(patient)).resolves.toBeDefined();
    });
  },
);

test.each(SINGLE_RECORD_IMPORTS)(
  'importing %s waits for an import of the same record',
  async (_name, importRecord) => {
    const patient = await publishPatient(server);
    let response;

    await runDuringBulkImports(server, patient, async () => {
      response = importRecord(patient);
      await expect.poll(() => countBlockedConnections(server.database)).toBe(1);
    });

    await expect(response).resolves.toBeDefined();
  },
);

test('concurrent changes to different fields of one patient are all kept', async () => {
  const { patientNumber } = await publishPatient(server);
  const changes = { name: 'Changed Name', birthDate: '1980-01-02', email: 'changed@example.test' };

  await Promise.all(
    Object.entries(changes).map(([field, value]) =>
      importJson(server, 'patients', [{ patientNumber, [field]: value }]),
    ),
  );

  expect(await server.database.selectFrom('patients').selectAll().execute()).toContainEqual(
    expect.objectContaining({ patientNumber, ...changes }),
  );
});
