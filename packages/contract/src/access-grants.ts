import { z } from 'zod';
import { profileSchema } from './family.ts';
import { idSchema, instantSchema, profileParamsSchema } from './fields.ts';
import { createPageSchema } from './pagination.ts';
import { defineRoute } from './route.ts';

/** Another account's profile that is linked to the same patient. */
const accessGrantSchema = z.object({
  id: idSchema,
  name: z.string().describe('The name that the holder of that account has entered.'),
  maskedEmail: z.string(),
  relation: profileSchema.shape.relation.describe('What the patient is to that holder.'),
  grantedAt: instantSchema,
});
export type AccessGrant = z.infer<typeof accessGrantSchema>;

export const accessGrantRoutes = {
  listAccessGrants: defineRoute({
    method: 'GET',
    path: '/v1/profiles/:profileId/access-grants',
    summary: "List the other accounts that read the account holder's hospital records",
    access: 'profile',
    isSelfOnly: true,
    params: profileParamsSchema,
    response: createPageSchema(accessGrantSchema),
  }),
  endAccessGrant: defineRoute({
    method: 'DELETE',
    path: '/v1/profiles/:profileId/access-grants/:grantId',
    summary: "End another account's access; only staff can then link that account to the patient",
    access: 'profile',
    isSelfOnly: true,
    params: profileParamsSchema.extend({ grantId: idSchema }),
  }),
};
