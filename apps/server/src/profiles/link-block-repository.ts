// A block stops a code from linking a patient whose access for an account has been ended. When that
// account has the patient's address, the address is blocked too, because it could register again.
import { sql } from 'kysely';
import type { Transaction } from '../database/database.ts';
import type { ProfileRow } from './profile-repository.ts';

type BlockedProfile = Pick<ProfileRow, 'ownerUserId' | 'identityNumber'>;

async function setAddressBlock(
  transaction: Transaction,
  { ownerUserId, identityNumber }: BlockedProfile,
  isBlocked: boolean,
): Promise<void> {
  await sql`
    update patients set blocked_email = case when ${isBlocked} then email end
    where identity_number = ${identityNumber}
      and email = (select email from users where id = ${ownerUserId})
  `.execute(transaction);
}

export async function insertLinkBlock(
  transaction: Transaction,
  profile: BlockedProfile,
): Promise<void> {
  await transaction
    .insertInto('patientLinkBlocks')
    .values({ userId: profile.ownerUserId, identityNumber: profile.identityNumber })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await setAddressBlock(transaction, profile, true);
}

export async function deleteLinkBlock(
  transaction: Transaction,
  profile: BlockedProfile,
): Promise<void> {
  const { numDeletedRows } = await transaction
    .deleteFrom('patientLinkBlocks')
    .where('userId', '=', profile.ownerUserId)
    .where('identityNumber', '=', profile.identityNumber)
    .executeTakeFirstOrThrow();
  if (numDeletedRows > 0) await setAddressBlock(transaction, profile, false);
}
