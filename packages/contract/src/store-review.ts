import { z } from 'zod';
import { createRequiredTextSchema, instantSchema } from './fields.ts';
import { defineRoute } from './route.ts';
import { newSessionSchema, sessionOptionsSchema } from './sign-in.ts';

export const DEFAULT_REVIEWER_CODE_DAYS = 30;
const MAX_REVIEWER_CODE_DAYS = 90;

const reviewerSessionRequestSchema = sessionOptionsSchema.extend({
  reviewerCode: createRequiredTextSchema(100).describe('Case, spaces and hyphens do not matter.'),
});
export type ReviewerSessionRequest = z.output<typeof reviewerSessionRequestSchema>;

const reviewerCodeSchema = z.object({
  reviewerCode: z.string().describe('Only this response has it.'),
  expiresAt: instantSchema,
});
export type ReviewerCode = z.infer<typeof reviewerCodeSchema>;

const CODE_ROUTE = {
  path: '/v1/back-office/reviewer-code',
  access: 'backOffice',
  roles: ['administrator'],
} as const;

export const storeReviewRoutes = {
  issueReviewerCode: defineRoute({
    ...CODE_ROUTE,
    method: 'POST',
    summary: "Issue the store reviewers' sign-in code; deletes the previous code and its account",
    body: z.object({
      validDays: z.int().min(1).max(MAX_REVIEWER_CODE_DAYS).default(DEFAULT_REVIEWER_CODE_DAYS),
    }),
    response: reviewerCodeSchema,
  }),
  getReviewerCodeStatus: defineRoute({
    ...CODE_ROUTE,
    method: 'GET',
    summary: 'Read when the reviewer code expires',
    response: z.object({
      expiresAt: instantSchema.nullable().describe('Null without a valid code.'),
      deletionPageUrl: z.string().describe('For the listing on Google Play.'),
    }),
  }),
  withdrawReviewerCode: defineRoute({
    ...CODE_ROUTE,
    method: 'DELETE',
    summary: 'Delete the reviewer code and its account',
  }),
  createReviewerSession: defineRoute({
    method: 'POST',
    path: '/v1/reviewer-sessions',
    summary: 'Exchange the reviewer code for a session of an account that can never be linked',
    access: 'public',
    body: reviewerSessionRequestSchema,
    response: newSessionSchema,
  }),
};
