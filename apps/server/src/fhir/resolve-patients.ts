import type { Database } from '../database/database.ts';
import { findPatientIdsByNumber } from '../imports/patient-number-repository.ts';
import type { BundleEntry, BundleIndex } from './bundle-index.ts';
import { listConceptCodes, type Identifier } from './element-schemas.ts';

/** Finds the published patient of an entry by the `MR` identifier of its subject. */
export interface PatientResolver {
  findPatientId: (entry: BundleEntry) => string | undefined;
  /** Also adds an error to the index when it returns undefined. */
  requirePatientId: (entry: BundleEntry) => string | undefined;
  /** Empty when no published patient has one of the subject's numbers. */
  getPatientNumber: (entry: BundleEntry) => string;
}

function listSubjectIdentifiers(index: BundleIndex, entry: BundleEntry): Identifier[] {
  const patient = index.resolveReference(entry, 'Patient', entry.subject?.reference);
  if (patient) return patient.identifier;

  return entry.subject?.identifier ? [entry.subject.identifier] : [];
}

export function listPatientNumbers(index: BundleIndex, entry: BundleEntry): string[] {
  return listSubjectIdentifiers(index, entry)
    .filter(({ type }) => listConceptCodes(type).includes('MR'))
    .flatMap(({ value }) => value ?? []);
}

/** Loads the patients of `entries`, which are the only entries that the result can resolve. */
export async function createPatientResolver(
  database: Database,
  index: BundleIndex,
  entries: BundleEntry[],
): Promise<PatientResolver> {
  const allNumbers = new Set(entries.flatMap((entry) => listPatientNumbers(index, entry)));
  const idByPatientNumber = await findPatientIdsByNumber(database, [...allNumbers]);

  function listPatientIds(entry: BundleEntry): string[] {
    const patientNumbers = listPatientNumbers(index, entry);
    return [...new Set(patientNumbers.flatMap((number) => idByPatientNumber.get(number) ?? []))];
  }

  function findPatientId(entry: BundleEntry): string | undefined {
    const patientIds = listPatientIds(entry);
    return patientIds.length === 1 ? patientIds[0] : undefined;
  }

  function requirePatientId(entry: BundleEntry): string | undefined {
    const patientId = findPatientId(entry);
    if (patientId) return patientId;

    const patientNumbers = listPatientNumbers(index, entry);
    const message =
      patientNumbers.length === 0
        ? 'Expected a reference to a Patient of this bundle that has an identifier of type MR'
        : `Expected 1 published patient with patientNumber=${patientNumbers.join(' or ')}, found ${listPatientIds(entry).length}`;
    index.addError(entry.rowNumber, 'subject', message);
    return undefined;
  }

  function getPatientNumber(entry: BundleEntry): string {
    return listPatientNumbers(index, entry).find((number) => idByPatientNumber.has(number)) ?? '';
  }

  return { findPatientId, requirePatientId, getPatientNumber };
}
