import { z } from 'zod';
import { appointmentSchema } from './appointments.ts';
import { idSchema } from './fields.ts';
import { defineRoute } from './route.ts';

export const attendanceRoutes = {
  reportAttendance: defineRoute({
    method: 'POST',
    path: '/v1/back-office/appointments/:appointmentId/attendance',
    summary: "Report that the patient attended, from the appointment's day on",
    access: 'backOffice',
    roles: ['reception'],
    recordKind: 'appointments',
    params: z.object({ appointmentId: idSchema }),
    response: appointmentSchema.pick({ status: true }),
  }),
  reportNoShow: defineRoute({
    method: 'POST',
    path: '/v1/back-office/appointments/:appointmentId/no-show',
    summary: "Report that the patient did not come, from the appointment's start on",
    access: 'backOffice',
    roles: ['reception'],
    recordKind: 'appointments',
    params: z.object({ appointmentId: idSchema }),
    response: appointmentSchema.pick({ status: true }),
  }),
};
