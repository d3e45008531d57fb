import { ApiError } from '@portal/contract/errors';
import {
  ADULT_AGE_YEARS,
  isMinor,
  isPlausibleRelation,
  type Profile,
  type RelativeDetails,
} from '@portal/contract/family';

export function requireAccountHolder(listedProfiles: Profile[]): Profile {
  const accountHolder = listedProfiles.find((profile) => profile.relation === 'self');
  if (!accountHolder) throw new ApiError('invalid_request', 'PUT /v1/account must be called first');

  return accountHolder;
}

export function assertAdultGuardian(
  accountHolder: Profile,
  relative: RelativeDetails,
  today: string,
): void {
  if (isMinor(relative.birthDate, today) && isMinor(accountHolder.birthDate, today)) {
    throw new ApiError('guardian_not_allowed', `The account holder is under ${ADULT_AGE_YEARS}`);
  }
}

export function assertPlausibleRelation(
  accountHolder: Profile,
  relative: RelativeDetails,
  today: string,
): void {
  if (isPlausibleRelation(relative, accountHolder.birthDate, today)) return;

  throw new ApiError(
    'implausible_relation',
    `birthDate does not fit relation=${relative.relation}`,
  );
}
