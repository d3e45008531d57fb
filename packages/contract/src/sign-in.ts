import { z } from 'zod';
import {
  codeLengthSchema,
  createTextSchema,
  emailSchema,
  idSchema,
  instantSchema,
  languageSchema,
  phoneSchema,
  verificationCodeSchema,
} from './fields.ts';
import { createPageSchema } from './pagination.ts';
import { defineRoute } from './route.ts';

const signInCodeRequestSchema = z.object({
  phone: phoneSchema,
  email: emailSchema.optional().describe('Registers an unknown number with this address.'),
  accountEmail: emailSchema
    .optional()
    .describe("The account's address, to sign in when the number's send quota is used up."),
  language: languageSchema.default('en'),
});
export type SignInCodeRequest = z.output<typeof signInCodeRequestSchema>;

const signInChallengeSchema = z.object({
  challengeId: idSchema,
  codeLength: codeLengthSchema,
  formattedPhone: z.string().describe('The number as the server read it, in international format.'),
});
export type SignInChallenge = z.infer<typeof signInChallengeSchema>;

export const sessionOptionsSchema = z.object({
  deviceName: createTextSchema(200).optional(),
  language: languageSchema
    .optional()
    .describe("Replaces the account's language. Send it only when the user has chosen it."),
});

const sessionRequestSchema = sessionOptionsSchema.extend({
  challengeId: idSchema,
  verificationCode: verificationCodeSchema,
});
export type SessionRequest = z.output<typeof sessionRequestSchema>;

export const newSessionSchema = z.object({ token: z.string(), userId: idSchema });

const signedInPhoneSchema = z.object({
  id: idSchema,
  isCurrent: z.boolean(),
  name: z.string().describe('The `deviceName` of the sign-in. Empty when it had none.'),
  createdAt: instantSchema,
  lastUsedAt: instantSchema.describe('Can be up to an hour before the last request.'),
});
export type SignedInPhone = z.infer<typeof signedInPhoneSchema>;

export const signInRoutes = {
  requestSignInCode: defineRoute({
    method: 'POST',
    path: '/v1/sign-in-codes',
    summary: 'Email a sign-in code; the response is the same for known and unknown numbers',
    access: 'public',
    body: signInCodeRequestSchema,
    response: signInChallengeSchema,
  }),
  createSession: defineRoute({
    method: 'POST',
    path: '/v1/sessions',
    summary: 'Exchange a sign-in code for a session token',
    access: 'public',
    body: sessionRequestSchema,
    response: newSessionSchema,
  }),
  deleteSession: defineRoute({
    method: 'DELETE',
    path: '/v1/sessions/current',
    summary: 'Sign out',
    access: 'session',
  }),
  listSessions: defineRoute({
    method: 'GET',
    path: '/v1/sessions',
    summary: "List the account's signed-in phones, the current one first",
    access: 'session',
    response: createPageSchema(signedInPhoneSchema),
  }),
  deleteSessionById: defineRoute({
    method: 'DELETE',
    path: '/v1/sessions/:sessionId',
    summary: "Sign one of the account's phones out, and stop its pushes",
    access: 'session',
    params: z.object({ sessionId: idSchema }),
  }),
};
