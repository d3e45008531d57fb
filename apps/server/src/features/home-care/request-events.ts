import { randomUUID } from 'node:crypto';
import type { Actor } from '@portal/contract/actor';
import type { FeedEvent } from '@portal/contract/event-feed';
import type { HomeCareRequest } from '@portal/contract/home-care';
import type { Transaction } from '../../database/database.ts';
import { insertFeedEvent } from '../../events/event-feed-repository.ts';
import { publishProfileEvent, publishRecordEvent } from '../../events/publish-live-event.ts';
import {
  notifyProfile,
  type NotificationDependencies,
} from '../../notifications/create-notification.ts';
import type { HomeCareParameters } from '../../notifications/notification-types.ts';
import { findFollowUpReference } from '../visits/follow-ups/follow-up-repository.ts';

/** Tells the back office and the patient's open apps about `request`, when `transaction` commits. */
export async function publishRequestChange(
  transaction: Transaction,
  event: { type: Extract<FeedEvent['type'], `homeCare${string}`>; actor: Actor },
  request: HomeCareRequest,
  now: Date,
): Promise<void> {
  const { id: requestId, type, status, preferredDate, timeWindow, price, currency } = request;
  const followUp = request.followUpId
    ? await findFollowUpReference(transaction, request.followUpId)
    : undefined;

  const data = {
    requestId,
    type,
    status,
    preferredDate,
    timeWindow,
    arrivalStartsAt: request.arrival?.startsAt ?? null,
    arrivalEndsAt: request.arrival?.endsAt ?? null,
    price,
    currency,
    followUpCode: followUp?.code ?? null,
  };
  await insertFeedEvent(transaction, { ...event, data }, now);

  const liveEvent = { topic: 'homeCare', recordId: requestId } as const;
  await publishProfileEvent(transaction, request.profileId, liveEvent, now);

  // Every reader of the follow-up sees the status and the date of its request.
  if (followUp) {
    const visitEvent = { topic: 'visits', recordId: followUp.visitId } as const;
    await publishRecordEvent(transaction, 'visits', visitEvent, now);
  }
}

/** For a change that keeps the status. It is made under the request's lock, so it happens once. */
export function notifyOfStaffChange(
  dependencies: NotificationDependencies,
  transaction: Transaction,
  { id, profileId, status }: HomeCareRequest,
  parameters: Pick<HomeCareParameters, 'change' | 'note'>,
): Promise<void> {
  return notifyProfile(dependencies, transaction, profileId, {
    type: 'homecare-status',
    subjectKind: 'homeCareRequest',
    subjectId: id,
    parameters: { ...parameters, status, isRefundDue: false },
    deduplicationKey: randomUUID(),
  });
}
