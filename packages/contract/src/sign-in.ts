import { z } from 'zod';
import {
  codeLengthSchema,
  emailSchema,
  idSchema,
  languageSchema,
  phoneSchema,
  verificationCodeSchema,
} from './fields.ts';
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

const sessionRequestSchema = z.object({
  challengeId: idSchema,
  verificationCode: verificationCodeSchema,
  language: languageSchema
    .optional()
    .describe("Replaces the account's language. Send it only when the user has chosen it."),
});
export type SessionRequest = z.output<typeof sessionRequestSchema>;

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
    response: z.object({ token: z.string(), userId: idSchema }),
  }),
  deleteSession: defineRoute({
    method: 'DELETE',
    path: '/v1/sessions/current',
    summary: 'Sign out',
    access: 'session',
  }),
};
