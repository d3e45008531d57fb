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
function buildPersonCondition(search: string): RawBuilder<boolean> {
  const identityNumber = identityNumberSchema.safeParse(search).data ?? null;

  return sql`(identity_number = ${identityNumber} or ${buildSearchCondition('searchName', search)})`;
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
  const query = selectPatients(database).where(
    sql<boolean>`(id = ${patientId} or email = ${search.toLowerCase()} or ${buildPersonCondition(search)})`,
  );

  return fetchSortedPage(query, 'patients', pageQuery, sql`search_name || ' ' || birth_date`);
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
  const query = selectAccounts(database).where(sql<boolean>`id in (
    select id from users where phone = ${phone} or email = ${search.toLowerCase()}
    union
    select owner_user_id from profiles where not is_removed and ${buildPersonCondition(search)}
  )`);

  return fetchSortedPage(
    query,
    'users',
    pageQuery,
    sql`coalesce(${buildHolderColumn('searchName')}, '')`,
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
