import { isDeepStrictEqual } from 'node:util';
import type { HomeCareQuote, HomeCareRequest } from '@portal/contract/home-care';
import { changeStatus, submitIfFree, type RequestDependencies } from './change-status.ts';
import { computeQuotePricing } from './request-pricing.ts';
import { lockAnyRequest, updateRequest } from './request-repository.ts';

/** A quote is final, so that the price on the patient's screen is the price that is charged. */
export async function quoteRequest(
  dependencies: RequestDependencies,
  requestId: string,
  quote: HomeCareQuote,
): Promise<HomeCareRequest> {
  const { items, price, currency } = computeQuotePricing(quote);

  return dependencies.database.transaction().execute(async (transaction) => {
    const request = await lockAnyRequest(transaction, requestId);

    // The back office may deliver the same quote twice.
    if (request.currency === currency && isDeepStrictEqual(request.items, items)) return request;

    // changeStatus throws unless the status is awaitingQuote, which rolls this update back.
    await updateRequest(transaction, requestId, { items: JSON.stringify(items), price, currency });
    const quotedRequest = await changeStatus(dependencies, transaction, request, {
      status: 'awaitingPayment',
      trigger: 'quote',
    });
    return submitIfFree(dependencies, transaction, quotedRequest);
  });
}
