import { sql } from 'kysely';
import { expect } from 'vitest';
import { countOutcomes } from './request-outcomes.ts';

export async function countBlockedConnections(database) {
  const { rows } = await sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `.execute(database);
  return rows.length;
}

/** Locks a row until all of `requests` are blocked, in their order, and counts their outcomes. */
export async function sendDuringRowLock({ database }, { table, id }, requests) {
  const responses = [];

  await database.transaction().execute(async (transaction) => {
    await transaction.selectFrom(table).select('id').where('id', '=', id).forUpdate().execute();

    for (const sendRequest of requests) {
      responses.push(sendRequest());
      await expect.poll(() => countBlockedConnections(database)).toBe(responses.length);
    }
  });
  return countOutcomes(responses);
}
