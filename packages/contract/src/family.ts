import { z } from 'zod';
import { calendarDateSchema, idSchema } from './fields.ts';
import { createPageSchema } from './pagination.ts';
import { defineRoute } from './route.ts';

const profileSchema = z.object({
  id: idSchema,
  relation: z.enum(['self', 'spouse', 'child', 'parent', 'sibling', 'other']),
  name: z.string(),
  birthDate: calendarDateSchema,
  consentStatus: z.enum(['pending', 'active', 'revoked']),
});
export type Profile = z.infer<typeof profileSchema>;

export const familyRoutes = {
  listProfiles: defineRoute({
    method: 'GET',
    path: '/v1/profiles',
    summary: "List the account's profiles, self first",
    access: 'session',
    response: createPageSchema(profileSchema),
  }),
};
