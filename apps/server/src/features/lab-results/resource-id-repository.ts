import { sql } from 'kysely';
import type { Transaction } from '../../database/database.ts';
import { RETRACTED_STATUS_RANK } from '../../fhir/resource-versions.ts';

/** A second copy of the resource with `keptId`. */
export interface DuplicateResource {
  id: string;
  keptId: string;
}

/** Returns those of `resourceIds` that are stored or listed, the latest published version first. */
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
      issued_at desc nulls last, status_rank desc, ordinality
  `.execute(transaction);
  return rows.map(({ id }) => id);
}

/** `deleteOrphanedFiles` removes the files of the deleted documents. */
export async function deleteDuplicateResources(
  transaction: Transaction,
  duplicates: DuplicateResource[],
): Promise<void> {
  const ids = duplicates.map(({ id }) => id);
  const keptIds = duplicates.map(({ keptId }) => keptId);

  const statements = [
    sql`delete from lab_reports where id = any (${ids})`,
    sql`delete from lab_values where observation_id = any (${ids})`,
    sql`
      update lab_report_observations set observation_id = kept_id
      from unnest(${ids}::uuid[], ${keptIds}::uuid[]) as duplicates (id, kept_id)
      where observation_id = id
    `,
    sql`delete from documents using lab_attachments where id = document_id and resource_id = any (${ids})`,
    sql`delete from lab_attachments where resource_id = any (${ids})`,
    sql`delete from lab_resource_versions where id = any (${ids})`,
  ];
  for (const statement of statements) await statement.execute(transaction);
}
