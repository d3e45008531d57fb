import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database, Transaction } from '../../database/database.ts';
import { HOME_VISIT_DATE } from '../../database/home-visit-columns.ts';
import type { DB } from '../../database/tables.generated.ts';
import { buildActiveConsentCondition } from '../../profiles/consent-conditions.ts';

function selectProfileIds(
  database: Database,
  userId: string,
): SelectQueryBuilder<DB, 'profiles', { id: string }> {
  return database.selectFrom('profiles').select('id').where('ownerUserId', '=', userId);
}

export function listUsersAwaitingErasure(database: Database): Promise<{ id: string }[]> {
  return database
    .selectFrom('users')
    .select('id')
    .where('deletionRequestedAt', 'is not', null)
    .execute();
}

/** Returns null when `userId` has been erased or has not requested deletion. */
export async function findDeletionRequestTime(
  database: Database,
  userId: string,
): Promise<string | null> {
  const user = await database
    .selectFrom('users')
    .select('deletionRequestedAt')
    .where('id', '=', userId)
    .executeTakeFirst();
  return user?.deletionRequestedAt ?? null;
}

/** A challenge holds the phone number and email address, but has no foreign key to `users`. */
export async function deleteUserChallenges(database: Database, userId: string): Promise<void> {
  await database
    .deleteFrom('signInChallenges')
    .where('phone', 'in', database.selectFrom('users').select('phone').where('id', '=', userId))
    .execute();
}

/** Omits those of a hospital patient whose consent has ended, which stand as that patient's record. */
export function lockFutureAppointments(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<{ id: string; slotId: string | null }[]> {
  return transaction
    .selectFrom('appointments')
    .select(['id', 'slotId'])
    .where('profileId', 'in', selectProfileIds(transaction, userId))
    .where(
      sql<boolean>`(patient_id is null or (
      select ${buildActiveConsentCondition(now)} from profiles where profiles.id = profile_id
    ))`,
    )
    .where('status', '=', 'booked')
    .where('startsAt', '>', now.toISOString())
    .orderBy('id')
    .forUpdate()
    .execute();
}

export async function listProfileIds(database: Database, userId: string): Promise<string[]> {
  return (await selectProfileIds(database, userId).execute()).map(({ id }) => id);
}

export function listConfirmedRequests(
  database: Database,
  userId: string,
): Promise<{ id: string; visitDate: string }[]> {
  return database
    .selectFrom('homeCareRequests')
    .select(['id', HOME_VISIT_DATE.as('visitDate')])
    .where('profileId', 'in', selectProfileIds(database, userId))
    .where('status', 'in', ['confirmed', 'onTheWay'])
    .orderBy('visitDate')
    .execute();
}

/** Facility documents have no `profileId`, so they are not listed. */
export function listUserDocuments(
  database: Database,
  userId: string,
): Promise<{ fileKey: string }[]> {
  return database
    .selectFrom('documents')
    .select('fileKey')
    .where('profileId', 'in', selectProfileIds(database, userId))
    .execute();
}

/**
 * Keeps the bookings that are a relative's record, those that an import has named and would otherwise
 * create again, and those whose cancellation is in another account's inbox, which needs its subject.
 */
export async function detachAppointments(transaction: Transaction, userId: string): Promise<void> {
  await sql`
    update appointments set profile_id = null, reason = ''
    from profiles
    where profiles.id = profile_id and owner_user_id = ${userId}
      and appointments.patient_id is not null
      and (code is not null or relation <> 'self' or exists (
        select from notifications
        where subject_id = appointments.id and type = 'appointment-cancelled' and user_id <> ${userId}
      ))
  `.execute(transaction);
}

/** Foreign keys cascade to every other row of the user, and detach payments and visits. */
export async function deleteUser(transaction: Transaction, userId: string): Promise<void> {
  await transaction.deleteFrom('users').where('id', '=', userId).execute();
}
