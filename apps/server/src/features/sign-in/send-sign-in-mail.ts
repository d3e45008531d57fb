import { consumeHourlyQuota } from '../../access/hourly-quotas.ts';
import {
  createVerificationCode,
  MAX_CODE_SENDS_PER_HOUR,
} from '../../access/verification-codes.ts';
import { findUserByPhone } from '../../profiles/user-repository.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { findUnexpiredChallenge, updateRecipientEmail } from './challenge-repository.ts';
import { composeNumberInUseMail, composeSignInCodeMail } from './sign-in-messages.ts';

export async function sendSignInMail(
  dependencies: Pick<ServerDependencies, 'database' | 'clock' | 'configuration' | 'mailSender'>,
  challengeId: string,
): Promise<void> {
  const { database, clock, mailSender } = dependencies;

  const challenge = await findUnexpiredChallenge(database, challengeId, clock.now());
  if (!challenge) return;

  const { registrationEmail, language } = challenge;
  const user = await findUserByPhone(database, challenge.phone);

  if (user && registrationEmail && registrationEmail !== user.email) {
    await mailSender.sendMail({ to: registrationEmail, ...composeNumberInUseMail(language) });
    return;
  }

  const recipientEmail = user?.email ?? registrationEmail;
  if (!recipientEmail) return;

  // A retry of this job has recipientEmail stored already and must not use the quota again.
  if (challenge.recipientEmail !== recipientEmail) {
    const quota = { name: 'signInMail', subject: recipientEmail, limit: MAX_CODE_SENDS_PER_HOUR };
    if (!(await consumeHourlyQuota(dependencies, quota))) return;

    await updateRecipientEmail(database, challengeId, recipientEmail);
  }

  const code = await createVerificationCode(dependencies, database, {
    purpose: 'signIn',
    subjectId: challengeId,
  });
  await mailSender.sendMail({ to: recipientEmail, ...composeSignInCodeMail(language, code) });
}
