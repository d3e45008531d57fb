import { DAY_MS } from '@portal/contract/durations';
import type { Database } from '../database/database.ts';
import { addMilliseconds } from '../time/instants.ts';

// An unknown number or identity never has a correct code, which would delete its row.
const IDLE_RETENTION_MS = 90 * DAY_MS;

export async function getCodeAttemptCount(database: Database, key: string): Promise<number> {
  const row = await database
    .selectFrom('codeAttempts')
    .select('attemptCount')
    .where('key', '=', key)
    .executeTakeFirst();
  return row?.attemptCount ?? 0;
}

/** Returns the count including this attempt. */
export async function incrementCodeAttemptCount(
  database: Database,
  key: string,
  now: Date,
): Promise<number> {
  const lastAttemptAt = now.toISOString();
  const { attemptCount } = await database
    .insertInto('codeAttempts')
    .values({ key, attemptCount: 1, lastAttemptAt })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet((eb) => ({
        attemptCount: eb('codeAttempts.attemptCount', '+', 1),
        lastAttemptAt,
      })),
    )
    .returning('attemptCount')
    .executeTakeFirstOrThrow();
  return attemptCount;
}

export async function deleteCodeAttempts(database: Database, key: string): Promise<void> {
  await database.deleteFrom('codeAttempts').where('key', '=', key).execute();
}

export async function deleteIdleCodeAttempts(database: Database, now: Date): Promise<void> {
  await database
    .deleteFrom('codeAttempts')
    .where('lastAttemptAt', '<=', addMilliseconds(now, -IDLE_RETENTION_MS))
    .execute();
}
