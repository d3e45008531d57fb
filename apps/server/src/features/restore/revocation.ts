import { revocationCauseSchema } from '@portal/contract/family';
import { idSchema } from '@portal/contract/fields';
import { z } from 'zod';

const profileChangeSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('consentRevoked'),
    profileId: idSchema,
    // The column is nullable, and one unreadable revocation would stop the whole restore.
    cause: revocationCauseSchema.nullable().transform((cause) => cause ?? 'accountHolder'),
  }),
  z.object({ type: z.literal('patientUnlinked'), profileId: idSchema }),
  z.object({ type: z.literal('relativeRemoved'), profileId: idSchema }),
]);
export type ProfileChange = z.infer<typeof profileChangeSchema>;

const accountChangeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('accountDeleted'), userId: idSchema }),
  z.object({ type: z.literal('phoneChanged'), userId: idSchema, phone: z.string().nullable() }),
  z.object({ type: z.literal('emailChanged'), userId: idSchema, email: z.string() }),
  z.object({ type: z.literal('linkBlocked'), userId: idSchema, identityNumber: z.string() }),
]);
export type AccountChange = z.infer<typeof accountChangeSchema>;

/** A change that ended someone's access, which a restore must not undo. Database triggers record it. */
export const revocationSchema = z.object({
  id: idSchema,
  change: z.union([profileChangeSchema, accountChangeSchema]),
});
export type Revocation = z.infer<typeof revocationSchema>;
