import { sql, type RawBuilder } from 'kysely';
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
    select id, visit_codes from lab_resource_versions
    where id = any (${resourceIds}) and visit_codes is not null
  `.execute(transaction);
  return new Map(rows.map(({ id, visitCodes }) => [id, visitCodes]));
}

export async function saveVisitCodes(
  transaction: Transaction,
  resources: { id: string; codes: string[] }[],
): Promise<void> {
  await sql`
    update lab_resource_versions set visit_codes = sent.codes
    from jsonb_to_recordset(${JSON.stringify(resources)}::jsonb) as sent (id uuid, codes text[])
    where lab_resource_versions.id = sent.id
  `.execute(transaction);
}

/** Moves each `releaseAt` that is earlier than that of a named visit. Returns the ids that changed. */
export async function copyVisitReleaseTimes(
  transaction: Transaction,
  resourceIds: string[],
): Promise<string[]> {
  const visitReleaseTime = sql`(select max(release_at) from visits where code = any (visit_codes))`;

  const { rows } = await sql<{ id: string }>`
    update lab_resource_versions set release_at = ${visitReleaseTime}
    where id = any (${resourceIds}) and ${visitReleaseTime} > coalesce(release_at, '-infinity')
    returning id
  `.execute(transaction);
  return rows.map(({ id }) => id);
}

/** `offset 0` keeps this one index probe per code, instead of comparing each row with all codes. */
function selectVersionsByVisitCode(visitCodes: string[]): RawBuilder<unknown> {
  return sql`unnest(${visitCodes}::text[]) as sent (visit_code) cross join lateral (
    select id, visit_codes from lab_resource_versions where visit_codes @> array[visit_code] offset 0
  ) as version`;
}

export async function listTextReportIds(
  transaction: Transaction,
  visitCodes: string[],
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select distinct id from ${selectVersionsByVisitCode(visitCodes)} join lab_reports using (id)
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
    from ${selectVersionsByVisitCode(visitCodes)}
    join visits on visits.code = visit_code
    join documents on documents.patient_id = visits.patient_id
      and starts_with(documents.code, 'fhir-' || version.id)
    where (
      select code = any (visit_codes) from visits where id = documents.visit_id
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
