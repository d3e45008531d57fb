import type { Appointment } from '@portal/contract/appointments';
import { formatDoctorName, type Doctor } from '@portal/contract/directory';
import type { AppointmentKind, Slot } from '@portal/contract/slots';
import type { WaitlistEntry } from '@portal/contract/waitlist';
import type { Href } from 'expo-router';
import { openScreen } from './open-screen';
import { getCalendarDate } from '@portal/contract/calendar-dates';

export type BookingStep = 'kind' | 'hospital' | 'unit' | 'doctor' | 'date' | 'time' | 'confirm';

/** The answers so far. They are the route parameters of each step, so going back keeps them. */
export type BookingAnswers = {
  /** The step at which a booking for a given doctor or unit started. */
  firstStep?: 'kind' | 'doctor' | 'date';
  /** The appointment to move, when rescheduling. */
  appointmentId?: string;
  /** The waitlist entry that showed `slotId`. */
  waitlistEntryId?: string;
  kind?: AppointmentKind;
  hospitalId?: string;
  unitId?: string;
  videoUnitName?: string;
  /** Absent for "any doctor". */
  doctorId?: string;
  date?: string;
  slotId?: string;
  /** What the user had typed on Confirm when the slot was taken. */
  reason?: string;
  /** The names of the choices, for the header of later steps. */
  hospitalName?: string;
  unitName?: string;
  doctorName?: string;
};

export function buildStepHref(
  step: BookingStep,
  answers: BookingAnswers & { isSlotTaken?: 'true' },
): Href {
  return { pathname: `/book/${step}`, params: answers };
}

export function startBooking(): void {
  openScreen(buildStepHref('kind', {}));
}

type NamedDoctor = Pick<Doctor, 'id' | 'title' | 'name'>;

function buildDoctorAnswers(doctor: NamedDoctor, firstStep: 'kind' | 'date'): BookingAnswers {
  return { firstStep, doctorId: doctor.id, doctorName: formatDoctorName(doctor) };
}

/** Includes the date, whose times the user sees when the slot is taken before confirmation. */
export function buildSlotAnswers({ id, kind, startsAt }: Slot): BookingAnswers {
  return { kind, date: getCalendarDate(startsAt), slotId: id };
}

/** Opens the calendar of `doctor`, for "Book again". */
export function startDateSelection(doctor: NamedDoctor, kind: AppointmentKind): void {
  openScreen(buildStepHref('date', { ...buildDoctorAnswers(doctor, 'date'), kind }));
}

export function startDoctorBooking(doctor: NamedDoctor & Pick<Doctor, 'videoEnabled'>): void {
  if (doctor.videoEnabled) openScreen(buildStepHref('kind', buildDoctorAnswers(doctor, 'kind')));
  else startDateSelection(doctor, 'inPerson');
}

export function startSlotBooking(doctor: NamedDoctor, slot: Slot): void {
  openScreen(
    buildStepHref('confirm', { ...buildDoctorAnswers(doctor, 'date'), ...buildSlotAnswers(slot) }),
  );
}

/** Opens Confirm, which books `slot` or moves the entry's appointment to it. */
export function startWaitlistBooking(
  { id, doctor, appointmentId }: WaitlistEntry,
  slot: Slot,
): void {
  openScreen(
    buildStepHref('confirm', {
      ...buildDoctorAnswers(doctor, 'date'),
      ...buildSlotAnswers(slot),
      ...(appointmentId && { appointmentId }),
      waitlistEntryId: id,
    }),
  );
}

/** Opens the doctors of `unit`. */
export function startDoctorSelection({
  kind,
  unit,
  hospital,
}: Pick<Doctor, 'unit' | 'hospital'> & { kind: AppointmentKind }): void {
  const unitAnswers =
    kind === 'video'
      ? { videoUnitName: unit.name }
      : { unitId: unit.id, hospitalName: hospital.name };

  openScreen(
    buildStepHref('doctor', { firstStep: 'doctor', kind, unitName: unit.name, ...unitAnswers }),
  );
}

export function startRebooking(appointment: Appointment): void {
  if (appointment.doctor.isActive) startDateSelection(appointment.doctor, appointment.kind);
  else startDoctorSelection(appointment);
}

export function startRescheduling({
  id,
  doctor,
  kind,
}: Pick<Appointment, 'id' | 'doctor' | 'kind'>): void {
  openScreen(
    buildStepHref('date', { ...buildDoctorAnswers(doctor, 'date'), appointmentId: id, kind }),
  );
}
