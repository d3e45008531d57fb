import { z } from 'zod';
import { languageSchema } from './fields.ts';
import { defineRoute } from './route.ts';

/**
 * A confirmed home visit at most this many days after a deletion goes ahead, and the erasure waits
 * for it. That leaves a margin for outages inside the 30 days that the app promises.
 */
export const MAX_REMAINING_VISIT_DAYS = 21;

const languageQuerySchema = z.object({
  language: languageSchema.optional().describe("The default is the browser's language."),
});

// The fields are unchecked strings, so that a mistake gets the form again instead of a JSON error.
const formFieldSchema = z.string().default('');

const deletionContactFormSchema = z.object({
  phone: formFieldSchema,
  email: z.string().optional(),
});
export type DeletionContactForm = z.output<typeof deletionContactFormSchema>;

const deletionCodeFormSchema = z.object({
  challengeId: formFieldSchema,
  verificationCode: formFieldSchema,
});
export type DeletionCodeForm = z.output<typeof deletionCodeFormSchema>;

const MAX_FORM_BYTES = 4096;

export const accountDeletionRoutes = {
  deleteAccount: defineRoute({
    method: 'DELETE',
    path: '/v1/account',
    summary:
      "End the account's sessions, cancel its open bookings and schedule its data for erasure",
    access: 'session',
  }),
  getDeletionPage: defineRoute({
    method: 'GET',
    path: '/delete-account',
    summary: 'HTML page that asks for the phone number of the account to delete',
    access: 'public',
    query: languageQuerySchema,
  }),
  requestDeletionCode: defineRoute({
    method: 'POST',
    path: '/delete-account',
    summary: 'Email a deletion code; the HTML page is the same for known and unknown numbers',
    access: 'public',
    query: languageQuerySchema,
    body: deletionContactFormSchema,
    maxBodyBytes: MAX_FORM_BYTES,
  }),
  confirmDeletionCode: defineRoute({
    method: 'POST',
    path: '/delete-account/confirmation',
    summary: 'Delete an account with its deletion code; responds with an HTML page',
    access: 'public',
    query: languageQuerySchema,
    body: deletionCodeFormSchema,
    maxBodyBytes: MAX_FORM_BYTES,
  }),
};
