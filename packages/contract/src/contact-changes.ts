import { z } from 'zod';
import { accountSchema } from './account.ts';
import { codeLengthSchema, emailSchema, phoneSchema, verificationCodeSchema } from './fields.ts';
import { defineRoute } from './route.ts';

const emailChangeSchema = z.object({
  email: emailSchema,
  currentAddressCode: verificationCodeSchema,
  newAddressCode: verificationCodeSchema,
});
export type EmailChange = z.output<typeof emailChangeSchema>;

const emailCodeLengthsSchema = z.object({
  currentAddressCodeLength: codeLengthSchema,
  newAddressCodeLength: codeLengthSchema,
});
export type EmailCodeLengths = z.infer<typeof emailCodeLengthsSchema>;

const phoneChangeSchema = z.object({
  phone: phoneSchema,
  verificationCode: verificationCodeSchema,
});
export type PhoneChange = z.output<typeof phoneChangeSchema>;

const phoneChallengeSchema = z.object({ codeLength: codeLengthSchema, formattedPhone: z.string() });
export type PhoneChallenge = z.infer<typeof phoneChallengeSchema>;

export const contactChangeRoutes = {
  requestEmailChange: defineRoute({
    method: 'POST',
    path: '/v1/account/email-change-codes',
    summary: "Email one code to the account's address and one to the new address",
    access: 'session',
    body: emailChangeSchema.pick({ email: true }),
    response: emailCodeLengthsSchema,
  }),
  confirmEmailChange: defineRoute({
    method: 'PUT',
    path: '/v1/account/email',
    summary: "Change the address with both codes, and end the account's other sessions",
    access: 'session',
    body: emailChangeSchema,
    response: accountSchema,
  }),
  requestPhoneChange: defineRoute({
    method: 'POST',
    path: '/v1/account/phone-change-codes',
    summary: 'Email a code for a new number; the response is the same when the number is in use',
    access: 'session',
    body: phoneChangeSchema.pick({ phone: true }),
    response: phoneChallengeSchema,
  }),
  confirmPhoneChange: defineRoute({
    method: 'PUT',
    path: '/v1/account/phone',
    summary: 'Change the phone number with its code',
    access: 'session',
    body: phoneChangeSchema,
    response: accountSchema,
  }),
};
