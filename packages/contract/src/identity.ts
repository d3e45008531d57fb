import { z } from 'zod';
import { calendarDateSchema, nameSchema } from './fields.ts';

export const identityTypeSchema = z.enum(['nationalId', 'passport']);

/** Normalized to upper case without separators. No national checksum is assumed. */
export const identityNumberSchema = z
  .string()
  .max(40)
  .overwrite((value) =>
    value
      .replace(/[\s./-]/g, '')
      .toUpperCase()
      .replaceAll('İ', 'I'),
  )
  .regex(/^[A-Z0-9]{5,20}$/, 'Expected 5 to 20 letters or digits')
  .meta({ format: 'identifier' });

export const identitySchema = z.object({
  name: nameSchema,
  birthDate: calendarDateSchema,
  identityType: identityTypeSchema,
  identityNumber: identityNumberSchema,
});
export type Identity = z.output<typeof identitySchema>;

/** The name plays no part in linking or consent, so correcting its spelling keeps both. */
export function isSamePerson(stored: Identity, edited: Identity): boolean {
  return (
    stored.identityType === edited.identityType &&
    stored.identityNumber === edited.identityNumber &&
    stored.birthDate === edited.birthDate
  );
}
