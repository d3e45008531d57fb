import { isDeepStrictEqual } from 'node:util';
import type { Actor } from '@portal/contract/actor';
import type { HomeCareQuote, HomeCareRequest } from '@portal/contract/home-care';
import { computeQuotePricing } from './request-pricing.ts';
import { lockAnyRequest, updateRequest } from './request-repository.ts';
import {
  applyStatusTransition,
  submitIfFree,
  type RequestDependencies,
} from './status-transitions.ts';

/** A quote is final, so that the price on the patient's screen is the price that is charged. */
export async function quoteRequest(
  dependencies: RequestDependencies,
  actor: Actor,
  requestId: string,
  quote: HomeCareQuote,
): Promise<HomeCareRequest> {
  const { items, price, currency } = computeQuotePricing(quote);

  return dependencies.database.transaction().execute(async (transaction) => {
    const request = await lockAnyRequest(transaction, requestId);

    // The back office may deliver the same quote twice.
    if (request.currency === currency && isDeepStrictEqual(request.items, items)) return request;

    // applyStatusTransition throws unless the status is awaitingQuote, which rolls this update back.
    await updateRequest(transaction, requestId, { items: JSON.stringify(items), price, currency });
    const quotedRequest = await applyStatusTransition(dependencies, transaction, request, {
      status: 'awaitingPayment',
      trigger: 'quote',
      actor,
    });
    return submitIfFree(dependencies, transaction, quotedRequest, actor);
  });
}
