import { z } from 'zod';
import { appointmentUnitSchema, bookableDoctorSchema, hospitalSchema } from './directory.ts';
import { HOUR_MS, MINUTE_MS } from './durations.ts';
import {
  calendarDateSchema,
  codeSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  profileParamsSchema,
} from './fields.ts';
import { identitySchema } from './identity.ts';
import { createPageSchema, pageQuerySchema } from './pagination.ts';
import { defineRoute } from './route.ts';
import { MAX_SEARCH_LENGTH } from './search-text.ts';
import { appointmentKindSchema } from './slots.ts';

export const CANCELLATION_CUTOFF_HOURS = 2;

/** An appointment stays under Upcoming, and a video call stays joinable, this long after its end. */
export const APPOINTMENT_GRACE_MINUTES = 30;

export const MAX_REASON_LENGTH = 500;

export const appointmentStatusSchema = z.enum(['booked', 'cancelled', 'completed', 'noShow']);

/** The fields that are the same for every reader. */
const appointmentDetailsSchema = z.object({
  id: idSchema,
  code: z.string().nullable().describe("The hospital's code. Null until an import names it."),
  slotId: idSchema.nullable().describe('Null when the hospital chose the time.'),
  kind: appointmentKindSchema,
  status: appointmentStatusSchema,
  isAttendanceUnconfirmed: z
    .boolean()
    .describe('True when status is completed only because the hospital reported nothing.'),
  startsAt: instantSchema,
  endsAt: instantSchema,
  instructions: z.string(),
  callRoomId: idSchema.nullable(),
  cancelledBy: z.enum(['patient', 'hospital']).nullable(),
  cancellationReason: z.string().nullable(),
  doctor: bookableDoctorSchema.extend({ code: z.string() }),
  unit: appointmentUnitSchema,
  hospital: hospitalSchema,
});
export type AppointmentDetails = z.infer<typeof appointmentDetailsSchema>;

export const appointmentSchema = appointmentDetailsSchema.extend({
  profileId: idSchema.describe('The profile that reads the appointment.'),
  reason: z.string().describe('The reason for the visit. Empty unless this profile gave one.'),
  bookedBy: z.object({
    kind: z.enum(['hospital', 'account']),
    name: z.string().nullable().describe("The account holder's name. Null for a deleted account."),
    isOwnAccount: z.boolean(),
  }),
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

export const backOfficeAppointmentSchema = appointmentDetailsSchema.extend({
  isHospitalBooked: z.boolean(),
  profileId: idSchema.nullable().describe('The profile that booked in the app.'),
  reason: z
    .string()
    .describe("The patient's reason for the visit. Empty when none was given, and for reception."),
  patient: patientContactSchema.extend({
    identityType: patientContactSchema.shape.identityType.nullable(),
    identityNumber: patientContactSchema.shape.identityNumber.nullable(),
  }),
});
export type BackOfficeAppointment = z.infer<typeof backOfficeAppointmentSchema>;

const dayAppointmentSchema = backOfficeAppointmentSchema.extend({
  reportedStatus: appointmentStatusSchema
    .extract(['completed', 'noShow'])
    .nullable()
    .describe("The hospital's report. A video appointment stays booked until its call closes."),
  canReportAttendance: z.boolean(),
  canReportNoShow: z.boolean(),
});
export type DayAppointment = z.infer<typeof dayAppointmentSchema>;

const backOfficeAppointmentQuerySchema = pageQuerySchema.extend({
  date: calendarDateSchema.optional().describe('The default is today.'),
  hospitalCode: codeSchema.optional(),
  unitCode: codeSchema.optional(),
  doctorCode: codeSchema.optional(),
  status: appointmentStatusSchema.optional(),
  search: createTextSchema(MAX_SEARCH_LENGTH)
    .optional()
    .describe("Parts of the patient's name, or the patient number."),
});
export type BackOfficeAppointmentQuery = z.output<typeof backOfficeAppointmentQuerySchema>;

const appointmentQuerySchema = pageQuerySchema.extend({
  period: z.enum(['upcoming', 'past']).default('upcoming'),
});
export type AppointmentQuery = z.output<typeof appointmentQuerySchema>;

const bookingRequestSchema = z.object({
  id: idSchema,
  slotId: idSchema,
  reason: createTextSchema(MAX_REASON_LENGTH).default(''),
});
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
    recordKind: 'appointments',
    params: profileParamsSchema,
    body: bookingRequestSchema,
    response: appointmentSchema,
  }),
  listAppointments: defineRoute({
    method: 'GET',
    path: '/v1/profiles/:profileId/appointments',
    summary: 'List upcoming appointments, earliest first, or past ones, latest first',
    access: 'profile',
    recordKind: 'appointments',
    params: profileParamsSchema,
    query: appointmentQuerySchema,
    response: createPageSchema(appointmentSchema),
  }),
  getAppointment: defineRoute({
    method: 'GET',
    path: '/v1/profiles/:profileId/appointments/:appointmentId',
    summary: 'Read an appointment',
    access: 'profile',
    recordKind: 'appointments',
    params: appointmentParamsSchema,
    response: appointmentSchema,
  }),
  cancelAppointment: defineRoute({
    method: 'POST',
    path: '/v1/profiles/:profileId/appointments/:appointmentId/cancellation',
    summary: `Cancel an appointment at least ${CANCELLATION_CUTOFF_HOURS} hours before its start`,
    access: 'profile',
    recordKind: 'appointments',
    params: appointmentParamsSchema,
    response: appointmentSchema,
  }),
  rescheduleAppointment: defineRoute({
    method: 'PUT',
    path: '/v1/profiles/:profileId/appointments/:appointmentId/slot',
    summary: 'Move an appointment to another slot of the same doctor and kind',
    access: 'profile',
    recordKind: 'appointments',
    params: appointmentParamsSchema,
    body: z.object({ slotId: idSchema }),
    response: appointmentSchema,
  }),
  listAppointmentsAsBackOffice: defineRoute({
    method: 'GET',
    path: '/v1/back-office/appointments',
    summary: 'List the appointments of a day with their patients, earliest first',
    access: 'backOffice',
    roles: ['reception'],
    recordKind: 'appointments',
    query: backOfficeAppointmentQuerySchema,
    response: createPageSchema(dayAppointmentSchema),
  }),
  getAppointmentAsBackOffice: defineRoute({
    method: 'GET',
    path: '/v1/back-office/appointments/:appointmentId',
    summary: 'Read an appointment with its patient',
    access: 'backOffice',
    recordKind: 'appointments',
    params: z.object({ appointmentId: idSchema }),
    response: backOfficeAppointmentSchema,
  }),
  cancelAppointmentAsBackOffice: defineRoute({
    method: 'POST',
    path: '/v1/back-office/appointments/:appointmentId/cancellation',
    summary: 'Cancel a booked appointment at any time and tell the patient the reason',
    access: 'backOffice',
    roles: ['reception'],
    recordKind: 'appointments',
    params: z.object({ appointmentId: idSchema }),
    body: hospitalCancellationSchema,
  }),
};
