import { listDocuments } from '@portal/test-support/documents';
import { listLabReports } from '@portal/test-support/lab-results';
import { createLinkedPatient } from '@portal/test-support/patients';
import { createSignedInUser } from '@portal/test-support/users';
import { expect, test } from 'vitest';
import { listAllItems } from '../features/clinical-lists/clinical-resources.ts';
import { createTestServer } from '../support/test-server.ts';
import {
  buildArbitraryBundle,
  buildArbitraryClinicalBundle,
  buildArbitraryDocumentBundle,
} from './arbitrary-bundle.ts';
import { checkGeneratedImports, expectReadablePatientViews } from './import-checks.ts';

const server = await createTestServer();

test.each([
  ['results', buildArbitraryBundle, listLabReports],
  ['documents', buildArbitraryDocumentBundle, listDocuments],
  ['clinical items', buildArbitraryClinicalBundle, listAllItems],
])(
  'a generated FHIR bundle of %s is imported, or refused without a change',
  async (_kind, buildArbitrary, listRecords) => {
    const user = await createSignedInUser(server);
    const { patientNumber } = await createLinkedPatient(server, user);

    await checkGeneratedImports(server, {
      collection: 'fhir-bundles',
      contentType: 'application/fhir+json',
      body: buildArbitrary(patientNumber).map((bundle) => JSON.stringify(bundle)),
      inputCount: 60,
    });

    expect(await listRecords(user)).not.toEqual([]);
    await expectReadablePatientViews(server, user);
  },
);
