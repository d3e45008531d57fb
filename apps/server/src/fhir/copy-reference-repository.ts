import { MAX_PAGE_COUNT } from '@portal/contract/documents';
import { sql, type RawBuilder } from 'kysely';
import type { Transaction } from '../database/database.ts';

/** The resource with `id` is a second copy of that with `keptId`. */
interface ResourceCopy {
  id: string;
  keptId: string;
}

/** The attachments of a report or Observation, or the files of a DocumentReference. */
function selectResourceDocuments(idColumn: string): RawBuilder<unknown> {
  const resourceId = sql.ref(idColumn);

  return sql`(
    select id, content_hash from documents
    where id = any (array(select document_id from lab_attachments where resource_id = ${resourceId}))
      or code = any (array(
        select concat('fhir-', ${resourceId}, '-', generate_series(1, ${MAX_PAGE_COUNT}::integer))
      ))
  )`;
}

/** Pairs each document of a second copy with one of the kept copy that has the same content. */
async function listDocumentCopies(
  transaction: Transaction,
  copyTable: RawBuilder<unknown>,
): Promise<ResourceCopy[]> {
  const { rows } = await sql<ResourceCopy>`
    select distinct on (deleted.id) deleted.id, kept.id as kept_id from ${copyTable}
    cross join lateral ${selectResourceDocuments('copies.copyId')} as deleted
    join lateral ${selectResourceDocuments('copies.keptId')} as kept using (content_hash)
  `.execute(transaction);
  return rows;
}

function buildCopyTable(copies: ResourceCopy[]): RawBuilder<unknown> {
  return sql`unnest(
    ${copies.map(({ id }) => id)}::uuid[], ${copies.map(({ keptId }) => keptId)}::uuid[]
  ) as copies (copy_id, kept_id)`;
}

/**
 * Call it before the second copies are deleted. What `patientIds` have shared or asked about then
 * refers to the kept copy, and has its restrictions.
 */
export async function transferCopyReferences(
  transaction: Transaction,
  patientIds: string[],
  copies: ResourceCopy[],
): Promise<void> {
  const resourceCopies = buildCopyTable(copies);
  const documentCopies = buildCopyTable(await listDocumentCopies(transaction, resourceCopies));

  const statements = [
    sql`
      update conversations set subject_id = kept_id from ${resourceCopies}
      where patient_id = any (${patientIds}) and subject_id = copy_id
    `,
    sql`
      insert into shared_lab_reports (appointment_id, report_id)
      select appointment_id, kept_id from ${resourceCopies}
      join shared_lab_reports on report_id = copy_id join lab_reports on lab_reports.id = kept_id
      on conflict do nothing
    `,
    sql`
      insert into shared_documents (appointment_id, document_id)
      select appointment_id, kept_id from ${documentCopies} join shared_documents on document_id = copy_id
      on conflict do nothing
    `,
    sql`
      update conversation_messages set document_ids = array(
        select coalesce(kept_id, document_id) from unnest(document_ids) with ordinality as document_id
        left join ${documentCopies} on copy_id = document_id order by ordinality
      )
      where document_ids <> '{}'
        and conversation_id in (select id from conversations where patient_id = any (${patientIds}))
    `,
  ];
  for (const statement of statements) await statement.execute(transaction);
}

export async function findItemNames(
  transaction: Transaction,
  resourceIds: string[],
): Promise<Map<string, string>> {
  const { rows } = await sql<{ id: string; name: string }>`
    select id, name from clinical_items where id = any (${resourceIds})
  `.execute(transaction);
  return new Map(rows.map(({ id, name }) => [id, name]));
}
