import type { Transaction } from '../../database/database.ts';
import { publishRecordEvent } from '../../events/publish-live-event.ts';

/** Reports a change of each of `entryIds` to the open apps of the profiles that can read it. */
export async function publishEntryEvents(
  transaction: Transaction,
  entryIds: string[],
  now: Date,
): Promise<void> {
  for (const recordId of entryIds)
    await publishRecordEvent(transaction, 'waitlistEntries', { topic: 'waitlist', recordId }, now);
}
