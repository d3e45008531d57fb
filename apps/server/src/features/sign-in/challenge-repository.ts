import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { SignInChallenges } from '../../database/tables.generated.ts';

const CHALLENGE_COLUMNS = [
  'id',
  'purpose',
  'phone',
  'registrationEmail',
  'accountEmail',
  'recipientEmail',
  'language',
  'attemptCount',
] as const;

export type Challenge = Pick<Selectable<SignInChallenges>, (typeof CHALLENGE_COLUMNS)[number]>;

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
    .select(CHALLENGE_COLUMNS)
    .where('id', '=', challengeId)
    .where('expiresAt', '>', now.toISOString())
    .executeTakeFirst();
}

export async function updateChallenge(
  database: Database,
  challengeId: string,
  changes: Updateable<SignInChallenges>,
): Promise<void> {
  await database
    .updateTable('signInChallenges')
    .set(changes)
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
    .returning(CHALLENGE_COLUMNS)
    .executeTakeFirst();
}

export async function deleteExpiredChallenges(database: Database, now: Date): Promise<void> {
  await database
    .deleteFrom('signInChallenges')
    .where('expiresAt', '<=', now.toISOString())
    .execute();
}
