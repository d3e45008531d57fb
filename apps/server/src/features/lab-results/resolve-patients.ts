import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { BundleEntry, BundleIndex } from './bundle-index.ts';
import { listConceptCodes, type Identifier } from './fhir-schemas.ts';
import type { EntryGroup } from './select-lab-entries.ts';

export interface PatientEntryGroup extends EntryGroup {
  patientId: string;
}

function listSubjectIdentifiers(index: BundleIndex, entry: BundleEntry): Identifier[] {
  const patient = index.resolveReference(entry, 'Patient', entry.subject?.reference);
  if (patient) return patient.identifier;

  return entry.subject?.identifier ? [entry.subject.identifier] : [];
}

function listPatientNumbers(index: BundleIndex, entry: BundleEntry): string[] {
  return listSubjectIdentifiers(index, entry)
    .filter(({ type }) => listConceptCodes(type).includes('MR'))
    .flatMap(({ value }) => value ?? []);
}

function findPatientId(
  index: BundleIndex,
  entry: BundleEntry,
  idByPatientNumber: Map<string, string>,
): string | undefined {
  const patientNumbers = [...new Set(listPatientNumbers(index, entry))];
  const patientIds = patientNumbers.flatMap((number) => idByPatientNumber.get(number) ?? []);
  if (patientIds.length === 1) return patientIds[0];

  const message =
    patientNumbers.length === 0
      ? 'Expected a reference to a Patient of this bundle that has an identifier of type MR'
      : `Expected 1 published patient with patientNumber=${patientNumbers.join(' or ')}, found ${patientIds.length}`;
  index.addError(entry.rowNumber, 'subject', message);
  return undefined;
}

/** Finds the published patient of each group by the `MR` identifier of its subject. */
export async function resolvePatients(
  database: Database,
  index: BundleIndex,
  groups: EntryGroup[],
): Promise<PatientEntryGroup[]> {
  const patientNumbers = new Set(
    groups
      .flatMap(({ root, observations }) => [root, ...observations])
      .flatMap((entry) => listPatientNumbers(index, entry)),
  );
  const patients = await database
    .selectFrom('patients')
    .select(['id', 'patientNumber'])
    .where(sql<boolean>`patient_number = any (${[...patientNumbers]})`)
    .execute();
  const idByPatientNumber = new Map(patients.map(({ id, patientNumber }) => [patientNumber, id]));

  return groups.flatMap(({ root, observations }) => {
    const patientId = findPatientId(index, root, idByPatientNumber);
    if (!patientId) return [];

    for (const observation of observations.filter(({ subject }) => subject)) {
      const subjectId = findPatientId(index, observation, idByPatientNumber);
      if (subjectId && subjectId !== patientId) {
        index.addError(
          observation.rowNumber,
          'subject',
          `Expected the subject of entry ${root.rowNumber}, which lists this Observation`,
        );
      }
    }
    return { root, observations, patientId };
  });
}
