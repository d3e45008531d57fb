import type {
  HomeCareFormDefaults,
  HomeCareRequest,
  HomeCareSummary,
  HomeVisitSchedule,
  PatientHomeCareRequest,
} from '@portal/contract/home-care';
import type { CatalogueItem, CatalogueItemType } from '@portal/contract/home-care-catalogue';
import type { HomeCareOffer } from '@portal/contract/home-care-offers';
import { routes } from '@portal/contract/route-table';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAccountCache } from '../../api/account-cache-provider';
import { replaceResponse } from '../../api/cache-updates';
import { hasFieldValues } from '../../api/changed-fields';
import { useApiAction } from '../../api/use-api-action';
import { useCheckedAction, type CheckedAction } from '../../api/use-checked-action';
import { usePagedRouteQuery, useRouteQuery, type PagedQuery } from '../../api/use-route-query';
import { useSharedDownload } from '../../api/use-shared-download';
import { useDependencies } from '../../ports/portal-dependencies';
import { useAsyncAction, type AsyncAction } from '../../react/use-async-action';
import { useSelectedProfile } from '../../session/profile-context';
import { useSession } from '../../session/session-context';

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

export function useDeleteSavedAddress(): AsyncAction<string> {
  const { api } = useSession();
  const { id: profileId } = useSelectedProfile();
  const defaultsQuery = useFormDefaults();

  return useAsyncAction(async (addressId: string) => {
    await api.callRoute(routes.deleteSavedAddress, { params: { profileId, addressId } });
    await defaultsQuery.refetch();
  });
}

export function useFollowUpOffer(followUpId: string): UseQueryResult<HomeCareOffer> {
  const params = { profileId: useSelectedProfile().id, followUpId };
  return useRouteQuery(routes.getFollowUpOffer, { params }, UNCACHED_OPTIONS);
}

export function useRepeatOffer(requestId: string): UseQueryResult<HomeCareOffer> {
  const params = { profileId: useSelectedProfile().id, requestId };
  return useRouteQuery(routes.getRepeatOffer, { params }, UNCACHED_OPTIONS);
}

export function useRequests(): PagedQuery<HomeCareSummary> {
  const params = { profileId: useSelectedProfile().id };
  return usePagedRouteQuery(
    routes.listHomeCareRequests,
    { params, query: {} },
    { isPersisted: true },
  );
}

export function useRequest(requestId: string): UseQueryResult<PatientHomeCareRequest> {
  const params = { profileId: useSelectedProfile().id, requestId };
  return useRouteQuery(routes.getHomeCareRequest, { params }, { isPersisted: true });
}

/** Returns a function that pays a request, on the card page when the payment system asks for it. */
export function usePaymentSender(): (request: HomeCareRequest) => Promise<void> {
  const { checkoutBrowser } = useDependencies();
  const { api, lockExemptions } = useSession();
  const cache = useAccountCache();

  return async ({ id: requestId, profileId, price, currency }) => {
    const input = { params: { profileId, requestId } };
    const expectedTotal = price && currency ? { price, currency } : undefined;
    const { checkoutUrl } = await api.callRoute(routes.payHomeCareRequest, {
      ...input,
      body: { expectedTotal },
    });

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

export function usePaymentConfirmation({
  id: requestId,
  profileId,
}: HomeCareRequest): AsyncAction<void> {
  const { t } = useTranslation();
  const { api } = useSession();
  const input = { params: { profileId, requestId } };

  return useSharedDownload(() => ({
    baseName: t('homeCare.confirmation.fileName'),
    mimeType: 'application/pdf',
    downloadFile: (transfer) =>
      api.downloadFile(routes.downloadPaymentConfirmation, input, transfer),
  }));
}

export function useRescheduleRequest(
  { id: requestId, profileId }: HomeCareRequest,
  onSaved: () => void,
): CheckedAction<HomeVisitSchedule> {
  const params = { profileId, requestId };

  return useCheckedAction({
    change: { topic: 'homeCare', profileId, recordId: requestId },
    sendRequest: (api, body: HomeVisitSchedule) =>
      api.callRoute(routes.rescheduleHomeCareRequest, { params, body }),
    readRecord: (api) => api.callRoute(routes.getHomeCareRequest, { params }),
    hasChange: (request, body) => hasFieldValues(request, body),
    buildCacheUpdates: (request) => [
      replaceResponse(routes.getHomeCareRequest, { params }, request),
    ],
    onSuccess: onSaved,
  });
}

export function useCancelRequest({
  id: requestId,
  profileId,
}: HomeCareRequest): CheckedAction<void> {
  const params = { profileId, requestId };

  return useCheckedAction({
    change: { topic: 'homeCare', profileId, recordId: requestId },
    sendRequest: (api) => api.callRoute(routes.cancelHomeCareRequest, { params }),
    readRecord: (api) => api.callRoute(routes.getHomeCareRequest, { params }),
    hasChange: (request) => request.status === 'cancelled',
    buildCacheUpdates: (request) => [
      replaceResponse(routes.getHomeCareRequest, { params }, request),
    ],
  });
}
