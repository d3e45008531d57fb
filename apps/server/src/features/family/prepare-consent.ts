import { ApiError } from '@portal/contract/errors';
import {
  ADULT_AGE_YEARS,
  getAdulthoodDate,
  isMinor,
  type NewRelative,
} from '@portal/contract/family';
import { getCodeLength } from '../../access/code-attempts.ts';
import { requireHourlyQuota } from '../../access/require-quota.ts';
import { MAX_CODE_SENDS_PER_HOUR } from '../../access/verification-codes.ts';
import { getAccount } from '../../profiles/user-repository.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { getToday } from '../../time/hospital-time.ts';

// Stops one account from sending the hospital's mail to any number of addresses.
const MAX_ACCOUNT_REQUESTS_PER_HOUR = 20;

type Dependencies = Pick<ServerDependencies, 'database' | 'clock' | 'configuration'>;

export type InitialConsent =
  | { consentStatus: 'active'; consentEmail: null; consentExpiresAt: string; consentAt: string }
  | {
      consentStatus: 'pending';
      consentEmail: string;
      consentExpiresAt: null;
      consentCodeLength: number;
    };

function prepareGuardianConsent(relative: NewRelative, now: Date): InitialConsent {
  if (!relative.guardianDeclaration) {
    throw new ApiError(
      'guardian_declaration_required',
      `guardianDeclaration must be true for a relative under ${ADULT_AGE_YEARS}`,
    );
  }

  return {
    consentStatus: 'active',
    consentEmail: null,
    // PostgreSQL reads a date as the start of that day in TIME_ZONE.
    consentExpiresAt: getAdulthoodDate(relative.birthDate),
    consentAt: now.toISOString(),
  };
}

async function prepareAdultConsent(
  dependencies: Dependencies,
  userId: string,
  { email, guardianDeclaration }: NewRelative,
): Promise<InitialConsent> {
  if (guardianDeclaration) {
    throw new ApiError(
      'guardian_not_allowed',
      `guardianDeclaration applies only to a relative under ${ADULT_AGE_YEARS}`,
    );
  }
  if (!email) throw new ApiError('invalid_request', 'email is required for an adult relative');

  const account = await getAccount(dependencies.database, userId);
  if (email === account.email) {
    throw new ApiError('relative_email_is_own', "email must differ from the account's address");
  }

  await requireHourlyQuota(
    dependencies,
    { name: 'consentRequest', subject: userId, limit: MAX_ACCOUNT_REQUESTS_PER_HOUR },
    'too_many_codes',
  );
  await requireHourlyQuota(
    dependencies,
    { name: 'consentMail', subject: email, limit: MAX_CODE_SENDS_PER_HOUR },
    'too_many_codes',
  );

  return {
    consentStatus: 'pending',
    consentEmail: email,
    consentExpiresAt: null,
    consentCodeLength: await getCodeLength(dependencies, { purpose: 'consent', target: email }),
  };
}

/** Checks that the kind of consent fits the relative's age, and reserves the email for an adult. */
export async function prepareConsent(
  dependencies: Dependencies,
  userId: string,
  relative: NewRelative,
): Promise<InitialConsent> {
  if (isMinor(relative.birthDate, getToday(dependencies))) {
    return prepareGuardianConsent(relative, dependencies.clock.now());
  }
  return prepareAdultConsent(dependencies, userId, relative);
}
