import type { Database } from '../../database/database.ts';
import { openSpool, type Spool } from './spool.ts';

/**
 * Runs `writeParts` on one snapshot of the database, and yields the output of `readParts`. The spool
 * between them lets the transaction end at the speed of the database, however slow the client is.
 */
export async function* streamSnapshot(
  exportDatabase: Database,
  writeParts: (snapshot: Database, spool: Spool) => Promise<void>,
  readParts: (spool: Spool) => AsyncIterable<Uint8Array>,
): AsyncGenerator<Uint8Array> {
  const spool = await openSpool();
  const transactionEnd = exportDatabase
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute((snapshot) => writeParts(snapshot, spool))
    .catch((error: unknown) => spool.reportFailure(error));

  try {
    yield* readParts(spool);
  } finally {
    await spool.close();
    await transactionEnd;
  }
}

export function streamSnapshotText(
  exportDatabase: Database,
  generateText: (snapshot: Database) => AsyncIterable<string>,
): AsyncGenerator<Uint8Array> {
  return streamSnapshot(
    exportDatabase,
    (snapshot, spool) => spool.writePart(generateText(snapshot)),
    (spool) => spool.readPart(),
  );
}
