import { sql } from 'kysely';
import type { Transaction } from '../../database/database.ts';

// A hospital's appointment or absence blocks slots without updating their rows. These locks order it
// against bookings: either the booking sees the blocked time, or the import sees the booking.
// Take them after the locks on appointments and stored slots.

// Doctors share 256 locks, because PostgreSQL's lock table cannot hold one for each in a large group.
const LOCK_NUMBER = sql`uuid_hash(doctor_id) & 255`;
const LOCK_CLASS = sql`hashtext('doctor-schedule')`;

/** Locks the slot, and then its doctor's schedule in shared mode. False for a taken or unknown slot. */
export async function lockFreeSlot(transaction: Transaction, slotId: string): Promise<boolean> {
  const { rows } = await sql`
    select pg_advisory_xact_lock_shared(${LOCK_CLASS}, ${LOCK_NUMBER})
    from (select doctor_id from slots where id = ${slotId} and not taken for no key update) as slot
  `.execute(transaction);
  return rows.length > 0;
}

/** Suspends booking with `doctorIds` until the commit, so call it as late as possible. */
export async function acquireScheduleLocks(
  transaction: Transaction,
  doctorIds: string[],
): Promise<void> {
  await sql`
    select pg_advisory_xact_lock(${LOCK_CLASS}, lock_number) from (
      select distinct ${LOCK_NUMBER} as lock_number
      from unnest(${[...new Set(doctorIds)]}::uuid[]) as doctor_id
      order by lock_number
    ) as locks
  `.execute(transaction);
}
