import { sql } from 'kysely';
import type { Transaction } from '../database/database.ts';
import { upsertRows } from '../imports/upsert-rows.ts';
import type { ResourceVersion } from './resource-versions.ts';

// Despite its name, lab_resource_versions has no column that is specific to lab results.

export async function findStoredVersions(
  transaction: Transaction,
  resourceIds: string[],
): Promise<Map<string, ResourceVersion>> {
  const rows = await transaction
    .selectFrom('labResourceVersions')
    .select(['id', 'statusRank', 'issuedAt', 'updatedAt', 'contentHash', 'withheldBy'])
    .where(sql<boolean>`id = any (${resourceIds})`)
    .execute();
  return new Map(rows.map(({ id, ...version }) => [id, version]));
}

export async function saveVersions(
  transaction: Transaction,
  resources: { id: string; version: ResourceVersion }[],
): Promise<void> {
  const rows = resources.map(({ id, version }) => ({ id, ...version }));
  await upsertRows(transaction, 'labResourceVersions', 'id', rows);
}
