import { deleteUnreferencedFiles } from '../../files/stored-files.ts';
import { assertNoImportErrors, type ImportRow } from '../../imports/import-row.ts';
import { applyRecordChanges } from '../../notifications/record-changes.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import {
  buildDocumentScopes,
  deleteDocumentsByCode,
  lockFacilityDocuments,
} from './facility-document-repository.ts';

/** An unknown code rejects the request, so that a mistyped code cannot pass for a retraction. */
export async function retractFacilityDocuments(
  dependencies: ServerDependencies,
  rows: ImportRow<{ code: string }>[],
): Promise<void> {
  const fileKeys = await dependencies.database.transaction().execute(async (transaction) => {
    await lockFacilityDocuments(transaction);
    const codes = rows.map(({ item }) => item.code);
    const documents = await applyRecordChanges(
      dependencies,
      transaction,
      buildDocumentScopes(codes),
      () => deleteDocumentsByCode(transaction, codes),
    );

    const deletedCodes = new Set(documents.map((document) => document.code));
    assertNoImportErrors(
      rows
        .filter(({ item }) => !deletedCodes.has(item.code))
        .map(({ rowNumber, item }) => ({
          row: rowNumber,
          field: 'code',
          message: `No published document has code=${item.code}`,
        })),
    );

    return documents.map((document) => document.fileKey);
  });

  await deleteUnreferencedFiles(dependencies, fileKeys);
}
