import { buildDocumentSearchText } from '@portal/contract/documents';
import { ApiError } from '@portal/contract/errors';
import type { Insertable } from 'kysely';
import type { Documents } from '../../database/tables.generated.ts';
import type { StoredFile } from '../../files/stored-files.ts';
import { storeImportedFile, type ImportContext } from '../../imports/import-context.ts';
import { upsertRows } from '../../imports/upsert-rows.ts';
import {
  deleteHiddenDocuments,
  findVisibleAttachments,
  replaceAttachments,
  type VisibleAttachment,
} from './lab-attachment-repository.ts';
import type { LabResource } from './lab-resource.ts';
import type { LabIndex } from './lab-schemas.ts';
import type { AttachedFile } from './read-lab-attachments.ts';
import { DOCUMENT_CATEGORIES } from './report-categories.ts';

/** A file that is not accepted gives a warning, so that it cannot hold back the report's values. */
async function storeAttachedFile(
  context: ImportContext,
  index: LabIndex,
  { rowNumber, field, content }: AttachedFile,
): Promise<StoredFile | undefined> {
  if (!content) {
    index.addWarning(
      rowNumber,
      field,
      'Expected Base64 data, or the url of a Binary in the bundle',
    );
    return undefined;
  }

  const result = await storeImportedFile(context, content);
  if (!(result instanceof ApiError)) return result;

  index.addWarning(rowNumber, field, result.message);
  return undefined;
}

function buildDocumentRow(
  { facility, note, contentHash }: AttachedFile,
  { documentId, patientId, category, date, createdAt }: VisibleAttachment,
  file: StoredFile,
  now: Date,
): Insertable<Documents> {
  const details = {
    title: '',
    category: DOCUMENT_CATEGORIES[category],
    date,
    facility,
    note,
    rxNames: [],
  };

  return {
    ...details,
    ...file,
    id: documentId,
    patientId,
    contentHash,
    searchText: buildDocumentSearchText(details),
    createdAt: createdAt ?? now.toISOString(),
  };
}

/**
 * Gives an attachment a hospital document for as long as a report shows it. Call it after the
 * reports are saved.
 */
export async function publishAttachments(
  context: ImportContext,
  index: LabIndex,
  resources: LabResource[],
): Promise<void> {
  const { transaction, clock } = context;
  const previousDocumentIds = await replaceAttachments(transaction, resources);

  const attachedFiles = resources.flatMap(({ files }) => files);
  const attachments = await findVisibleAttachments(
    transaction,
    attachedFiles.map(({ documentId }) => documentId),
  );

  const documentRows: Insertable<Documents>[] = [];
  for (const attachedFile of attachedFiles) {
    const attachment = attachments.get(attachedFile.documentId);
    if (!attachment) continue;

    const file = attachment.file ?? (await storeAttachedFile(context, index, attachedFile));
    if (!file) continue;

    documentRows.push(buildDocumentRow(attachedFile, attachment, file, clock.now()));
  }
  if (documentRows.length > 0) await upsertRows(transaction, 'documents', 'id', documentRows);

  const patientIds = new Set(resources.map(({ patientId }) => patientId));
  context.fileKeys.push(
    ...(await deleteHiddenDocuments(transaction, [...patientIds], previousDocumentIds)),
  );
}
