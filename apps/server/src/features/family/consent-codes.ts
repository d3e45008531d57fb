import type { Profile } from '@portal/contract/family';
import { deriveCodeSubjectId } from '../../access/code-subject.ts';
import { refundHourlyQuota } from '../../access/hourly-quotas.ts';
import { createInvalidCodeError } from '../../access/invalid-code-error.ts';
import type { OwnedProfile } from '../../access/profile-access.ts';
import { requireHourlyQuota } from '../../access/require-quota.ts';
import {
  consumeVerificationCode,
  createVerificationCode,
} from '../../access/verification-codes.ts';
import { publishUserEvent } from '../../events/publish-live-event.ts';
import { linkConfirmedProfiles } from '../../profiles/link-confirmed-profiles.ts';
import {
  getAnyProfile,
  getProfile,
  lockAnyProfile,
  updateProfile,
} from '../../profiles/profile-repository.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { findConsentParties } from './consent-repository.ts';
import { composeConsentMail } from './family-messages.ts';
import { buildRevocationUrl } from './revocation-link.ts';

const MAX_FAILED_ATTEMPTS_PER_HOUR = 3;

type Dependencies = Pick<ServerDependencies, 'database' | 'clock' | 'configuration' | 'mailSender'>;

export async function sendConsentMail(
  dependencies: Dependencies,
  profileId: string,
): Promise<void> {
  const { database, configuration, mailSender } = dependencies;

  const parties = await findConsentParties(database, profileId);
  if (parties?.consentStatus !== 'pending') return;
  // The back office may have changed the account's address since the job was enqueued.
  if (parties.relativeEmail === parties.requesterEmail) return;

  const code = await createVerificationCode(dependencies, database, {
    purpose: 'consent',
    subjectId: deriveCodeSubjectId([profileId, parties.relativeEmail]),
  });
  await mailSender.sendMail({
    to: parties.relativeEmail,
    ...composeConsentMail(parties, code, buildRevocationUrl(configuration, parties)),
  });
}

async function activateProfile(
  dependencies: Dependencies,
  { id: profileId, ownerUserId: userId }: OwnedProfile,
  verificationCode: string,
): Promise<void> {
  await dependencies.database.transaction().execute(async (transaction) => {
    const { consentStatus, consentEmail } = await lockAnyProfile(transaction, profileId);
    if (consentStatus !== 'pending' || !consentEmail) throw createInvalidCodeError();

    const isCorrect = await consumeVerificationCode(
      dependencies,
      transaction,
      { purpose: 'consent', subjectId: deriveCodeSubjectId([profileId, consentEmail]) },
      verificationCode,
    );
    if (!isCorrect) throw createInvalidCodeError();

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
  const { identityNumber } = await getAnyProfile(database, profile.id);
  const quota = {
    name: 'consentAttempt',
    subject: `${profile.ownerUserId}:${identityNumber}`,
    limit: MAX_FAILED_ATTEMPTS_PER_HOUR,
  };

  await requireHourlyQuota(dependencies, quota, 'too_many_attempts');
  await activateProfile(dependencies, profile, verificationCode);
  await refundHourlyQuota(dependencies, quota);

  return getProfile(database, profile.id, clock.now());
}
