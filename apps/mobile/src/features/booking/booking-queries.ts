import type { Page } from '@portal/contract/pagination';
import { routes } from '@portal/contract/route-table';
import type { Slot, SlotDetails, SlotFilter } from '@portal/contract/slots';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRouteQuery } from '../../api/use-route-query';
import { AVAILABILITY_OPTIONS } from '../appointments/availability-queries';

export function useEarliestSlot(filter: SlotFilter): UseQueryResult<{ slot: Slot | null }> {
  return useRouteQuery(routes.findEarliestSlot, { query: filter }, AVAILABILITY_OPTIONS);
}

export function useAvailableDates(filter: SlotFilter, month: string): UseQueryResult<Page<string>> {
  return useRouteQuery(
    routes.listAvailableDates,
    { query: { ...filter, month } },
    AVAILABILITY_OPTIONS,
  );
}

export function useAvailableSlots(filter: SlotFilter, date: string): UseQueryResult<Page<Slot>> {
  return useRouteQuery(
    routes.listAvailableSlots,
    { query: { ...filter, date } },
    AVAILABILITY_OPTIONS,
  );
}

export function useSlot(slotId: string): UseQueryResult<SlotDetails> {
  return useRouteQuery(routes.getSlot, { params: { slotId } }, AVAILABILITY_OPTIONS);
}
