import { z } from 'zod';
import {
  emailSchema,
  idSchema,
  languageSchema,
  phoneSchema,
  verificationCodeSchema,
} from './fields.ts';
import { defineRoute } from './route.ts';

const signInCodeRequestSchema = z.object({
  phone: phoneSchema,
  email: emailSchema.optional().describe('Present to register; absent to sign in.'),
  language: languageSchema.default('en'),
});
export type SignInCodeRequest = z.output<typeof signInCodeRequestSchema>;

const sessionRequestSchema = z.object({
  challengeId: idSchema,
  verificationCode: verificationCodeSchema,
});
export type SessionRequest = z.output<typeof sessionRequestSchema>;

export const signInRoutes = {
  requestSignInCode: defineRoute({
    method: 'POST',
    path: '/v1/sign-in-codes',
    summary: 'Email a sign-in code; the response is the same for known and unknown numbers',
    access: 'public',
    body: signInCodeRequestSchema,
    response: z.object({ challengeId: idSchema }),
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
