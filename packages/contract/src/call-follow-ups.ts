import { z } from 'zod';
import { createTextSchema, idSchema } from './fields.ts';
import { namedTestSchema } from './home-care-catalogue.ts';
import { createPageSchema, pageQuerySchema } from './pagination.ts';
import { defineRoute } from './route.ts';
import { MAX_SEARCH_LENGTH } from './search-text.ts';
import { callRoomParamsSchema } from './video-calls.ts';
import { followUpImportSchema, followUpSchema } from './visits.ts';

export const MAX_CALL_FOLLOW_UP_COUNT = 10;
export const MAX_FOLLOW_UP_DAYS_AHEAD = 730;

export const newFollowUpSchema = followUpImportSchema
  .pick({ dueDate: true, description: true, testCodes: true })
  .extend({ id: idSchema.describe("Also becomes the follow-up's code.") });
export type NewFollowUp = z.output<typeof newFollowUpSchema>;

export const callFollowUpSchema = followUpSchema.pick({
  id: true,
  dueDate: true,
  description: true,
  tests: true,
});
export type CallFollowUp = z.infer<typeof callFollowUpSchema>;

const followUpPageSchema = createPageSchema(callFollowUpSchema);
const appointmentParamsSchema = z.object({ appointmentId: idSchema });

/** A clinician has these on the call page while its link is valid, and in the console at any time. */
export const callFollowUpRoutes = {
  listCallLabTests: defineRoute({
    method: 'GET',
    path: '/v1/call-rooms/:callRoomId/lab-tests',
    summary: 'List the tests that are offered at home, for a follow-up',
    access: 'callLink',
    recordKind: 'videoCall',
    params: callRoomParamsSchema,
    query: pageQuerySchema.extend({ search: createTextSchema(MAX_SEARCH_LENGTH).optional() }),
    response: createPageSchema(namedTestSchema),
  }),
  listCallFollowUps: defineRoute({
    method: 'GET',
    path: '/v1/call-rooms/:callRoomId/follow-ups',
    summary: 'List the follow-ups that the clinician has added to a call',
    access: 'callLink',
    recordKind: 'visits',
    params: callRoomParamsSchema,
    response: followUpPageSchema,
  }),
  addCallFollowUp: defineRoute({
    method: 'POST',
    path: '/v1/call-rooms/:callRoomId/follow-ups',
    summary: "Add a follow-up to a call that has opened, and return the call's follow-ups",
    access: 'callLink',
    recordKind: 'visits',
    params: callRoomParamsSchema,
    body: newFollowUpSchema,
    response: followUpPageSchema,
  }),
  removeCallFollowUp: defineRoute({
    method: 'DELETE',
    path: '/v1/call-rooms/:callRoomId/follow-ups/:followUpId',
    summary: "Remove a follow-up that has not been ordered, and return the call's follow-ups",
    access: 'callLink',
    recordKind: 'visits',
    params: callRoomParamsSchema.extend({ followUpId: idSchema }),
    response: followUpPageSchema,
  }),
  addCallFollowUpAsBackOffice: defineRoute({
    method: 'POST',
    path: '/v1/back-office/appointments/:appointmentId/follow-ups',
    summary: 'Add a follow-up to a video appointment, and return its follow-ups',
    access: 'backOffice',
    roles: ['clinician'],
    recordKind: 'visits',
    params: appointmentParamsSchema,
    body: newFollowUpSchema,
    response: followUpPageSchema,
  }),
  removeCallFollowUpAsBackOffice: defineRoute({
    method: 'DELETE',
    path: '/v1/back-office/appointments/:appointmentId/follow-ups/:followUpId',
    summary: 'Remove a follow-up that has not been ordered, and return the remaining ones',
    access: 'backOffice',
    roles: ['clinician'],
    recordKind: 'visits',
    params: appointmentParamsSchema.extend({ followUpId: idSchema }),
    response: followUpPageSchema,
  }),
};
