import type { Appointment } from '@portal/contract/appointments';
import type { Doctor } from '@portal/contract/directory';
import type { AppointmentKind } from '@portal/contract/slots';
import type { Href } from 'expo-router';
import { openScreen } from './open-screen';

export type BookingStep = 'kind' | 'hospital' | 'unit' | 'doctor' | 'date' | 'time' | 'confirm';

/** The answers so far. They are the route parameters of each step, so going back keeps them. */
export type BookingAnswers = {
  /** The step at which a booking for a given doctor started. */
  firstStep?: 'kind' | 'date';
  /** The appointment to move, when rescheduling. */
  appointmentId?: string;
  kind?: AppointmentKind;
  hospitalId?: string;
  unitId?: string;
  videoUnitName?: string;
  /** Absent for "any doctor". */
  doctorId?: string;
  date?: string;
  slotId?: string;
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

export function startDoctorBooking({
  id,
  videoEnabled,
}: Pick<Doctor, 'id' | 'videoEnabled'>): void {
  if (videoEnabled) openScreen(buildStepHref('kind', { firstStep: 'kind', doctorId: id }));
  else openScreen(buildStepHref('date', { firstStep: 'date', doctorId: id, kind: 'inPerson' }));
}

export function startRescheduling({ id, doctor, kind }: Appointment): void {
  openScreen(
    buildStepHref('date', { firstStep: 'date', appointmentId: id, doctorId: doctor.id, kind }),
  );
}
