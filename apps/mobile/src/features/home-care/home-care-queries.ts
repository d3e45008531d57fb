import { hasErrorCode } from '@portal/contract/errors';
import type {
  HomeCareFormDefaults,
  HomeCareRequest,
  HomeCareSummary,
  NewHomeCareRequest,
} from '@portal/contract/home-care';
import type { CatalogueItem, CatalogueItemType } from '@portal/contract/home-care-catalogue';
import { routes } from '@portal/contract/route-table';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { buildQueryKey } from '../../api/query-keys';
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
  const queryClient = useQueryClient();

  return async ({ id: requestId, profileId }) => {
    const input = { params: { profileId, requestId } };
    const { checkoutUrl } = await api.callRoute(routes.payHomeCareRequest, input);

    if (checkoutUrl) {
      await lockExemptions.runExempt(() => checkoutBrowser.openCheckoutPage(checkoutUrl));
      await api.callRoute(routes.checkHomeCarePayment, input);
    }
    // The button stays busy until the screen has the outcome.
    await queryClient.invalidateQueries({
      queryKey: buildQueryKey(routes.getHomeCareRequest, input),
    });
  };
}

export function usePayRequest(): AsyncAction<HomeCareRequest> {
  const sendPayment = usePaymentSender();
  return useApiAction((_api, request: HomeCareRequest) => sendPayment(request));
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

  return useApiAction(async (api, { body, agreedPrice }: Submission) => {
    await uploadPhoto();

    let request: HomeCareRequest;
    try {
      request = await api.callRoute(routes.createHomeCareRequest, { params, body });
    } catch (error) {
      // The response to an earlier attempt was lost, and the user has edited the form since.
      if (hasErrorCode(error, 'id_conflict')) return onStored('alreadyStored');
      throw error;
    }

    if (agreedPrice === undefined || request.status !== 'awaitingPayment') return onStored();
    if (request.price !== agreedPrice) return onStored('priceChanged');

    // The form closes after a failure too, because sending it again could store a second request.
    await sendPayment(request).then(
      () => onStored(),
      (error: unknown) =>
        onStored(hasErrorCode(error, 'payment_unavailable') ? 'unavailable' : 'error'),
    );
  });
}

export function useCancelRequest(): AsyncAction<HomeCareRequest> {
  return useApiAction((api, { id: requestId, profileId }: HomeCareRequest) =>
    api.callRoute(routes.cancelHomeCareRequest, { params: { profileId, requestId } }),
  );
}
