import { z } from 'zod';
import { idSchema, profileParamsSchema } from './fields.ts';
import { catalogueItemSchema } from './home-care-catalogue.ts';
import { homeCareTypeSchema, homeVisitScheduleSchema } from './home-care.ts';
import { profileRequestParamsSchema } from './payments.ts';
import { defineRoute } from './route.ts';
import { followUpSchema } from './visits.ts';

/** The values of a new request that the user only has to check and pay. Nothing is reserved. */
const offerSchema = homeVisitScheduleSchema.extend({
  type: homeCareTypeSchema,
  items: z.array(catalogueItemSchema).describe('At their current prices.'),
  followUp: followUpSchema.pick({ id: true, description: true, dueDate: true }).nullable(),
  address: z.string().describe('Empty when the profile has none.'),
  contactPhone: z.string(),
  notes: z.string(),
});
export type HomeCareOffer = z.infer<typeof offerSchema>;

export const homeCareOfferRoutes = {
  getFollowUpOffer: defineRoute({
    method: 'GET',
    path: '/v1/profiles/:profileId/follow-ups/:followUpId/offer',
    summary: "Read the values of a home care request for a follow-up's tests",
    access: 'profile',
    recordKind: 'visits',
    params: profileParamsSchema.extend({ followUpId: idSchema }),
    response: offerSchema,
  }),
  getRepeatOffer: defineRoute({
    method: 'GET',
    path: '/v1/profiles/:profileId/home-care-requests/:requestId/offer',
    summary: 'Read the values of a new request that repeats this one',
    access: 'profile',
    recordKind: 'homeCare',
    params: profileRequestParamsSchema,
    response: offerSchema,
  }),
};
