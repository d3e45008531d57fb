import type { Page } from '@portal/contract/pagination';
import { routes } from '@portal/contract/route-table';
import type { DoctorAvailability, SlotFilter } from '@portal/contract/slots';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRouteQuery } from '../../api/use-route-query';
import { useSelectedProfile } from '../../session/profile-context';

// Other patients' bookings send no live event, so availability is fetched on every visit.
export const AVAILABILITY_OPTIONS = { staleTime: 0, gcTime: 0 };

export function useDoctorAvailability(
  filter: SlotFilter,
): UseQueryResult<Page<DoctorAvailability>> {
  const { id: profileId } = useSelectedProfile();
  return useRouteQuery(
    routes.listDoctorAvailability,
    { params: { profileId }, query: filter },
    AVAILABILITY_OPTIONS,
  );
}
