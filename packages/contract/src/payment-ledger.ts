import { z } from 'zod';
import {
  calendarDateSchema,
  idSchema,
  instantSchema,
  languageSchema,
  type Language,
} from './fields.ts';
import { minorUnitsSchema } from './money.ts';
import { createPageSchema, pageQuerySchema } from './pagination.ts';
import { patientPaymentSchema } from './payments.ts';
import { defineRoute } from './route.ts';

/** Money that was taken or returned. A refunded payment has two entries, each on its own day. */
const ledgerEntrySchema = patientPaymentSchema
  .pick({ requestId: true, patientName: true, method: true, currency: true, reference: true })
  .extend({
    paymentId: idSchema,
    kind: z.enum(['payment', 'refund']),
    amount: minorUnitsSchema.describe('In minor units. Negative for a refund.'),
    occurredAt: instantSchema,
  });
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;

const ledgerTotalSchema = z.object({
  currency: z.string(),
  paidAmount: minorUnitsSchema,
  refundedAmount: minorUnitsSchema,
});
export type LedgerTotal = z.infer<typeof ledgerTotalSchema>;

/** The console's page and the CSV file must use the same names. */
export const LEDGER_NAMES: Record<Language, Record<LedgerEntry['kind' | 'method'], string>> = {
  en: {
    payment: 'Payment',
    refund: 'Refund',
    gateway: 'Card in the app',
    settlement: 'Outside the app',
  },
  tr: {
    payment: 'Ödeme',
    refund: 'İade',
    gateway: 'Uygulamada kartla',
    settlement: 'Uygulama dışında',
  },
};

export const paymentLedgerRoutes = {
  listLedgerEntries: defineRoute({
    method: 'GET',
    path: '/v1/back-office/payments',
    summary: "List a day's payments and refunds, latest first, with the day's totals",
    access: 'backOffice',
    roles: ['homeCare'],
    recordKind: 'payments',
    query: pageQuerySchema.extend({ date: calendarDateSchema }),
    response: createPageSchema(ledgerEntrySchema).extend({ totals: z.array(ledgerTotalSchema) }),
  }),
  exportLedger: defineRoute({
    method: 'GET',
    path: '/v1/back-office/payments.csv',
    summary: "Download a day's payments and refunds as CSV",
    access: 'backOffice',
    roles: ['homeCare'],
    recordKind: 'payments',
    query: z.object({ date: calendarDateSchema, language: languageSchema.default('en') }),
  }),
};
