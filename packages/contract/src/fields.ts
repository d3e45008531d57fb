import { z } from 'zod';

const MIN_YEAR = 1900;
const MAX_YEAR = 2199;
const MAX_UTC_OFFSET_HOURS = 14;

// PostgreSQL cannot store U+0000, and its JSON types reject an unpaired surrogate.
function isStorableText(value: string): boolean {
  return !value.includes('\u0000') && !/[\uD800-\uDFFF]/u.test(value);
}

function hasSupportedYear(isoValue: string): boolean {
  const year = Number(isoValue.slice(0, 4));
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

function hasSupportedOffset(instant: string): boolean {
  return instant.endsWith('Z') || Number(instant.slice(-5, -3)) <= MAX_UTC_OFFSET_HOURS;
}

const yearRangeMessage = `Expected a year from ${MIN_YEAR} to ${MAX_YEAR}`;

/** Trimmed text that may be empty. Every free-text input field starts from this schema. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(isStorableText, 'Expected text without U+0000 or unpaired surrogates');
}

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).min(1);
}

export const idSchema = z.uuid().toLowerCase();

export const nameSchema = createRequiredTextSchema(200);

/** The hospital's own identifier for a record that the back office publishes. */
export const codeSchema = createRequiredTextSchema(64).meta({ format: 'code' });

export const calendarDateSchema = z.iso
  .date({ abort: true, error: 'Expected a date that exists, such as 2027-01-15' })
  .refine(hasSupportedYear, yearRangeMessage);

export const calendarMonthSchema = z
  .string()
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'Expected YYYY-MM')
  .refine(hasSupportedYear, yearRangeMessage);

export const clockTimeSchema = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Expected HH:MM from 00:00 to 23:59')
  .meta({ format: 'clock-time' });

export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine(hasSupportedYear, yearRangeMessage)
  .refine(hasSupportedOffset, `Expected a UTC offset of at most ${MAX_UTC_OFFSET_HOURS} hours`);

/** An amount of money in major units, such as `1250.00`. */
export const decimalAmountSchema = z
  .string()
  .regex(/^\d{1,7}(\.\d{1,2})?$/, 'Expected a decimal amount such as 1250.00')
  .meta({ format: 'decimal' });

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());

/** A phone number as typed. The server converts it to E.164. */
export const phoneSchema = createRequiredTextSchema(40).meta({ format: 'identifier' });

export const SHORT_CODE_LENGTH = 6;
export const LONG_CODE_LENGTH = 10;

export const codeLengthSchema = z
  .int()
  .describe(
    `Digits in the emailed code: ${SHORT_CODE_LENGTH}, or ${LONG_CODE_LENGTH} after repeated failed attempts.`,
  );

export const verificationCodeSchema = z
  .string()
  .overwrite((value) => value.replace(/[\s-]/g, ''))
  .regex(
    new RegExp(`^(\\d{${SHORT_CODE_LENGTH}}|\\d{${LONG_CODE_LENGTH}})$`),
    `Expected ${SHORT_CODE_LENGTH} or ${LONG_CODE_LENGTH} digits`,
  );

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const languageSchema = z.enum(['en', 'tr']);
export type Language = z.infer<typeof languageSchema>;

export const LOCALE_BY_LANGUAGE: Record<Language, string> = { en: 'en-GB', tr: 'tr-TR' };

export const profileParamsSchema = z.object({ profileId: idSchema });
