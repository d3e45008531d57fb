import { idSchema } from '@portal/contract/fields';
import type { Page, PageQuery } from '@portal/contract/pagination';
import type { PatientPayment, Payment } from '@portal/contract/payments';
import { sql, type Insertable, type SelectQueryBuilder, type Updateable } from 'kysely';
import type { Database, Transaction } from '../../../database/database.ts';
import { createPage, decodeCursor } from '../../../database/pagination.ts';
import type { DB, Payments } from '../../../database/tables.generated.ts';
import { requireRecord } from '../../../http/require-record.ts';

export const PAYMENT_COLUMNS = [
  'payments.id',
  'payments.requestId',
  'payments.method',
  'payments.status',
  'payments.amount',
  'payments.currency',
  'payments.reference',
  'payments.checkoutUrl',
  'payments.isRefundDue',
  'payments.isSuperseded',
  'payments.attemptedAt',
  'payments.refundReference',
  'payments.refundedAt',
] as const;

/** For a row that has the `request_id` of a payment. */
export const PATIENT_NAME = sql<string | null>`(
  select profiles.name from home_care_requests as requests
  join profiles on profiles.id = requests.profile_id
  where requests.id = request_id
)`;

function selectPayments(database: Database): SelectQueryBuilder<DB, 'payments', Payment> {
  return database.selectFrom('payments').select(PAYMENT_COLUMNS);
}

export async function getPayment(database: Database, paymentId: string): Promise<Payment> {
  const payment = await selectPayments(database).where('id', '=', paymentId).executeTakeFirst();
  return requireRecord(payment, `paymentId=${paymentId}`);
}

/** A transaction that also locks the payment's request must lock the request first. */
export function lockPayment(transaction: Transaction, paymentId: string): Promise<Payment> {
  return selectPayments(transaction)
    .where('id', '=', paymentId)
    .forUpdate()
    .executeTakeFirstOrThrow();
}

export async function listDueRefunds(
  database: Database,
  { cursor, limit }: PageQuery,
): Promise<Page<PatientPayment>> {
  let query = selectPayments(database)
    .select(PATIENT_NAME.as('patientName'))
    .where(sql<boolean>`is_refund_due`)
    .orderBy('id')
    .limit(limit + 1);
  if (cursor) query = query.where('id', '>', decodeCursor(cursor, idSchema));

  return createPage(await query.execute(), limit, (payment) => payment.id);
}

export function insertPayment(
  transaction: Transaction,
  payment: Insertable<Payments>,
): Promise<Payment> {
  return transaction
    .insertInto('payments')
    .values(payment)
    .returning(PAYMENT_COLUMNS)
    .executeTakeFirstOrThrow();
}

export function updatePayment(
  transaction: Transaction,
  paymentId: string,
  changes: Updateable<Payments>,
): Promise<Payment> {
  return transaction
    .updateTable('payments')
    .set(changes)
    .where('id', '=', paymentId)
    .returning(PAYMENT_COLUMNS)
    .executeTakeFirstOrThrow();
}

/** `requestId` must be locked in `transaction`. */
export async function supersedePayments(
  transaction: Transaction,
  requestId: string,
): Promise<void> {
  await transaction
    .updateTable('payments')
    .set({ isSuperseded: true, checkoutUrl: null })
    .where('requestId', '=', requestId)
    .execute();
}
