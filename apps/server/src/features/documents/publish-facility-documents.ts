import { hash, randomUUID } from 'node:crypto';
import {
  buildDocumentSearchText,
  documentMimeTypeSchema,
  type FacilityDocumentImport,
} from '@portal/contract/documents';
import { ApiError, isTransientError, type InputError } from '@portal/contract/errors';
import { routes } from '@portal/contract/route-table';
import type { Transaction } from '../../database/database.ts';
import { publishPatientEvent } from '../../events/publish-live-event.ts';
import { deleteUnreferencedFiles, storeFile } from '../../files/stored-files.ts';
import { completeRows } from '../../imports/complete-rows.ts';
import { assertNoImportErrors, type ImportRow, type PartialRow } from '../../imports/import-row.ts';
import { resolveReferences } from '../../imports/resolve-references.ts';
import { upsertRows } from '../../imports/upsert-rows.ts';
import { notifyOfResult } from '../../notifications/create-notification.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { PATIENT_REFERENCE } from '../patients/import-patients.ts';
import { listStoredDocuments } from './document-import-repository.ts';
import {
  findDocumentByCode,
  findPatientVisitId,
  lockFacilityDocuments,
  type DocumentRow,
  type PublishedDocument,
} from './facility-document-repository.ts';

// Each row flushes a file to the disk and can send a notification.
const MAX_ROW_COUNT = 200;

type ResolvedRow = ImportRow<Omit<FacilityDocumentImport, 'patientNumber'> & { patientId: string }>;
type FileColumns = Pick<DocumentRow, 'fileKey' | 'mimeType' | 'sizeBytes' | 'contentHash'>;

interface Revision {
  document: DocumentRow;
  previousDocument: PublishedDocument | undefined;
}

async function storeRowFile(
  dependencies: ServerDependencies,
  rowNumber: number,
  contentBase64: string,
): Promise<FileColumns | InputError> {
  const content = Buffer.from(contentBase64, 'base64');

  try {
    return {
      ...(await storeFile(dependencies, [content], documentMimeTypeSchema.options)),
      contentHash: hash('sha256', content),
    };
  } catch (error) {
    if (!(error instanceof ApiError) || isTransientError(error)) throw error;
    return { row: rowNumber, field: 'contentBase64', message: error.message };
  }
}

async function buildRevision(
  transaction: Transaction,
  { rowNumber: row, item }: ResolvedRow,
  newFile: FileColumns | undefined,
  now: Date,
): Promise<Revision | InputError> {
  const { code, patientId, visitCode, title, category, date, facility, note, rxNames } = item;

  const previousDocument = await findDocumentByCode(transaction, code);
  if (previousDocument && previousDocument.patientId !== patientId) {
    const message = `code=${code} is published to another patient; retract it first`;
    return { row, field: 'patientNumber', message };
  }

  const visitId = visitCode ? await findPatientVisitId(transaction, patientId, visitCode) : null;
  if (visitId === undefined) {
    return { row, field: 'visitCode', message: `This patient has no visit with code=${visitCode}` };
  }

  const hasNewContent = newFile && newFile.contentHash !== previousDocument?.contentHash;
  const file = hasNewContent ? newFile : previousDocument;
  if (!file) return { row, field: 'contentBase64', message: `Required, as code=${code} is new` };

  const document: DocumentRow = {
    id: previousDocument?.id ?? randomUUID(),
    createdAt: previousDocument?.createdAt ?? now.toISOString(),
    profileId: null,
    code,
    patientId,
    visitId,
    title,
    category,
    date,
    facility,
    note,
    rxNames,
    searchText: buildDocumentSearchText(item),
    fileKey: file.fileKey,
    mimeType: file.mimeType,
    sizeBytes: file.sizeBytes,
    pageCount: null,
    contentHash: file.contentHash,
  };
  return { document, previousDocument };
}

/** Returns the file keys that the documents had before. */
function commitRows(
  dependencies: ServerDependencies,
  partialRows: PartialRow<FacilityDocumentImport, 'code'>[],
  newFileByCode: Map<string, FileColumns>,
): Promise<string[]> {
  const { database, clock } = dependencies;

  return database.transaction().execute(async (transaction) => {
    await lockFacilityDocuments(transaction);
    const completedRows = await completeRows(
      transaction,
      'documents',
      routes.importDocuments,
      partialRows,
      listStoredDocuments,
    );
    const rows = await resolveReferences(transaction, completedRows, PATIENT_REFERENCE);

    const previousFileKeys: string[] = [];
    const errors: InputError[] = [];

    for (const row of rows) {
      const { code, patientId } = row.item;
      const revision = await buildRevision(transaction, row, newFileByCode.get(code), clock.now());
      if ('message' in revision) {
        errors.push(revision);
        continue;
      }

      const { document, previousDocument } = revision;
      await upsertRows(transaction, 'documents', 'code', [document]);
      await publishPatientEvent(transaction, [patientId], { topic: 'documents' }, clock.now());
      if (document.fileKey === previousDocument?.fileKey) continue;

      await notifyOfResult(dependencies, transaction, patientId, {
        subjectKind: 'document',
        subjectId: document.id,
        date: document.date,
        isCorrection: previousDocument !== undefined,
      });
      if (previousDocument) previousFileKeys.push(previousDocument.fileKey);
    }

    assertNoImportErrors(errors);
    return previousFileKeys;
  });
}

/** Stores the files, then commits all rows or none. Only a new or changed file is notified. */
export async function publishFacilityDocuments(
  dependencies: ServerDependencies,
  rows: PartialRow<FacilityDocumentImport, 'code'>[],
): Promise<void> {
  if (rows.length > MAX_ROW_COUNT) {
    throw new ApiError('payload_too_large', `The import exceeds ${MAX_ROW_COUNT} documents`);
  }

  const newFileByCode = new Map<string, FileColumns>();

  function listNewFileKeys(): string[] {
    return [...newFileByCode.values()].map((file) => file.fileKey);
  }

  try {
    const errors: InputError[] = [];
    for (const { rowNumber, item } of rows) {
      if (item.contentBase64 === undefined) continue;

      const result = await storeRowFile(dependencies, rowNumber, item.contentBase64);
      if ('message' in result) errors.push(result);
      else newFileByCode.set(item.code, result);
    }
    assertNoImportErrors(errors);

    const previousFileKeys = await commitRows(dependencies, rows, newFileByCode);
    await deleteUnreferencedFiles(dependencies, [...previousFileKeys, ...listNewFileKeys()]);
  } catch (error) {
    // Only an ApiError proves that nothing was committed.
    if (error instanceof ApiError) await deleteUnreferencedFiles(dependencies, listNewFileKeys());
    throw error;
  }
}
