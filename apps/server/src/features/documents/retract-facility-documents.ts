import type { ImportContext } from '../../imports/import-context.ts';
import { assertNoImportErrors, type ImportRow } from '../../imports/import-row.ts';
import { lockImportedRecords } from '../../imports/lock-imported-records.ts';
import { applyRecordChanges } from '../../notifications/record-changes.ts';
import { buildDocumentScopes, deleteDocumentsByCode } from './facility-document-repository.ts';

/** An unknown code rejects the request, so that a mistyped code cannot pass for a retraction. */
export async function retractFacilityDocuments(
  context: ImportContext,
  rows: ImportRow<{ code: string }>[],
): Promise<void> {
  const { transaction } = context;
  const items = rows.map(({ item }) => item);
  await lockImportedRecords(transaction, 'documents', items);

  const codes = items.map((item) => item.code);
  const documents = await applyRecordChanges(context, transaction, buildDocumentScopes(codes), () =>
    deleteDocumentsByCode(transaction, codes),
  );

  const deletedCodes = new Set(documents.map((document) => document.code));
  assertNoImportErrors(
    rows
      .filter(({ item }) => !deletedCodes.has(item.code))
      .map(({ rowNumber, item }) => ({
        row: rowNumber,
        field: 'code',
        kind: 'unknownRecord',
        message: `No published document has code=${item.code}`,
      })),
  );

  for (const { fileKey } of documents) context.fileKeys.push(fileKey);
}
