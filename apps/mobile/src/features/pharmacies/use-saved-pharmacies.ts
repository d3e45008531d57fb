import type { Pharmacy, PharmacyArea } from '@portal/contract/pharmacies';
import { normalizeSearchText } from '@portal/contract/search-text';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useNow } from '../../time/use-now';

const QUERY_KEY = [null, 'saved-pharmacies', {}];

export function hasDutyEnded({ endsAt }: Pharmacy, now: Date): boolean {
  return Date.parse(endsAt) <= now.getTime();
}

export function isInArea(pharmacy: Pharmacy, { city, district }: PharmacyArea): boolean {
  return (
    normalizeSearchText(pharmacy.city) === normalizeSearchText(city) &&
    (!district || normalizeSearchText(pharmacy.district) === normalizeSearchText(district))
  );
}

/** Keeps those in `city`. Distances, and an order by distance, would reveal the position. */
function removePosition(pharmacies: Pharmacy[], city: string): Pharmacy[] {
  return pharmacies
    .filter((pharmacy) => isInArea(pharmacy, { city }))
    .map((pharmacy) => ({ ...pharmacy, distanceMeters: null }))
    .sort(
      (first, second) =>
        first.district.localeCompare(second.district) || first.name.localeCompare(second.name),
    );
}

/** Saves `fetchedPharmacies` for offline use, and returns the saved duties that have not ended. */
export function useSavedPharmacies(fetchedPharmacies: Pharmacy[] | undefined): Pharmacy[] {
  const queryClient = useQueryClient();
  const now = useNow();
  const { data: savedPharmacies = [] } = useQuery<Pharmacy[]>({
    queryKey: QUERY_KEY,
    queryFn: skipToken,
    meta: { isPersisted: true },
  });

  useEffect(() => {
    const city = fetchedPharmacies?.[0]?.city;
    if (city) queryClient.setQueryData(QUERY_KEY, removePosition(fetchedPharmacies, city));
  }, [queryClient, fetchedPharmacies]);

  return savedPharmacies.filter((pharmacy) => !hasDutyEnded(pharmacy, now));
}
