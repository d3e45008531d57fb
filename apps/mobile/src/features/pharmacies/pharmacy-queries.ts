import { MINUTE_MS } from '@portal/contract/durations';
import type { Page } from '@portal/contract/pagination';
import type { Pharmacy, PharmacyArea, PharmacyCity } from '@portal/contract/pharmacies';
import { routes } from '@portal/contract/route-table';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { buildQueryKey } from '../../api/query-keys';
import { useRouteQuery } from '../../api/use-route-query';
import { useDependencies } from '../../ports/portal-dependencies';
import { useSession } from '../../session/session-context';

// Duties and the user's position change without a live event, so every visit fetches the list.
const DUTY_QUERY_OPTIONS = { gcTime: 0, refetchInterval: 5 * MINUTE_MS };

type NearbySearch =
  | { status: 'located'; pharmacies: Pharmacy[] }
  | { status: 'requestable' | 'denied' | 'unavailable'; pharmacies?: undefined };

/** The position exists only for the duration of the request; it is in neither the key nor the data. */
export function useNearbyPharmacies(): UseQueryResult<NearbySearch> {
  const { geolocation } = useDependencies();
  const { api } = useSession();

  async function searchNearby(): Promise<NearbySearch> {
    const permission = await geolocation.getPermission();
    if (permission !== 'granted') return { status: permission };

    const position = await geolocation.findPosition();
    if (!position) return { status: 'unavailable' };

    const { items } = await api.callRoute(routes.searchPharmacies, { body: position });
    return { status: 'located', pharmacies: items };
  }

  return useQuery({
    ...DUTY_QUERY_OPTIONS,
    queryKey: buildQueryKey(routes.searchPharmacies, {}),
    queryFn: searchNearby,
  });
}

export function useAreaPharmacies(area: PharmacyArea): UseQueryResult<Page<Pharmacy>> {
  return useRouteQuery(routes.searchPharmacies, { body: area }, DUTY_QUERY_OPTIONS);
}

export function usePharmacyCities(): UseQueryResult<Page<PharmacyCity>> {
  return useRouteQuery(routes.listPharmacyCities, {});
}
