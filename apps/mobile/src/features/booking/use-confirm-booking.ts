import type { ApiClient } from '@portal/contract/api-client';
import type { Appointment } from '@portal/contract/appointments';
import { getCalendarDate } from '@portal/contract/calendar-dates';
import { hasErrorCode } from '@portal/contract/errors';
import { routes } from '@portal/contract/route-table';
import type { Slot, SlotDetails, SlotFilter } from '@portal/contract/slots';
import { useState } from 'react';
import { useCheckedAction, type CheckedAction } from '../../api/use-checked-action';
import type { BookingAnswers } from '../../navigation/start-booking';
import { useDependencies } from '../../ports/portal-dependencies';
import { useSelectedProfile } from '../../session/profile-context';
import { useSession } from '../../session/session-context';
import { replaceAppointment } from '../appointments/appointment-queries';
import { getSlotFilter } from './booking-steps';

interface BookingCallbacks {
  onBooked: (appointment: Appointment) => void;
  /** `alternativeSlot` is another doctor's at the same time, for a user who chose any doctor. */
  onSlotTaken: (alternativeSlot: SlotDetails | undefined) => void;
}

async function findAlternativeSlot(
  api: ApiClient,
  filter: SlotFilter,
  slot: Slot,
): Promise<SlotDetails | undefined> {
  if (filter.doctorId) return undefined;

  const { items } = await api.callRoute(routes.listAvailableSlots, {
    query: { ...filter, date: getCalendarDate(slot.startsAt) },
  });
  const match = items.find(({ id, startsAt }) => id !== slot.id && startsAt === slot.startsAt);
  return match && api.callRoute(routes.getSlot, { params: { slotId: match.id } });
}

/** Books `slot`, or moves the appointment of `answers.appointmentId` to it. */
export function useConfirmBooking(
  slot: Slot,
  answers: BookingAnswers,
  { onBooked, onSlotTaken }: BookingCallbacks,
): CheckedAction<void> {
  const { cryptography } = useDependencies();
  const { api } = useSession();
  const { id: profileId } = useSelectedProfile();
  // Every attempt sends the same id, so no repetition creates a second appointment.
  const [id] = useState(cryptography.createUuid);
  const params = { profileId, appointmentId: answers.appointmentId ?? id };
  const slotId = slot.id;

  /** Returns null when the slot is taken. */
  async function sendRequest(): Promise<Appointment | null> {
    try {
      return answers.appointmentId
        ? await api.callRoute(routes.rescheduleAppointment, { params, body: { slotId } })
        : await api.callRoute(routes.bookSlot, {
            params,
            body: { id, slotId, reason: answers.reason },
          });
    } catch (error) {
      if (hasErrorCode(error, 'slot_unavailable')) return null;
      throw error;
    }
  }

  return useCheckedAction({
    change: { topic: 'appointments', profileId, recordId: params.appointmentId },
    sendRequest,
    readRecord: () => api.callRoute(routes.getAppointment, { params }),
    hasChange: (appointment) => appointment?.slotId === slotId,
    buildCacheUpdates: (appointment) => (appointment ? [replaceAppointment(appointment)] : []),
    onSuccess: async (appointment) => {
      if (appointment) onBooked(appointment);
      else onSlotTaken(await findAlternativeSlot(api, getSlotFilter(answers), slot));
    },
  });
}
