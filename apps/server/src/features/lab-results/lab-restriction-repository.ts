import { sql, type RawBuilder } from 'kysely';
import type { Transaction } from '../../database/database.ts';
import type { RecordScope } from '../../profiles/record-reader-repository.ts';
import { REPORT_ATTACHMENTS } from './lab-attachment-repository.ts';
import { selectAffectedReportIds } from './lab-import-repository.ts';

function selectAffectedAttachments(resourceIds: string[]): RawBuilder<unknown> {
  return sql`(
    select report_id, document_id from ${REPORT_ATTACHMENTS}
    where report_id = any (${selectAffectedReportIds(resourceIds)})
  ) as affected_attachments`;
}

/** The reports that are in `resourceIds` or list one of them, and the documents of those reports. */
export function buildLabScopes(resourceIds: string[]): RecordScope[] {
  return [
    {
      table: 'labReports',
      condition: sql`lab_reports.id = any (${selectAffectedReportIds(resourceIds)})`,
    },
    {
      table: 'documents',
      condition: sql`documents.id in (select document_id from ${selectAffectedAttachments(resourceIds)})`,
    },
  ];
}

export async function listObservationIds(
  transaction: Transaction,
  reportIds: string[],
): Promise<string[]> {
  const { rows } = await sql<{ observationId: string }>`
    select observation_id from lab_report_observations where report_id = any (${reportIds})
  `.execute(transaction);
  return rows.map(({ observationId }) => observationId);
}

/** `sources` has `id`, `release_at` and `self_only`, and any number of rows for each `id` of `table`. */
async function copyStrictestRestrictions(
  transaction: Transaction,
  table: 'labReports' | 'documents',
  sources: RawBuilder<unknown>,
): Promise<void> {
  await sql`
    update ${sql.table(table)} as target
    set release_at = strictest.release_at, self_only = strictest.self_only
    from (
      select id, max(release_at) as release_at, bool_or(self_only) as self_only
      from (${sources}) as sources group by id
    ) as strictest
    where target.id = strictest.id
      and (target.release_at, target.self_only) is distinct from (strictest.release_at, strictest.self_only)
  `.execute(transaction);
}

/**
 * Gives each affected report the restrictions of its resources, and each file those of its reports.
 * A report is restricted as a whole, because its conclusion, counts and files can reveal any value.
 */
export async function propagateRestrictions(
  transaction: Transaction,
  resourceIds: string[],
): Promise<void> {
  const reportResources = sql`
    select reports.id, release_at, self_only
    from unnest(${selectAffectedReportIds(resourceIds)}) as reports (id)
    join lab_resource_versions as version on version.id = any (
      reports.id || array(select observation_id from lab_report_observations where report_id = reports.id)
    )
  `;
  await copyStrictestRestrictions(transaction, 'labReports', reportResources);

  const documentReports = sql`
    select document_id as id, release_at, self_only
    from ${selectAffectedAttachments(resourceIds)} join lab_reports on lab_reports.id = report_id
  `;
  await copyStrictestRestrictions(transaction, 'documents', documentReports);
}
