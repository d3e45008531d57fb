import { sql, type RawBuilder } from 'kysely';
import type { Transaction } from '../../database/database.ts';
import { upsertRows } from '../../imports/upsert-rows.ts';
import { deriveUuid } from '../../text/derive-uuid.ts';
import { LISTS_WITHHELD_OBSERVATION } from './lab-attachment-repository.ts';
import type { LabResource } from './lab-resource.ts';

export interface ChangedReport {
  id: string;
  name: string;
  effectiveAt: string;
}

async function insertReportObservations(
  transaction: Transaction,
  resources: LabResource[],
): Promise<void> {
  const reportIds = resources.flatMap(({ id, observationIds }) => observationIds.map(() => id));
  const observationIds = resources.flatMap((resource) => resource.observationIds);

  await sql`
    insert into lab_report_observations (report_id, observation_id, sort_index)
    select * from unnest(${reportIds}::uuid[], ${observationIds}::uuid[]) with ordinality
  `.execute(transaction);

  // An Observation is a report of its own only while no DiagnosticReport lists it.
  await sql`
    delete from lab_reports
    where id = any (${observationIds}) and exists (
      select from lab_report_observations
      where observation_id = lab_reports.id and report_id <> lab_reports.id
    )
  `.execute(transaction);
}

export async function deleteReports(transaction: Transaction, reportIds: string[]): Promise<void> {
  await sql`delete from lab_reports where id = any (${reportIds})`.execute(transaction);
}

export async function replaceLabResources(
  transaction: Transaction,
  resources: LabResource[],
): Promise<void> {
  const resourceIds = resources.map(({ id }) => id);
  // An Observation of a retracted report may have been published earlier as a report of its own.
  const reportIds = resources.flatMap(({ id, report, observationIds }) =>
    report ? id : [id, ...observationIds],
  );
  await deleteReports(transaction, reportIds);
  await sql`delete from lab_values where observation_id = any (${resourceIds})`.execute(
    transaction,
  );

  const reportRows = resources.flatMap(({ id, patientId, report }) =>
    report ? { ...report, id, patientId } : [],
  );
  const valueRows = resources.flatMap(({ id: observationId, patientId, values }) =>
    values.map((value, sortIndex) => ({
      ...value,
      id: deriveUuid(`${observationId}/${sortIndex}`),
      observationId,
      patientId,
      sortIndex,
    })),
  );

  await upsertRows(transaction, 'labReports', 'id', reportRows);
  await upsertRows(transaction, 'labValues', 'id', valueRows);
  await insertReportObservations(
    transaction,
    resources.filter(({ report }) => report),
  );
}

export async function removeWithheldNarratives(
  transaction: Transaction,
  patientIds: string[],
): Promise<void> {
  await transaction
    .updateTable('labReports')
    .set({ narrative: null })
    .where(sql<boolean>`patient_id = any (${patientIds})`)
    .where('narrative', 'is not', null)
    .where(LISTS_WITHHELD_OBSERVATION)
    .execute();
}

/** An SQL array that has the id of each report that is in `resourceIds` or lists one of them. */
export function selectAffectedReportIds(resourceIds: string[]): RawBuilder<string[]> {
  return sql`array(
    select id from lab_reports where id = any (${resourceIds})
    union
    select report_id from lab_report_observations where observation_id = any (${resourceIds})
  )`;
}

/** Returns the reports of `selectAffectedReportIds`, latest first. */
export function listChangedReports(
  transaction: Transaction,
  resourceIds: string[],
): Promise<ChangedReport[]> {
  return transaction
    .selectFrom('labReports')
    .select(['id', 'name', 'effectiveAt'])
    .where(sql<boolean>`id = any (${selectAffectedReportIds(resourceIds)})`)
    .orderBy('effectiveAt', 'desc')
    .orderBy('name')
    .execute();
}
