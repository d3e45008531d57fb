import type { LogAccess } from '../../access/log/run-logged-handler.ts';
import { deleteUserSessions } from '../../access/sessions.ts';
import { requireRecord } from '../../http/require-record.ts';
import { findUserByPhone, lockUserByPhone, updateUser } from '../../profiles/user-repository.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { normalizePhoneNumber } from '../../text/phone-numbers.ts';

const ACCOUNT_DESCRIPTION = 'An account with this phone';

/** Ends the account's sessions too, because they were opened with the previous details. */
export async function changeSignInDetails(
  { database, configuration }: Pick<ServerDependencies, 'database' | 'configuration'>,
  currentPhone: string,
  changes: { email: string } | { phone: null },
  logAccess: LogAccess,
): Promise<void> {
  const phone = normalizePhoneNumber(currentPhone, configuration.PHONE_NUMBER_REGION);

  const { id: userId } = requireRecord(await findUserByPhone(database, phone), ACCOUNT_DESCRIPTION);
  await logAccess({ userId: [userId] });

  await database.transaction().execute(async (transaction) => {
    const user = requireRecord(await lockUserByPhone(transaction, phone), ACCOUNT_DESCRIPTION);

    await updateUser(transaction, user.id, { ...changes, confirmedEmail: null });
    await deleteUserSessions(transaction, user.id);
  });
}
