import { z } from 'zod';
import {
  appointmentUnitSchema,
  doctorSchema,
  hospitalSchema,
  unitFilterSchema,
} from './directory.ts';
import {
  calendarDateSchema,
  calendarMonthSchema,
  clockTimeSchema,
  codeSchema,
  idSchema,
  instantSchema,
  profileParamsSchema,
} from './fields.ts';
import { defineImportRoute } from './import-route.ts';
import { createPageSchema } from './pagination.ts';
import { defineRoute } from './route.ts';

export const MAX_SLOT_MINUTES = 8 * 60;
const MINUTES_PER_DAY = 24 * 60;

export const appointmentKindSchema = z.enum(['inPerson', 'video']);
export type AppointmentKind = z.infer<typeof appointmentKindSchema>;

export const slotSchema = z.object({
  id: idSchema,
  doctorId: idSchema,
  kind: appointmentKindSchema,
  startsAt: instantSchema,
  endsAt: instantSchema,
});
export type Slot = z.infer<typeof slotSchema>;

const slotDetailsSchema = slotSchema.extend({
  doctor: doctorSchema,
  unit: appointmentUnitSchema,
  hospital: hospitalSchema,
});
export type SlotDetails = z.infer<typeof slotDetailsSchema>;

export const NEXT_SLOT_COUNT = 2;

const doctorAvailabilitySchema = z.object({
  doctorId: idSchema,
  nextSlots: z.array(slotSchema).describe(`The first ${NEXT_SLOT_COUNT} available slots.`),
  lastVisitAt: instantSchema.nullable(),
});
export type DoctorAvailability = z.infer<typeof doctorAvailabilitySchema>;

const lastVisitSchema = z.object({
  doctor: doctorSchema,
  kind: appointmentKindSchema,
  visitedAt: instantSchema,
});
export type LastVisit = z.infer<typeof lastVisitSchema>;

const slotFilterSchema = unitFilterSchema
  .extend({ doctorId: idSchema.optional(), kind: appointmentKindSchema })
  .refine(
    (filter) => filter.doctorId ?? filter.unitId ?? filter.videoUnitName,
    'Expected doctorId, unitId or videoUnitName',
  );
export type SlotFilter = z.output<typeof slotFilterSchema>;

const slotKeySchema = z.object({
  doctorCode: codeSchema,
  date: calendarDateSchema,
  startTime: clockTimeSchema,
});
export type SlotKey = z.output<typeof slotKeySchema>;

function getMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** An `endTime` before `startTime` is on the next day. The maximum catches swapped times. */
function hasValidDuration({ startTime, endTime }: { startTime: string; endTime: string }): boolean {
  const minutes =
    (getMinuteOfDay(endTime) - getMinuteOfDay(startTime) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return minutes > 0 && minutes <= MAX_SLOT_MINUTES;
}

export const slotImportSchema = slotKeySchema
  .extend({ endTime: clockTimeSchema, kind: appointmentKindSchema })
  .refine(hasValidDuration, {
    path: ['endTime'],
    error: `Expected endTime to be 1 to ${MAX_SLOT_MINUTES} minutes after startTime`,
  });
export type SlotImport = z.output<typeof slotImportSchema>;

export const slotRoutes = {
  listAvailableDates: defineRoute({
    method: 'GET',
    path: '/v1/available-dates',
    summary: 'List the dates of a month that have an available slot',
    access: 'session',
    query: slotFilterSchema.safeExtend({ month: calendarMonthSchema }),
    response: createPageSchema(calendarDateSchema),
  }),
  listAvailableSlots: defineRoute({
    method: 'GET',
    path: '/v1/slots',
    summary: 'List the available slots of a date, each start time once',
    access: 'session',
    query: slotFilterSchema.safeExtend({ date: calendarDateSchema }),
    response: createPageSchema(slotSchema),
  }),
  findEarliestSlot: defineRoute({
    method: 'GET',
    path: '/v1/earliest-slot',
    summary: 'Find the earliest available slot',
    access: 'session',
    query: slotFilterSchema,
    response: z.object({ slot: slotSchema.nullable() }),
  }),
  listDoctorAvailability: defineRoute({
    method: 'GET',
    path: '/v1/profiles/:profileId/doctor-availability',
    summary:
      "List each selected doctor's next available slots and the profile's last visit to them",
    access: 'profile',
    recordKind: 'visits',
    params: profileParamsSchema,
    query: slotFilterSchema,
    response: createPageSchema(doctorAvailabilitySchema),
  }),
  findLastVisit: defineRoute({
    method: 'GET',
    path: '/v1/profiles/:profileId/last-visit',
    summary: 'Find the doctor of the latest published visit or completed appointment',
    access: 'profile',
    recordKind: 'visits',
    params: profileParamsSchema,
    response: z.object({ lastVisit: lastVisitSchema.nullable() }),
  }),
  getSlot: defineRoute({
    method: 'GET',
    path: '/v1/slots/:slotId',
    summary: 'Read a slot with its doctor, whether or not it is still available',
    access: 'session',
    params: z.object({ slotId: idSchema }),
    response: slotDetailsSchema,
  }),
  importSlots: defineImportRoute({
    collection: 'slots',
    summary: 'Create or update slots by doctor and start time',
    itemSchema: slotImportSchema,
    keyFields: ['doctorCode', 'date', 'startTime'],
  }),
  withdrawSlots: defineImportRoute({
    collection: 'slot-withdrawals',
    summary: 'Stop offering slots that are not booked',
    itemSchema: slotKeySchema,
    keyFields: ['doctorCode', 'date', 'startTime'],
  }),
};
