import { z } from 'zod';
import { instantSchema } from './fields.ts';
import { timeWindowHoursSchema } from './home-care-schedule.ts';
import { defineRoute } from './route.ts';

export const DEFAULT_EMERGENCY_PHONE = '112';

export const appConfigurationSchema = z.object({
  emergencyPhone: z.string(),
  helpPhone: z.string().nullable(),
  homeCareHours: timeWindowHoursSchema,
  minimumAppVersion: z.string().nullable().describe('MAJOR.MINOR.PATCH, such as 1.2.0.'),
  phoneCallingCode: z
    .string()
    .describe('The calling code of a number typed without one, as digits: 90 for +90.'),
  serverTime: instantSchema.describe('Lets the app correct a phone clock that is fast.'),
});

export const appConfigurationRoutes = {
  getAppConfiguration: defineRoute({
    method: 'GET',
    path: '/v1/app-configuration',
    summary: "Read the hospital group's settings for the phone app",
    access: 'public',
    response: appConfigurationSchema,
  }),
};
