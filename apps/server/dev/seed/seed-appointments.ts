import { randomUUID } from 'node:crypto';
import type { Appointment } from '@portal/contract/appointments';
import { addDays } from '@portal/contract/calendar-dates';
import { routes } from '@portal/contract/route-table';
import type { SeedContext } from './seed-context.ts';

// Shortly before the follow-up is due. No sample doctor is away on more than two consecutive days.
const CANDIDATE_DAY_OFFSETS = [17, 18, 19];

async function bookVisit(
  { demoUser: { api, profileId }, today }: SeedContext,
  doctorName: string,
): Promise<Appointment> {
  const doctors = await api.callRoute(routes.listDoctors, { query: { search: doctorName } });

  for (const dayOffset of CANDIDATE_DAY_OFFSETS) {
    const slots = await api.callRoute(routes.listAvailableSlots, {
      query: { doctorId: doctors.items[0]?.id, kind: 'inPerson', date: addDays(today, dayOffset) },
    });
    const [slot] = slots.items;
    if (slot)
      return api.callRoute(routes.bookSlot, {
        params: { profileId },
        body: { id: randomUUID(), slotId: slot.id },
      });
  }
  throw new Error(`No available slot for doctorName=${doctorName}`);
}

async function hasVisit(
  { demoUser: { api, profileId } }: SeedContext,
  period: 'upcoming' | 'past',
): Promise<boolean> {
  const { items } = await api.callRoute(routes.listAppointments, {
    params: { profileId },
    query: { period },
  });
  return items.some((appointment) => appointment.kind === 'inPerson');
}

export async function seedAppointments(context: SeedContext): Promise<void> {
  const { api, profileId } = context.demoUser;

  if (!(await hasVisit(context, 'past'))) {
    const { id } = await bookVisit(context, 'İpek Sarıkaya');
    await api.callRoute(routes.cancelAppointment, { params: { profileId, appointmentId: id } });
  }
  if (!(await hasVisit(context, 'upcoming'))) await bookVisit(context, 'Elif Karaca');
}
