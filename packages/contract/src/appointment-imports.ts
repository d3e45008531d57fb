import { z } from 'zod';
import { appointmentStatusSchema } from './appointments.ts';
import {
  calendarDateSchema,
  codeSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
} from './fields.ts';
import { defineImportRoute, importResultSchema } from './import-route.ts';
import { slotImportSchema } from './slots.ts';

const appointmentImportSchema = slotImportSchema.safeExtend({
  code: codeSchema,
  patientNumber: codeSchema,
  status: appointmentStatusSchema.default('booked'),
  instructions: createTextSchema(2000).default('').describe('Shown to the patient.'),
  selfOnly: z
    .boolean()
    .default(false)
    .describe('True hides it from caregivers who did not book it.'),
  withheld: z
    .boolean()
    .default(false)
    .describe('True hides it from every account that did not book it.'),
  appointmentId: idSchema.optional().describe('The id of the app booking that the row describes.'),
});
export type AppointmentImport = z.output<typeof appointmentImportSchema>;

const appointmentClashSchema = z.object({
  row: z.int(),
  code: z.string(),
  appointmentId: idSchema,
  cause: z.enum(['doctorOverlap', 'patientOverlap', 'doctorAbsent', 'alreadyCancelled']),
  otherAppointmentId: idSchema.nullable().describe('The app booking that the row overlaps.'),
});
export type AppointmentClash = z.infer<typeof appointmentClashSchema>;

export const appointmentClashesSchema = z
  .array(appointmentClashSchema)
  .optional()
  .describe('Omitted when there is none.');

const doctorAbsenceSchema = z
  .object({
    code: codeSchema,
    doctorCode: codeSchema,
    startDate: calendarDateSchema,
    endDate: calendarDateSchema.describe('The last day of the absence.'),
    reason: createRequiredTextSchema(500).describe('Shown to the patients.'),
    withdrawn: z.boolean().default(false).describe('True to offer the days again.'),
  })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    error: 'Expected endDate to be on or after startDate',
  });
export type DoctorAbsenceImport = z.output<typeof doctorAbsenceSchema>;

export const appointmentImportRoutes = {
  importAppointments: {
    ...defineImportRoute({
      collection: 'appointments',
      recordKind: 'hospitalRecords',
      summary: "Create or update the hospital's appointments by code",
      itemSchema: appointmentImportSchema,
      keyFields: ['code'],
    }),
    response: importResultSchema.extend({ clashes: appointmentClashesSchema }),
  },
  importDoctorAbsences: defineImportRoute({
    collection: 'doctor-absences',
    recordKind: 'hospitalRecords',
    summary: "Stop offering a doctor's days and cancel their appointments",
    itemSchema: doctorAbsenceSchema,
    keyFields: ['code'],
    otherRoles: ['reception'],
  }),
};
