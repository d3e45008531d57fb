import { ApiError } from '@portal/contract/errors';
import {
  parsePhoneNumberFromString,
  parsePhoneNumberWithError,
  type CountryCode,
} from 'libphonenumber-js';

/** Converts a number as typed to E.164. A number without a country code belongs to `region`. */
export function parsePhoneNumber(phone: string, region: CountryCode): string | null {
  const phoneNumber = parsePhoneNumberFromString(phone, region);
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

/** Like `parsePhoneNumber`, but throws `invalid_phone`. */
export function normalizePhoneNumber(phone: string, region: CountryCode): string {
  const phoneNumber = parsePhoneNumber(phone, region);
  if (!phoneNumber) {
    throw new ApiError(
      'invalid_phone',
      `phone is neither an international number nor a number of region=${region}`,
    );
  }
  return phoneNumber;
}

/** Groups the digits of an E.164 number for display, as in `+90 532 123 45 67`. */
export function formatPhoneNumber(phone: string): string {
  return parsePhoneNumberWithError(phone).formatInternational();
}

/**
 * Like `normalizePhoneNumber`, but keeps a short number such as 182, which has no E.164 form.
 * Returns undefined for an invalid number, and for one whose extension E.164 would drop.
 */
export function parseFacilityPhoneNumber(phone: string, region: CountryCode): string | undefined {
  if (/^\d{3,6}$/.test(phone)) return phone;

  const phoneNumber = parsePhoneNumberFromString(phone, { defaultCountry: region, extract: false });
  return phoneNumber?.isValid() && !phoneNumber.ext ? phoneNumber.number : undefined;
}

/** Keeps a short number, and a pharmacy's number that is stored as written. */
export function formatFacilityPhoneNumber(phone: string): string {
  const phoneNumber = parsePhoneNumberFromString(phone, { extract: false });
  return phoneNumber?.number === phone ? phoneNumber.formatInternational() : phone;
}
