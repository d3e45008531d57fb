import { createDoctor } from '@portal/test-support/directory';
import { listDocuments } from '@portal/test-support/documents';
import { listAppointments } from '@portal/test-support/hospital-appointments';
import { listLabReports } from '@portal/test-support/lab-results';
import { createLinkedPatient } from '@portal/test-support/patients';
import { createSignedInUser } from '@portal/test-support/users';
import { expect, test } from 'vitest';
import { listAllItems } from '../features/clinical-lists/clinical-resources.ts';
import { getTestServer } from '../support/test-server.ts';
import {
  buildArbitraryAppointmentBundle,
  buildArbitraryBundle,
  buildArbitraryClinicalBundle,
  buildArbitraryDocumentBundle,
} from './arbitrary-bundle.ts';
import { checkGeneratedImports, expectReadablePatientViews } from './import-checks.ts';

const server = await getTestServer();

test.each([
  ['results', buildArbitraryBundle, listLabReports],
  ['documents', buildArbitraryDocumentBundle, listDocuments],
  ['clinical items', buildArbitraryClinicalBundle, listAllItems],
  ['appointments', buildArbitraryAppointmentBundle, listAppointments],
])(
  'a generated FHIR bundle of %s is imported, or refused without a change',
  async (_kind, buildArbitrary, listRecords) => {
    const user = await createSignedInUser(server);
    const { patientNumber } = await createLinkedPatient(server, user);
    const doctor = await createDoctor(server);

    await checkGeneratedImports(server, {
      collection: 'fhir-bundles',
      contentType: 'application/fhir+json',
      body: buildArbitrary(patientNumber, doctor.code).map((bundle) => JSON.stringify(bundle)),
      inputCount: 60,
    });

    expect(await listRecords(user)).not.toEqual([]);
    await expectReadablePatientViews(server, user);
  },
);
