import { z } from 'zod';

export const staffRoleSchema = z.enum(['reception', 'homeCare', 'clinician', 'administrator']);
export type StaffRole = z.infer<typeof staffRoleSchema>;

/** False for a route without `roles`, which accepts only the API key. */
export function canCallRoute(
  staffRoles: readonly StaffRole[],
  route: { access: string; roles?: readonly StaffRole[] },
): boolean {
  return staffRoles.some((role) => route.roles?.includes(role));
}
