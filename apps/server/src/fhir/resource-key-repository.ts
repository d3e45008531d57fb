import { sql } from 'kysely';
import type { Transaction } from '../database/database.ts';

export interface ResourceKey {
  patientId: string;
  sourceKey: string;
}

export async function saveResourceKeys(
  transaction: Transaction,
  keys: ResourceKey[],
): Promise<void> {
  await sql`
    insert into fhir_resource_keys (patient_id, source_key)
    select * from unnest(
      ${keys.map(({ patientId }) => patientId)}::uuid[],
      ${keys.map(({ sourceKey }) => sourceKey)}::text[]
    )
    on conflict do nothing
  `.execute(transaction);
}

export function listResourceKeys(
  transaction: Transaction,
  patientIds: string[],
): Promise<ResourceKey[]> {
  return transaction
    .selectFrom('fhirResourceKeys')
    .select(['patientId', 'sourceKey'])
    .where(sql<boolean>`patient_id = any (${patientIds})`)
    .execute();
}
