import type { Profile } from '@portal/contract/family';
import { recordCodeAttempt } from '../../access/code-attempts.ts';
import { deriveCodeSubjectId } from '../../access/code-subject.ts';
import { refundHourlyQuota } from '../../access/hourly-quotas.ts';
import { createInvalidCodeError } from '../../access/invalid-code-error.ts';
import type { OwnedProfile } from '../../access/profile-access.ts';
import { requireHourlyQuota } from '../../access/require-quota.ts';
import { buildRevocationUrl } from '../../access/revocation-link.ts';
import {
  consumeVerificationCode,
  sendVerificationCode,
  type CodeScope,
} from '../../access/verification-codes.ts';
import { publishUserEvent } from '../../events/publish-live-event.ts';
import { findConsentParties } from '../../profiles/consent-repository.ts';
import { linkConfirmedProfiles } from '../../profiles/link-confirmed-profiles.ts';
import {
  getAnyProfile,
  getProfile,
  lockAnyProfile,
  updateProfile,
} from '../../profiles/profile-repository.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { composeConsentMail } from './family-messages.ts';

const MAX_FAILED_ATTEMPTS_PER_HOUR = 3;

type Dependencies = Pick<ServerDependencies, 'database' | 'clock' | 'configuration' | 'mailSender'>;

function buildCodeScope(profileId: string, relativeEmail: string): CodeScope {
  return {
    purpose: 'consent',
    subjectId: deriveCodeSubjectId([profileId, relativeEmail]),
    target: relativeEmail,
    owner: { profileId },
  };
}

export async function sendConsentMail(
  dependencies: Dependencies,
  profileId: string,
): Promise<void> {
  const { database, configuration } = dependencies;

  const parties = await findConsentParties(database, profileId);
  if (parties?.consentStatus !== 'pending') return;
  // The back office may have changed the account's address since the job was enqueued.
  if (parties.relativeEmail === parties.requesterEmail) return;

  await sendVerificationCode(
    dependencies,
    buildCodeScope(profileId, parties.relativeEmail),
    (code) => ({
      to: parties.relativeEmail,
      ...composeConsentMail(parties, code, buildRevocationUrl(configuration, parties)),
    }),
  );
}

async function activateProfile(
  dependencies: Dependencies,
  { id: profileId, ownerUserId: userId }: OwnedProfile,
  consentEmail: string,
  verificationCode: string,
): Promise<void> {
  const scope = buildCodeScope(profileId, consentEmail);
  await recordCodeAttempt(dependencies, scope, verificationCode);

  await dependencies.database.transaction().execute(async (transaction) => {
    const row = await lockAnyProfile(transaction, profileId);
    if (row.consentStatus !== 'pending' || row.consentEmail !== consentEmail) {
      throw createInvalidCodeError();
    }
    await consumeVerificationCode(dependencies, transaction, scope, verificationCode);

    await updateProfile(transaction, profileId, {
      consentStatus: 'active',
      consentAt: dependencies.clock.now().toISOString(),
      confirmedEmail: consentEmail,
    });
    await linkConfirmedProfiles(dependencies, transaction, { userId });
    await publishUserEvent(transaction, userId, { topic: 'profiles', profileId });
  });
}

export async function confirmConsent(
  dependencies: Dependencies,
  profile: OwnedProfile,
  verificationCode: string,
): Promise<Profile> {
  const { database, clock } = dependencies;

  // The subject is the person, not the profile, so adding the relative again does not reset it.
  const { identityNumber, consentEmail } = await getAnyProfile(database, profile.id);
  const quota = {
    name: 'consentAttempt',
    subject: `${profile.ownerUserId}:${identityNumber}`,
    limit: MAX_FAILED_ATTEMPTS_PER_HOUR,
  };

  await requireHourlyQuota(dependencies, quota, 'too_many_attempts');
  if (!consentEmail) throw createInvalidCodeError();

  await activateProfile(dependencies, profile, consentEmail, verificationCode);
  await refundHourlyQuota(dependencies, quota);

  return getProfile(database, profile.id, clock.now());
}
