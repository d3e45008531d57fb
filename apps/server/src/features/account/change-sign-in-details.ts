import { deleteUserSessions } from '../../access/sessions.ts';
import { requireRecord } from '../../http/require-record.ts';
import { lockUserByPhone, updateUser } from '../../profiles/user-repository.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { normalizePhoneNumber } from '../../text/phone-numbers.ts';

/** Ends the account's sessions too, because they were opened with the previous details. Returns its id. */
export async function changeSignInDetails(
  { database, configuration }: Pick<ServerDependencies, 'database' | 'configuration'>,
  currentPhone: string,
  changes: { email: string } | { phone: null },
): Promise<string> {
  const phone = normalizePhoneNumber(currentPhone, configuration.PHONE_NUMBER_REGION);

  return database.transaction().execute(async (transaction) => {
    const user = requireRecord(
      await lockUserByPhone(transaction, phone),
      'An account with this phone',
    );

    await updateUser(transaction, user.id, { ...changes, confirmedEmail: null });
    await deleteUserSessions(transaction, user.id);
    return user.id;
  });
}
