import { z } from 'zod';
import { languageSchema, profileParamsSchema } from './fields.ts';
import { defineRoute } from './route.ts';

export const summaryPeriodSchema = z
  .enum(['sinceLastVisit', 'month', 'threeMonths', 'year'])
  .describe('Without a visit before today, `sinceLastVisit` is `threeMonths`.');
export type SummaryPeriod = z.infer<typeof summaryPeriodSchema>;

export const DEFAULT_SUMMARY_PERIOD: SummaryPeriod = 'sinceLastVisit';

export const summaryOptionsSchema = z.object({
  period: summaryPeriodSchema.default(DEFAULT_SUMMARY_PERIOD),
  language: languageSchema.optional().describe("The default is the account's language."),
});
export type SummaryOptions = z.output<typeof summaryOptionsSchema>;

export const healthSummaryRoutes = {
  downloadHealthSummary: defineRoute({
    method: 'GET',
    path: '/v1/profiles/:profileId/health-summary',
    summary: 'Download a summary of the record for a doctor (application/pdf)',
    access: 'profile',
    recordKind: 'healthSummary',
    params: profileParamsSchema,
    query: summaryOptionsSchema,
  }),
};
