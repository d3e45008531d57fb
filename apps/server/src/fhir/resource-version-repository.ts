import { sql } from 'kysely';
import type { Transaction } from '../database/database.ts';
import { upsertRows } from '../imports/upsert-rows.ts';
import { RETRACTED_STATUS_RANK, type ResourceVersion } from './resource-versions.ts';

// Despite its name, lab_resource_versions has no column that is specific to lab results.

export interface Restrictions {
  releaseAt: string | null;
  selfOnly: boolean;
}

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
  resources: { id: string; sourceKey?: string; version: ResourceVersion }[],
): Promise<void> {
  const rows = resources.map(({ id, sourceKey = null, version }) => ({
    id,
    sourceKey,
    ...version,
  }));
  await upsertRows(transaction, 'labResourceVersions', 'id', rows);
}

export async function deleteVersions(
  transaction: Transaction,
  resourceIds: string[],
): Promise<void> {
  await sql`delete from lab_resource_versions where id = any (${resourceIds})`.execute(transaction);
}

export async function findStoredRestrictions(
  transaction: Transaction,
  resourceIds: string[],
): Promise<Map<string, Restrictions>> {
  const rows = await transaction
    .selectFrom('labResourceVersions')
    .select(['id', 'releaseAt', 'selfOnly'])
    .where(sql<boolean>`id = any (${resourceIds})`)
    .execute();
  return new Map(rows.map(({ id, ...restrictions }) => [id, restrictions]));
}

export async function saveRestrictions(
  transaction: Transaction,
  restrictionsById: Map<string, Restrictions>,
): Promise<void> {
  const restrictions = [...restrictionsById.values()];
  if (restrictions.length === 0) return;

  await sql`
    update lab_resource_versions set release_at = sent.release_at, self_only = sent.self_only
    from unnest(
      ${[...restrictionsById.keys()]}::uuid[],
      ${restrictions.map(({ releaseAt }) => releaseAt)}::timestamptz[],
      ${restrictions.map(({ selfOnly }) => selfOnly)}::boolean[]
    ) as sent (id, release_at, self_only)
    where lab_resource_versions.id = sent.id
  `.execute(transaction);
}

export async function markVersionsSelfOnly(
  transaction: Transaction,
  resourceIds: string[],
): Promise<void> {
  await sql`
    update lab_resource_versions set self_only = true where id = any (${resourceIds})
  `.execute(transaction);
}

/**
 * Returns those of `resourceIds` that are stored or listed, the latest version first. A retraction is
 * last, because a hospital retracts the copy of a duplicate patient to publish it for the survivor.
 */
export async function listKnownResourceIds(
  transaction: Transaction,
  resourceIds: string[],
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from unnest(${resourceIds}::uuid[]) with ordinality as candidates (id)
    left join lab_resource_versions using (id)
    where status_rank is not null
      or (select true from lab_report_observations where observation_id = id limit 1)
    order by status_rank = ${RETRACTED_STATUS_RANK} nulls last,
      issued_at desc nulls last, updated_at desc nulls last, withheld_by is null, status_rank desc,
      ordinality
  `.execute(transaction);
  return rows.map(({ id }) => id);
}
