import type { Transaction } from '../../../database/database.ts';
import type { BundleIndex } from '../../../fhir/bundle-index.ts';
import { listConceptCodes } from '../../../fhir/element-schemas.ts';
import { listPractitionerCodes } from '../../../fhir/referenced-codes.ts';
import { listPatientNumbers } from '../../../fhir/resolve-patients.ts';
import { findPatientIdsByNumber } from '../../../imports/patient-number-repository.ts';
import { findIdsByCode } from '../../../imports/reference-repository.ts';
import type { AppointmentEntry, Participant } from './appointment-schema.ts';

/** HL7's codes for the primary performer and the attender. */
const MAIN_PARTICIPANT_CODES = ['PPRF', 'ATND'];

export interface Participants {
  patientNumber: string;
  doctorCode: string;
  /** True when the appointment is about the patient, who does not attend it. */
  isPatientExcluded: boolean;
}

/** The codes by which one participant may have been published. */
interface Candidate {
  participant: Participant;
  codes: string[];
}

function isMainParticipant({ type }: Participant): boolean {
  return listConceptCodes(...type).some((code) => MAIN_PARTICIPANT_CODES.includes(code));
}

/** The main participant first. */
function listDoctorCandidates(index: BundleIndex, entry: AppointmentEntry): Candidate[] {
  return entry.participant
    .filter(({ status, required }) => status !== 'declined' && required !== 'information-only')
    .toSorted(
      (first, second) => Number(isMainParticipant(second)) - Number(isMainParticipant(first)),
    )
    .map((participant) => ({
      participant,
      codes: listPractitionerCodes(index, entry, participant.actor),
    }));
}

function listPatientCandidates(index: BundleIndex, entry: AppointmentEntry): Candidate[] {
  return entry.participant
    .map((participant) => ({
      participant,
      codes: listPatientNumbers(index, { ...entry, subject: participant.actor }),
    }))
    .filter(({ codes }) => codes.length > 0);
}

function listCodes(candidates: Candidate[]): string[] {
  return [...new Set(candidates.flatMap(({ codes }) => codes))];
}

/** Returns one of `codes` when they identify exactly one published record. */
function findPublishedCode(codes: string[], idByCode: Map<string, string>): string | undefined {
  const publishedCodes = codes.filter((code) => idByCode.has(code));
  const ids = new Set(publishedCodes.map((code) => idByCode.get(code)));

  return ids.size === 1 ? publishedCodes[0] : undefined;
}

/** The result resolves only `entries`. It adds an error to `index` when it returns undefined. */
export async function createParticipantResolver(
  transaction: Transaction,
  index: BundleIndex,
  entries: AppointmentEntry[],
): Promise<(entry: AppointmentEntry) => Participants | undefined> {
  const allPatients = entries.flatMap((entry) => listPatientCandidates(index, entry));
  const allDoctors = entries.flatMap((entry) => listDoctorCandidates(index, entry));
  const patientIdByNumber = await findPatientIdsByNumber(transaction, listCodes(allPatients));
  const doctorIdByCode = await findIdsByCode(transaction, 'doctors', 'code', listCodes(allDoctors));

  return (entry) => {
    const patients = listPatientCandidates(index, entry);
    const patientNumber = findPublishedCode(listCodes(patients), patientIdByNumber);
    if (!patientNumber) {
      const message = `Expected 1 published patient among the identifiers of type MR: [${listCodes(patients).join(', ')}]`;
      index.addError(entry.rowNumber, 'participant', message);
      return undefined;
    }

    const doctors = listDoctorCandidates(index, entry);
    const doctor = doctors.find(({ codes }) => codes.some((code) => doctorIdByCode.has(code)));
    const doctorCode = doctor && findPublishedCode(doctor.codes, doctorIdByCode);
    if (!doctorCode) {
      const message = `Expected a Practitioner with the code of 1 published doctor, found [${listCodes(doctors).join(', ')}]`;
      index.addError(entry.rowNumber, 'participant', message);
      return undefined;
    }

    const isPatientExcluded = patients.some(
      ({ participant }) => participant.required === 'information-only',
    );
    return { patientNumber, doctorCode, isPatientExcluded };
  };
}
