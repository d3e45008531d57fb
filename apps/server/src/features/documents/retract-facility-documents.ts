import { publishPatientEvent } from '../../events/publish-live-event.ts';
import { deleteUnreferencedFiles, type FileDependencies } from '../../files/stored-files.ts';
import { assertNoImportErrors, type ImportRow } from '../../imports/import-row.ts';
import { deleteDocumentsByCode, lockFacilityDocuments } from './facility-document-repository.ts';

/** An unknown code rejects the request, so that a mistyped code cannot pass for a retraction. */
export async function retractFacilityDocuments(
  dependencies: FileDependencies,
  rows: ImportRow<{ code: string }>[],
): Promise<void> {
  const fileKeys = await dependencies.database.transaction().execute(async (transaction) => {
    await lockFacilityDocuments(transaction);
    const codes = rows.map(({ item }) => item.code);
    const documents = await deleteDocumentsByCode(transaction, codes);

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

    for (const document of documents) {
      await publishPatientEvent(
        transaction,
        [document.patientId],
        { topic: 'documents' },
        dependencies.clock.now(),
      );
      await publishPatientEvent(
        transaction,
        [document.patientId],
        { topic: 'notifications' },
        dependencies.clock.now(),
      );
    }
    return documents.map((document) => document.fileKey);
  });

  await deleteUnreferencedFiles(dependencies, fileKeys);
}
