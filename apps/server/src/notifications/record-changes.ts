import type { LiveEventTopic } from '@portal/contract/live-events';
import type { Transaction } from '../database/database.ts';
import { publishUserEvents } from '../events/publish-live-event.ts';
import { addSubjects, type ImportContext } from '../imports/import-context.ts';
import type { JobDefinition } from '../jobs/job-queue.ts';
import {
  incrementAccessRevisions,
  listRecordReaders,
  listScopePatientIds,
  type RecordReader,
  type RecordScope,
} from '../profiles/record-reader-repository.ts';
import type { HospitalRecordTable } from '../profiles/record-visibility.ts';
import type { ServerDependencies } from '../server-dependencies.ts';
import {
  notifyResultReaders,
  RESULT_TABLES,
  type NotificationDependencies,
} from './create-notification.ts';
import {
  buildReleaseScopes,
  deleteDueReleases,
  updatePendingReleases,
} from './release-repository.ts';

const RELEASE_BATCH_SIZE = 200;

const TOPICS_BY_TABLE: Record<HospitalRecordTable, LiveEventTopic[]> = {
  appointments: ['notifications', 'appointments'],
  clinicalItems: ['clinicalItems'],
  documents: ['notifications', 'documents'],
  labReports: ['notifications', 'labResults'],
  visits: ['notifications', 'visits'],
};

export const releaseJob: JobDefinition = {
  name: 'announce-released-records',
  cron: '* * * * *',
  // The next run announces whatever a failed run has left.
  queueOptions: { retryLimit: 0 },
};

function publishToReaders(transaction: Transaction, readers: RecordReader[]): Promise<void> {
  const events = readers.flatMap(({ table, userId, profileId }) =>
    TOPICS_BY_TABLE[table].map((topic) => ({ userId, topic, profileId })),
  );
  return publishUserEvents(transaction, events);
}

function listProfilesWithLostRecords(
  previousReaders: RecordReader[],
  currentReaders: RecordReader[],
): string[] {
  const currentKeys = new Set(
    currentReaders.flatMap(({ profileId, recordIds }) => recordIds.map((id) => profileId + id)),
  );

  return previousReaders
    .filter(({ profileId, recordIds }) => recordIds.some((id) => !currentKeys.has(profileId + id)))
    .map(({ profileId }) => profileId);
}

/**
 * Runs `writeRows`, which changes the records of `scopes`, and schedules their release. Only the
 * profiles that can read one of them before or after the change get a live event, because an event
 * would reveal a restricted record to the others.
 */
export async function applyRecordChanges<Result>(
  context: Pick<ImportContext, 'clock' | 'subjectIds'>,
  transaction: Transaction,
  scopes: RecordScope[],
  writeRows: () => Promise<Result>,
): Promise<Result> {
  const { clock } = context;
  const previousReaders = await listRecordReaders(transaction, scopes, clock.now());

  // A retraction has a patient only before the change, and a correction can have two.
  addSubjects(context, await listScopePatientIds(transaction, scopes));
  const result = await writeRows();
  addSubjects(context, await listScopePatientIds(transaction, scopes));

  const now = clock.now();
  const currentReaders = await listRecordReaders(transaction, scopes, now);
  await publishToReaders(transaction, [...previousReaders, ...currentReaders]);

  const profileIds = listProfilesWithLostRecords(previousReaders, currentReaders);
  if (profileIds.length > 0) await incrementAccessRevisions(transaction, profileIds);

  for (const scope of scopes) await updatePendingReleases(transaction, scope, now);
  return result;
}

/** Returns true when more releases may be due. */
async function announceBatch(
  dependencies: NotificationDependencies,
  transaction: Transaction,
): Promise<boolean> {
  const now = dependencies.clock.now();
  const releases = await deleteDueReleases(transaction, RELEASE_BATCH_SIZE, now);
  if (releases.length === 0) return false;

  const readers = await listRecordReaders(transaction, buildReleaseScopes(releases), now);
  await publishToReaders(transaction, readers);

  for (const resultTable of RESULT_TABLES) {
    const results = releases.flatMap(({ table, recordId, isCorrection }) =>
      table === resultTable && isCorrection !== null ? { recordId, isCorrection } : [],
    );
    await notifyResultReaders(dependencies, transaction, resultTable, results);
  }
  return releases.length === RELEASE_BATCH_SIZE;
}

/** Sends the live events and deferred notifications. Visibility itself depends on the clock alone. */
export function announceReleasedRecords(
  dependencies: NotificationDependencies & Pick<ServerDependencies, 'database'>,
): Promise<boolean> {
  return dependencies.database
    .transaction()
    .execute((transaction) => announceBatch(dependencies, transaction));
}
