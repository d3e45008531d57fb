import { z } from 'zod';
import { appointmentSchema } from './appointments.ts';
import { idSchema } from './fields.ts';
import { defineRoute } from './route.ts';

export const attendanceRoutes = {
  reportAttendance: defineRoute({
    method: 'POST',
    path: '/v1/back-office/appointments/:appointmentId/attendance',
    summary: 'Report that the patient attended; a video appointment completes when its call closes',
    access: 'backOffice',
    params: z.object({ appointmentId: idSchema }),
    response: appointmentSchema.pick({ status: true }),
  }),
};
