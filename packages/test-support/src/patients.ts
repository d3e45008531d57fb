import type { PatientImport, PatientKey } from '@portal/contract/patients';
import { routes } from '@portal/contract/route-table';
import { createUniqueCode } from './directory.ts';
import type { TestBackend } from './test-backend.ts';
import { createIdentityNumber, type TestProfile } from './users.ts';

export type TestPatient = PatientImport & { identityNumber: string };

/** Publishes a patient. Pass a user or a relative as `person` to publish its identity and address. */
export async function publishPatient(
  server: TestBackend,
  person: Partial<PatientImport> = {},
): Promise<TestPatient> {
  const {
    patientNumber = createUniqueCode(),
    name = 'Zehra Test',
    birthDate = '1970-09-03',
    identityNumber = createIdentityNumber(),
    email,
  } = person;
  const patient = { patientNumber, name, birthDate, identityNumber, email };

  await server.backOffice.callRoute(routes.importPatients, { body: { items: [patient] } });
  return patient;
}

export function linkPatient(
  server: TestBackend,
  { profileId }: TestProfile,
  { patientNumber }: PatientImport,
): Promise<void> {
  return server.backOffice.callRoute(routes.linkPatient, {
    params: { profileId },
    body: { patientNumber },
  });
}

export function unlinkPatient(server: TestBackend, { profileId }: TestProfile): Promise<void> {
  return server.backOffice.callRoute(routes.unlinkPatient, { params: { profileId } });
}

/** Publishes a patient with the identity of a user or a relative, and links the two as staff. */
export async function createLinkedPatient(
  server: TestBackend,
  profile: TestProfile & Pick<PatientImport, 'name' | 'birthDate' | 'identityNumber'>,
): Promise<TestPatient> {
  const patient = await publishPatient(server, { ...profile, email: undefined });
  await linkPatient(server, profile, patient);

  return patient;
}

export function mergePatients(server: TestBackend, survivor: PatientKey, duplicate: PatientKey) {
  const merge = {
    patientNumber: survivor.patientNumber,
    mergedPatientNumber: duplicate.patientNumber,
  };
  return server.backOffice.callRoute(routes.mergePatients, { body: { items: [merge] } });
}
