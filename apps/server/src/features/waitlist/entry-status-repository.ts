import type { AppointmentKind } from '@portal/contract/slots';
import type { WaitlistStatus } from '@portal/contract/waitlist';
import { sql, type RawBuilder } from 'kysely';
import type { Database, Transaction } from '../../database/database.ts';
import { requireRecord } from '../../http/require-record.ts';
import { buildCurrentStatus } from './waitlist-conditions.ts';

export interface EndedEntry {
  waitlistEntryId: string;
  doctorCode: string;
  kind: AppointmentKind;
  appointmentId: string | null;
  status: WaitlistStatus;
}

/** The entries to end, and the status of those that would otherwise still be waiting. */
export type EntryEnding =
  { status: 'withdrawn'; entryId: string } | { status: 'consentEnded'; profileIds: string[] };

async function updateWaitingEntries(
  transaction: Transaction,
  condition: RawBuilder<unknown>,
  status: RawBuilder<unknown>,
  now: Date,
): Promise<EndedEntry[]> {
  const { rows } = await sql<EndedEntry>`
    update waitlist_entries set status = ${status}, ended_at = ${now}
    where id in (
      select id from waitlist_entries where status = 'waiting' and ${condition}
      order by id for no key update
    )
    returning id as waitlist_entry_id, kind, appointment_id, status,
      (select code from doctors where doctors.id = doctor_id) as doctor_code
  `.execute(transaction);
  return rows;
}

export function markEntriesEnded(
  transaction: Transaction,
  ending: EntryEnding,
  now: Date,
): Promise<EndedEntry[]> {
  const condition =
    'entryId' in ending
      ? sql`id = ${ending.entryId}`
      : sql`profile_id = any (${ending.profileIds})`;
  const status = sql`coalesce(nullif(${buildCurrentStatus(now)}, 'waiting'), ${ending.status})`;

  return updateWaitingEntries(transaction, condition, status, now);
}

/** Stores each derived status other than `waiting`, for all entries or those of `appointmentIds`. */
export function saveDerivedStatuses(
  transaction: Transaction,
  now: Date,
  appointmentIds?: string[],
): Promise<EndedEntry[]> {
  const status = buildCurrentStatus(now);
  const isInScope = appointmentIds ? sql`appointment_id = any (${appointmentIds})` : sql`true`;

  return updateWaitingEntries(
    transaction,
    sql`${isInScope} and ${status} <> 'waiting'`,
    status,
    now,
  );
}

export async function assertEntryExists(database: Database, entryId: string): Promise<void> {
  const query = database.selectFrom('waitlistEntries').select('id').where('id', '=', entryId);
  requireRecord(await query.executeTakeFirst(), `waitlistEntryId=${entryId}`);
}
