import { listLabReports } from '@portal/test-support/lab-results';
import { createLinkedPatient } from '@portal/test-support/patients';
import { createSignedInUser } from '@portal/test-support/users';
import { expect, test } from 'vitest';
import { createTestServer } from '../support/test-server.ts';
import { buildArbitraryBundle } from './arbitrary-bundle.ts';
import { checkGeneratedImports, expectReadablePatientViews } from './import-checks.ts';

const server = await createTestServer();

test('a generated FHIR bundle is imported, or refused without a change', async () => {
  const user = await createSignedInUser(server);
  const { patientNumber } = await createLinkedPatient(server, user);

  await checkGeneratedImports(server, {
    collection: 'fhir-bundles',
    contentType: 'application/fhir+json',
    body: buildArbitraryBundle(patientNumber).map((bundle) => JSON.stringify(bundle)),
    inputCount: 60,
  });

  expect(await listLabReports(user)).not.toEqual([]);
  await expectReadablePatientViews(server, user);
});
