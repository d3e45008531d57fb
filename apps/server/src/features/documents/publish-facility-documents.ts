import { hash, randomUUID } from 'node:crypto';
import { buildDocumentSearchText, type FacilityDocumentImport } from '@portal/contract/documents';
import { ApiError, type InputError } from '@portal/contract/errors';
import { routes } from '@portal/contract/route-table';
import type { Transaction } from '../../database/database.ts';
import { completeRows } from '../../imports/complete-rows.ts';
import { storeImportedFile, type ImportContext } from '../../imports/import-context.ts';
import { assertNoImportErrors, type ImportRow, type PartialRow } from '../../imports/import-row.ts';
import { ImportTimeConverter } from '../../imports/import-time-converter.ts';
import { PATIENT_REFERENCE } from '../../imports/references.ts';
import { resolveReferences } from '../../imports/resolve-references.ts';
import { upsertRows } from '../../imports/upsert-rows.ts';
import { notifyOfResults } from '../../notifications/create-notification.ts';
import { applyRecordChanges } from '../../notifications/record-changes.ts';
import { listStoredDocuments } from './document-import-repository.ts';
import {
  buildDocumentScopes,
  findDocumentByCode,
  findPatientVisitId,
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

async function storeRowFiles(
  context: ImportContext,
  rows: SentRow[],
): Promise<Map<string, FileColumns>> {
  const fileByCode = new Map<string, FileColumns>();
  const errors: InputError[] = [];

  for (const { rowNumber: row, item } of rows) {
    if (item.contentBase64 === undefined) continue;

    const content = Buffer.from(item.contentBase64, 'base64');
    const result = await storeImportedFile(context, content);
    if (result instanceof ApiError)
      errors.push({ row, field: 'contentBase64', kind: 'invalidValue', message: result.message });
    else fileByCode.set(item.code, { ...result, contentHash: hash('sha256', content) });
  }
  assertNoImportErrors(errors);

  return fileByCode;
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
    return { row, field: 'patientNumber', kind: 'otherPatient', message };
  }

  const visitId = visitCode ? await findPatientVisitId(transaction, patientId, visitCode) : null;
  if (visitId === undefined) {
    return {
      row,
      field: 'visitCode',
      kind: 'unknownRecord',
      message: `This patient has no visit with code=${visitCode}`,
    };
  }

  const hasNewContent = newFile && newFile.contentHash !== previousDocument?.contentHash;
  const file = hasNewContent ? newFile : previousDocument;
  if (!file)
    return {
      row,
      field: 'contentBase64',
      kind: 'missingValue',
      message: `Required, as code=${code} is new`,
    };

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
  { transaction, configuration }: ImportContext,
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

async function saveRows(
  context: ImportContext,
  rows: ResolvedRow[],
  newFileByCode: Map<string, FileColumns>,
): Promise<void> {
  const { transaction, clock } = context;
  const errors: InputError[] = [];

  for (const row of rows) {
    const newFile = newFileByCode.get(row.item.code);
    const revision = await buildRevision(transaction, row, newFile, clock.now());
    if ('message' in revision) {
      errors.push(revision);
      continue;
    }

    const { document, previousDocument } = revision;
    await upsertRows(transaction, 'documents', 'code', [document]);
    if (document.fileKey === previousDocument?.fileKey) continue;

    await notifyOfResults(context, transaction, 'documents', [
      {
        recordId: document.id,
        date: document.date,
        isCorrection: previousDocument !== undefined,
      },
    ]);
    if (previousDocument) context.fileKeys.push(previousDocument.fileKey);
  }

  assertNoImportErrors(errors);
}

/** Only a new or changed file is notified. */
export async function publishFacilityDocuments(
  context: ImportContext,
  sentRows: SentRow[],
): Promise<void> {
  if (sentRows.length > MAX_ROW_COUNT) {
    throw new ApiError('payload_too_large', `The import exceeds ${MAX_ROW_COUNT} documents`);
  }

  const { transaction } = context;
  const newFileByCode = await storeRowFiles(context, sentRows);

  const rows = await resolveRows(context, sentRows);

  const scopes = buildDocumentScopes(rows.map(({ item }) => item.code));
  await applyRecordChanges(context, transaction, scopes, () =>
    saveRows(context, rows, newFileByCode),
  );
}
