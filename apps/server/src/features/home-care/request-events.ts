import type { Actor } from '@portal/contract/actor';
import type { HomeCareRequest } from '@portal/contract/home-care';
import type { Transaction } from '../../database/database.ts';
import { insertFeedEvent } from '../../events/event-feed-repository.ts';
import { publishProfileEvent } from '../../events/publish-live-event.ts';

/** Tells the back office and the patient's open apps about `request`, when `transaction` commits. */
export async function publishRequestChange(
  transaction: Transaction,
  event: {
    type: 'homeCareRequestCreated' | 'homeCareRequestRescheduled' | 'homeCareRequestStatusChanged';
    actor: Actor;
  },
  request: HomeCareRequest,
  now: Date,
): Promise<void> {
  const { id: requestId, type, status, preferredDate, timeWindow, price, currency } = request;
  const data = { requestId, type, status, preferredDate, timeWindow, price, currency };

  await insertFeedEvent(transaction, { ...event, data }, now);
  await publishProfileEvent(
    transaction,
    request.profileId,
    {
      topic: 'homeCare',
      recordId: requestId,
    },
    now,
  );
}
