import type { ApiClient } from '@portal/contract/api-client';
import { hasErrorCode } from '@portal/contract/errors';
import type {
  HomeCareFormDefaults,
  HomeCareRequest,
  HomeCareSummary,
  NewHomeCareRequest,
} from '@portal/contract/home-care';
import type { CatalogueItem, CatalogueItemType } from '@portal/contract/home-care-catalogue';
import { routes } from '@portal/contract/route-table';
import type { UseQueryResult } from '@tanstack/react-query';
import { useAccountCache } from '../../api/account-cache-provider';
import { replaceResponse } from '../../api/cache-updates';
import { useApiAction } from '../../api/use-api-action';
import { usePagedRouteQuery, useRouteQuery, type PagedQuery } from '../../api/use-route-query';
import { useDependencies } from '../../ports/portal-dependencies';
import type { AsyncAction } from '../../react/use-async-action';
import { useSelectedProfile } from '../../session/profile-context';
import { useSession } from '../../session/session-context';
import type { PaymentInterruption } from './payment-state';

// Prices and the hospital's date change without a live event, so they are fetched on every visit.
const UNCACHED_OPTIONS = { staleTime: 0, gcTime: 0 };

export function useCatalogue(type: CatalogueItemType, search?: string): PagedQuery<CatalogueItem> {
  return usePagedRouteQuery(
    routes.listCatalogueItems,
    { query: { type, search } },
    UNCACHED_OPTIONS,
  );
}

export function useFormDefaults(): UseQueryResult<HomeCareFormDefaults> {
  const params = { profileId: useSelectedProfile().id };
  return useRouteQuery(routes.getHomeCareFormDefaults, { params }, UNCACHED_OPTIONS);
}

export function useRequests(): PagedQuery<HomeCareSummary> {
  const params = { profileId: useSelectedProfile().id };
  return usePagedRouteQuery(
    routes.listHomeCareRequests,
    { params, query: {} },
    { isPersisted: true },
  );
}

export function useRequest(requestId: string): UseQueryResult<HomeCareRequest> {
  const params = { profileId: useSelectedProfile().id, requestId };
  return useRouteQuery(routes.getHomeCareRequest, { params }, { isPersisted: true });
}

/** Returns a function that pays a request, on the card page when the payment system asks for it. */
function usePaymentSender(): (request: HomeCareRequest) => Promise<void> {
  const { checkoutBrowser } = useDependencies();
  const { api, lockExemptions } = useSession();
  const cache = useAccountCache();

  return async ({ id: requestId, profileId }) => {
    const input = { params: { profileId, requestId } };
    const { checkoutUrl } = await api.callRoute(routes.payHomeCareRequest, input);

    if (checkoutUrl) {
      await lockExemptions.runExempt(() => checkoutBrowser.openCheckoutPage(checkoutUrl));
      await api.callRoute(routes.checkHomeCarePayment, input);
    }
    // The button stays busy until the screen has the outcome.
    await cache.applyChange({ topic: 'homeCare', profileId, recordId: requestId });
  };
}

export function usePayRequest(request: HomeCareRequest): AsyncAction<void> {
  const sendPayment = usePaymentSender();

  return useApiAction({
    change: { topic: 'homeCare', profileId: request.profileId, recordId: request.id },
    sendRequest: () => sendPayment(request),
  });
}

interface Submission {
  body: NewHomeCareRequest;
  /** The total that the user agreed to pay now. Without it, the request is only stored. */
  agreedPrice?: number;
}

interface SubmissionOptions {
  uploadPhoto: () => Promise<void>;
  onStored: (interruption?: PaymentInterruption) => void;
}

export function useSubmitRequest({
  uploadPhoto,
  onStored,
}: SubmissionOptions): AsyncAction<Submission> {
  const params = { profileId: useSelectedProfile().id };
  const sendPayment = usePaymentSender();

  async function submitRequest(
    api: ApiClient,
    { body, agreedPrice }: Submission,
  ): Promise<PaymentInterruption | undefined> {
    await uploadPhoto();

    let request: HomeCareRequest;
    try {
      request = await api.callRoute(routes.createHomeCareRequest, { params, body });
    } catch (error) {
      // The response to an earlier attempt was lost, and the user has edited the form since.
      if (hasErrorCode(error, 'id_conflict')) return 'alreadyStored';
      throw error;
    }

    if (agreedPrice === undefined || request.status !== 'awaitingPayment') return undefined;
    if (request.price !== agreedPrice) return 'priceChanged';

    try {
      await sendPayment(request);
      return undefined;
    } catch (error) {
      // The form closes after a failure too, because sending it again could store a second request.
      return hasErrorCode(error, 'payment_unavailable') ? 'unavailable' : 'error';
    }
  }

  return useApiAction({
    change: { topic: 'homeCare', profileId: params.profileId },
    sendRequest: submitRequest,
    onSuccess: onStored,
  });
}

export function useCancelRequest({ id: requestId, profileId }: HomeCareRequest): AsyncAction<void> {
  const params = { profileId, requestId };

  return useApiAction({
    change: { topic: 'homeCare', profileId, recordId: requestId },
    sendRequest: (api) => api.callRoute(routes.cancelHomeCareRequest, { params }),
    buildCacheUpdates: (request) => [
      replaceResponse(routes.getHomeCareRequest, { params }, request),
    ],
  });
}
