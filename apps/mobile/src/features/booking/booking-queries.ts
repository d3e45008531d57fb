import type { Appointment } from '@portal/contract/appointments';
import { hasErrorCode } from '@portal/contract/errors';
import type { Page } from '@portal/contract/pagination';
import { routes } from '@portal/contract/route-table';
import type { Slot, SlotDetails, SlotFilter } from '@portal/contract/slots';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useApiAction } from '../../api/use-api-action';
import { useRouteQuery } from '../../api/use-route-query';
import { useDependencies } from '../../ports/portal-dependencies';
import type { AsyncAction } from '../../react/use-async-action';
import { useSelectedProfile } from '../../session/profile-context';
import { replaceAppointment } from '../appointments/appointment-queries';

// Other patients' bookings send no live event, so availability is fetched on every visit.
const AVAILABILITY_OPTIONS = { staleTime: 0, gcTime: 0 };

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

interface BookingOptions {
  slotId: string;
  /** Moves this appointment instead of creating one. */
  appointmentId: string | undefined;
  onBooked: (appointment: Appointment) => void;
  onSlotTaken: () => void;
}

export function useConfirmBooking({
  slotId,
  appointmentId,
  onBooked,
  onSlotTaken,
}: BookingOptions): AsyncAction<void> {
  const { cryptography } = useDependencies();
  const { id: profileId } = useSelectedProfile();
  // Every attempt sends the same id, so a retry after a lost response returns the same appointment.
  const [id] = useState(cryptography.createUuid);

  return useApiAction({
    change: { topic: 'appointments', profileId, recordId: appointmentId ?? id },
    sendRequest: (api) => {
      const request = appointmentId
        ? api.callRoute(routes.rescheduleAppointment, {
            params: { profileId, appointmentId },
            body: { slotId },
          })
        : api.callRoute(routes.bookSlot, { params: { profileId }, body: { id, slotId } });

      return request.catch((error: unknown) => {
        if (hasErrorCode(error, 'slot_unavailable')) return null;
        throw error;
      });
    },
    buildCacheUpdates: (appointment) => (appointment ? [replaceAppointment(appointment)] : []),
    onSuccess: (appointment) => (appointment ? onBooked(appointment) : onSlotTaken()),
  });
}
