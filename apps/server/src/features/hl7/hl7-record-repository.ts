import { sql, type RawBuilder } from 'kysely';
import { acquireAdvisoryLock } from '../../database/advisory-lock.ts';
import type { Transaction } from '../../database/database.ts';
import { CONFIDENTIAL_ORIGINS } from '../../profiles/record-origin-repository.ts';
import { deriveUuid } from '../../text/derive-uuid.ts';

// An older repeat is outdated by its time.
const MAX_MESSAGE_HASH_COUNT = 20;

/** What earlier messages said about one patient, appointment, report or document. */
export interface Hl7Record<State> {
  key: string;
  /** Set when `key` identifies a record only together with its patient. */
  patientId?: string;
  /** None for a new record, and two when a merge has joined two copies. */
  states: State[];
  messageHashes: string[];
}

function matchRecord(key: string, patientId: string | undefined): RawBuilder<boolean> {
  return patientId
    ? sql`record_key = ${deriveUuid(key)} and patient_id = ${patientId}`
    : sql`record_key = ${deriveUuid(key)}`;
}

/** One lock covers all records of a patient, so a message cannot fill PostgreSQL's lock table. */
export function lockPatientRecords(transaction: Transaction, patientId: string): Promise<void> {
  return acquireAdvisoryLock(transaction, `hl7:${patientId}`);
}

/** Serializes the messages of one record, also when it is new. */
export async function lockRecord<State>(
  transaction: Transaction,
  key: string,
  patientId?: string,
): Promise<Hl7Record<State>> {
  if (patientId) await lockPatientRecords(transaction, patientId);
  else await acquireAdvisoryLock(transaction, `hl7:${key}`);

  const { rows } = await sql<{ state: State; messageHashes: string[] }>`
    select state, message_hashes from hl7_records where ${matchRecord(key, patientId)} order by id
  `.execute(transaction);

  return {
    key,
    patientId,
    states: rows.map(({ state }) => state),
    messageHashes: rows.flatMap(({ messageHashes }) => messageHashes),
  };
}

/** The record is deleted together with the patient that has `ownerPatientId`. */
export async function saveRecord<State>(
  transaction: Transaction,
  { key, patientId, messageHashes }: Hl7Record<State>,
  { state, contentHash }: { state: State; contentHash: string },
  ownerPatientId = patientId,
): Promise<void> {
  const hashes = [...messageHashes, contentHash].slice(-MAX_MESSAGE_HASH_COUNT);

  await sql`
    with previous_rows as (delete from hl7_records where ${matchRecord(key, patientId)})
    insert into hl7_records (record_key, patient_id, message_hashes, state)
    values (${deriveUuid(key)}, ${ownerPatientId ?? null}, ${hashes}, ${JSON.stringify(state)})
  `.execute(transaction);
}

/** Marks the records of `patientIds` that name a confidential origin, so that a replacement inherits it. */
export async function restrictRecordsByOrigin(
  transaction: Transaction,
  patientIds: string[],
): Promise<void> {
  await sql`
    update hl7_records set state = state || '{"selfOnly": true}'
    where patient_id = any (${patientIds}) and state -> 'selfOnly' is null and exists (
      select from jsonb_to_recordset(state -> 'origins') as origins (kind origin_kind, code text)
      where (
        select true from ${CONFIDENTIAL_ORIGINS}
        where (confidential_origins.kind, confidential_origins.code) = (origins.kind, origins.code)
      )
    )
  `.execute(transaction);
}
