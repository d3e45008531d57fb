import { z } from 'zod';
import {
  calendarDateSchema,
  codeLengthSchema,
  emailSchema,
  idSchema,
  profileParamsSchema,
  verificationCodeSchema,
} from './fields.ts';
import { identitySchema } from './identity.ts';
import { createPageSchema } from './pagination.ts';
import { defineRoute } from './route.ts';

export const ADULT_AGE_YEARS = 18;
const MIN_SPOUSE_AGE_YEARS = 16;

/** For a birth on 29 February it is 28 February, as PostgreSQL gives for the 18th birthday. */
function getBirthday(birthDate: string, ageYears: number): string {
  const year = Number(birthDate.slice(0, 4)) + ageYears;
  return `${year}${birthDate.slice(4).replace('-02-29', '-02-28')}`;
}

export function getAdulthoodDate(birthDate: string): string {
  return getBirthday(birthDate, ADULT_AGE_YEARS);
}

export function isMinor(birthDate: string, today: string): boolean {
  return today < getAdulthoodDate(birthDate);
}

const relationSchema = z.enum(['self', 'spouse', 'child', 'parent', 'sibling', 'other']);
export const relativeRelationSchema = relationSchema.exclude(['self']);

export const revocationCauseSchema = z.enum(['accountHolder', 'relative', 'hospital', 'adulthood']);
export type RevocationCause = z.infer<typeof revocationCauseSchema>;

export const profileSchema = z.object({
  id: idSchema,
  relation: relationSchema,
  name: z.string(),
  birthDate: calendarDateSchema,
  consentStatus: z.enum(['pending', 'active', 'revoked']),
  consentEmail: z.string().nullable().describe("Where an adult relative's consent code goes."),
  // The default applies to a profile list that version 1 cached.
  codeLength: codeLengthSchema
    .nullable()
    .default(null)
    .describe('Digits in the consent code, while consent is pending.'),
  guardianUntil: calendarDateSchema.nullable().describe('The day on which a guardian link ends.'),
  revocationCause: revocationCauseSchema.nullable(),
  isLinked: z.boolean().describe("True when the profile reads a patient's hospital records."),
  accessRevision: z
    .int()
    .default(0)
    .describe('Increases when the profile loses a record that it could read.'),
});
export type Profile = z.infer<typeof profileSchema>;

const consentRequestSchema = z.object({
  email: emailSchema.optional().describe("An adult relative's own address."),
  guardianDeclaration: z.boolean().optional().describe('Must be true for a relative under 18.'),
});
export type ConsentRequest = z.output<typeof consentRequestSchema>;

export const relativeDetailsSchema = identitySchema.extend({ relation: relativeRelationSchema });
export type RelativeDetails = z.output<typeof relativeDetailsSchema>;

/** False when `birthDate` or `relation` is probably mistyped. A step-relative can be `other`. */
export function isPlausibleRelation(
  { relation, birthDate }: Pick<RelativeDetails, 'relation' | 'birthDate'>,
  accountHolderBirthDate: string,
  today: string,
): boolean {
  if (relation === 'parent') return birthDate < accountHolderBirthDate;
  if (relation === 'child') return birthDate > accountHolderBirthDate;
  if (relation === 'spouse') return getBirthday(birthDate, MIN_SPOUSE_AGE_YEARS) <= today;

  return true;
}

const newRelativeSchema = relativeDetailsSchema.extend(consentRequestSchema.shape);
export type NewRelative = z.output<typeof newRelativeSchema>;

// Both are unchecked strings, so that a truncated link gets a page instead of a JSON error.
const revocationLinkSchema = z.object({ relativeId: z.string(), signature: z.string() });
export type RevocationLink = z.output<typeof revocationLinkSchema>;

export const familyRoutes = {
  listProfiles: defineRoute({
    method: 'GET',
    path: '/v1/profiles',
    summary: "List the account's profiles, self first",
    access: 'session',
    response: createPageSchema(profileSchema),
  }),
  addRelative: defineRoute({
    method: 'POST',
    path: '/v1/profiles',
    summary: 'Add a minor by guardian declaration, or email a consent code to an adult',
    access: 'session',
    body: newRelativeSchema,
    response: profileSchema,
  }),
  getRelativeDetails: defineRoute({
    method: 'GET',
    path: '/v1/profiles/:profileId',
    summary: 'Read the details that the account holder entered for a relative',
    access: 'profileLink',
    params: profileParamsSchema,
    response: relativeDetailsSchema,
  }),
  updateRelative: defineRoute({
    method: 'PATCH',
    path: '/v1/profiles/:profileId',
    summary:
      'Correct a relative; another birth date or identity document needs consent again, and only then is email used',
    access: 'profileLink',
    params: profileParamsSchema,
    body: newRelativeSchema.partial(),
    response: profileSchema,
  }),
  requestConsent: defineRoute({
    method: 'POST',
    path: '/v1/profiles/:profileId/consent-requests',
    summary: 'Resend the consent code, or renew a revoked link; email defaults to the stored one',
    access: 'profileLink',
    params: profileParamsSchema,
    body: consentRequestSchema,
    response: profileSchema,
  }),
  confirmConsent: defineRoute({
    method: 'POST',
    path: '/v1/profiles/:profileId/consent',
    summary: "Activate a pending link with the relative's consent code",
    access: 'profileLink',
    params: profileParamsSchema,
    body: z.object({ verificationCode: verificationCodeSchema }),
    response: profileSchema,
  }),
  revokeConsent: defineRoute({
    method: 'DELETE',
    path: '/v1/profiles/:profileId/consent',
    summary: "Revoke the link to a relative as the account's holder",
    access: 'profileLink',
    params: profileParamsSchema,
  }),
  removeRelative: defineRoute({
    method: 'DELETE',
    path: '/v1/profiles/:profileId',
    summary: "Revoke the link to a relative and remove it from the account's list",
    access: 'profileLink',
    params: profileParamsSchema,
  }),
  getRevocationPage: defineRoute({
    method: 'GET',
    path: '/consent/:relativeId/:signature',
    summary: 'HTML page that asks a relative to confirm revocation; it changes nothing',
    access: 'revocationLink',
    params: revocationLinkSchema,
  }),
  revokeConsentAsRelative: defineRoute({
    method: 'POST',
    path: '/consent/:relativeId/:signature',
    summary: 'Revoke a link as the relative; responds with an HTML page',
    access: 'revocationLink',
    params: revocationLinkSchema,
  }),
  revokeConsentAsBackOffice: defineRoute({
    method: 'DELETE',
    path: '/v1/back-office/profiles/:profileId/consent',
    summary: 'Revoke the link to a relative; only staff can then link that account to the patient',
    access: 'backOffice',
    roles: ['reception'],
    recordKind: 'personalDetails',
    params: profileParamsSchema,
  }),
};
