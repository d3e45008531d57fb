import type { Actor } from '@portal/contract/actor';
import { ApiError } from '@portal/contract/errors';
import type { HomeCareRequest, HomeCareStatusChange } from '@portal/contract/home-care';
import { canChangeStatus, type TransitionTrigger } from '@portal/contract/home-care-status';
import type { Transaction } from '../../database/database.ts';
import {
  notifyProfile,
  type NotificationDependencies,
} from '../../notifications/create-notification.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { requestRefund } from './payments/refund-payment.ts';
import { publishRequestChange } from './request-events.ts';
import { getAnyHomeCareRequest, insertStatusChange, updateRequest } from './request-repository.ts';

type StatusTransition = Omit<HomeCareStatusChange, 'arrival'> & {
  trigger: TransitionTrigger;
  actor: Actor;
};

export type RequestDependencies = NotificationDependencies & Pick<ServerDependencies, 'database'>;

/** The only function that changes the status of a request. `request` must be locked in `transaction`. */
export async function applyStatusTransition(
  dependencies: NotificationDependencies,
  transaction: Transaction,
  request: HomeCareRequest,
  { status, note = '', trigger, actor }: StatusTransition,
): Promise<HomeCareRequest> {
  if (!canChangeStatus(request.status, status, trigger)) {
    throw new ApiError(
      'invalid_status_transition',
      `requestId=${request.id} cannot change from ${request.status} to ${status} with trigger=${trigger}`,
    );
  }

  const now = dependencies.clock.now();
  await updateRequest(transaction, request.id, { status });
  await insertStatusChange(transaction, request.id, { status, note, actor }, now);

  // A pending payment is refunded by applyChargeResult, if it succeeds.
  if (status === 'cancelled' && request.payment?.status === 'succeeded') {
    await requestRefund(dependencies, transaction, request.payment);
  }

  const changedRequest = await getAnyHomeCareRequest(transaction, request.id);

  await publishRequestChange(
    transaction,
    { type: 'homeCareRequestStatusChanged', actor },
    changedRequest,
    now,
  );
  await notifyProfile(dependencies, transaction, request.profileId, {
    type: 'homecare-status',
    subjectKind: 'homeCareRequest',
    subjectId: request.id,
    parameters: { status, note, isRefundDue: changedRequest.payment?.isRefundDue ?? false },
    deduplicationKey: `homecare-status:${request.id}:${status}`,
  });
  return changedRequest;
}

/** A request with a price of 0 has nothing to charge, so it does not wait for a payment. */
export async function submitIfFree(
  dependencies: NotificationDependencies,
  transaction: Transaction,
  request: HomeCareRequest,
  actor: Actor,
): Promise<HomeCareRequest> {
  if (request.price !== 0) return request;

  return applyStatusTransition(dependencies, transaction, request, {
    status: 'submitted',
    trigger: 'payment',
    actor,
  });
}
