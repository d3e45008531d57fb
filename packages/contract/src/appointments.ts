import { z } from 'zod';
import { doctorReferenceSchema, hospitalSchema, namedReferenceSchema } from './directory.ts';
import { HOUR_MS, MINUTE_MS } from './durations.ts';
import { createRequiredTextSchema, createTextSchema, idSchema, instantSchema, profileParamsSchema } from './fields.ts';
import { identitySchema } from './identity.ts';
import { createPageSchema, pageQuerySchema } from './pagination.ts';
import { defineRoute } from './route.ts';
import { appointmentKindSchema } from './slots.ts';

export const CANCELLATION_CUTOFF_HOURS = 2;

/** An appointment stays under Upcoming, and a video call stays joinable, this long after its end. */
export const APPOINTMENT_GRACE_MINUTES = 30;

export const MAX_REASON_LENGTH = 500;

export const appointmentSchema = z.object({
  id: idSchema,
  profileId: idSchema,
  slotId: idSchema,
  kind: appointmentKindSchema,
  status: z.enum(['booked', 'cancelled', 'completed', 'noShow']),
  isAttendanceUnconfirmed: z
    .boolean()
    .describe('True when status is completed only because the hospital reported nothing.'),
  startsAt: instantSchema,
  endsAt: instantSchema,
  reason: z.string().describe("The patient's reason for the visit. Empty when none was given."),
callRoomId: idSchema.nullable(),
  cancelledBy: z.enum(['patient', 'hospital']).nullable(),
  cancellationReason: z.string().nullable(),
  doctor: doctorReferenceSchema.extend({ code: z.string() }),
  unit: namedReferenceSchema,
  hospital: hospitalSchema,
});
export type Appointment = z.infer<typeof appointmentSchema>;

export function isUpcomingAppointment(
  { status, endsAt }: Pick<Appointment, 'status' | 'endsAt'>,
  now: Date,
): boolean {
  const elapsedMs = now.getTime() - Date.parse(endsAt);
  return status === 'booked' && elapsedMs < APPOINTMENT_GRACE_MINUTES * MINUTE_MS;
}

/** Also decides whether the appointment can be rescheduled. */
export function canCancelAppointment(
  appointment: Pick<Appointment, 'status' | 'startsAt'>,
  now: Date,
): boolean {
  const remainingMs = Date.parse(appointment.startsAt) - now.getTime();
  return appointment.status === 'booked' && remainingMs >= CANCELLATION_CUTOFF_HOURS * HOUR_MS;
}

/** Who an appointment or a request is for, as the back office sees it. */
export const patientContactSchema = identitySchema.extend({
  patientNumber: z.string().nullable().describe('Null while the profile is not linked.'),
  accountPhone: z.string().nullable(),
});
export type PatientContact = z.infer<typeof patientContactSchema>;

const appointmentQuerySchema = pageQuerySchema.extend({
  period: z.enum(['upcoming', 'past']).default('upcoming'),
});
export type AppointmentQuery = z.output<typeof appointmentQuerySchema>;

const bookingRequestSchema = z.object({
id: idSchema, slotId: idSchema, reason: createTextSchema(MAX_REASON_LENGTH).default('') });
export type BookingRequest = z.output<typeof bookingRequestSchema>;

const hospitalCancellationSchema = z.object({
  reason: createRequiredTextSchema(500).describe('Shown to the patient.'),
  withdrawSlot: z.boolean().default(false).describe('True to stop offering the slot as well.'),
});
export type HospitalCancellation = z.output<typeof hospitalCancellationSchema>;

export const appointmentParamsSchema = profileParamsSchema.extend({ appointmentId: idSchema });

export const appointmentRoutes = {
  bookSlot: defineRoute({
    method: 'POST',
    path: '/v1/profiles/:profileId/appointments',
    summary: 'Book a slot; repeating the request returns the same appointment',
    access: 'profile',
    params: profileParamsSchema,
    body: bookingRequestSchema,
    response: appointmentSchema,
  }),
  listAppointments: defineRoute({
    method: 'GET',
    path: '/v1/profiles/:profileId/appointments',
    summary: 'List upcoming appointments, earliest first, or past ones, latest first',
    access: 'profile',
    params: profileParamsSchema,
    query: appointmentQuerySchema,
    response: createPageSchema(appointmentSchema),
  }),
  getAppointment: defineRoute({
    method: 'GET',
    path: '/v1/profiles/:profileId/appointments/:appointmentId',
    summary: 'Read an appointment',
    access: 'profile',
    params: appointmentParamsSchema,
    response: appointmentSchema,
  }),
  cancelAppointment: defineRoute({
    method: 'POST',
    path: '/v1/profiles/:profileId/appointments/:appointmentId/cancellation',
    summary: `Cancel an appointment at least ${CANCELLATION_CUTOFF_HOURS} hours before its start`,
    access: 'profile',
    params: appointmentParamsSchema,
    response: appointmentSchema,
  }),
  rescheduleAppointment: defineRoute({
    method: 'PUT',
    path: '/v1/profiles/:profileId/appointments/:appointmentId/slot',
    summary: 'Move an appointment to another slot of the same doctor and kind',
    access: 'profile',
    params: appointmentParamsSchema,
    body: z.object({ slotId: idSchema }),
    response: appointmentSchema,
  }),
  getAppointmentAsBackOffice: defineRoute({
    method: 'GET',
    path: '/v1/back-office/appointments/:appointmentId',
    summary: 'Read an appointment with its patient',
    access: 'backOffice',
    params: z.object({ appointmentId: idSchema }),
    response: appointmentSchema.extend({ patient: patientContactSchema }),
  }),
  cancelAppointmentAsBackOffice: defineRoute({
    method: 'POST',
    path: '/v1/back-office/appointments/:appointmentId/cancellation',
    summary: 'Cancel a booked appointment at any time and tell the patient the reason',
    access: 'backOffice',
    params: z.object({ appointmentId: idSchema }),
    body: hospitalCancellationSchema,
  }),
};
