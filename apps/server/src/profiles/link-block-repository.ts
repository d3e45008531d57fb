// A block stops a code from linking a patient whose access for an account has been ended. When that
// account has the patient's address, the address is blocked too, because it could register again.
import { sql, type RawBuilder } from 'kysely';
import type { Transaction } from '../database/database.ts';
import type { ProfileRow } from './profile-repository.ts';

type BlockedProfile = Pick<ProfileRow, 'ownerUserId' | 'identityNumber'>;

/** Has no row unless a patient with the profile's identity number has the account's address. */
function selectAddressHash({ ownerUserId, identityNumber }: BlockedProfile): RawBuilder<unknown> {
  return sql`
    select hash_link_address(patients.identity_number, patients.email)
    from patients join users on users.email = patients.email
    where patients.identity_number = ${identityNumber} and users.id = ${ownerUserId}
  `;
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
  await sql`
    insert into blocked_link_addresses ${selectAddressHash(profile)} on conflict do nothing
  `.execute(transaction);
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
  if (numDeletedRows === 0n) return;

  await sql`
    delete from blocked_link_addresses where address_hash in (${selectAddressHash(profile)})
  `.execute(transaction);
}
