import type { PatientDocument } from '@portal/contract/documents';
import type { ReportCategory } from '@portal/contract/lab-results';
import { sql } from 'kysely';
import type { Database, Transaction } from '../../database/database.ts';
import { buildJsonObject } from '../../database/json-object.ts';
import type { StoredFile } from '../../files/stored-files.ts';
import { upsertRows } from '../../imports/upsert-rows.ts';
import { buildVisibilityCondition, type ReadingProfile } from '../../profiles/record-visibility.ts';
import { selectDocuments } from '../documents/document-repository.ts';
import type { LabResource } from './lab-resource.ts';

export interface VisibleAttachment {
  documentId: string;
  patientId: string;
  category: ReportCategory;
  date: string;
  /** Null, like `createdAt`, until the attachment has a document. */
  file: StoredFile | null;
  createdAt: string | null;
}

/** For a row of `lab_reports`. The files and the narrative of such a report would show the value. */
export const LISTS_WITHHELD_OBSERVATION = sql<boolean>`exists (
  select from lab_report_observations join lab_resource_versions on id = observation_id
  where report_id = lab_reports.id and withheld_by is not null
)`;

/** The attachments that each report shows: its own, and those of its Observations. */
export const REPORT_ATTACHMENTS = sql`(
  select lab_reports.id as report_id, document_id, 0 as observation_index, sort_index
  from lab_attachments join lab_reports on lab_reports.id = resource_id
  where not ${LISTS_WITHHELD_OBSERVATION}

  union all
  select report_id, document_id, lab_report_observations.sort_index, lab_attachments.sort_index
  from lab_attachments join lab_report_observations on observation_id = resource_id
  where report_id <> observation_id
) as report_attachments`;

/** Returns the document ids that `resources` had before. */
export async function replaceAttachments(
  transaction: Transaction,
  resources: LabResource[],
): Promise<string[]> {
  const previousRows = await transaction
    .deleteFrom('labAttachments')
    .where(sql<boolean>`resource_id = any (${resources.map(({ id }) => id)})`)
    .returning('documentId')
    .execute();

  const rows = resources.flatMap(({ id: resourceId, patientId, files }) =>
    files.map(({ documentId }, sortIndex) => ({ documentId, resourceId, patientId, sortIndex })),
  );
  await upsertRows(transaction, 'labAttachments', 'documentId', rows);

  return previousRows.map(({ documentId }) => documentId);
}

/**
 * Deletes the documents that no report shows, among `documentIds` and the attachments of
 * `patientIds`. Returns their file keys.
 */
export async function deleteHiddenDocuments(
  transaction: Transaction,
  patientIds: string[],
  documentIds: string[],
): Promise<string[]> {
  const { rows } = await sql<{ fileKey: string }>`
    delete from documents
    where id = any (
        ${documentIds}::uuid[]
          || array(select document_id from lab_attachments where patient_id = any (${patientIds}))
      )
      and (select count(*) from ${REPORT_ATTACHMENTS} where document_id = documents.id) = 0
    returning file_key
  `.execute(transaction);
  return rows.map(({ fileKey }) => fileKey);
}

/** Returns those of `documentIds` that a report shows, with the category and date of that report. */
export async function findVisibleAttachments(
  transaction: Transaction,
  documentIds: string[],
): Promise<Map<string, VisibleAttachment>> {
  if (documentIds.length === 0) return new Map();

  const { rows } = await sql<VisibleAttachment>`
    select document_id, patient_id, category, effective_at::date as date, (
      select ${buildJsonObject('documents', ['fileKey', 'mimeType', 'sizeBytes'])}
      from documents where documents.id = document_id
    ) as file,
    (select created_at from documents where documents.id = document_id) as created_at
    from ${REPORT_ATTACHMENTS} join lab_reports on lab_reports.id = report_id
    where document_id = any (${documentIds})
  `.execute(transaction);
  return new Map(rows.map((row) => [row.documentId, row]));
}

export async function listReportDocuments(
  database: Database,
  profile: ReadingProfile,
  reportId: string,
): Promise<PatientDocument[]> {
  const documents = selectDocuments(database).where(buildVisibilityCondition('documents', profile));

  const { rows } = await sql<PatientDocument>`
    select document.* from ${REPORT_ATTACHMENTS} join ${documents} as document on id = document_id
    where report_id = ${reportId}
    order by observation_index, sort_index
  `.execute(database);
  return rows;
}
