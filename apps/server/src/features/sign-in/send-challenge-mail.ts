import type { Language } from '@portal/contract/fields';
import { getCodeExpiry, sendVerificationCode } from '../../access/verification-codes.ts';
import type { MailContent } from '../../ports/mail-sender.ts';
import { findUserByPhone } from '../../profiles/user-repository.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { buildChallengeCodeScope } from './challenge-code-scope.ts';
import { findUnexpiredChallenge, updateChallenge } from './challenge-repository.ts';
import { composeNumberInUseMail } from './sign-in-messages.ts';

export async function sendChallengeMail(
  dependencies: Pick<ServerDependencies, 'database' | 'clock' | 'configuration' | 'mailSender'>,
  challengeId: string,
  composeCodeMail: (language: Language, code: string) => MailContent,
): Promise<void> {
  const { database, clock, configuration, mailSender } = dependencies;

  const challenge = await findUnexpiredChallenge(database, challengeId, clock.now());
  if (!challenge) return;

  const { registrationEmail, accountEmail, language } = challenge;
  const user = await findUserByPhone(database, challenge.phone);
  if (accountEmail && accountEmail !== user?.email) return;

  if (user && registrationEmail && registrationEmail !== user.email) {
    const content = composeNumberInUseMail(language, configuration.HELP_PHONE);
    await mailSender.sendMail({ to: registrationEmail, ...content });
    return;
  }

  const recipientEmail = user?.email ?? registrationEmail;
  if (!recipientEmail) return;
  // On a retry, the account's previous address may already have this code.
  if (challenge.recipientEmail && challenge.recipientEmail !== recipientEmail) return;

  await updateChallenge(database, challengeId, { recipientEmail });
  await sendVerificationCode(dependencies, buildChallengeCodeScope(challenge), (code) => ({
    to: recipientEmail,
    ...composeCodeMail(language, code),
  }));

  // The challenge must last as long as its code, whose lifetime starts when the relay accepts it.
  await updateChallenge(database, challengeId, { expiresAt: getCodeExpiry(clock.now()) });
}
