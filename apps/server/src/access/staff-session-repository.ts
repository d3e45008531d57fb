import type { StaffRole } from '@portal/contract/staff-roles';
import type { StaffMember } from '@portal/contract/staff-sessions';
import type { Database } from '../database/database.ts';
import type { StaffIdentity } from '../ports/identity-provider.ts';

/** A session has expired when either of its times is at or before the value here. */
export interface ExpiryCutoffs {
  lastActiveAt: string;
  createdAt: string;
}

export function upsertStaffMember(
  database: Database,
  { issuer, subject, name, email }: StaffIdentity,
): Promise<{ id: string }> {
  return database
    .insertInto('staffMembers')
    .values({ issuer, subject, name, email })
    .onConflict((conflict) => conflict.columns(['issuer', 'subject']).doUpdateSet({ name, email }))
    .returning('id')
    .executeTakeFirstOrThrow();
}

export async function insertStaffSession(
  database: Database,
  session: { tokenHash: string; staffId: string; roles: StaffRole[] },
  now: Date,
): Promise<void> {
  await database
    .insertInto('staffSessions')
    .values({ ...session, createdAt: now.toISOString(), lastActiveAt: now.toISOString() })
    .execute();
}

export function findSignedInStaffMember(
  database: Database,
  tokenHash: string,
  cutoffs: ExpiryCutoffs,
): Promise<StaffMember | undefined> {
  return database
    .selectFrom('staffSessions')
    .innerJoin('staffMembers', 'staffMembers.id', 'staffSessions.staffId')
    .select(['id', 'name', 'email', 'roles'])
    .where('tokenHash', '=', tokenHash)
    .where('lastActiveAt', '>', cutoffs.lastActiveAt)
    .where('createdAt', '>', cutoffs.createdAt)
    .$narrowType<{ roles: StaffRole[] }>()
    .executeTakeFirst();
}

export async function updateLastActiveAt(
  database: Database,
  tokenHash: string,
  now: Date,
): Promise<void> {
  await database
    .updateTable('staffSessions')
    .set({ lastActiveAt: now.toISOString() })
    .where('tokenHash', '=', tokenHash)
    .execute();
}

export async function deleteStaffSession(database: Database, tokenHash: string): Promise<void> {
  await database.deleteFrom('staffSessions').where('tokenHash', '=', tokenHash).execute();
}

/** `staffId` limits the deletion to that member's sessions. */
export async function deleteStaffSessionsBefore(
  database: Database,
  cutoffs: ExpiryCutoffs,
  staffId?: string,
): Promise<void> {
  const query = database
    .deleteFrom('staffSessions')
    .where((eb) =>
      eb('lastActiveAt', '<=', cutoffs.lastActiveAt).or('createdAt', '<=', cutoffs.createdAt),
    );
  await (staffId ? query.where('staffId', '=', staffId) : query).execute();
}
