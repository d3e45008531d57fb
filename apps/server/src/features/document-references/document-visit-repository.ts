import { sql } from 'kysely';
import type { Transaction } from '../../database/database.ts';

export interface FileLink {
  documentCode: string;
  visitId: string;
}

export async function findStoredVisitCodes(
  transaction: Transaction,
  resourceIds: string[],
): Promise<Map<string, string[]>> {
  const { rows } = await sql<{ id: string; visitCodes: string[] }>`
    select resource_id as id, array_agg(visit_code order by visit_code) as visit_codes
    from resource_visit_codes where resource_id = any (${resourceIds})
    group by resource_id
  `.execute(transaction);
  return new Map(rows.map(({ id, visitCodes }) => [id, visitCodes]));
}

export async function saveVisitCodes(
  transaction: Transaction,
  resources: { id: string; codes: string[] }[],
): Promise<void> {
  const ids = resources.map(({ id }) => id);
  await sql`delete from resource_visit_codes where resource_id = any (${ids})`.execute(transaction);

  await sql`
    insert into resource_visit_codes (resource_id, visit_code)
    select distinct id, unnest(codes)
    from jsonb_to_recordset(${JSON.stringify(resources)}::jsonb) as sent (id uuid, codes text[])
  `.execute(transaction);
}

/** Moves each `releaseAt` that is earlier than that of a named visit. Returns the ids that changed. */
export async function copyVisitReleaseTimes(
  transaction: Transaction,
  resourceIds: string[],
): Promise<string[]> {
  const visitReleaseTime = sql`(
    select max(release_at) from resource_visit_codes join visits on code = visit_code
    where resource_id = lab_resource_versions.id
  )`;

  const { rows } = await sql<{ id: string }>`
    update lab_resource_versions set release_at = ${visitReleaseTime}
    where id = any (${resourceIds}) and ${visitReleaseTime} > coalesce(release_at, '-infinity')
    returning id
  `.execute(transaction);
  return rows.map(({ id }) => id);
}

export async function listTextReportIds(
  transaction: Transaction,
  visitCodes: string[],
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select distinct id from resource_visit_codes join lab_reports on id = resource_id
    where visit_code = any (${visitCodes})
  `.execute(transaction);
  return rows.map(({ id }) => id);
}

/**
 * Returns the files that name one of `visitCodes`, and have none of the visits that they name. The lock
 * keeps the visit from being retracted before `transaction` commits.
 */
export async function listMissingFileLinks(
  transaction: Transaction,
  visitCodes: string[],
): Promise<FileLink[]> {
  const { rows } = await sql<FileLink>`
    select documents.code as document_code, visits.id as visit_id
    from resource_visit_codes as named
    join visits on visits.code = visit_code
    join documents on documents.patient_id = visits.patient_id
      and starts_with(documents.code, 'fhir-' || resource_id)
    where visit_code = any (${visitCodes}) and (
      select true from visits join resource_visit_codes on visit_code = code
      where id = documents.visit_id and resource_id = named.resource_id
    ) is not true
    for key share of visits
  `.execute(transaction);
  return rows;
}

export async function saveFileLinks(transaction: Transaction, links: FileLink[]): Promise<void> {
  await sql`
    update documents set visit_id = links.visit_id
    from unnest(
      ${links.map(({ documentCode }) => documentCode)}::text[],
      ${links.map(({ visitId }) => visitId)}::uuid[]
    ) as links (code, visit_id)
    where documents.code = links.code
  `.execute(transaction);
}
