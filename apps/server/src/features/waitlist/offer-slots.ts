import { SYSTEM_ACTOR } from '@portal/contract/actor';
import { acquireAdvisoryLock } from '../../database/advisory-lock.ts';
import type { Transaction } from '../../database/database.ts';
import { disableLockTimeout } from '../../database/lock-timeout.ts';
import { insertFeedEvents, type NewFeedEvent } from '../../events/event-feed-repository.ts';
import { splitIntoBatches } from '../../imports/import-row.ts';
import type { JobDefinition } from '../../jobs/job-queue.ts';
import {
  notifyWaitlistEntryReaders,
  type NotificationDependencies,
} from '../../notifications/create-notification.ts';
import { getSlot } from '../slots/availability-repository.ts';
import { assignOffers, type Offer } from './assign-offers.ts';
import { insertOffers, listCandidates, listOfferedEntryIds } from './offer-repository.ts';
import { refreshSnapshots } from './snapshot-repository.ts';
import { publishEntryEvents } from './waitlist-events.ts';

const OFFER_BATCH_SIZE = 100;

/** Separate from `offerFreedSlots`, so that its lock is not held while thousands of notifications are written. */
export const offerAnnouncementJob: JobDefinition<{ offers: Offer[] }> = {
  name: 'announce-waitlist-offers',
};

function buildOfferEvent({ entryId, slotId }: Offer): NewFeedEvent {
  return {
    type: 'waitlistSlotOffered',
    actor: SYSTEM_ACTOR,
    data: { waitlistEntryId: entryId, slotId },
  };
}

/** Offers the slots that have become available since the previous call. */
export async function offerFreedSlots(
  { clock, jobQueue }: NotificationDependencies,
  transaction: Transaction,
): Promise<void> {
  // After a large import, another process can hold this lock for longer than LOCK_TIMEOUT_MS.
  await disableLockTimeout(transaction);
  await acquireAdvisoryLock(transaction, 'waitlist-offers');
  const now = clock.now();

  const changes = await refreshSnapshots(transaction, now);
  if (changes.length === 0) return;

  const freedSlotIds = changes.flatMap((change) => change.freedSlotIds);
  const removedSlotIds = changes.flatMap((change) => change.removedSlotIds);

  // An earlier offer is shown only while its slot is free.
  const entryIds = await listOfferedEntryIds(transaction, [...freedSlotIds, ...removedSlotIds]);
  await publishEntryEvents(transaction, entryIds, now);

  const allOffers = assignOffers(await listCandidates(transaction, freedSlotIds, now));
  for (const offers of splitIntoBatches(allOffers, OFFER_BATCH_SIZE)) {
    await insertOffers(transaction, offers, now);
    await insertFeedEvents(transaction, offers.map(buildOfferEvent), now);
    await jobQueue.enqueueJob(transaction, offerAnnouncementJob, { offers });
  }
}

export async function announceOffers(
  dependencies: NotificationDependencies,
  transaction: Transaction,
  offers: Offer[],
): Promise<void> {
  for (const { entryId, slotId } of offers.filter((offer) => offer.hasNotification)) {
    const { startsAt } = await getSlot(transaction, slotId);

    await notifyWaitlistEntryReaders(dependencies, transaction, {
      type: 'slot-available',
      subjectKind: 'waitlistEntry',
      subjectId: entryId,
      parameters: { slotId, startsAt },
      deduplicationKey: `slot-available:${slotId}`,
    });
  }

  const entryIds = offers.map(({ entryId }) => entryId);
  await publishEntryEvents(transaction, entryIds, dependencies.clock.now());
}
