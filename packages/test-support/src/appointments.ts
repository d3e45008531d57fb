import { randomUUID } from 'node:crypto';
import type { Appointment } from '@portal/contract/appointments';
import type { DoctorImport } from '@portal/contract/directory';
import { MINUTE_MS } from '@portal/contract/durations';
import { routes } from '@portal/contract/route-table';
import type { AppointmentKind, Slot } from '@portal/contract/slots';
import { createDoctor, getDirectoryEntry } from './directory.ts';
import { getHospitalDateTime } from './hospital-time.ts';
import type { TestBackend } from './test-backend.ts';
import type { TestProfile } from './users.ts';

interface SlotOptions {
  /** The default is a new doctor. */
  doctor?: DoctorImport;
  kind?: AppointmentKind;
  /** An ISO 8601 instant. It takes precedence over `startsInMinutes`. */
  startsAt?: string;
  /** Rounded down to a whole minute. The default is 3 days. */
  startsInMinutes?: number;
  durationMinutes?: number;
}

/** Publishes a slot, and reads it back as `user`. */
export async function createSlot(
  server: TestBackend,
  user: TestProfile,
  options: SlotOptions = {},
): Promise<Slot> {
  const { kind = 'inPerson', startsInMinutes = 3 * 24 * 60, durationMinutes = 30 } = options;
  const doctor = options.doctor ?? (await createDoctor(server));

  const startMs = options.startsAt
    ? Date.parse(options.startsAt)
    : server.clock.now().getTime() + startsInMinutes * MINUTE_MS;
  const { date, time: startTime } = getHospitalDateTime(startMs);
  const { time: endTime } = getHospitalDateTime(startMs + durationMinutes * MINUTE_MS);
  await server.backOffice.callRoute(routes.importSlots, {
    body: { items: [{ doctorCode: doctor.code, date, startTime, endTime, kind }] },
  });

  const { id: doctorId } = await getDirectoryEntry(user, doctor);
  const { items } = await user.api.callRoute(routes.listAvailableSlots, {
    query: { doctorId, kind, date },
  });
  const slot = items.find(({ startsAt }) => startsAt.includes(`T${startTime}`));
  if (!slot) throw new Error(`The slot at ${date} ${startTime} is not available`);

  return slot;
}

/** Publishes `slotCount` slots, an hour apart, from 3 days ahead. */
export async function createSlots(
  server: TestBackend,
  user: TestProfile,
  { slotCount, doctor }: Pick<SlotOptions, 'doctor'> & { slotCount: number },
): Promise<Slot[]> {
  const slots = [];
  for (let index = 0; index < slotCount; index++) {
    const startsInMinutes = (3 * 24 + index) * 60;
    slots.push(await createSlot(server, user, { doctor, startsInMinutes }));
  }
  return slots;
}

export function bookSlot(
  user: TestProfile,
  slot: Pick<Slot, 'id'>,
  id: string = randomUUID(),
): Promise<Appointment> {
  return user.api.callRoute(routes.bookSlot, {
    params: { profileId: user.profileId },
    body: { id, slotId: slot.id },
  });
}

export async function createAppointment(
  server: TestBackend,
  user: TestProfile,
  options: SlotOptions = {},
): Promise<Appointment> {
  return bookSlot(user, await createSlot(server, user, options));
}

export function getAppointment(
  user: TestProfile,
  appointment: Pick<Appointment, 'id'>,
): Promise<Appointment> {
  return user.api.callRoute(routes.getAppointment, {
    params: { profileId: user.profileId, appointmentId: appointment.id },
  });
}

export function cancelAppointment(
  user: TestProfile,
  appointment: Pick<Appointment, 'id'>,
): Promise<Appointment> {
  return user.api.callRoute(routes.cancelAppointment, {
    params: { profileId: user.profileId, appointmentId: appointment.id },
  });
}

export function cancelAppointmentAsBackOffice(
  server: Pick<TestBackend, 'backOffice'>,
  appointment: Pick<Appointment, 'id'>,
  overrides: { reason?: string; withdrawSlot?: boolean } = {},
) {
  return server.backOffice.callRoute(routes.cancelAppointmentAsBackOffice, {
    params: { appointmentId: appointment.id },
    body: { reason: 'The doctor is ill', ...overrides },
  });
}

export function rescheduleAppointment(
  user: TestProfile,
  appointment: Pick<Appointment, 'id'>,
  slotId: string,
): Promise<Appointment> {
  return user.api.callRoute(routes.rescheduleAppointment, {
    params: { profileId: user.profileId, appointmentId: appointment.id },
    body: { slotId },
  });
}

export function reportAttendance(server: TestBackend, { id }: Pick<Appointment, 'id'>) {
  return server.backOffice.callRoute(routes.reportAttendance, { params: { appointmentId: id } });
}

export function reportNoShow(server: TestBackend, { id }: Pick<Appointment, 'id'>) {
  return server.backOffice.callRoute(routes.reportNoShow, { params: { appointmentId: id } });
}
