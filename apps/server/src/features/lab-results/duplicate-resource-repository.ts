import { sql } from 'kysely';
import type { Transaction } from '../../database/database.ts';
import type { DuplicateResource } from '../../fhir/resolve-resource-ids.ts';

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
  ];
  for (const statement of statements) await statement.execute(transaction);
}
