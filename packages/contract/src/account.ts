import { z } from 'zod';
import { emailSchema, idSchema, languageSchema, phoneSchema } from './fields.ts';
import { identitySchema } from './identity.ts';
import { defineRoute } from './route.ts';

export const sexSchema = z.enum(['female', 'male', 'other']);

export const personalDetailsSchema = identitySchema.extend({ sex: sexSchema });
export type PersonalDetails = z.output<typeof personalDetailsSchema>;

export const accountSchema = z.object({
  id: idSchema,
  phone: z.string().describe('Empty for the reviewer account.'),
  formattedPhone: z.string(),
  email: z.string(),
  language: languageSchema,
  personalDetails: personalDetailsSchema.nullable().describe('Null until the user has saved them.'),
});
export type Account = z.infer<typeof accountSchema>;

export const accountRoutes = {
  getAccount: defineRoute({
    method: 'GET',
    path: '/v1/account',
    summary: 'Read the signed-in account',
    access: 'session',
    response: accountSchema,
  }),
  savePersonalDetails: defineRoute({
    method: 'PUT',
    path: '/v1/account',
    summary: "Save the account holder's details; the first call creates the self profile",
    access: 'session',
    body: personalDetailsSchema,
    response: accountSchema,
  }),
  updatePersonalDetails: defineRoute({
    method: 'PATCH',
    path: '/v1/account',
    summary: "Change some of the account holder's saved details",
    access: 'session',
    body: personalDetailsSchema.partial(),
    response: accountSchema,
  }),
  saveLanguage: defineRoute({
    method: 'PUT',
    path: '/v1/account/language',
    summary: 'Set the language of the app, emails and notifications',
    access: 'session',
    body: z.object({ language: languageSchema }),
  }),
  changeAccountEmail: defineRoute({
    method: 'POST',
    path: '/v1/back-office/account-email-changes',
    summary: "Change an account's email address and end its sessions",
    access: 'backOffice',
    roles: ['reception'],
    recordKind: 'personalDetails',
    body: z.object({ phone: phoneSchema, email: emailSchema }),
  }),
  releasePhoneNumber: defineRoute({
    method: 'POST',
    path: '/v1/back-office/phone-number-releases',
    summary: "Detach a phone number from its account and end that account's sessions",
    access: 'backOffice',
    roles: ['reception'],
    recordKind: 'personalDetails',
    body: z.object({ phone: phoneSchema }),
  }),
};
