import { hash, randomUUID } from 'node:crypto';
import {
  buildDocumentSearchText,
  documentMimeTypeSchema,
  type FacilityDocumentImport,
} from '@portal/contract/documents';
import { ApiError, isTransientError, type InputError } from '@portal/contract/errors';
import { routes } from '@portal/contract/route-table';
import type { Transaction } from '../../database/database.ts';
import { deleteUnreferencedFiles, storeFile } from '../../files/stored-files.ts';
import { completeRows } from '../../imports/complete-rows.ts';
import { assertNoImportErrors, type ImportRow, type PartialRow } from '../../imports/import-row.ts';
import { ImportTimeConverter } from '../../imports/import-time-converter.ts';
import { resolveReferences } from '../../imports/resolve-references.ts';
import { upsertRows } from '../../imports/upsert-rows.ts';
import { notifyOfResult } from '../../notifications/create-notification.ts';
import { applyRecordChanges } from '../../notifications/record-changes.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { PATIENT_REFERENCE } from '../patients/import-patients.ts';
import { listStoredDocuments } from './document-import-repository.ts';
import {
  buildDocumentScopes,
  findDocumentByCode,
  findPatientVisitId,
  lockFacilityDocuments,
  type DocumentRow,
  type PublishedDocument,
} from './facility-document-repository.ts';

// Each row flushes a file to the disk and can send a notification.
const MAX_ROW_COUNT = 200;

type SentRow = PartialRow<FacilityDocumentImport, 'code'>;
type ResolvedRow = ImportRow<
  Omit<FacilityDocumentImport, 'patientNumber' | 'releaseAt'> & {
    patientId: string;
    releaseAt: string | null;
  }
>;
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
    releaseAt: item.releaseAt,
    selfOnly: item.selfOnly ?? false,
    searchText: buildDocumentSearchText(item),
    fileKey: file.fileKey,
    mimeType: file.mimeType,
    sizeBytes: file.sizeBytes,
    pageCount: null,
    contentHash: file.contentHash,
  };
  return { document, previousDocument };
}

async function resolveRows(
  { configuration }: ServerDependencies,
  transaction: Transaction,
  sentRows: SentRow[],
): Promise<ResolvedRow[]> {
  const completedRows = await completeRows(
    transaction,
    'documents',
    routes.importDocuments,
    sentRows,
    listStoredDocuments,
  );

  const converter = new ImportTimeConverter(configuration.TIME_ZONE);
  const rows = completedRows.map(({ rowNumber, item }) => {
    const cell = { row: rowNumber, field: 'releaseAt' };
    return {
      rowNumber,
      item: { ...item, releaseAt: converter.convertDateTime(item.releaseAt, cell) },
    };
  });
  assertNoImportErrors(converter.errors);

  return resolveReferences(transaction, rows, PATIENT_REFERENCE);
}

/** Returns the file keys that the documents had before. */
async function saveRows(
  dependencies: ServerDependencies,
  transaction: Transaction,
  rows: ResolvedRow[],
  newFileByCode: Map<string, FileColumns>,
): Promise<string[]> {
  const previousFileKeys: string[] = [];
  const errors: InputError[] = [];

  for (const row of rows) {
    const newFile = newFileByCode.get(row.item.code);
    const revision = await buildRevision(transaction, row, newFile, dependencies.clock.now());
    if ('message' in revision) {
      errors.push(revision);
      continue;
    }

    const { document, previousDocument } = revision;
    await upsertRows(transaction, 'documents', 'code', [document]);
    if (document.fileKey === previousDocument?.fileKey) continue;

    await notifyOfResult(dependencies, transaction, {
      table: 'documents',
      recordId: document.id,
      date: document.date,
      isCorrection: previousDocument !== undefined,
    });
    if (previousDocument) previousFileKeys.push(previousDocument.fileKey);
  }

  assertNoImportErrors(errors);
  return previousFileKeys;
}

function commitRows(
  dependencies: ServerDependencies,
  sentRows: SentRow[],
  newFileByCode: Map<string, FileColumns>,
): Promise<string[]> {
  const scopes = buildDocumentScopes(sentRows.map(({ item }) => item.code));

  return dependencies.database.transaction().execute(async (transaction) => {
    await lockFacilityDocuments(transaction);
    const rows = await resolveRows(dependencies, transaction, sentRows);

    return applyRecordChanges(dependencies, transaction, scopes, () =>
      saveRows(dependencies, transaction, rows, newFileByCode),
    );
  });
}

/** Stores the files, then commits all rows or none. Only a new or changed file is notified. */
export async function publishFacilityDocuments(
  dependencies: ServerDependencies,
  rows: SentRow[],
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
