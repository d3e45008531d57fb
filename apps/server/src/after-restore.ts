// The entry point of `npm run after-restore`; see docs/backup-and-restore.md.
import { createConfiguredFileStorage } from './adapters/configured-file-storage.ts';
import { systemClock } from './adapters/system-clock.ts';
import { loadConfiguration } from './configuration.ts';
import { createDatabase } from './database/database.ts';
import { migrateDatabase } from './database/migrate-database.ts';
import { completeRestore } from './features/restore/complete-restore.ts';
import { readJournal } from './features/restore/revocation-journal.ts';
import { pairStorage } from './files/storage-identity.ts';
import { JobQueue } from './jobs/job-queue.ts';
import { createLogger } from './logger.ts';

const configuration = loadConfiguration(process.env);
const logger = createLogger('warn');
const fileStorage = await createConfiguredFileStorage(configuration);
const database = createDatabase(configuration, logger);

await migrateDatabase(database);
// The wrong storage has no journal, which would look like a period without revocations.
await pairStorage({ database, fileStorage });
const { revocations, lastWrittenAt, truncatedFileKeys } = await readJournal(fileStorage);

// This queue has no workers. The server runs the erasures and refunds when it starts.
const jobQueue = new JobQueue(configuration, logger);
await jobQueue.start();
const appliedCount = await completeRestore(
  { configuration, database, jobQueue, clock: systemClock },
  revocations,
);
await jobQueue.stop();
await database.destroy();

for (const fileKey of truncatedFileKeys) console.warn(`Skipped the truncated file ${fileKey}.`);
console.log(`Ended all sessions. Revocations applied again: ${appliedCount}.`);
console.log(`Last journal entry: ${lastWrittenAt?.toISOString() ?? 'none'}.`);
