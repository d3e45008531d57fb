import type { Payment } from '@portal/contract/payments';
import type { Transaction } from '../../../database/database.ts';
import { insertFeedEvent } from '../../../events/event-feed-repository.ts';
import { publishProfileEvent } from '../../../events/publish-live-event.ts';

const EVENT_TYPE_BY_STATUS = {
  succeeded: 'paymentSucceeded',
  failed: 'paymentFailed',
  refunded: 'paymentRefunded',
} as const;

/** Tells the back office and the patient's open apps the outcome of `payment`, if it has one. */
export async function publishPaymentOutcome(
  transaction: Transaction,
  payment: Payment,
  now: Date,
): Promise<void> {
  const { id: paymentId, requestId, status, method, amount, currency, reference } = payment;
  if (status === 'pending') return;

  const data = { paymentId, requestId, method, amount, currency, reference };
  await insertFeedEvent(transaction, { type: EVENT_TYPE_BY_STATUS[status], data }, now);

  const request = await transaction
    .selectFrom('homeCareRequests')
    .select(['id', 'profileId'])
    .where('id', '=', requestId)
    .executeTakeFirst();
  if (!request) return;

  await publishProfileEvent(transaction, request.profileId, {
    topic: 'homeCare',
    recordId: request.id,
  });
}
