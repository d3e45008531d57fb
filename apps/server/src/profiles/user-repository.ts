import type { Account } from '@portal/contract/account';
import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Database, Transaction } from '../database/database.ts';
import type { Profiles, Users } from '../database/tables.generated.ts';

export type User = Selectable<Users>;

export function findUserByPhone(database: Database, phone: string): Promise<User | undefined> {
  return database.selectFrom('users').selectAll().where('phone', '=', phone).executeTakeFirst();
}

export function lockUserByPhone(
  transaction: Transaction,
  phone: string,
): Promise<User | undefined> {
  return transaction
    .selectFrom('users')
    .selectAll()
    .where('phone', '=', phone)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export async function insertUserIfAbsent(
  database: Database,
  user: Insertable<Users>,
): Promise<void> {
  await database
    .insertInto('users')
    .values(user)
    .onConflict((conflict) => conflict.column('phone').doNothing())
    .execute();
}

export async function updateUser(
  database: Database,
  userId: string,
  changes: Updateable<Users>,
): Promise<void> {
  await database.updateTable('users').set(changes).where('id', '=', userId).execute();
}

export function findSelfProfile(
  database: Database,
  userId: string,
): Promise<Selectable<Profiles> | undefined> {
  return database
    .selectFrom('profiles')
    .selectAll()
    .where('ownerUserId', '=', userId)
    .where('relation', '=', 'self')
    .executeTakeFirst();
}

export async function getAccount(database: Database, userId: string): Promise<Account> {
  const { sex, phone, ...user } = await database
    .selectFrom('users')
    .select(['id', 'phone', 'email', 'language', 'sex'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const account = { ...user, phone: phone ?? '' };

  const profile = await findSelfProfile(database, userId);
  if (!profile || !sex) return { ...account, personalDetails: null };

  const { name, birthDate, identityType, identityNumber } = profile;
  return { ...account, personalDetails: { name, birthDate, sex, identityType, identityNumber } };
}
