import { sql, type Selectable } from 'kysely';
import type { Transaction } from '../../database/database.ts';
import type { LabReports, LabValues } from '../../database/tables.generated.ts';
import { RETRACTED_STATUS_RANK } from '../../fhir/resource-versions.ts';

// What an import needs to know about the resources that earlier imports stored.

const VALUE_COLUMNS = [
  'observationId',
  'name',
  'status',
  'value',
  'comparator',
  'valueText',
  'unit',
  'rangeText',
  'flag',
  'note',
] as const;

export interface KnownResource {
  /** False when a report only lists the resource, or a report's security label has removed it. */
  isStored: boolean;
  /** True when a stored report lists the resource, which can be the resource itself. */
  isListed: boolean;
  hasValues: boolean;
  isRetracted: boolean;
  /** The time of the resource, or else of a report that lists it. */
  effectiveText: string | null;
}

export type StoredReport = Pick<Selectable<LabReports>, 'name' | 'status' | 'conclusion'> & {
  observationIds: string[];
};

export type StoredValue = Pick<Selectable<LabValues>, (typeof VALUE_COLUMNS)[number]>;

/** Returns those of `resourceIds` that have a version or that a stored report lists. */
export async function findKnownResources(
  transaction: Transaction,
  resourceIds: string[],
): Promise<Map<string, KnownResource>> {
  const { rows } = await sql<KnownResource & { id: string }>`
    select
      resource_id as id,
      version.id is not null and coalesce(version.withheld_by = version.id, true) as is_stored,
      listing_report.effective_text is not null as is_listed,
      (select true from lab_values where observation_id = resource_id limit 1) is true as has_values,
      (version.status_rank = ${RETRACTED_STATUS_RANK}) is true as is_retracted,
      coalesce(
        (select effective_text from lab_values where observation_id = resource_id limit 1),
        (select effective_text from lab_reports where id = resource_id),
        listing_report.effective_text
      ) as effective_text
    from unnest(${resourceIds}::uuid[]) as resource_id
    left join lab_resource_versions as version on version.id = resource_id
    left join lateral (
      select effective_text from lab_report_observations join lab_reports on id = report_id
      where observation_id = resource_id limit 1
    ) as listing_report on true
    where version.id is not null or listing_report.effective_text is not null
  `.execute(transaction);
  return new Map(rows.map(({ id, ...resource }) => [id, resource]));
}

export async function findStoredReports(
  transaction: Transaction,
  reportIds: string[],
): Promise<Map<string, StoredReport>> {
  const observationIds = sql<string[]>`array(
    select observation_id from lab_report_observations
    where report_id = lab_reports.id order by sort_index
  )`;
  const rows = await transaction
    .selectFrom('labReports')
    .select(['id', 'name', 'status', 'conclusion', observationIds.as('observationIds')])
    .where(sql<boolean>`id = any (${reportIds})`)
    .execute();
  return new Map(rows.map(({ id, ...report }) => [id, report]));
}

export async function findStoredValues(
  transaction: Transaction,
  observationIds: string[],
): Promise<Map<string, StoredValue[]>> {
  const rows = await transaction
    .selectFrom('labValues')
    .select(VALUE_COLUMNS)
    .where(sql<boolean>`observation_id = any (${observationIds})`)
    .orderBy('sortIndex')
    .execute();
  return Map.groupBy(rows, ({ observationId }) => observationId);
}
