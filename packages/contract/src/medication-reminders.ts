import { z } from 'zod';
import { clinicalItemSchema } from './clinical-lists.ts';
import {
  calendarDateSchema,
  clockTimeSchema,
  idSchema,
  instantSchema,
  profileParamsSchema,
} from './fields.ts';
import { defineRoute } from './route.ts';

export const MAX_REMINDER_TIME_COUNT = 12;
export const DOSE_HISTORY_DAY_COUNT = 30;

/** The schedule has the doses of today and yesterday. */
export const SCHEDULE_DAY_COUNT = 2;

/** ISO 8601 numbers, in which Monday is 1. */
export const ALL_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const reminderSettingsSchema = z.object({
  times: z
    .array(clockTimeSchema)
    .min(1)
    .max(MAX_REMINDER_TIME_COUNT)
    .describe("On the phone's clock, in whichever time zone it is."),
  weekdays: z.array(z.int().min(1).max(7)).min(1).max(7).describe('Monday is 1.'),
  endDate: calendarDateSchema.nullable().describe('The last day, unless the course ends earlier.'),
});
export type ReminderSettings = z.output<typeof reminderSettingsSchema>;

const reminderSchema = reminderSettingsSchema.extend({
  medication: clinicalItemSchema.pick({ id: true, name: true, startDate: true, endDate: true }),
  changedAt: instantSchema.describe('The settings apply from this day.'),
});
export type MedicationReminder = z.infer<typeof reminderSchema>;

const doseStatusSchema = z.enum(['taken', 'skipped']);
export type DoseStatus = z.infer<typeof doseStatusSchema>;

const doseSchema = z.object({
  medicationId: idSchema,
  name: z.string(),
  date: calendarDateSchema,
  time: clockTimeSchema.describe('The time of the reminder.'),
  status: doseStatusSchema,
  recordedAt: instantSchema,
  recordedBy: z.string().nullable().describe('The holder of the account, unless it is this one.'),
});
export type Dose = z.infer<typeof doseSchema>;

const doseInputSchema = doseSchema.pick({ date: true, time: true, recordedAt: true }).extend({
  status: z.enum([...doseStatusSchema.options, 'cleared']),
  isCorrection: z
    .boolean()
    .default(false)
    .describe('True when the user saw the earlier status. Only a correction replaces `taken`.'),
});
export type DoseInput = z.output<typeof doseInputSchema>;

const scheduleSchema = z.object({
  reminders: z.array(reminderSchema),
  doses: z.array(doseSchema),
  showsDetails: z.boolean().describe('True when a notification may name the medicine.'),
});
export type MedicationSchedule = z.infer<typeof scheduleSchema>;

const PROFILE_ROUTE = {
  access: 'profile',
  recordKind: 'clinicalLists',
  params: profileParamsSchema,
  response: scheduleSchema,
} as const;

const MEDICATION_ROUTE = {
  ...PROFILE_ROUTE,
  params: profileParamsSchema.extend({ clinicalItemId: idSchema }),
};

export const medicationReminderRoutes = {
  saveMedicationReminder: defineRoute({
    ...MEDICATION_ROUTE,
    method: 'PUT',
    path: '/v1/profiles/:profileId/medications/:clinicalItemId/reminder',
    summary: "Set this account's reminder for a medicine, and return the schedule",
    body: reminderSettingsSchema,
  }),
  saveDose: defineRoute({
    ...MEDICATION_ROUTE,
    method: 'POST',
    path: '/v1/profiles/:profileId/medications/:clinicalItemId/doses',
    summary: 'Record the dose of a date and time, and return the schedule',
    body: doseInputSchema,
  }),
  getMedicationSchedule: defineRoute({
    ...PROFILE_ROUTE,
    method: 'GET',
    path: '/v1/profiles/:profileId/medication-schedule',
    summary: 'Read the reminders, and the doses of today and yesterday',
  }),
  getDoseHistory: defineRoute({
    ...PROFILE_ROUTE,
    method: 'GET',
    path: '/v1/profiles/:profileId/dose-history',
    summary: `Read the reminders, and the doses of the last ${DOSE_HISTORY_DAY_COUNT} days`,
  }),
  deleteMedicationReminder: defineRoute({
    ...MEDICATION_ROUTE,
    method: 'DELETE',
    path: '/v1/profiles/:profileId/medications/:clinicalItemId/reminder',
    summary: "End this account's reminder for a medicine, and return the schedule",
  }),
};
