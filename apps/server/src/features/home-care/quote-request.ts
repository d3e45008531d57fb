import { isDeepStrictEqual } from 'node:util';
import type { Actor } from '@portal/contract/actor';
import { ApiError } from '@portal/contract/errors';
import type { HomeCareQuote, HomeCareRequest } from '@portal/contract/home-care';
import { canCorrectQuote } from '@portal/contract/home-care-status';
import type { Transaction } from '../../database/database.ts';
import { supersedePayments } from './payments/payment-repository.ts';
import { notifyOfStaffChange, publishRequestChange } from './request-events.ts';
import { computeQuotePricing } from './request-pricing.ts';
import { getAnyHomeCareRequest, lockAnyRequest, updateRequest } from './request-repository.ts';
import {
  applyStatusTransition,
  submitIfFree,
  type RequestDependencies,
} from './status-transitions.ts';

/** The back office may deliver the same quote twice. */
function hasQuote(request: HomeCareRequest, quote: HomeCareQuote): boolean {
  return (
    request.currency === quote.currency &&
    request.quotedPreparation === (quote.preparation ?? '') &&
    isDeepStrictEqual(request.items, computeQuotePricing(quote).items)
  );
}

function saveQuote(
  transaction: Transaction,
  requestId: string,
  quote: HomeCareQuote,
): Promise<void> {
  const { items, ...total } = computeQuotePricing(quote);

  return updateRequest(transaction, requestId, {
    ...total,
    items: JSON.stringify(items),
    quotedPreparation: quote.preparation ?? '',
  });
}

export function quoteRequest(
  dependencies: RequestDependencies,
  actor: Actor,
  requestId: string,
  quote: HomeCareQuote,
): Promise<HomeCareRequest> {
  return dependencies.database.transaction().execute(async (transaction) => {
    const request = await lockAnyRequest(transaction, requestId);
    if (hasQuote(request, quote)) return request;

    // applyStatusTransition throws unless the status is awaitingQuote, which rolls this update back.
    await saveQuote(transaction, requestId, quote);
    const quotedRequest = await applyStatusTransition(dependencies, transaction, request, {
      status: 'awaitingPayment',
      trigger: 'quote',
      actor,
    });
    return submitIfFree(dependencies, transaction, quotedRequest, actor);
  });
}

/** The request's lock orders a correction against each payment attempt and each charge result. */
export function correctQuote(
  dependencies: RequestDependencies,
  actor: Actor,
  requestId: string,
  quote: HomeCareQuote,
): Promise<HomeCareRequest> {
  return dependencies.database.transaction().execute(async (transaction) => {
    const request = await lockAnyRequest(transaction, requestId);
    if (hasQuote(request, quote)) return request;

    if (!canCorrectQuote(request)) {
      throw new ApiError(
        'invalid_status_transition',
        `requestId=${requestId} has type=${request.type} and status=${request.status}; expected formUpload and awaitingPayment`,
      );
    }

    const { price, currency } = computeQuotePricing(quote);
    if (price !== request.price || currency !== request.currency) {
      await updateRequest(transaction, requestId, { isTotalCorrected: true });
      await supersedePayments(transaction, requestId);
    }
    await saveQuote(transaction, requestId, quote);
    const correctedRequest = await getAnyHomeCareRequest(transaction, requestId);

    const event = { type: 'homeCareQuoteCorrected', actor } as const;
    await publishRequestChange(transaction, event, correctedRequest, dependencies.clock.now());
    await notifyOfStaffChange(dependencies, transaction, request, {
      change: 'quoteCorrected',
      note: '',
    });
    return submitIfFree(dependencies, transaction, correctedRequest, actor);
  });
}
