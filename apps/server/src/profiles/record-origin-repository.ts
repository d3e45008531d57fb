import { sql } from 'kysely';
import type { Database } from '../database/database.ts';
import { buildSelfOnlyCondition } from './record-visibility.ts';

/** A unit, doctor or visit that an imported record names. `code` need not be a published one. */
export interface RecordOrigin {
  kind: 'unit' | 'doctor' | 'visit';
  code: string;
}

/**
 * Returns a predicate for any of `origins`. It is true for a confidential unit, a doctor of such a
 * unit, and a visit that only the patient's own account can read.
 */
export async function createConfidentialityCheck(
  database: Database,
  origins: RecordOrigin[],
): Promise<(origin: RecordOrigin) => boolean> {
  if (origins.length === 0) return () => false;

  const codes = [...new Set(origins.map(({ code }) => code))];
  const { rows } = await sql<RecordOrigin>`
    select 'unit' as kind, code from units where confidential and code = any (${codes})
    union all
    select 'doctor', doctors.code from doctors join units on units.id = unit_id
    where confidential and doctors.code = any (${codes})
    union all
    select 'visit', code from visits where code = any (${codes}) and ${buildSelfOnlyCondition('visits')}
  `.execute(database);

  const confidentialKeys = new Set(rows.map(({ kind, code }) => `${kind}/${code}`));
  return ({ kind, code }) => confidentialKeys.has(`${kind}/${code}`);
}

/** Returns the latest `releaseAt` of the visits with `visitCodes`, or null when none has one. */
export async function findVisitReleaseTime(
  database: Database,
  visitCodes: string[],
): Promise<string | null> {
  const { rows } = await sql<{ releaseAt: string | null }>`
    select max(release_at) as release_at from visits where code = any (${visitCodes})
  `.execute(database);
  return rows[0]?.releaseAt ?? null;
}
