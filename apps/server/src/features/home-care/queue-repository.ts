import { calendarDateSchema, idSchema, instantSchema } from '@portal/contract/fields';
import { timeWindowSchema } from '@portal/contract/home-care';
import type { QueueItem, QueueQuery, StatusCount } from '@portal/contract/home-care-queue';
import type { Page, PageQuery } from '@portal/contract/pagination';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../database/database.ts';
import { BACK_OFFICE_LANGUAGE } from '../../database/localized-text.ts';
import { createPage, decodeCursor } from '../../database/pagination.ts';
import { buildSearchCondition } from '../../database/search-condition.ts';
import type { DB } from '../../database/tables.generated.ts';
import { fetchSummaryPage, IS_ACTIVE_REQUEST, selectSummaries } from './request-repository.ts';

const VISIT_ORDER = sql`
  coalesce(arrival_starts_at, preferred_date::timestamptz), time_window, created_at, id
`;
const visitSortKeySchema = z.tuple([
  instantSchema.or(calendarDateSchema),
  timeWindowSchema,
  instantSchema,
  idSchema,
]);

type RequestQuery<Row> = SelectQueryBuilder<DB, 'homeCareRequests', Row>;

function filterByPatient<Row>(query: RequestQuery<Row>, search?: string): RequestQuery<Row> {
  if (!search) return query;

  return query.where('profileId', 'in', (eb) =>
    eb.selectFrom('profiles').select('id').where(buildSearchCondition('searchName', search)),
  );
}

async function fetchVisitPage(
  baseQuery: RequestQuery<QueueItem>,
  { cursor, limit }: PageQuery,
): Promise<Page<QueueItem>> {
  let query = baseQuery.orderBy(VISIT_ORDER).limit(limit + 1);

  if (cursor) {
    const sortKey = sql.join(decodeCursor(cursor, visitSortKeySchema));
    query = query.where(sql<boolean>`(${VISIT_ORDER}) > (${sortKey})`);
  }
  return createPage(await query.execute(), limit, (row) => [
    row.arrival?.startsAt ?? row.preferredDate,
    row.timeWindow,
    row.createdAt,
    row.id,
  ]);
}

/** For the back office, which reads every profile's requests. */
export function listQueueItems(
  database: Database,
  { status, search, order, ...pageQuery }: QueueQuery,
): Promise<Page<QueueItem>> {
  const query = filterByPatient(selectSummaries(database, BACK_OFFICE_LANGUAGE), search)
    .select(['price', 'currency'])
    .select(sql<string>`(select name from profiles where id = profile_id)`.as('patientName'))
    .where('status', '=', status);

  return order === 'earliestVisit'
    ? fetchVisitPage(query, pageQuery)
    : fetchSummaryPage(query, pageQuery);
}

export function countActiveRequests(database: Database, search?: string): Promise<StatusCount[]> {
  return filterByPatient(database.selectFrom('homeCareRequests'), search)
    .select(['status', sql<number>`count(*)::integer`.as('count')])
    .where(IS_ACTIVE_REQUEST)
    .groupBy('status')
    .orderBy('status')
    .execute();
}
