import { z } from 'zod';
import { backOfficeAppointmentSchema } from './appointments.ts';
import { appointmentUnitSchema, bookableDoctorSchema, hospitalSchema } from './directory.ts';
import {
  codeSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  profileParamsSchema,
} from './fields.ts';
import { createPageSchema, pageQuerySchema } from './pagination.ts';
import { defineRoute } from './route.ts';
import { MAX_SEARCH_LENGTH } from './search-text.ts';
import { appointmentKindSchema, slotSchema } from './slots.ts';

/** An entry without an appointment expires after this time. */
export const WAITLIST_ENTRY_DAYS = 90;

const waitlistStatusSchema = z.enum([
  'waiting',
  'fulfilled',
  'withdrawn',
  'expired',
  'consentEnded',
]);
export type WaitlistStatus = z.infer<typeof waitlistStatusSchema>;

const entryDetailsSchema = z.object({
  id: idSchema,
  kind: appointmentKindSchema,
  status: waitlistStatusSchema,
  position: z
    .int()
    .nullable()
    .describe('1 for the longest-waiting entry of the doctor and kind. Null once it has ended.'),
  createdAt: instantSchema,
  appointmentId: idSchema.nullable().describe('Null when the entry asks for any time.'),
  appointmentStartsAt: instantSchema.nullable(),
  doctor: bookableDoctorSchema.extend({ code: z.string() }),
  unit: appointmentUnitSchema,
  hospital: hospitalSchema,
});
export type WaitlistEntryDetails = z.infer<typeof entryDetailsSchema>;

const waitlistEntrySchema = entryDetailsSchema.extend({
  profileId: idSchema.describe('The profile that reads the entry.'),
  freeSlots: z
    .array(slotSchema)
    .describe('The earliest and the latest offered of the suitable slots. None is held.'),
});
export type WaitlistEntry = z.infer<typeof waitlistEntrySchema>;

const backOfficeEntrySchema = entryDetailsSchema.extend({
  patient: backOfficeAppointmentSchema.shape.patient,
  lastOfferedAt: instantSchema.nullable(),
});
export type BackOfficeWaitlistEntry = z.infer<typeof backOfficeEntrySchema>;

const waitlistRequestSchema = z.object({
  id: idSchema,
  doctorId: idSchema,
  kind: appointmentKindSchema,
  appointmentId: idSchema.optional().describe('Asks for an earlier time than this appointment.'),
});
export type WaitlistRequest = z.output<typeof waitlistRequestSchema>;

/** What an entry waits for. */
export type WaitlistTarget = Omit<WaitlistRequest, 'id'>;

export function hasWaitlistTarget(
  entry: WaitlistEntry,
  { doctorId, kind, appointmentId }: WaitlistTarget,
): boolean {
  return (
    entry.doctor.id === doctorId &&
    entry.kind === kind &&
    entry.appointmentId === (appointmentId ?? null)
  );
}

const backOfficeQuerySchema = pageQuerySchema.extend({
  hospitalCode: codeSchema.optional(),
  unitCode: codeSchema.optional(),
  doctorCode: codeSchema.optional(),
  search: createTextSchema(MAX_SEARCH_LENGTH)
    .optional()
    .describe("Parts of the patient's name, or the patient number."),
});
export type BackOfficeWaitlistQuery = z.output<typeof backOfficeQuerySchema>;

const entryParamsSchema = profileParamsSchema.extend({ waitlistEntryId: idSchema });

export const waitlistRoutes = {
  joinWaitlist: defineRoute({
    method: 'POST',
    path: '/v1/profiles/:profileId/waitlist-entries',
    summary: "Join a doctor's waitlist; a patient who is waiting already gets the existing entry",
    access: 'profile',
    recordKind: 'appointments',
    params: profileParamsSchema,
    body: waitlistRequestSchema,
    response: waitlistEntrySchema,
  }),
  listWaitlistEntries: defineRoute({
    method: 'GET',
    path: '/v1/profiles/:profileId/waitlist-entries',
    summary: 'List the waiting entries, oldest first, in one page',
    access: 'profile',
    recordKind: 'appointments',
    params: profileParamsSchema,
    response: createPageSchema(waitlistEntrySchema),
  }),
  getWaitlistEntry: defineRoute({
    method: 'GET',
    path: '/v1/profiles/:profileId/waitlist-entries/:waitlistEntryId',
    summary: 'Read a waitlist entry, also after it has ended',
    access: 'profile',
    recordKind: 'appointments',
    params: entryParamsSchema,
    response: waitlistEntrySchema,
  }),
  withdrawWaitlistEntry: defineRoute({
    method: 'DELETE',
    path: '/v1/profiles/:profileId/waitlist-entries/:waitlistEntryId',
    summary: 'Withdraw a waitlist entry; one that has ended stays unchanged',
    access: 'profile',
    recordKind: 'appointments',
    params: entryParamsSchema,
    response: waitlistEntrySchema,
  }),
  listWaitlistEntriesAsBackOffice: defineRoute({
    method: 'GET',
    path: '/v1/back-office/waitlist-entries',
    summary: 'List the waiting entries with their patients, oldest first',
    access: 'backOffice',
    recordKind: 'appointments',
    roles: ['reception'],
    query: backOfficeQuerySchema,
    response: createPageSchema(backOfficeEntrySchema),
  }),
  withdrawWaitlistEntryAsBackOffice: defineRoute({
    method: 'DELETE',
    path: '/v1/back-office/waitlist-entries/:waitlistEntryId',
    summary: "Withdraw a waitlist entry at the patient's request",
    access: 'backOffice',
    recordKind: 'appointments',
    roles: ['reception'],
    params: z.object({ waitlistEntryId: idSchema }),
  }),
};
