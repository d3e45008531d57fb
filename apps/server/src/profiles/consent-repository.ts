import type { Language } from '@portal/contract/fields';
import { FINAL_HOME_CARE_STATUSES } from '@portal/contract/home-care-status';
import type { Database, Transaction } from '../database/database.ts';
import type { ConsentStatus } from '../database/tables.generated.ts';
import { selectProfileRows, type ProfileRow } from './profile-repository.ts';

/** Who asks whom for consent, for the email and the revocation page. */
export interface ConsentParties {
  profileId: string;
  consentStatus: ConsentStatus;
  relativeName: string;
  relativeEmail: string;
  requesterName: string;
  requesterEmail: string;
  language: Language;
}

/** Returns undefined for a self profile and a guardian link, which have no consent address. */
export function findConsentParties(
  database: Database,
  profileId: string,
): Promise<ConsentParties | undefined> {
  return database
    .selectFrom('profiles as relative')
    .innerJoin('users', 'users.id', 'relative.ownerUserId')
    .innerJoin('profiles as requester', 'requester.ownerUserId', 'users.id')
    .select([
      'relative.id as profileId',
      'relative.consentStatus',
      'relative.name as relativeName',
      'relative.consentEmail as relativeEmail',
      'requester.name as requesterName',
      'users.email as requesterEmail',
      'users.language',
    ])
    .where('relative.id', '=', profileId)
    .where('relative.consentEmail', 'is not', null)
    .where('requester.relation', '=', 'self')
    .$narrowType<{ relativeEmail: string }>()
    .executeTakeFirst();
}

export function lockExpiredGuardianLinks(
  transaction: Transaction,
  now: Date,
): Promise<ProfileRow[]> {
  return selectProfileRows(transaction)
    .where('consentStatus', '=', 'active')
    .where('consentExpiresAt', '<=', now.toISOString())
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** Marks and returns the guardian links that expire by `deadline` and have had no notice. */
export function markExpiryNotified(
  transaction: Transaction,
  deadline: string,
): Promise<{ id: string; birthDate: string }[]> {
  return transaction
    .updateTable('profiles')
    .set({ isExpiryNotified: true })
    .where('consentStatus', '=', 'active')
    .where('consentExpiresAt', '<=', deadline)
    .where('isExpiryNotified', '=', false)
    .returning(['id', 'birthDate'])
    .execute();
}

export async function listBookedAppointmentIds(
  database: Database,
  profileId: string,
): Promise<string[]> {
  const appointments = await database
    .selectFrom('appointments')
    .select('id')
    .where('profileId', '=', profileId)
    .where('status', '=', 'booked')
    .execute();
  return appointments.map(({ id }) => id);
}

export async function listOpenRequestIds(database: Database, profileId: string): Promise<string[]> {
  const requests = await database
    .selectFrom('homeCareRequests')
    .select('id')
    .where('profileId', '=', profileId)
    .where('status', 'not in', FINAL_HOME_CARE_STATUSES)
    .execute();
  return requests.map(({ id }) => id);
}

export async function listOpenConversationIds(
  transaction: Transaction,
  profileId: string,
): Promise<string[]> {
  const conversations = await transaction
    .selectFrom('conversations')
    .select('id')
    .where('profileId', '=', profileId)
    .where('status', '<>', 'closed')
    .execute();
  return conversations.map(({ id }) => id);
}
