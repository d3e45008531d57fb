import type { Actor } from '@portal/contract/actor';
import type { Payment } from '@portal/contract/payments';
import type { Transaction } from '../../../database/database.ts';
import { insertFeedEvent } from '../../../events/event-feed-repository.ts';
import { publishProfileEvent } from '../../../events/publish-live-event.ts';
import { getAnyHomeCareRequest } from '../request-repository.ts';

const EVENT_TYPE_BY_STATUS = {
  succeeded: 'paymentSucceeded',
  failed: 'paymentFailed',
  refunded: 'paymentRefunded',
} as const;

/** Tells the back office and the patient's open apps the outcome of `payment`, if it has one. */
export async function publishPaymentOutcome(
  transaction: Transaction,
  actor: Actor,
  payment: Payment,
  now: Date,
): Promise<void> {
  const { id: paymentId, requestId, status, method, amount, currency, reference } = payment;
  if (status === 'pending') return;

  const data = { paymentId, requestId, method, amount, currency, reference };
  await insertFeedEvent(transaction, { type: EVENT_TYPE_BY_STATUS[status], actor, data }, now);

  // requestId is null after account deletion.
  if (!requestId) return;

  const request = await getAnyHomeCareRequest(transaction, requestId);

  await publishProfileEvent(
    transaction,
    request.profileId,
    {
      topic: 'homeCare',
      recordId: request.id,
    },
    now,
  );
}
