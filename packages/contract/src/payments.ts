import { z } from 'zod';
import {
  createRequiredTextSchema,
  idSchema,
  instantSchema,
  profileParamsSchema,
} from './fields.ts';
import { currencySchema, minorUnitsSchema } from './money.ts';
import { createPageSchema, pageQuerySchema } from './pagination.ts';
import { defineRoute } from './route.ts';

export const paymentSchema = z.object({
  id: idSchema,
  requestId: idSchema.nullable().describe('Null after the account has been deleted.'),
  method: z.enum(['gateway', 'settlement']),
  status: z.enum(['pending', 'succeeded', 'failed', 'refunded']),
  amount: minorUnitsSchema,
  currency: z.string(),
  reference: z.string().nullable(),
  checkoutUrl: z
    .string()
    .nullable()
    .describe("The hospital's card page, while it awaits the user."),
  isRefundDue: z.boolean(),
  attemptedAt: instantSchema.describe('When the user last tried to pay, or the settlement time.'),
  // The defaults complete a response that the app cached before these fields existed.
  isSuperseded: z
    .boolean()
    .default(false)
    .describe('True when the total has been corrected since. A success is then refunded.'),
  refundReference: z.string().nullable().default(null),
  refundedAt: instantSchema
    .nullable()
    .default(null)
    .describe('Also null for a refund that version 1 made.'),
});
export type Payment = z.infer<typeof paymentSchema>;

/** True when the money was taken, also if it has been refunded since. */
export function isCollectedPayment({ status }: Pick<Payment, 'status'>): boolean {
  return status === 'succeeded' || status === 'refunded';
}

export const patientPaymentSchema = paymentSchema.extend({
  patientName: z.string().nullable().describe('Null after the account has been deleted.'),
});
export type PatientPayment = z.infer<typeof patientPaymentSchema>;

export const requestParamsSchema = z.object({ requestId: idSchema });
export const profileRequestParamsSchema = profileParamsSchema.extend(requestParamsSchema.shape);

const referenceBodySchema = z.object({
  reference: createRequiredTextSchema(200).describe("The hospital's receipt number."),
});

const totalSchema = z.object({ price: minorUnitsSchema, currency: currencySchema });
export type Total = z.output<typeof totalSchema>;

const expectedTotalSchema = totalSchema
  .optional()
  .describe(
    'The total that the payer was shown. Any other stored total gets price_changed. Required once the total has been corrected.',
  );

const settlementSchema = referenceBodySchema.extend({ expectedTotal: expectedTotalSchema });
export type Settlement = z.output<typeof settlementSchema>;

export const paymentRoutes = {
  payHomeCareRequest: defineRoute({
    method: 'POST',
    path: '/v1/profiles/:profileId/home-care-requests/:requestId/payments',
    summary: 'Pay the stored price; a pending or succeeded payment is continued, not repeated',
    access: 'profile',
    recordKind: 'payments',
    params: profileRequestParamsSchema,
    body: z.object({ expectedTotal: expectedTotalSchema }).nullish(),
    response: paymentSchema,
  }),
  checkHomeCarePayment: defineRoute({
    method: 'POST',
    path: '/v1/profiles/:profileId/home-care-requests/:requestId/payment-check',
    summary: 'Ask the payment system for the outcome of the latest payment; this never charges',
    access: 'profile',
    recordKind: 'payments',
    isRead: true,
    params: profileRequestParamsSchema,
    response: paymentSchema,
  }),
  downloadPaymentConfirmation: defineRoute({
    method: 'GET',
    path: '/v1/profiles/:profileId/home-care-requests/:requestId/payment-confirmation',
    summary:
      "Download a paid request's payments and refunds, in the account's language (application/pdf)",
    access: 'profile',
    recordKind: 'payments',
    params: profileRequestParamsSchema,
  }),
  settleHomeCareRequest: defineRoute({
    method: 'POST',
    path: '/v1/back-office/home-care-requests/:requestId/settlement',
    summary: 'Record a payment that was taken outside the app, and submit the request',
    access: 'backOffice',
    roles: ['homeCare'],
    recordKind: 'payments',
    params: requestParamsSchema,
    body: settlementSchema,
    response: paymentSchema,
  }),
  listDueRefunds: defineRoute({
    method: 'GET',
    path: '/v1/back-office/due-refunds',
    summary: 'List the payments that await a refund',
    access: 'backOffice',
    roles: ['homeCare'],
    recordKind: 'payments',
    query: pageQuerySchema,
    response: createPageSchema(patientPaymentSchema),
  }),
  recordSettlementRefund: defineRoute({
    method: 'POST',
    path: '/v1/back-office/payments/:paymentId/refund',
    summary: 'Record that a settlement has been refunded outside the app',
    access: 'backOffice',
    roles: ['homeCare'],
    recordKind: 'payments',
    params: z.object({ paymentId: idSchema }),
    body: referenceBodySchema,
    response: paymentSchema,
  }),
};
