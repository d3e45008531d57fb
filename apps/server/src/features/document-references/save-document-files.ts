import { MAX_PAGE_COUNT, type FacilityDocumentImport } from '@portal/contract/documents';
import type { Transaction } from '../../database/database.ts';
import type { VersionedResource } from '../../fhir/save-resource-versions.ts';
import type { ImportContext } from '../../imports/import-context.ts';
import type { PartialRow } from '../../imports/import-row.ts';
import { applyRecordChanges } from '../../notifications/record-changes.ts';
import { listStoredDocuments } from '../documents/document-import-repository.ts';
import {
  buildDocumentScopes,
  findPatientVisitId,
  updateDocumentRestrictions,
} from '../documents/facility-document-repository.ts';
import { publishFacilityDocuments } from '../documents/publish-facility-documents.ts';
import { retractFacilityDocuments } from '../documents/retract-facility-documents.ts';
import type { DocumentContent } from './read-document-content.ts';

export type VersionedDocument = VersionedResource<DocumentContent>;
type DocumentRow = PartialRow<FacilityDocumentImport, 'code'>;

function buildFileCode(resourceId: string, fileIndex: number): string {
  return `fhir-${resourceId}-${fileIndex + 1}`;
}

export function listPossibleCodes(resourceId: string): string[] {
  return Array.from({ length: MAX_PAGE_COUNT }, (_code, fileIndex) =>
    buildFileCode(resourceId, fileIndex),
  );
}

/** A sender refers to encounters whether or not it publishes them as visits. */
async function findVisitCode(
  transaction: Transaction,
  patientId: string,
  visitCodes: string[],
): Promise<string | undefined> {
  for (const visitCode of visitCodes) {
    if (await findPatientVisitId(transaction, patientId, visitCode)) return visitCode;
  }
  return undefined;
}

async function buildRows(
  transaction: Transaction,
  {
    id,
    entry,
    patientId,
    patientNumber,
    content,
    restrictions,
    hasRestrictionChange,
  }: VersionedDocument,
): Promise<DocumentRow[]> {
  if (!content || content.text) return [];

  const { title, documentCategory: category, date, facility, filesBase64 } = content;
  const visitCode = await findVisitCode(transaction, patientId, content.visitCodes);

  // A correction keeps the stored visit, and the restrictions that a retracted visit has left.
  const [stored] = await listStoredDocuments(transaction, [{ code: buildFileCode(id, 0) }]);
  const { releaseAt, selfOnly } = stored && !hasRestrictionChange ? stored : restrictions;

  return filesBase64.map((contentBase64, fileIndex) => ({
    rowNumber: entry.rowNumber,
    omittedFields: [],
    item: {
      code: buildFileCode(id, fileIndex),
      patientNumber,
      visitCode: visitCode ?? stored?.visitCode ?? undefined,
      title:
        filesBase64.length > 1 ? `${title} (${fileIndex + 1}/${filesBase64.length})`.trim() : title,
      category,
      date,
      facility,
      note: '',
      rxNames: [],
      contentBase64,
      releaseAt: releaseAt ?? undefined,
      selfOnly: selfOnly ?? false,
    },
  }));
}

export async function publishFiles(
  context: ImportContext,
  documents: VersionedDocument[],
): Promise<void> {
  const rows: DocumentRow[] = [];
  for (const document of documents) rows.push(...(await buildRows(context.transaction, document)));

  if (rows.length > 0) await publishFacilityDocuments(context, rows);
}

/** Retracts the stored files beyond those of `content`. */
export async function retractFiles(
  context: ImportContext,
  documents: Pick<VersionedDocument, 'id' | 'content'>[],
): Promise<void> {
  const keys = documents
    .flatMap(({ id, content }) => listPossibleCodes(id).slice(content?.filesBase64.length))
    .map((code) => ({ code }));

  const storedDocuments = await listStoredDocuments(context.transaction, keys);
  const rows = storedDocuments.flatMap(({ code }, index) =>
    code ? { rowNumber: index + 1, item: { code } } : [],
  );
  if (rows.length > 0) await retractFacilityDocuments(context, rows);
}

export async function restrictFiles(
  context: ImportContext,
  documents: Pick<VersionedDocument, 'id' | 'restrictions'>[],
): Promise<void> {
  const { transaction } = context;
  const scopes = buildDocumentScopes(documents.flatMap(({ id }) => listPossibleCodes(id)));

  await applyRecordChanges(context, transaction, scopes, async () => {
    for (const { id, restrictions } of documents) {
      await updateDocumentRestrictions(transaction, listPossibleCodes(id), restrictions);
    }
  });
}
