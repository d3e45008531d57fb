import { identityNumberSchema } from '@portal/contract/identity';
import type { Page } from '@portal/contract/pagination';
import type { AccountSummary, PatientSummary, PersonSearch } from '@portal/contract/reception';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/database.ts';
import { buildSearchCondition } from '../../database/search-condition.ts';
import { fetchSortedPage } from '../../database/sorted-page.ts';
import type { DB } from '../../database/tables.generated.ts';
import { requireRecord } from '../../http/require-record.ts';
import { findPatientIdsByNumber } from '../../imports/patient-number-repository.ts';

/** For a row of `users`. */
export function buildHolderColumn(column: 'name' | 'searchName'): RawBuilder<string | null> {
  return sql`(
    select ${sql.ref(column)} from profiles as holder
    where holder.owner_user_id = users.id and holder.relation = 'self'
  )`;
}

/** For a row of `patients` or `profiles`. */
function buildIdentityCondition(search: string): RawBuilder<boolean> {
  return sql`identity_number = ${identityNumberSchema.safeParse(search).data ?? null}`;
}

/** Indexes serve `keyCondition`. Comparing names reads every row, so it runs only when no key matches. */
async function searchByKeyOrName<Row>(
  fetchPage: (condition: RawBuilder<boolean>) => Promise<Page<Row>>,
  keyCondition: RawBuilder<boolean>,
  nameCondition: RawBuilder<boolean>,
): Promise<Page<Row>> {
  const page = await fetchPage(keyCondition);
  return page.items.length > 0 ? page : fetchPage(nameCondition);
}

function selectPatients(database: Database): SelectQueryBuilder<DB, 'patients', PatientSummary> {
  return database
    .selectFrom('patients')
    .select(['id', 'patientNumber', 'name', 'birthDate', 'identityNumber', 'email']);
}

export async function searchPatients(
  database: Database,
  { search, ...pageQuery }: PersonSearch,
): Promise<Page<PatientSummary>> {
  const patientId = (await findPatientIdsByNumber(database, [search])).get(search) ?? null;
  const sortText = sql`search_name || ' ' || birth_date`;

  return searchByKeyOrName(
    (condition) =>
      fetchSortedPage(selectPatients(database).where(condition), 'patients', pageQuery, sortText),
    sql`(id = ${patientId} or email = ${search.toLowerCase()} or ${buildIdentityCondition(search)})`,
    buildSearchCondition('searchName', search),
  );
}

export async function getPatientSummary(
  database: Database,
  patientId: string,
): Promise<PatientSummary> {
  const patient = await selectPatients(database).where('id', '=', patientId).executeTakeFirst();
  return requireRecord(patient, `patientId=${patientId}`);
}

function selectAccounts(database: Database): SelectQueryBuilder<DB, 'users', AccountSummary> {
  const relativeNames = sql<string[]>`array(
    select name from profiles
    where owner_user_id = users.id and relation <> 'self' and not is_removed
    order by search_name
  )`;

  return database
    .selectFrom('users')
    .select(['id', 'phone', 'email', 'createdAt'])
    .select([buildHolderColumn('name').as('holderName'), relativeNames.as('relativeNames')])
    .where('deletionRequestedAt', 'is', null);
}

/** `phone` is the E.164 form of `search`, when it has one. */
export function searchAccounts(
  database: Database,
  { search, ...pageQuery }: PersonSearch,
  phone: string | null,
): Promise<Page<AccountSummary>> {
  const ownerIds = sql`select owner_user_id from profiles where not is_removed`;
  const sortText = sql`coalesce(${buildHolderColumn('searchName')}, '')`;

  return searchByKeyOrName(
    (condition) =>
      fetchSortedPage(selectAccounts(database).where(condition), 'users', pageQuery, sortText),
    sql`id in (
      select id from users where phone = ${phone} or email = ${search.toLowerCase()}
      union ${ownerIds} and ${buildIdentityCondition(search)}
    )`,
    sql`id in (${ownerIds} and ${buildSearchCondition('searchName', search)})`,
  );
}

/** Throws `not_found` also for an account that awaits erasure. */
export async function getAccountSummary(
  database: Database,
  userId: string,
): Promise<AccountSummary> {
  const account = await selectAccounts(database).where('id', '=', userId).executeTakeFirst();
  return requireRecord(account, `userId=${userId}`);
}
