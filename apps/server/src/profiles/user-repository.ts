import type { Account } from '@portal/contract/account';
import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Database, Transaction } from '../database/database.ts';
import type { Users } from '../database/tables.generated.ts';
import { formatPhoneNumber } from '../text/phone-numbers.ts';
import { findSelfProfile } from './profile-repository.ts';

const USER_COLUMNS = [
  'id',
  'phone',
  'email',
  'language',
  'sex',
  'isReviewer',
  'createdAt',
] as const;

export type User = Pick<Selectable<Users>, (typeof USER_COLUMNS)[number]>;

export function getUser(database: Database, userId: string): Promise<User> {
  return database
    .selectFrom('users')
    .select(USER_COLUMNS)
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
}

export function findUserByPhone(database: Database, phone: string): Promise<User | undefined> {
  return database
    .selectFrom('users')
    .select(USER_COLUMNS)
    .where('phone', '=', phone)
    .executeTakeFirst();
}

export async function lockUser(transaction: Transaction, userId: string): Promise<void> {
  await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .execute();
}

export function lockUserByPhone(
  transaction: Transaction,
  phone: string,
): Promise<User | undefined> {
  return transaction
    .selectFrom('users')
    .select(USER_COLUMNS)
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

export async function getAccount(database: Database, userId: string): Promise<Account> {
  const { sex, phone, ...user } = await database
    .selectFrom('users')
    .select(['id', 'phone', 'email', 'language', 'sex'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const account = {
    ...user,
    phone: phone ?? '',
    formattedPhone: phone ? formatPhoneNumber(phone) : '',
  };

  const profile = await findSelfProfile(database, userId);
  if (!profile || !sex) return { ...account, personalDetails: null };

  const { name, birthDate, identityType, identityNumber } = profile;
  return { ...account, personalDetails: { name, birthDate, sex, identityType, identityNumber } };
}
