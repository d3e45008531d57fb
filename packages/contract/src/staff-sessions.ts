import { z } from 'zod';
import { MINUTE_MS } from './durations.ts';
import { calendarDateSchema, idSchema } from './fields.ts';
import { defineRoute } from './route.ts';
import { staffRoleSchema } from './staff-roles.ts';

export const CONSOLE_PATH = '/console/';

/** The console's page that ends a sign-in. Its `failure` parameter is a `SignInFailure`. */
export const SIGN_IN_RESULT_PATH = '/sign-in-result';

export const STAFF_IDLE_TIMEOUT_MS = 30 * MINUTE_MS;

export const signInFailureSchema = z.enum(['refused', 'noRole', 'providerUnavailable']);
export type SignInFailure = z.infer<typeof signInFailureSchema>;

const staffMemberSchema = z.object({
  id: idSchema,
  name: z.string(),
  email: z.string().nullable(),
  roles: z.array(staffRoleSchema),
});
export type StaffMember = z.infer<typeof staffMemberSchema>;

export const staffSessionRoutes = {
  startStaffSignIn: defineRoute({
    method: 'GET',
    path: `${CONSOLE_PATH}sign-in`,
    summary: 'Redirect the browser to the OpenID Connect provider',
    access: 'public',
  }),
  completeStaffSignIn: defineRoute({
    method: 'GET',
    path: `${CONSOLE_PATH}callback`,
    summary: "Exchange the provider's code for a session cookie, and redirect to the console",
    access: 'public',
  }),
  getStaffSession: defineRoute({
    method: 'GET',
    path: '/v1/staff-session',
    summary: "Read the signed-in staff member and the hospital's date",
    access: 'staffSession',
    response: z.object({ staff: staffMemberSchema, today: calendarDateSchema }),
  }),
  reportStaffActivity: defineRoute({
    method: 'POST',
    path: '/v1/staff-session/activity',
    summary: 'Restart the idle timeout; no other request does, because pages refresh themselves',
    access: 'staffSession',
  }),
  deleteStaffSession: defineRoute({
    method: 'DELETE',
    path: '/v1/staff-session',
    summary: 'Sign out of the console',
    access: 'staffSession',
  }),
};
