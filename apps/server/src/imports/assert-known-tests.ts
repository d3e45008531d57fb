import type { Database } from '../database/database.ts';
import { assertNoImportErrors, type ImportRow } from './import-row.ts';
import { listAllLabTests } from './lab-test-repository.ts';

export async function assertKnownTests(
  database: Database,
  rows: ImportRow<{ testCodes?: string[] }>[],
): Promise<void> {
  const knownCodes = new Set((await listAllLabTests(database)).map(({ code }) => code));

  assertNoImportErrors(
    rows.flatMap(({ rowNumber, item: { testCodes = [] } }) => {
      const unknownCodes = testCodes.filter((code) => !knownCodes.has(code));
      const message = `No lab test has code=${unknownCodes.join(', ')}`;
      return unknownCodes.length > 0
        ? [{ row: rowNumber, field: 'testCodes', kind: 'unknownRecord', message }]
        : [];
    }),
  );
}
