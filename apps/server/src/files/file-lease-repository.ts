import { DAY_MS } from '@portal/contract/durations';
import { sql } from 'kysely';
import type { Database } from '../database/database.ts';

// Only the lease of a killed process reaches this age.
const LEASE_DURATION_MS = DAY_MS;

/** References `fileKeys`, so that `deleteUnreferencedFiles` keeps them until the lease is deleted. */
export async function insertFileLease(
  database: Database,
  leaseId: string,
  fileKeys: string[],
  now: Date,
): Promise<void> {
  const expiresAt = new Date(now.getTime() + LEASE_DURATION_MS);

  await sql`
    insert into file_leases (lease_id, file_key, expires_at)
    select ${leaseId}, unnest(${fileKeys}::text[]), ${expiresAt}
  `.execute(database);
}

/** Returns the file keys of the lease. */
export async function deleteFileLease(database: Database, leaseId: string): Promise<string[]> {
  const rows = await database
    .deleteFrom('fileLeases')
    .where('leaseId', '=', leaseId)
    .returning('fileKey')
    .execute();
  return rows.map((row) => row.fileKey);
}

export async function deleteExpiredFileLeases(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('fileLeases').where('expiresAt', '<=', now.toISOString()).execute();
}
