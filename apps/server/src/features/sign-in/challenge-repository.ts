import type { Insertable, Selectable } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { SignInChallenges } from '../../database/tables.generated.ts';

export type Challenge = Selectable<SignInChallenges>;

export async function insertChallenge(
  database: Database,
  challenge: Insertable<SignInChallenges>,
): Promise<string> {
  const { id } = await database
    .insertInto('signInChallenges')
    .values(challenge)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export function findUnexpiredChallenge(
  database: Database,
  challengeId: string,
  now: Date,
): Promise<Challenge | undefined> {
  return database
    .selectFrom('signInChallenges')
    .selectAll()
    .where('id', '=', challengeId)
    .where('expiresAt', '>', now.toISOString())
    .executeTakeFirst();
}

export async function updateRecipientEmail(
  database: Database,
  challengeId: string,
  recipientEmail: string,
): Promise<void> {
  await database
    .updateTable('signInChallenges')
    .set({ recipientEmail })
    .where('id', '=', challengeId)
    .execute();
}

/** Returns the challenge with `attemptCount` already including this attempt. */
export function incrementAttemptCount(
  database: Database,
  challengeId: string,
  now: Date,
): Promise<Challenge | undefined> {
  return database
    .updateTable('signInChallenges')
    .set((eb) => ({ attemptCount: eb('attemptCount', '+', 1) }))
    .where('id', '=', challengeId)
    .where('expiresAt', '>', now.toISOString())
    .returningAll()
    .executeTakeFirst();
}

export async function deleteExpiredChallenges(database: Database, now: Date): Promise<void> {
  await database
    .deleteFrom('signInChallenges')
    .where('expiresAt', '<=', now.toISOString())
    .execute();
}
