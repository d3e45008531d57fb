import type { Appointment } from '@portal/contract/appointments';
import { addDays, getCalendarDate } from '@portal/contract/calendar-dates';
import { routes } from '@portal/contract/route-table';
import { randomUUID } from 'node:crypto';
import { getClinicDate } from './clinic-date.ts';
import type { SeedContext } from './seed-context.ts';
import { PARENT_PATIENT_NUMBER } from './seed-family.ts';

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

async function cancelForAbsence(
  { backOffice }: SeedContext,
  { doctor, startsAt }: Appointment,
): Promise<void> {
  const date = getCalendarDate(startsAt);
  const absence = {
    code: 'AB-1001',
    doctorCode: doctor.code,
    startDate: date,
    endDate: date,
    reason: 'The doctor is at a congress that day.',
  };

  await backOffice.callRoute(routes.importDoctorAbsences, { body: { items: [absence] } });
}

async function publishParentAppointment({ backOffice, firstSeedDate }: SeedContext): Promise<void> {
  const appointment = {
    code: 'A-1001',
    patientNumber: PARENT_PATIENT_NUMBER,
    doctorCode: 'IST-INT-2',
    date: getClinicDate(firstSeedDate, 12),
    startTime: '10:00',
    endTime: '10:40',
    kind: 'inPerson' as const,
    instructions: 'Do not eat for 8 hours beforehand; water is fine. Bring all your medicines.',
  };

  await backOffice.callRoute(routes.importAppointments, { body: { items: [appointment] } });
}

export async function seedAppointments(context: SeedContext): Promise<void> {
  if (!(await hasVisit(context, 'past'))) {
    await cancelForAbsence(context, await bookVisit(context, 'İpek Sarıkaya'));
  }
  if (!(await hasVisit(context, 'upcoming'))) await bookVisit(context, 'Elif Karaca');

  await publishParentAppointment(context);
}
