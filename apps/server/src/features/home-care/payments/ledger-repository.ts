import { idSchema, instantSchema } from '@portal/contract/fields';
import type { Page, PageQuery } from '@portal/contract/pagination';
import type { LedgerEntry, LedgerTotal } from '@portal/contract/payment-ledger';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../../database/database.ts';
import { createPage, decodeCursor } from '../../../database/pagination.ts';
import type { DB } from '../../../database/tables.generated.ts';
import { PATIENT_NAME } from './payment-repository.ts';

const sortKeySchema = z.tuple([instantSchema, idSchema, z.enum(['payment', 'refund'])]);

type EntryRow = Omit<LedgerEntry, 'patientName'>;
type EntryQuery<Row> = SelectQueryBuilder<DB & { entries: EntryRow }, 'entries', Row>;

function buildDayCondition(column: string, date: string): RawBuilder<boolean> {
  return sql`${sql.ref(column)} >= ${date}::date and ${sql.ref(column)} < ${date}::date + 1`;
}

function selectFromDay(database: Database, date: string): EntryQuery<object> {
  const entries = sql<EntryRow>`(
    select
      id as payment_id, request_id, method, currency,
      'payment' as kind, amount, reference, collected_at as occurred_at
    from payments
    where ${buildDayCondition('collectedAt', date)}

    union all
    select id, request_id, method, currency, 'refund', -amount, refund_reference, refunded_at
    from payments
    where ${buildDayCondition('refundedAt', date)}
  )`;

  return database.selectFrom(entries.as('entries'));
}

function selectEntries(database: Database, date: string): EntryQuery<LedgerEntry> {
  return selectFromDay(database, date)
    .select(['paymentId', 'requestId', 'kind', 'method', 'amount', 'currency'])
    .select(['reference', 'occurredAt', PATIENT_NAME.as('patientName')]);
}

export async function listLedgerEntries(
  database: Database,
  { date, cursor, limit }: PageQuery & { date: string },
): Promise<Page<LedgerEntry>> {
  let query = selectEntries(database, date)
    .orderBy(sql`occurred_at desc, payment_id desc, kind desc`)
    .limit(limit + 1);

  if (cursor) {
    const sortKey = sql.join(decodeCursor(cursor, sortKeySchema));
    query = query.where(sql<boolean>`(occurred_at, payment_id, kind) < (${sortKey})`);
  }
  return createPage(await query.execute(), limit, (row) => [
    row.occurredAt,
    row.paymentId,
    row.kind,
  ]);
}

/** Earliest first. */
export function listAllLedgerEntries(database: Database, date: string): Promise<LedgerEntry[]> {
  return selectEntries(database, date)
    .orderBy(sql`occurred_at, payment_id, kind`)
    .execute();
}

export function listLedgerTotals(database: Database, date: string): Promise<LedgerTotal[]> {
  // A sum can exceed the range of integer, and pg would read a bigint as a string.
  return selectFromDay(database, date)
    .select([
      'currency',
      sql<number>`sum(greatest(amount, 0))::float8`.as('paidAmount'),
      sql<number>`sum(greatest(-amount, 0))::float8`.as('refundedAmount'),
    ])
    .groupBy('currency')
    .orderBy('currency')
    .execute();
}
