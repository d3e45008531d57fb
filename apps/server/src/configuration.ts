import { DEFAULT_EMERGENCY_PHONE } from '@portal/contract/app-configuration';
import type { TimeWindowHours } from '@portal/contract/home-care-schedule';
import { isSupportedCountry, type CountryCode } from 'libphonenumber-js';
import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;

function isIanaTimeZone(timeZone: string): boolean {
  // Intl also accepts offsets such as +03:00, which PostgreSQL reads with the opposite sign.
  if (!timeZone.includes('/') && timeZone !== 'UTC') return false;

  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const httpUrlSchema = z.url({ protocol: /^https?$/ });
const baseUrlSchema = httpUrlSchema.overwrite((url) => url.replace(/\/+$/, ''));
const dialledNumberSchema = z
  .string()
  .regex(/^\+?[\d ()-]+\d$/, 'Expected one phone number such as 112 or +90 212 555 01 00');

const hoursSchema = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d-([01]\d|2[0-3]):[0-5]\d$/, 'Expected hours such as 08:00-12:00')
  .transform((text) => ({ startTime: text.slice(0, 5), endTime: text.slice(6) }))
  .refine(({ startTime, endTime }) => startTime < endTime, 'Expected the start before the end');

const configurationSchema = z.object({
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/ })
    .refine(
      (url) => !/[?&]options=/.test(url),
      'Expected no options parameter, which would replace TIME_ZONE',
    ),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  PUBLIC_URL: baseUrlSchema,
  SIGNING_SECRET: z.string().min(MIN_SECRET_LENGTH),
  BACK_OFFICE_API_KEY: z.string().min(MIN_SECRET_LENGTH),
  TIME_ZONE: z
    .string()
    .refine(isIanaTimeZone, 'Expected an IANA time zone such as Europe/Istanbul'),
  PHONE_NUMBER_REGION: z.custom<CountryCode>(
    (value) => typeof value === 'string' && isSupportedCountry(value),
    'Expected an ISO 3166-1 alpha-2 code such as TR',
  ),

  STORAGE_DIRECTORY: z.string().optional(),
  S3_ENDPOINT: baseUrlSchema.optional(),
  S3_REGION: z.string().optional(),
  S3_BUCKET: z.string().optional(),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),

  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: z.coerce.number().int().min(1).max(65_535).optional(),
  TRUST_PROXY: z
    .union([
      z.stringbool({ truthy: ['true'], falsy: ['false'] }),
      z
        .string()
        .regex(/[.:]|loopback|linklocal|uniquelocal/, 'Expected true, false or proxy addresses'),
    ])
    // Fastify's name for the private IPv4 and IPv6 ranges is uniquelocal.
    .default('loopback,uniquelocal'),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(600),
  ORGANIZATION_NAME: z.string().max(200).optional(),
  EMERGENCY_PHONE: dialledNumberSchema.default(DEFAULT_EMERGENCY_PHONE),
  HELP_PHONE: dialledNumberSchema.optional(),
  MINIMUM_APP_VERSION: z
    .string()
    .regex(/^\d+\.\d+\.\d+$/, 'Expected a version such as 1.2.0')
    .optional(),
  HOME_CARE_MORNING: hoursSchema.prefault('08:00-12:00'),
  HOME_CARE_AFTERNOON: hoursSchema.prefault('12:00-17:00'),
  HOME_CARE_EVENING: hoursSchema.prefault('17:00-21:00'),
  PAYMENT_URL: baseUrlSchema.optional(),
  PAYMENT_API_KEY: z.string().optional(),
  TURN_URL: z
    .string()
    .regex(/^turns?:/, 'Expected a turn: or turns: URL')
    .optional(),
  TURN_SECRET: z.string().optional(),
  OIDC_ISSUER: httpUrlSchema
    .regex(/^(https:|http:\/\/(localhost|127\.0\.0\.1)(:\d+)?(\/|$))/, 'Expected an HTTPS URL')
    .optional(),
  OIDC_CLIENT_ID: z.string().optional(),
  OIDC_CLIENT_SECRET: z.string().optional(),
  OIDC_ROLES_CLAIM: z.string().default('roles'),
  STAFF_URL: baseUrlSchema.optional(),
  PHARMACY_FEED_URL: httpUrlSchema.optional(),
  APNS_KEY_FILE: z.string().optional(),
  APNS_KEY_ID: z.string().optional(),
  APNS_TEAM_ID: z.string().optional(),
  APNS_BUNDLE_ID: z.string().optional(),
  APNS_ENVIRONMENT: z.enum(['production', 'sandbox']).default('production'),
  FCM_SERVICE_ACCOUNT_FILE: z.string().optional(),
});

export type Configuration = z.output<typeof configurationSchema>;

/** The address at which staff's browsers reach this server. */
export function getStaffUrl({ STAFF_URL, PUBLIC_URL }: Configuration): string {
  return STAFF_URL ?? PUBLIC_URL;
}

export function getHomeCareHours(configuration: Configuration): TimeWindowHours {
  return {
    morning: configuration.HOME_CARE_MORNING,
    afternoon: configuration.HOME_CARE_AFTERNOON,
    evening: configuration.HOME_CARE_EVENING,
  };
}

/** Each optional service needs all of its variables or none. */
const VARIABLE_GROUPS: (keyof Configuration)[][] = [
  ['S3_BUCKET', 'S3_ENDPOINT', 'S3_REGION', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'],
  ['PAYMENT_URL', 'PAYMENT_API_KEY'],
  ['TURN_URL', 'TURN_SECRET'],
  ['OIDC_ISSUER', 'OIDC_CLIENT_ID', 'OIDC_CLIENT_SECRET'],
  ['APNS_KEY_FILE', 'APNS_KEY_ID', 'APNS_TEAM_ID', 'APNS_BUNDLE_ID'],
];

function listGroupErrors(variables: NodeJS.ProcessEnv): string[] {
  return VARIABLE_GROUPS.flatMap((group) => {
    const presentName = group.find((name) => name in variables);
    if (!presentName) return [];

    return group
      .filter((name) => !(name in variables))
      .map((name) => `${name}: Required when ${presentName} is set`);
  });
}

function listStorageErrors({ STORAGE_DIRECTORY, S3_BUCKET }: NodeJS.ProcessEnv): string[] {
  if (!STORAGE_DIRECTORY && !S3_BUCKET)
    return ['STORAGE_DIRECTORY: Required unless S3_BUCKET is set'];
  if (STORAGE_DIRECTORY && S3_BUCKET)
    return ['STORAGE_DIRECTORY: Not allowed when S3_BUCKET is set'];
  return [];
}

/** Throws an error that lists every missing or invalid variable, without its value. */
export function loadConfiguration(environment: NodeJS.ProcessEnv): Configuration {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = configurationSchema.safeParse(variables);

  const variableErrors = (result.error?.issues ?? []).map((issue) => {
    const name = String(issue.path[0]);
    return `${name}: ${name in variables ? issue.message : 'Required'}`;
  });
  const errors = [
    ...variableErrors,
    ...listStorageErrors(variables),
    ...listGroupErrors(variables),
  ];

  if (!result.success || errors.length > 0) {
    throw new Error(['Invalid configuration:', ...errors].join('\n  '));
  }
  return result.data;
}
