import { z } from 'zod';
import { backOfficeAppointmentSchema } from './appointments.ts';
import { callFollowUpSchema } from './call-follow-ups.ts';
import { calendarDateSchema, codeSchema, idSchema } from './fields.ts';
import { createPageSchema, pageQuerySchema } from './pagination.ts';
import { defineRoute } from './route.ts';

const codedNameSchema = z.object({ code: z.string(), name: z.string() });

const doctorSummarySchema = codedNameSchema.extend({
  id: idSchema,
  title: z.string(),
  unit: codedNameSchema,
  hospital: codedNameSchema,
});
export type DoctorSummary = z.infer<typeof doctorSummarySchema>;

const absencePeriodSchema = z.object({
  doctorCode: codeSchema,
  startDate: calendarDateSchema,
  endDate: calendarDateSchema,
});
export type AbsencePeriod = z.output<typeof absencePeriodSchema>;

const absenceSchema = absencePeriodSchema
  .omit({ doctorCode: true })
  .extend({ code: z.string(), doctor: doctorSummarySchema, reason: z.string() });
export type Absence = z.infer<typeof absenceSchema>;

const clinicianAppointmentSchema = backOfficeAppointmentSchema
  .pick({
    id: true,
    kind: true,
    status: true,
    isAttendanceUnconfirmed: true,
    startsAt: true,
    endsAt: true,
    reason: true,
  })
  .extend({
    patient: backOfficeAppointmentSchema.shape.patient.pick({
      name: true,
      birthDate: true,
      patientNumber: true,
    }),
    canAddFollowUp: z.boolean(),
    followUps: z
      .array(callFollowUpSchema)
      .describe('Those that a clinician has added to the call.'),
    call: z
      .object({
        isOpen: z.boolean(),
        sharedCounts: z.object({
          summaries: z.int(),
          indicators: z.int(),
          labReports: z.int(),
          documents: z.int(),
        }),
      })
      .nullable()
      .describe('Null unless the appointment is a booked video call that has not closed.'),
  });
export type ClinicianAppointment = z.infer<typeof clinicianAppointmentSchema>;

export const staffScheduleRoutes = {
  listDoctorsAsBackOffice: defineRoute({
    method: 'GET',
    path: '/v1/back-office/doctors',
    summary: 'List every doctor by name, with the unit and the hospital',
    access: 'backOffice',
    roles: ['reception'],
    response: createPageSchema(doctorSummarySchema),
  }),
  listDoctorAbsences: defineRoute({
    method: 'GET',
    path: '/v1/back-office/doctor-absences',
    summary: 'List the current and future absences, earliest first',
    access: 'backOffice',
    roles: ['reception'],
    query: pageQuerySchema,
    response: createPageSchema(absenceSchema),
  }),
  previewDoctorAbsence: defineRoute({
    method: 'GET',
    path: '/v1/back-office/doctor-absences/preview',
    summary: 'Count the appointments that an absence would cancel',
    access: 'backOffice',
    roles: ['reception'],
    query: absencePeriodSchema,
    response: z.object({ appointmentCount: z.int() }),
  }),
  listClinicianAppointments: defineRoute({
    method: 'GET',
    path: '/v1/back-office/clinician-appointments',
    summary: "List a day's appointments of the doctor who has the signed-in clinician's email",
    access: 'backOffice',
    roles: ['clinician'],
    recordKind: 'appointments',
    query: pageQuerySchema.extend({ date: calendarDateSchema }),
    response: createPageSchema(clinicianAppointmentSchema),
  }),
};
