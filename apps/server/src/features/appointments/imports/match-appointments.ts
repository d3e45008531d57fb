import type { InputError } from '@portal/contract/errors';
import type { Transaction } from '../../../database/database.ts';
import { assertNoImportErrors, splitIntoBatches } from '../../../imports/import-row.ts';
import {
  listMatchCandidates,
  lockAppointmentStates,
  type MatchCandidate,
} from './import-repository.ts';
import type { AppointmentState, HospitalRow } from './import-types.ts';

type MatchRule = (candidate: MatchCandidate, row: HospitalRow) => boolean;

/** Each rule is applied to all rows before the next one. */
const MATCH_RULES: MatchRule[] = [
  ({ matchedBy }) => matchedBy === 'code',
  ({ matchedBy, code }) => matchedBy === 'appointmentId' && code === null,
  // A time that was cancelled and booked again has two appointments, and can have two rows.
  ({ matchedBy, status }, row) =>
    matchedBy === 'start' && (status === 'cancelled') === (row.status === 'cancelled'),
  ({ matchedBy }) => matchedBy === 'start',
];

/** Maps the code of each row to its appointment. No appointment is matched twice. */
function selectMatches(
  rows: HospitalRow[],
  candidatesByCode: Map<string, MatchCandidate[]>,
): Map<string, MatchCandidate> {
  const matchByCode = new Map<string, MatchCandidate>();
  const matchedIds = new Set<string>();

  for (const isMatch of MATCH_RULES) {
    for (const row of rows.filter(({ code }) => !matchByCode.has(code))) {
      const match = candidatesByCode
        .get(row.code)
        ?.find((candidate) => !matchedIds.has(candidate.id) && isMatch(candidate, row));
      if (!match) continue;

      matchByCode.set(row.code, match);
      matchedIds.add(match.id);
    }
  }
  return matchByCode;
}

/** An unknown `appointmentId` is no error, because account deletion removes appointments. */
function listMatchErrors(
  row: HospitalRow,
  candidates: MatchCandidate[],
  match: MatchCandidate | undefined,
): InputError[] {
  const namedAppointment = candidates.find(({ matchedBy }) => matchedBy === 'appointmentId');
  if (namedAppointment && namedAppointment.id !== match?.id) {
    const message =
      match?.matchedBy === 'code'
        ? `code=${row.code} belongs to another appointment, appointmentId=${match.id}`
        : `appointmentId=${namedAppointment.id} belongs to another code`;
    return [{ row: row.rowNumber, field: 'appointmentId', message }];
  }

  if (match?.bookedPatientId && ![match.patientId, match.bookedPatientId].includes(row.patientId)) {
    const message = `appointmentId=${match.id} was booked in the app for another patient`;
    return [{ row: row.rowNumber, field: 'patientNumber', kind: 'otherPatient', message }];
  }
  return [];
}

/** Locks the stored appointment that each row describes, and maps it by the row's code. */
export async function lockMatchingAppointments(
  transaction: Transaction,
  rows: HospitalRow[],
): Promise<Map<string, AppointmentState | undefined>> {
  const candidates: MatchCandidate[] = [];
  for (const batch of splitIntoBatches(rows)) {
    candidates.push(...(await listMatchCandidates(transaction, batch)));
  }

  const candidatesByCode = Map.groupBy(candidates, ({ rowCode }) => rowCode);
  const matchByCode = selectMatches(rows, candidatesByCode);
  assertNoImportErrors(
    rows.flatMap((row) =>
      listMatchErrors(row, candidatesByCode.get(row.code) ?? [], matchByCode.get(row.code)),
    ),
  );

  const matches = [...matchByCode.values()];
  const stateById = new Map<string, AppointmentState>();
  for (const ids of splitIntoBatches(matches.map(({ id }) => id).toSorted())) {
    for (const state of await lockAppointmentStates(transaction, ids))
      stateById.set(state.id, state);
  }
  return new Map(matches.map(({ rowCode, id }) => [rowCode, stateById.get(id)]));
}
