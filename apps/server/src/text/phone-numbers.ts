import { ApiError } from '@portal/contract/errors';
import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js';

/** Converts a number as typed to E.164. A number without a country code belongs to `region`. */
export function normalizePhoneNumber(phone: string, region: CountryCode): string {
  const phoneNumber = parsePhoneNumberFromString(phone, region);
  if (!phoneNumber?.isValid()) {
    throw new ApiError(
      'invalid_phone',
      `phone is neither an international number nor a number of region=${region}`,
    );
  }
  return phoneNumber.number;
}
