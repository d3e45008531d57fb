import type { ClinicalDetails, ClinicalItem } from '@portal/contract/clinical-lists';
import {
  getStatusOnDate,
  isCurrentItem,
  type ClinicalKind,
} from '@portal/contract/clinical-status';
import type { EmergencyCard, EmergencyDetails } from '@portal/contract/emergency-card';
import { routes } from '@portal/contract/route-table';
import { useState } from 'react';
import { useAccountCache } from '../../api/account-cache-provider';
import { replaceResponse } from '../../api/cache-updates';
import { hasFieldValues } from '../../api/changed-fields';
import { useApiAction } from '../../api/use-api-action';
import { useCheckedDeletion } from '../../api/use-checked-deletion';
import { useCheckedAction, type CheckedAction } from '../../api/use-checked-action';
import { usePagedRouteQuery, useRouteQuery, type PagedQuery } from '../../api/use-route-query';
import { useDependencies } from '../../ports/portal-dependencies';
import type { AsyncAction } from '../../react/use-async-action';
import { useSelectedProfile } from '../../session/profile-context';
import { usePhoneDate } from '../../time/use-phone-date';
import type { ViewableQuery } from '../../ui/query-view';
import { removeCachedReminder } from '../medication-reminders/reminder-queries';
import { applyPhoneDate } from './cached-items';

const LIST_ROUTE_BY_KIND = {
  medication: routes.listMedications,
  allergy: routes.listAllergies,
  condition: routes.listConditions,
  immunization: routes.listImmunizations,
};

export function useClinicalList(kind: ClinicalKind): PagedQuery<ClinicalItem> {
  const { id: profileId } = useSelectedProfile();
  const today = usePhoneDate();
  const query = usePagedRouteQuery(
    LIST_ROUTE_BY_KIND[kind],
    { params: { profileId }, query: {} },
    { isPersisted: true },
  );

  return query.data ? { ...query, data: applyPhoneDate(query.data, today) } : query;
}

export function useClinicalItem(clinicalItemId: string): ViewableQuery<ClinicalItem> {
  const { id: profileId } = useSelectedProfile();
  const cache = useAccountCache();
  const today = usePhoneDate();
  const { data, error, refetch } = useRouteQuery(
    routes.getClinicalItem,
    { params: { profileId, clinicalItemId } },
    { isPersisted: true },
  );
  const item =
    data ??
    Object.values(LIST_ROUTE_BY_KIND)
      .map((route) => cache.findListItem<ClinicalItem>(route, profileId, clinicalItemId))
      .find(Boolean);

  return { data: item && applyPhoneDate([item], today)[0], error, refetch };
}

export function useCreateClinicalItem(
  kind: ClinicalKind,
  onCreated: (item: ClinicalItem) => void,
): CheckedAction<ClinicalDetails> {
  const { cryptography } = useDependencies();
  const { id: profileId } = useSelectedProfile();
  const [id] = useState(cryptography.createUuid);
  const itemInput = { params: { profileId, clinicalItemId: id } };

  return useCheckedAction({
    change: { topic: 'clinicalItems', profileId, recordId: id },
    sendRequest: (api, details: ClinicalDetails) =>
      api.callRoute(routes.createClinicalItem, {
        params: { profileId },
        body: { ...details, id, kind },
      }),
    readRecord: (api) => api.callRoute(routes.getClinicalItem, itemInput),
    buildCacheUpdates: (item) => [replaceResponse(routes.getClinicalItem, itemInput, item)],
    onSuccess: onCreated,
  });
}

export function useUpdateClinicalItem(
  clinicalItemId: string,
  onUpdated?: () => void,
): CheckedAction<Partial<ClinicalDetails>> {
  const { id: profileId } = useSelectedProfile();
  const today = usePhoneDate();
  const params = { profileId, clinicalItemId };

  return useCheckedAction({
    change: { topic: 'clinicalItems', profileId, recordId: clinicalItemId },
    sendRequest: (api, body: Partial<ClinicalDetails>) =>
      api.callRoute(routes.updateClinicalItem, { params, body }),
    readRecord: (api) => api.callRoute(routes.getClinicalItem, { params }),
    // The response has the status that follows from the dates, which can differ from body.status.
    hasChange: (item, body) =>
      hasFieldValues(item, { ...body, status: getStatusOnDate({ ...item, ...body }, today) }),
    buildCacheUpdates: (item) => [
      replaceResponse(routes.getClinicalItem, { params }, item),
      ...(item.status === 'stopped' ? [removeCachedReminder(profileId, item.id)] : []),
    ],
    onSuccess: onUpdated,
  });
}

export function useDeleteClinicalItem(
  clinicalItemId: string,
  onDeleted: () => void,
): CheckedAction<void> {
  const { id: profileId } = useSelectedProfile();
  const params = { profileId, clinicalItemId };

  return useCheckedDeletion({
    change: { topic: 'clinicalItems', profileId, recordId: clinicalItemId },
    sendRequest: (api) => api.callRoute(routes.deleteClinicalItem, { params }),
    readRecord: (api) => api.callRoute(routes.getClinicalItem, { params }),
    buildCacheUpdates: () => [removeCachedReminder(profileId, clinicalItemId)],
    onSuccess: onDeleted,
  });
}

/** Its medicines and conditions are those that are current on the phone's date. */
export function useEmergencyCard(): ViewableQuery<EmergencyCard> {
  const { id: profileId } = useSelectedProfile();
  const today = usePhoneDate();
  const { data, error, refetch } = useRouteQuery(
    routes.getEmergencyCard,
    { params: { profileId } },
    { isPersisted: true },
  );
  const card = data && {
    ...data,
    medications: applyPhoneDate(data.medications, today).filter(isCurrentItem),
    conditions: applyPhoneDate(data.conditions, today).filter(isCurrentItem),
  };

  return { data: card, error, refetch };
}

export function useUpdateEmergencyDetails(
  onUpdated?: () => void,
): AsyncAction<Partial<EmergencyDetails>> {
  const { id: profileId } = useSelectedProfile();
  const params = { profileId };

  return useApiAction({
    change: { topic: 'clinicalItems', profileId },
    sendRequest: (api, body: Partial<EmergencyDetails>) =>
      api.callRoute(routes.updateEmergencyDetails, { params, body }),
    buildCacheUpdates: (card) => [replaceResponse(routes.getEmergencyCard, { params }, card)],
    onSuccess: onUpdated,
  });
}
