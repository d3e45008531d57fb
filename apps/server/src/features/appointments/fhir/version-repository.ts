import { sql } from 'kysely';
import type { Transaction } from '../../../database/database.ts';
import type { AppointmentEntry } from './appointment-schema.ts';

/** Stores and returns, by code, the latest `meta.lastUpdated` of `entries` and of all earlier imports. */
export async function saveLatestUpdateTimes(
  transaction: Transaction,
  entries: AppointmentEntry[],
): Promise<Map<string, string>> {
  const { rows } = await sql<{ code: string; updatedAt: string }>`
    insert into fhir_appointment_versions as versions (code, updated_at)
    select code, max(updated_at)
    from unnest(
      ${entries.map(({ code }) => code)}::text[],
      ${entries.map(({ meta }) => (meta?.lastUpdated ? new Date(meta.lastUpdated) : null))}::timestamptz[]
    ) as sent (code, updated_at)
    where updated_at is not null
    group by code
    on conflict (code) do update set updated_at = greatest(versions.updated_at, excluded.updated_at)
    returning code, updated_at
  `.execute(transaction);
  return new Map(rows.map(({ code, updatedAt }) => [code, updatedAt]));
}
