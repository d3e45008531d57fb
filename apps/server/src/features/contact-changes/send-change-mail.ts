import { sendVerificationCode } from '../../access/verification-codes.ts';
import { findUserByPhone, getUser } from '../../profiles/user-repository.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { buildChangeCodeScope, getRecipient, type ChangePurpose } from './change-code-scope.ts';
import { composeChangeCodeMail, composeNumberRefusedMail } from './contact-change-messages.ts';
import { findUnexpiredContactChange } from './contact-change-repository.ts';

export interface ChangeMail {
  changeId: string;
  purpose: ChangePurpose;
}

export async function sendChangeMail(
  dependencies: Pick<ServerDependencies, 'database' | 'clock' | 'configuration' | 'mailSender'>,
  { changeId, purpose }: ChangeMail,
): Promise<void> {
  const { database, clock, configuration, mailSender } = dependencies;

  const change = await findUnexpiredContactChange(database, changeId, clock.now());
  if (!change) return;

  // The back office may have changed the account's address since the job was enqueued.
  const { email, language } = await getUser(database, change.userId);
  if (email !== change.accountEmail) return;

  const { newValue } = change;
  if (purpose === 'newPhone' && (await findUserByPhone(database, newValue))) {
    const content = composeNumberRefusedMail(language, configuration.HELP_PHONE);
    await mailSender.sendMail({ to: email, ...content });
    return;
  }

  await sendVerificationCode(dependencies, buildChangeCodeScope(purpose, change), (code) => ({
    to: getRecipient(purpose, change),
    ...composeChangeCodeMail(language, purpose, { code, newValue }),
  }));
}
