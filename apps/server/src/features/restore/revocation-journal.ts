// The journal is a copy of the revocations in the file storage, where a restore of the database does
// not reach. The event feed cannot serve for this: it is rolled back too, and may have no reader.
import { randomUUID } from 'node:crypto';
import { json } from 'node:stream/consumers';
import { DAY_MS } from '@portal/contract/durations';
import type { FileStorage } from '../../ports/file-storage.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { listUnjournaledRevocations, markRevocationsJournaled } from './restore-repository.ts';
import { revocationSchema, type Revocation } from './revocation.ts';

// A file key is `revocations-<creation time in epoch milliseconds>-<UUID>.json`.
const FILE_KEY_PREFIX = 'revocations-';
const MAX_REVOCATION_COUNT_PER_FILE = 1000;

// A revocation can hold contact details, and account deletion promises erasure within 30 days.
const RETENTION_MS = 21 * DAY_MS;

type Dependencies = Pick<ServerDependencies, 'database' | 'fileStorage' | 'clock'>;

export interface Journal {
  /** Oldest first. A revocation can occur twice. */
  revocations: Revocation[];
  lastWrittenAt: Date | null;
  /** A process that is killed during a write leaves such a file. The retry writes a complete one. */
  truncatedFileKeys: string[];
}

function getCreationTime(fileKey: string): Date {
  return new Date(Number.parseInt(fileKey.slice(FILE_KEY_PREFIX.length)));
}

/** Writes the oldest revocations that the journal lacks to one file. Returns true when more may remain. */
export async function appendToJournal({
  database,
  fileStorage,
  clock,
}: Dependencies): Promise<boolean> {
  const revocations = await listUnjournaledRevocations(database, MAX_REVOCATION_COUNT_PER_FILE);
  if (revocations.length === 0) return false;

  const fileKey = `${FILE_KEY_PREFIX}${clock.now().getTime()}-${randomUUID()}.json`;
  await fileStorage.saveFile(fileKey, [Buffer.from(JSON.stringify(revocations))]);
  await markRevocationsJournaled(
    database,
    revocations.map(({ id }) => id),
  );

  return revocations.length === MAX_REVOCATION_COUNT_PER_FILE;
}

export async function readJournal(fileStorage: FileStorage): Promise<Journal> {
  const fileKeys = await Array.fromAsync(fileStorage.listFileKeys(FILE_KEY_PREFIX));
  const journal: Journal = { revocations: [], lastWrittenAt: null, truncatedFileKeys: [] };

  for (const fileKey of fileKeys.toSorted()) {
    try {
      const content = await json(await fileStorage.openFile(fileKey));
      journal.revocations.push(...revocationSchema.array().parse(content));
      journal.lastWrittenAt = getCreationTime(fileKey);
    } catch (error) {
      if (!(error instanceof SyntaxError))
        throw new Error(`Cannot read the journal file fileKey=${fileKey}`, { cause: error });
      journal.truncatedFileKeys.push(fileKey);
    }
  }
  return journal;
}

export async function deleteExpiredJournalFiles({
  fileStorage,
  clock,
}: Dependencies): Promise<void> {
  const minCreationMs = clock.now().getTime() - RETENTION_MS;

  for await (const fileKey of fileStorage.listFileKeys(FILE_KEY_PREFIX)) {
    if (getCreationTime(fileKey).getTime() < minCreationMs) await fileStorage.deleteFile(fileKey);
  }
}
